/** On a phone, unistyles has no style sheet to keep up. See the `.web` file. */
export const appendStyleRules = (): void => {};
