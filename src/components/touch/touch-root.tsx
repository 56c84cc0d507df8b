export { GestureHandlerRootView as TouchRoot } from 'react-native-gesture-handler';
