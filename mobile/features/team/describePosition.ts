import type { ListEntry, User } from '@rovedesk/core';
import { t } from '@/i18n';

/** "Agent · Billing · Field service". */
export function describePosition({ role, groupIds }: User, groups: readonly ListEntry[]): string {
  const groupNames = groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name);
  return [t(`common.role.${role}`), ...groupNames].join(' · ');
}
