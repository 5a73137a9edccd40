/** The one theme. No colour is written anywhere else. */

export const colors = {
  ink: '#252233',
  secondary: '#666666',
  secondaryOnGradient: '#3F3D4D',
  gain: '#0A7350',
  danger: '#C62828',
  warning: '#7A5200',
  onInk: '#FFFFFF',
  accentOnInk: '#A0F5A0',
  page: '#F6F7F8',
  card: '#FFFFFF',
  chip: '#EEF1F2',
  chipOnGradient: 'rgba(255, 255, 255, 0.78)',
  rule: '#E5E5EA',
  control: '#8A8896',
  input: '#FDFDFE',
  focus: '#10B981',
  mint: '#53EFAE',
  ownBubble: '#A39DFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  snackbar: 'rgba(37, 34, 51, 0.9)',
  transparent: 'transparent',
} as const;

export const gradients = {
  header: ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'],
  button: ['#C6C2FF', '#72E1F5', '#53EFAE', '#B5FA01'],
  chart: ['#9D97E9', '#32C4DE', '#10B981'],
  shimmer: ['#EEF1F2', '#F9FAFA', '#EEF1F2'],
} as const;

export const GRADIENT_ANGLE = 30;

/** `fill` is for charts, `soft` behind an icon, and `strong` for that icon. */
export const tints = {
  violet: { fill: '#9D97E9', soft: '#EFEEFB', strong: '#554CC9' },
  cyan: { fill: '#32C4DE', soft: '#E3F7FB', strong: '#0B6F82' },
  green: { fill: '#10B981', soft: '#E1F6EE', strong: '#0A7350' },
  amber: { fill: '#F0BF54', soft: '#FDF6E6', strong: '#7A5200' },
  coral: { fill: '#FCA1A2', soft: '#FEEDED', strong: '#C62828' },
  lime: { fill: '#93C90A', soft: '#F0F8DE', strong: '#4C6B00' },
  grey: { fill: '#8A8896', soft: '#EEF1F2', strong: '#252233' },
} as const;
export type Tint = keyof typeof tints;

/** Named as the font files are, which is how both phones find them. */
export const fonts = {
  regular: 'Commissioner-Regular',
  medium: 'Commissioner-Medium',
  semiBold: 'Commissioner-SemiBold',
  bold: 'Commissioner-Bold',
} as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  input: 8,
  button: 12,
  card: 16,
  sheet: 20,
  header: 30,
  pill: 999,
} as const;

export const shadow = '0px 2px 8px rgba(0, 0, 0, 0.08)';

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** On a wide screen the app is a column of this width. */
export const COLUMN_WIDTH = 430;
