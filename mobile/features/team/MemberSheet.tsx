import type { User, UserChanges } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useRequest } from '@/hooks/useRequest';
import { DeactivateDialog } from './activationDialogs';
import { GroupsField } from './GroupsField';
import { RoleField } from './RoleField';
import { changeUser } from './teamRequests';

export function MemberSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { send, busy, error } = useRequest();
  // Only what was touched is sent, so that another admin's change to the rest stands.
  const [changes, setChanges] = useState<UserChanges>({});
  const [deactivating, setDeactivating] = useState(false);
  const dirty = Object.keys(changes).length > 0;

  async function save(): Promise<void> {
    if (!dirty) return onClose();
    if (!(await send(changeUser(user.id, changes)))) return;
    showToast({ kind: 'success', text: t('team.saved', { name: user.name }) });
    onClose();
  }

  return (
    <Sheet
      padded
      title={user.name}
      subtitle={user.email}
      dirty={dirty}
      onClose={onClose}
      dialog={
        deactivating && (
          <DeactivateDialog user={user} onClose={() => setDeactivating(false)} onDone={onClose} />
        )
      }
    >
      <RoleField
        value={changes.role ?? user.role}
        onChange={(role) => setChanges({ ...changes, role })}
      />
      <GroupsField
        value={changes.groupIds ?? user.groupIds}
        onChange={(groupIds) => setChanges({ ...changes, groupIds })}
      />
      {error && <Notice tone="danger" text={error} />}
      <Button label={t('common.save')} busy={busy} onPress={save} />
      <Button
        variant="tinted"
        danger
        icon="person-remove-outline"
        label={t('team.deactivate')}
        onPress={() => setDeactivating(true)}
      />
    </Sheet>
  );
}
