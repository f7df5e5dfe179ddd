import type { ReactNode } from 'react';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useRequest } from '@/hooks/useRequest';
import type { AsyncThunk } from '@/store/types';

interface Props extends Omit<DialogProps, 'onConfirm' | 'busy' | 'children'> {
  request: AsyncThunk;
  onDone: () => void;
}

/** Asks before a request, and stays open with the reason if it fails. */
export function RequestDialog({ request, onDone, ...dialog }: Props): ReactNode {
  const { send, busy, error } = useRequest();
  async function confirm(): Promise<void> {
    if (await send(request)) onDone();
  }
  return (
    <Dialog {...dialog} busy={busy} onConfirm={confirm}>
      {error && <Notice tone="danger" text={error} />}
    </Dialog>
  );
}
