import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { APPEARANCES, preferencesChanged } from '@/features/preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const current = useAppSelector((state) => state.preferences.appearance);
  const title = t('settings.appearance.title');
  return (
    <Card icon="contrast-outline" title={title}>
      <Segmented
        label={title}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={current}
        onChange={(appearance) => dispatch(preferencesChanged({ appearance }))}
      />
    </Card>
  );
}
