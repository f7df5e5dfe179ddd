import { HOUR_MS, timeAfter } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { HALF_TYPED, type DateTimeFieldProps } from '@/components/ui/DateTimeField.types';
import { selectNow } from '@/features/connection/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { useHelpdeskTime } from './useHelpdeskTime';

const MORNING_HOUR = 9;

function morningAfter(now: string, days: number): string {
  const morning = new Date(now);
  morning.setDate(morning.getDate() + days);
  morning.setHours(MORNING_HOUR, 0, 0, 0);
  return morning.toISOString();
}

const daysToMonday = (now: string): number => (8 - new Date(now).getDay()) % 7 || 7;

const QUICK_CHOICES = [
  { name: 'inOneHour', from: (now: string) => timeAfter(now, HOUR_MS) },
  { name: 'inFourHours', from: (now: string) => timeAfter(now, 4 * HOUR_MS) },
  { name: 'tomorrow', from: (now: string) => morningAfter(now, 1) },
  { name: 'nextMonday', from: (now: string) => morningAfter(now, daysToMonday(now)) },
] as const;

type Props = Pick<DateTimeFieldProps, 'value' | 'hint' | 'error' | 'onChange'>;

export function DueDateField({ value, hint, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);
  const atHelpdesk = useHelpdeskTime(value === HALF_TYPED ? null : value);
  return (
    <View style={styles.field}>
      <DateTimeField
        label={t('tickets.due.label')}
        value={value}
        now={now}
        hint={atHelpdesk ?? hint}
        error={error}
        onChange={onChange}
      />
      <View style={styles.choices}>
        {QUICK_CHOICES.map(({ name, from }) => (
          <Chip key={name} label={t(`tickets.due.${name}`)} onPress={() => onChange(from(now))} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
