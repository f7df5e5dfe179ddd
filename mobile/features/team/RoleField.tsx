import { ROLES, type Role } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';

interface Props {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const options = ROLES.map((role) => ({ value: role, label: t(`common.role.${role}`) }));
  return (
    <Field label={t('team.role')} hint={t(`team.roleHint.${value}`)}>
      <Segmented label={t('team.role')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
