// Unistyles swaps the View and Text that a file imports for its own, which follow the theme. In a
// browser, they rewrite the whole style sheet for each new style. Run has no theme and restyles
// its views against the clock, so it takes the plain ones, through a re-export that is left alone.
export { Text, View } from 'react-native';

export const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
