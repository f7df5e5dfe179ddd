import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { SwitchMark } from './SwitchMark';

interface Props extends Pick<ListRowProps, 'label' | 'detail' | 'icon' | 'divided' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark on={value} />}
    />
  );
}
