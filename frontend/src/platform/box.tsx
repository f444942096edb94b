/** A view for what is drawn many times over. It is no anchor for an absolute child. */
export { View as Box } from 'react-native';
