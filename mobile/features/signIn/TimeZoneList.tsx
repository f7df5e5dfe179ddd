import { compareText, foldText, holdsEveryWord, parseSearch } from '@rovedesk/core';
import { rawTimeZones } from '@vvo/tzdb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '@/components/ui/OptionList';
import { zoneLabel } from '@/i18n/time';

const ZONES = rawTimeZones
  .map((zone) => ({
    value: zone.name,
    label: zoneLabel(zone.name),
    detail: `${zone.countryName} · ${zone.alternativeName}`,
    keywords: [...zone.group.map(zoneLabel), ...zone.mainCities, zone.abbreviation].join(' '),
  }))
  .sort((a, b) => compareText(a.label, b.label));

const bareZone = (value: string): (typeof ZONES)[number] => ({
  value,
  label: zoneLabel(value),
  detail: '',
  keywords: '',
});

/** The chosen zone comes first. A phone may name it by an alias that the list doesn't use. */
function findZones(search: string, chosen: string): Omit<(typeof ZONES)[number], 'keywords'>[] {
  const { words } = parseSearch(zoneLabel(search));
  const all = [bareZone('UTC'), ...ZONES];
  return [
    all.find(({ value }) => value === chosen) ?? bareZone(chosen),
    ...all.filter(({ value }) => value !== chosen),
  ]
    .filter((zone) => holdsEveryWord(foldText(Object.values(zone).join(' ')), words))
    .map(({ keywords, ...option }) => option);
}

interface Props {
  search: string;
  value: string;
  onChange: (timeZone: string) => void;
}

export default function TimeZoneList({ search, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionList
      label={t('signIn.setup.timeZone')}
      options={findZones(search, value)}
      value={value}
      onChange={onChange}
    />
  );
}
