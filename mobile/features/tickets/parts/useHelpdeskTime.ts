import { timeZoneField } from '@rovedesk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { selectNow } from '@/features/connection/connectionSlice';
import { selectHelpdesk } from '@/features/directory/selectors';
import { formatDateTime, zoneLabel } from '@/i18n/time';
import { useAppSelector } from '@/store/hooks';

/** A time on the helpdesk's clock, if that reads differently from the phone's. */
export function useHelpdeskTime(instant: string | null): string | undefined {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);
  const { timeZone } = useAppSelector(selectHelpdesk);
  // An older phone lacks newer names, such as Europe/Kyiv, and throws on them.
  const zoneIsKnown = useMemo(() => timeZoneField.safeParse(timeZone).success, [timeZone]);
  if (!instant || !zoneIsKnown) return undefined;
  const time = formatDateTime(instant, now, timeZone);
  if (time === formatDateTime(instant, now)) return undefined;
  const zone = zoneLabel(timeZone).replace(/^.*\//, '');
  return t('tickets.due.atHelpdesk', { time, zone });
}
