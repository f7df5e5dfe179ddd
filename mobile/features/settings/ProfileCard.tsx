import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { selectListEntries, selectMe } from '@/features/directory/selectors';
import { describePosition } from '@/features/team/describePosition';
import { useAppSelector } from '@/store/hooks';
import { radius, space, themedStyles } from '@/theme';
import { ProfileSheet } from './ProfileSheet';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useAppSelector(selectMe);
  const groups = useAppSelector((state) => selectListEntries(state, 'groups'));
  const [editing, setEditing] = useState(false);
  return (
    <Card>
      <View style={styles.person}>
        <Avatar name={me.name} size={56} />
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {me.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {me.email}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {describePosition(me, groups)}
          </Text>
        </View>
        <IconButton
          variant="tinted"
          icon="create-outline"
          label={t('settings.profile.edit')}
          onPress={() => setEditing(true)}
        />
      </View>
      <View style={styles.signature}>
        <Text variant="badge" color="textMuted">
          {t('settings.profile.signature')}
        </Text>
        <Text variant="small" color={me.signature ? 'text' : 'textMuted'} numberOfLines={4}>
          {me.signature ?? t('settings.profile.noSignature')}
        </Text>
      </View>
      {editing && <ProfileSheet me={me} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  signature: {
    gap: space.xxs,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
}));
