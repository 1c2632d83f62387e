/** Category and metric colors, shared by both themes. */
export const ACCENT_COLORS = {
  orange: '#F97316',
  blue: '#0099FF',
  violet: '#8B5CF6',
  amber: '#E59A00',
  pink: '#EC4899',
  green: '#10B981',
  cyan: '#06B6D4',
  slate: '#7C8599',
} as const;

export const BRAND_GRADIENT = { start: '#0084FF', end: '#1BD0C4' } as const;

export const LIGHT_COLORS = {
  background: '#F6F7FB',
  card: '#FFFFFF',
  fill: '#EDEFF5',
  raisedFill: '#FFFFFF',
  border: '#E3E6EE',
  text: '#0B1220',
  secondaryText: '#606779',
  primary: '#0099FF',
  action: '#006BCE',
  actionTint: '#E3F4FF',
  onAction: '#FFFFFF',
  chartBar: '#4799DC',
  goldFill: '#FFB800',
  gold: '#855600',
  goldTint: '#FFF4D9',
  successFill: '#0CA678',
  success: '#047552',
  successTint: '#DFF3ED',
  warningFill: '#F59E0B',
  warning: '#975400',
  warningTint: '#FEF0DA',
  danger: '#C81538',
  dangerTint: '#F9E5E9',
  featureCard: '#0B1220',
  onFeatureCard: '#FFFFFF',
  onFeatureCardSecondary: '#B4BBCB',
  backdrop: '#0B122073',
  shadow: '#0B122024',
  ripple: '#0B12201A',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#0B0F18',
  card: '#161C2A',
  fill: '#232A3B',
  raisedFill: '#394259',
  border: '#262E40',
  text: '#F5F7FF',
  secondaryText: '#A3ABBD',
  primary: '#0099FF',
  action: '#4DB5FF',
  actionTint: '#132C46',
  onAction: '#06121F',
  chartBar: '#1F6FAE',
  goldFill: '#FFB800',
  gold: '#FFC940',
  goldTint: '#343025',
  successFill: '#10B981',
  success: '#3DDCA6',
  successTint: '#153035',
  warningFill: '#F59E0B',
  warning: '#FFB84D',
  warningTint: '#352E26',
  danger: '#FF7A88',
  dangerTint: '#372937',
  featureCard: '#1D2740',
  onFeatureCard: '#FFFFFF',
  onFeatureCardSecondary: '#B4BBCB',
  backdrop: '#000000A6',
  shadow: '#00000073',
  ripple: '#FFFFFF1F',
};

/** Foreground and background pairs with a contrast of at least 4.5:1 in both themes. */
export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'fill' },
  action: { foreground: 'action', background: 'actionTint' },
  gold: { foreground: 'gold', background: 'goldTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
