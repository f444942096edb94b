export { CrashScreen as ErrorBoundary } from '@/src/shell/crash-screen';
export { RootLayout as default } from '@/src/shell/root-layout';

/** A link straight to a waybill still has the list behind it to go back to. */
export const unstable_settings = { anchor: '(tabs)' };
