import { lazy, Suspense, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, ValueBox } from '@/components/ui/Field';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { zoneLabel } from '@/i18n/time';

// A helpdesk needs the world's zones once in its life.
const loadZones = () => import('./TimeZoneList');
const TimeZoneList = lazy(loadZones);

interface Props {
  value: string;
  error: string | undefined;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const settledSearch = useDeferredValue(search);
  const label = t('signIn.setup.timeZone');

  // Fetched ahead, so that the list still opens if the network drops.
  useEffect(() => void loadZones().catch(() => undefined), []);

  function close(): void {
    setOpen(false);
    setSearch('');
  }

  return (
    <Field label={label} required hint={t('signIn.setup.timeZoneHint')} error={error}>
      <Touchable
        role="button"
        aria-label={t('common.labelled', { label, value: zoneLabel(value) })}
        onPress={() => setOpen(true)}
      >
        <ValueBox text={zoneLabel(value)} icon="chevron-down" invalid={Boolean(error)} />
      </Touchable>
      {open && (
        <Sheet
          title={label}
          onClose={close}
          pinned={
            <SearchBox
              label={t('signIn.setup.searchZones')}
              value={search}
              onChangeText={setSearch}
            />
          }
        >
          <Suspense fallback={<Spinner fill />}>
            <TimeZoneList
              search={settledSearch}
              value={value}
              onChange={(timeZone) => {
                onChange(timeZone);
                close();
              }}
            />
          </Suspense>
        </Sheet>
      )}
    </Field>
  );
}
