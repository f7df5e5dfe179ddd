import { startTransition, useOptimistic, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { selectMe } from '@/features/directory/selectors';
import { useAttempt } from '@/hooks/useAttempt';
import { useAppSelector } from '@/store/hooks';
import { changeProfile } from './changeProfile';

interface Props {
  setting: 'notifyNew' | 'notifyComments' | 'notifyAssign' | 'notifyByEmail';
  detail?: string;
}

/** Flips at once, and back if the server doesn't take the change. */
function AlertSwitch({ setting, detail }: Props): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [value, show] = useOptimistic(useAppSelector((state) => selectMe(state)[setting]));
  const change = (wanted: boolean): void =>
    startTransition(async () => {
      show(wanted);
      await attempt(changeProfile({ [setting]: wanted }));
    });
  return (
    <SwitchRow
      divided
      label={t(`settings.alerts.${setting}`)}
      detail={detail}
      value={value}
      onChange={change}
    />
  );
}

export function AlertsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card flush icon="notifications-outline" title={t('settings.alerts.title')}>
      <AlertSwitch setting="notifyNew" />
      <AlertSwitch setting="notifyComments" />
      <AlertSwitch setting="notifyAssign" />
      <AlertSwitch setting="notifyByEmail" detail={t('settings.alerts.notifyByEmailHint')} />
    </Card>
  );
}
