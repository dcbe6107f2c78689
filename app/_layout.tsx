export { CrashScreen as ErrorBoundary } from '@/components/application/ErrorScreens';
export { RootLayout as default } from '@/components/navigation/RootLayout';

export const unstable_settings = { anchor: '(tabs)' };
