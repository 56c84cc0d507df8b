export { AppLayout as default } from '@/screens/shell/app-layout';
export { CrashScreen as ErrorBoundary } from '@/screens/shell/crash-screen';

// Whatever address opens the app, the tabs lie underneath.
export const unstable_settings = { anchor: '(tabs)' };
