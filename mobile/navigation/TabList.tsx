import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { selectUnreadCount } from '@/features/notifications/notificationsSlice';
import { useAppSelector } from '@/store/hooks';
import { radius, size, space, themedStyles } from '@/theme';
import type { TabName } from './routes';

const TABS = [
  { name: 'Tickets', icon: 'file-tray-full' },
  { name: 'Create', icon: 'add-circle' },
  { name: 'Notifications', icon: 'notifications' },
  { name: 'Settings', icon: 'settings' },
] as const;

const LARGEST_COUNT = 99;

interface Props {
  current: string | undefined;
  onSelect: (name: TabName) => void;
  atSide?: boolean;
}

export function TabList({ current, onSelect, atSide }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = useAppSelector(selectUnreadCount);
  return (
    <View role="tablist" style={atSide ? styles.column : styles.row}>
      {TABS.map(({ name, icon }) => {
        const label = t(`shell.tabs.${name}`);
        const selected = name === current;
        const ink = selected ? 'brand' : 'textMuted';
        const count = name === 'Notifications' ? unread : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={count > 0 ? t('shell.unread', { label, count }) : label}
            aria-selected={selected}
            onPress={() => {
              void impactAsync(ImpactFeedbackStyle.Light);
              onSelect(name);
            }}
            style={atSide ? [styles.sideTab, selected && styles.selected] : styles.bottomTab}
          >
            <Icon name={selected ? icon : `${icon}-outline`} size={24} color={ink} />
            <Text
              variant={atSide ? 'small' : 'badge'}
              strong
              color={ink}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
            {count > 0 && (
              <View style={[styles.count, atSide && styles.countAtSide]}>
                <Text
                  variant="badge"
                  color="onDanger"
                  centered
                  allowFontScaling={false}
                  style={styles.countText}
                >
                  {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', minHeight: size.tabBar },
  column: { gap: space.xs },
  bottomTab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.brandTint },
  count: { position: 'absolute', top: 4, left: '50%' },
  countAtSide: { left: space.xl },
  countText: {
    minWidth: 16,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.danger,
  },
}));
