import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { space } from '@/theme';
import type { FollowUp } from './sendComment';

const FOLLOW_UPS: FollowUp[] = ['resolved', 'pending'];

interface Props {
  disabled: boolean;
  onPress: (status: FollowUp) => void;
}

export function FollowUpButtons({ disabled, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.buttons}
    >
      {FOLLOW_UPS.map((status) => (
        <Button
          key={status}
          compact
          variant="plain"
          label={t(`composer.sendAnd.${status}`)}
          disabled={disabled}
          onPress={() => onPress(status)}
          style={styles.button}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginBottom: -space.sm },
  buttons: { gap: space.md },
  button: { paddingHorizontal: space.xs },
});
