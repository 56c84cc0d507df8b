import { mustSucceed } from './commands.mjs';

// This is Expo's way to write the types of the routes without starting the dev server.
mustSucceed('expo customize tsconfig.json');
mustSucceed('tsc');
