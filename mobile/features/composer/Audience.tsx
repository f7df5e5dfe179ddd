import type { Ticket } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';

interface Props {
  ticket: Ticket;
  isPrivate: boolean;
}

/** Who will read what is being written, and what else sending it will do. */
export function Audience({ ticket: { customer, status }, isPrivate }: Props): ReactNode {
  const { t } = useTranslation();
  const recipient = [customer.email, customer.name].filter(Boolean).join(' · ');
  return (
    <View>
      <View style={styles.line}>
        <Icon name={isPrivate ? 'lock-closed' : 'mail-outline'} size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.words}>
          {isPrivate ? t('composer.teamOnly') : t('composer.recipient', { recipient })}
        </Text>
      </View>
      {!isPrivate && status === 'resolved' && (
        <View style={styles.line}>
          <Icon name="refresh-outline" size={14} color="warning" />
          <Text variant="caption" strong color="warning" style={styles.words}>
            {t('composer.reopens')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.xs },
  words: { flex: 1 },
});
