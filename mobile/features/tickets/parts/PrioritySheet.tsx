import { PRIORITIES, type Priority } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ChoiceSheet, type PickProps } from './ChoiceSheet';

export function PrioritySheet(props: PickProps<Priority>): ReactNode {
  const { t } = useTranslation();
  const options = [...PRIORITIES].reverse().map((priority) => ({
    value: priority,
    label: t(`common.priority.${priority}`),
    leading: <Avatar icon="flag-outline" tone={priority} size={32} />,
  }));
  return <ChoiceSheet {...props} label={t('tickets.field.priority')} options={options} />;
}
