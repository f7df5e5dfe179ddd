import type { Status } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { t } from '@/i18n';

export function StatusBadge({ status }: { status: Status }): ReactNode {
  return <Badge tone={status} label={t(`common.status.${status}`)} />;
}
