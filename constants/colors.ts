import type { InsectGroupKey } from '../types/models';

export const COLORS = {
  primary: '#24631B',
  primarySurface: '#E9F4DC',
  onPrimary: '#FFFFFF',
  background: '#FAFDF0',
  surface: '#FFFFFF',
  outline: '#DCE8D2',
  /** Borders that alone identify a control, such as an unselected radio button. */
  strongOutline: '#7F8C79',
  textPrimary: '#1E241B',
  textSecondary: '#566350',
  placeholder: '#6B7765',
  spriteOutline: '#2B2118',
  memoSurface: '#FFFBE0',
  memoOutline: '#EBDFA6',
  warningSurface: '#FFF1C7',
  warningText: '#6B4700',
  error: '#B3261E',
  errorSurface: '#FDECEA',
  plant: '#2F7A1E',
  chartBar: '#98D55C',
  sky: '#5CB1F2',
  skyLight: '#C5E8FB',
  accent: '#FFC933',
  cameraBackground: '#141710',
  cameraTrack: '#5C6157',
  scrim: 'rgba(20, 23, 16, 0.5)',
  darkOverlay: 'rgba(20, 23, 16, 0.72)',
  shadow: 'rgba(43, 33, 24, 0.16)',
  highlight: 'rgba(255, 255, 255, 0.55)',
  frostStart: 'rgba(255, 255, 255, 0.95)',
  frostEnd: 'rgba(255, 255, 255, 0.7)',
} as const;

export const GROUP_COLORS: Record<InsectGroupKey, string> = {
  hymenoptera: '#E8A200',
  lepidoptera: '#2F6FC4',
  diptera: '#B5561B',
  coleoptera: '#C93A6B',
  hemiptera: '#147571',
  other: '#6B6480',
};
