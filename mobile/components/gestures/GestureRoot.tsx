import * as views from './gestureViews';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** A phone has them from the start. */
export const preloadGestureViews = (): void => undefined;

/** Undefined only in a browser, until they have loaded. */
export const useGestureViews = (): typeof views | undefined => views;
