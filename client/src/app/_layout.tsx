export { CrashScreen as ErrorBoundary, RootLayout as default } from '../features/shell/root-layout';

/** The tabs lie under every other screen, also one opened from a link. */
export const unstable_settings = { anchor: '(tabs)' };
