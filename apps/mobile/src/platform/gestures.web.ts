// Nothing in a browser uses Gesture Handler, and its root alone would bring Reanimated into the bundle.
export { View as GestureRoot } from 'react-native';
