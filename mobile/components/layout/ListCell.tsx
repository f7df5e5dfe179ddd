/** What holds each row of a FlashList. Only a browser needs more than a view. */
export { View as ListCell } from 'react-native';
