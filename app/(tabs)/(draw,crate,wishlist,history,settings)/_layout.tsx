export { CrashScreen as ErrorBoundary } from '@/components/application/ErrorScreens';
export { AppStack as default } from '@/components/navigation/AppStack';

// The first screen of each tab, which a link to a deeper screen leaves underneath it.
export const unstable_settings = {
  draw: { anchor: 'index' },
  crate: { anchor: 'crate' },
  wishlist: { anchor: 'wishlist' },
  history: { anchor: 'history' },
  settings: { anchor: 'settings' },
};
