import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commentDraftKey } from '@/features/drafts/draft';
import { useAppSelector } from '@/store/hooks';
import { radius, space, themedStyles } from '@/theme';

const MODES = ['reply', 'note'] as const;

interface Props {
  ticketId: string;
  isPrivate: boolean;
  onChange: (isPrivate: boolean) => void;
}

/** Each side has a colour of its own, so that a note is never taken for a reply. */
export function ModeToggle({ ticketId, isPrivate, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const otherHasDraft = useAppSelector(
    (state) => commentDraftKey(ticketId, !isPrivate) in state.drafts,
  );
  return (
    <View role="radiogroup" aria-label={t('composer.mode')} style={styles.toggle}>
      <View style={styles.track} />
      {MODES.map((mode) => {
        const selected = isPrivate === (mode === 'note');
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={t(`composer.${mode}.mode`)}
            aria-checked={selected}
            onPress={() => onChange(mode === 'note')}
            style={styles.target}
          >
            <View style={[styles.pill, selected && styles[mode]]}>
              <Text variant="small" strong color={selected ? 'onPrimary' : 'textSecondary'}>
                {t(`composer.${mode}.tab`)}
              </Text>
              {!selected && otherHasDraft && <Icon name="pencil" size={12} color="primary" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toggle: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    insetInline: 0,
    insetBlock: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.divider,
    backgroundColor: colors.muted,
  },
  target: { paddingVertical: 7, borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  reply: { backgroundColor: colors.primary },
  note: { backgroundColor: colors.warning },
}));
