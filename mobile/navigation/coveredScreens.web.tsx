import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

/**
 * Under any other presentation, the stack takes a covered screen out of the layout. A list there
 * would lose its place, measure each row as 0 high, and render all of them to fill its window.
 */
export const coveringOptions: NativeStackNavigationOptions = { presentation: 'transparentModal' };

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const visibility = useIsFocused() ? undefined : 'hidden';
  return <div style={{ ...FILL, visibility }}>{children}</div>;
}

export const hideWhenCovered = ({ children }: { children: ReactElement }): ReactElement => (
  <HiddenWhenCovered>{children}</HiddenWhenCovered>
);
