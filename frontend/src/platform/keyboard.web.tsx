// A browser moves the page clear of its keyboard by itself, so these are plain views that ignore the phone's props,
// and the animation libraries stay out of the web bundle.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
