// All that needs Reanimated and Gesture Handler in a browser. It is one module because the
// bundler would load anything that two lazy modules share at start.

export { default as BottomSheet, BottomSheetScrollView } from '@gorhom/bottom-sheet';
export { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
