import { lightColors } from './tokens';

/** Paper, and all that lies on it, is the same in both themes. */
export const paper = {
  sheet: '#FFFDF8',
  ruling: '#D5DCE0',
  text: lightColors.text,
  accent: lightColors.accent,
  tint: lightColors.tint,
  /** Amber always means "check this". */
  warning: '#FFB92E',
  warningEdge: '#8A5A00',
  /** Laid over ink to point it out. */
  mark: '#2F655C2E',
  ruler: '#DFEBE6D9',
};

export const inkColors = {
  black: '#1F2321',
  blue: '#1F4E9E',
  red: '#B3261E',
  green: '#2E6B3A',
  purple: '#6B3FA0',
  brown: '#7A4A24',
};

export const highlighterColors = {
  yellow: '#F5EB4B',
  green: '#7DDB8A',
  blue: '#6EC6F5',
  pink: '#F590C0',
};
