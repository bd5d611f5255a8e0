const sharedColors = {
  highlight: '#18435A',
  highlightVariant: '#385D71',
  highlightBar: '#6FB3E0',
  onHighlight: '#FFFFFF',
  onHighlightVariant: '#BCD5E5',
  // The camera and QR codes look the same in both themes.
  black: '#000000',
  white: '#FFFFFF',
  backdrop: 'rgba(6, 14, 20, 0.55)',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  primary: '#18435A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEAF3',
  onPrimaryContainer: '#18435A',
  background: '#F2F4F6',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EEF2',
  onSurface: '#13293D',
  onSurfaceVariant: '#526879',
  inverseSurface: '#13293D',
  inverseOnSurface: '#FFFFFF',
  outline: '#7D8F9D',
  outlineVariant: '#E1E6EB',
  warning: '#7F5200',
  warningContainer: '#FFF1D1',
  info: '#06567D',
  infoContainer: '#DDEFFA',
  success: '#3D5F09',
  successContainer: '#E7F3D5',
  error: '#AB033C',
  onError: '#FFFFFF',
  errorContainer: '#FDE4EB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  primary: '#8FC4E6',
  onPrimary: '#0B2433',
  primaryContainer: '#1D4258',
  onPrimaryContainer: '#CFE7F7',
  background: '#0C161E',
  surface: '#15232E',
  surfaceVariant: '#1F313F',
  onSurface: '#E8EFF4',
  onSurfaceVariant: '#9DB1C0',
  inverseSurface: '#33495A',
  inverseOnSurface: '#FFFFFF',
  outline: '#6B8294',
  outlineVariant: '#263947',
  warning: '#F5C560',
  warningContainer: '#3D2E0B',
  info: '#8FCDF2',
  infoContainer: '#10364B',
  success: '#B0D97A',
  successContainer: '#263811',
  error: '#FF9DB6',
  onError: '#4A1424',
  errorContainer: '#4A1424',
};

/** Pairs of a foreground and a background that meet WCAG AA in both themes. */
export const tones = {
  solid: { foreground: 'onPrimary', background: 'primary' },
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
