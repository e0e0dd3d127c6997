// The browser resizes the page for its keyboard.
export { ScrollView as FieldScroller, View as AboveKeyboard } from 'react-native';
