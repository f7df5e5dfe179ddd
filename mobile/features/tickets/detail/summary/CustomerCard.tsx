import { customerLabel, type Customer } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, themedStyles } from '@/theme';
import { callAddress, mailAddress, openAddress } from '../openAddress';

export function CustomerCard({
  customer,
  onPress,
}: {
  customer: Customer;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, email, phone } = customer;
  const caption = name ? email : t('ticketDetail.customer.title');
  return (
    <Card tinted flush style={styles.card}>
      <Touchable
        role="button"
        aria-label={t('common.labelled', { label: customerLabel(customer), value: caption })}
        onPress={onPress}
        style={styles.who}
      >
        <View style={styles.nameLine}>
          <Text strong color="brand" numberOfLines={1} style={styles.name}>
            {customerLabel(customer)}
          </Text>
          <Icon name="chevron-forward" size={16} color="brand" />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </Text>
      </Touchable>
      {phone && (
        <IconButton
          variant="tinted"
          icon="call-outline"
          label={t('ticketDetail.customer.call', { phone })}
          onPress={() => openAddress(callAddress(phone))}
          style={styles.contact}
        />
      )}
      <IconButton
        variant="tinted"
        icon="mail-outline"
        label={t('ticketDetail.customer.mail', { email })}
        onPress={() => openAddress(mailAddress(email))}
        style={styles.contact}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingEnd: space.sm },
  who: { flex: 1, paddingStart: 14, paddingVertical: 10, borderRadius: radius.panel },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  name: { flexShrink: 1 },
  contact: { backgroundColor: colors.card },
}));
