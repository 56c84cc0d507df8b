export { AppLayout as default } from '@/screens/shell/app-layout';

// Whatever address opens the app, the tabs lie underneath.
export const unstable_settings = { anchor: '(tabs)' };
