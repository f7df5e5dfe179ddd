import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useKeyboardState } from '@/components/layout/keyboard';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/store/hooks';
import { radius, space } from '@/theme';
import { selectSyncNotice } from './syncNotice';

/** In a lower window, the banner and a full composer don't both fit. */
const LEAST_HEIGHT = 540;

/** Shows while offline, or while work is stuck, and leads to the unsent work. */
export function SyncBanner({ aboveComposer }: { aboveComposer?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notice = useAppSelector(selectSyncNotice, shallowEqual);
  const typing = useKeyboardState(({ isVisible }) => isVisible);
  const cramped = useWindowDimensions().height < LEAST_HEIGHT || typing;
  if (!notice || (aboveComposer && cramped)) return null;

  return (
    <Touchable
      role="button"
      aria-label={[notice.text, notice.detail].filter(Boolean).join(', ')}
      accessibilityHint={t('unsent.banner.hint')}
      onPress={() => navigation.navigate('UnsentWork')}
      style={styles.banner}
    >
      <Notice {...notice} style={styles.notice} />
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} tone={notice.tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', marginTop: space.md, borderRadius: radius.control },
  notice: { flexGrow: 1, paddingRight: space.xl },
  chevron: { position: 'absolute', right: space.sm },
});
