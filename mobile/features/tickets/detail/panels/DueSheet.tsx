import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { HALF_TYPED } from '@/components/ui/DateTimeField.types';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/theme';
import { DueDateField } from '../../parts/DueDateField';

interface Props {
  value: string | null;
  /** Resolves to whether it was saved. */
  onSave: (dueAt: string | null) => Promise<boolean>;
  onClose: () => void;
}

export function DueSheet({ value, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<string | null>();
  const [triedToSave, setTriedToSave] = useState(false);
  const shown = picked === undefined ? value : picked;
  const error = triedToSave && shown === HALF_TYPED ? t('tickets.due.halfTyped') : undefined;

  async function save(dueAt: string | null): Promise<void> {
    if (dueAt === HALF_TYPED) setTriedToSave(true);
    else if (dueAt === value || (await onSave(dueAt))) onClose();
  }

  return (
    <Sheet padded title={t('ticketDetail.changeDue')} onClose={onClose}>
      <DueDateField value={shown} error={error} onChange={setPicked} />
      <View style={styles.buttons}>
        <Button label={t('common.save')} onPress={() => save(shown)} />
        {value && (
          <Button variant="plain" label={t('ticketDetail.removeDue')} onPress={() => save(null)} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.xs } });
