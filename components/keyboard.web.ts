// A browser keeps the focused field in view by itself.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
