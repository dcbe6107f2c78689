export interface Colors {
  background: string;
  surface: string;
  surfaceRaised: string;
  textPrimary: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  favorite: string;
  success: string;
  error: string;
  /** Borders of controls and large dates. Too faint for body text. */
  outline: string;
  separator: string;
  shadow: string;
}

export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#090B12',
  surface: '#141824',
  surfaceRaised: '#1D2333',
  textPrimary: '#EEF1F8',
  textSecondary: '#9BA7BF',
  accent: '#FF9A52',
  onAccent: '#1A0C02',
  favorite: '#FF7D96',
  success: '#5BD69B',
  error: '#FF7B72',
  outline: '#6B7794',
  separator: '#252C3F',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const LIGHT_COLORS: Colors = {
  background: '#F3F5FA',
  surface: '#FFFFFF',
  surfaceRaised: '#E7EBF3',
  textPrimary: '#0B1120',
  textSecondary: '#4D5B75',
  accent: '#AD4100',
  onAccent: '#FFFFFF',
  favorite: '#BD1E4A',
  success: '#0B6E43',
  error: '#B42318',
  outline: '#76829B',
  separator: '#DFE4EE',
  shadow: 'rgba(11, 17, 32, 0.2)',
};

/**
 * Opacity of the background colour over a blurred cover. `header` keeps primary text readable on
 * any cover, and `body` keeps every text colour readable.
 */
export const SCRIM_OPACITY = { header: 0.62, body: 0.94 };
