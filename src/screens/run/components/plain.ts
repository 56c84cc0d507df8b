// Unistyles swaps the View and Text that a file imports for its own, which follow the theme. In a
// browser, each new style then adds a CSS rule. Run has no theme and restyles its views as the
// time passes, so it takes the plain ones. Unistyles does not touch a re-export.
export { Text, View } from 'react-native';

export const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
