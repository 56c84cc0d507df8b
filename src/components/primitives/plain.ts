// Unistyles swaps the components that a file imports for its own, which follow the theme. To do
// so they register again at every render: in native code on a phone, as a CSS rule in a browser.
// These are for what no sheet styles. Unistyles does not touch a re-export.
export { Switch, Text, View } from 'react-native';
