import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

// A phone keeps a covered screen laid out by itself. A browser has to be told to.

export const coveringOptions: NativeStackNavigationOptions = {};

export const hideWhenCovered = ({ children }: { children: ReactElement }): ReactElement => children;
