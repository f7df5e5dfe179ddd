import type { BottomTabNavigatorProps } from '@react-navigation/bottom-tabs';

/** On a phone, Back leads from any tab to the first one, as it does by default. */
export const tabHistory: Pick<BottomTabNavigatorProps, 'backBehavior'> = {};
