/** The five sections. `route` is the directory under `app/(tabs)`, and `href` its first screen. */
export const TABS = [
  { name: 'draw', route: '(draw)', href: '/', icon: 'disc' },
  { name: 'crate', route: '(crate)', href: '/crate', icon: 'crate' },
  { name: 'wishlist', route: '(wishlist)', href: '/wishlist', icon: 'wishlist' },
  { name: 'history', route: '(history)', href: '/history', icon: 'history' },
  { name: 'settings', route: '(settings)', href: '/settings', icon: 'settings' },
] as const;
