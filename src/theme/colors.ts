export type Tone = 'primary' | 'success' | 'danger' | 'warning' | 'purple' | 'cyan' | 'neutral';

export const lightColors = {
  primary: '#1565C0',
  success: '#256B29',
  danger: '#C62828',
  warning: '#92400E',
  purple: '#6A1B9A',
  cyan: '#00697A',
  neutral: '#5B6470',
  /** Text on a solid fill of any tone. */
  onTone: '#FFFFFF',
  accent: '#F59E0B',
  chartBar: '#90C2F5',
  header: '#1565C0',
  onHeader: '#FFFFFF',
  headerControl: 'rgba(0, 0, 0, 0.16)',
  headerWatermark: 'rgba(255, 255, 255, 0.12)',
  signInPage: '#1B2A4A',
  onSignInPage: '#C5D1E8',
  offlineBar: '#374151',
  background: '#F5F7FA',
  surface: '#FFFFFF',
  divider: '#E1E6ED',
  text: '#1A1D21',
  secondaryText: '#5B6470',
  inputBorder: '#8A94A3',
  scrim: 'rgba(10, 16, 28, 0.5)',
  shadow: 'rgba(16, 24, 40, 0.08)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#8EC5FF',
  success: '#7BD88F',
  danger: '#FF9A94',
  warning: '#FCD34D',
  purple: '#D9A7F0',
  cyan: '#7ADCEB',
  neutral: '#AAB2BD',
  onTone: '#0B2545',
  chartBar: '#35587F',
  header: '#1B2A4A',
  headerControl: 'rgba(0, 0, 0, 0.28)',
  headerWatermark: 'rgba(255, 255, 255, 0.06)',
  background: '#0F1115',
  surface: '#1A1F27',
  divider: '#2B323C',
  text: '#F1F3F5',
  secondaryText: '#AAB2BD',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export const lightTints: Record<Tone, string> = {
  primary: '#E3F2FD',
  success: '#E8F5E9',
  danger: '#FFEBEE',
  warning: '#FEF3C7',
  purple: '#F3E5F5',
  cyan: '#E0F7FA',
  neutral: '#E9EDF2',
};

export const darkTints: Record<Tone, string> = {
  primary: '#1B2F4A',
  success: '#1B2E21',
  danger: '#3A1F1F',
  warning: '#332A18',
  purple: '#2E2138',
  cyan: '#14303A',
  neutral: '#2B323C',
};
