// A browser shrinks the page to what its keyboard leaves, so no keyboard ever covers the app.

export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

const COVERS_NOTHING = { isVisible: false, height: 0 };

export const useKeyboardState = <Value>(select: (state: typeof COVERS_NOTHING) => Value): Value =>
  select(COVERS_NOTHING);
