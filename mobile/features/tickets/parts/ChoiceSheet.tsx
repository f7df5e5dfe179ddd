import type { ComponentProps, ReactNode } from 'react';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';

export interface PickProps<Value> {
  value: Value | undefined;
  /** Called only for a value other than the current one. */
  onPick: (value: Value) => void;
  onClose: () => void;
}

type Props<Value extends string | null> = PickProps<Value> &
  Pick<ComponentProps<typeof OptionList<Value>>, 'label' | 'options'>;

/** One tap picks a value and closes the sheet. */
export function ChoiceSheet<Value extends string | null>({
  onPick,
  onClose,
  ...list
}: Props<Value>): ReactNode {
  function pick(value: Value): void {
    onClose();
    if (value !== list.value) onPick(value);
  }
  return (
    <Sheet title={list.label} onClose={onClose}>
      <OptionList<Value> {...list} onChange={pick} />
    </Sheet>
  );
}
