import type { Priority } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { t } from '@/i18n';

export function PriorityBadge({ priority }: { priority: Priority }): ReactNode {
  return <Badge tone={priority} icon="flag-outline" label={t(`common.priority.${priority}`)} />;
}
