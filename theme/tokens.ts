export const lightColors = {
  background: '#F6F3EC',
  surface: '#FFFFFF',
  /** Behind the pages. */
  desk: '#E9E5DB',
  /** Behind whatever is selected. */
  tint: '#DFEBE6',
  text: '#1F2321',
  muted: '#5A605C',
  accent: '#2F655C',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  outline: '#7A7F7A',
  hairline: '#DDD8CC',
  scrim: '#1F232166',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#171918',
  surface: '#232625',
  desk: '#101211',
  tint: '#263A35',
  text: '#ECEAE4',
  muted: '#A9AFAA',
  accent: '#8DB8AC',
  onAccent: '#171918',
  danger: '#F2998F',
  outline: '#818883',
  hairline: '#353937',
  scrim: '#00000099',
};

/** Colours that text and icons may take. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };

export const radius = { paper: 4, control: 12, sheet: 20, round: 999 };

export const size = {
  hairline: 1,
  smallIcon: 16,
  icon: 22,
  /** The least that anything tappable measures. */
  target: 44,
  /** Headers, toolbars and list rows. */
  bar: 56,
  menu: 260,
  dialog: 420,
  /** Sheets and reading columns. */
  column: 640,
  /** Narrower windows get the phone layout. */
  tablet: 600,
};

export const opacity = { pressed: 0.6, disabled: 0.38 };

export const FADE_MS = 180;

/** For paper and floating things only. */
export const shadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)' };
