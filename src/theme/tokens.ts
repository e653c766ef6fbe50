export type Tone = 'neutral' | 'success' | 'warning' | 'error' | 'info';

export const LIGHT_COLORS = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  inset: '#F4F5F7',
  sheet: '#FFFFFF',
  scrim: '#0A0E1A99',
  text: '#111827',
  muted: '#4B5563',
  placeholder: '#636B78',
  primary: '#10B981',
  onPrimary: '#0A0E1A',
  neutral: '#4B5563',
  success: '#047857',
  warning: '#92400E',
  error: '#B91C1C',
  info: '#1D4ED8',
  neutralTint: '#6B72801F',
  successTint: '#10B9811F',
  warningTint: '#F59E0B1F',
  errorTint: '#EF44441F',
  infoTint: '#3B82F61F',
  outline: '#E5E7EB',
  inputOutline: '#6B7280',
  heroStart: '#047857',
  heroMiddle: '#065F46',
  heroEnd: '#064E3B',
  onHero: '#FFFFFF',
  onHeroMuted: '#D1FAE5',
  heroOutline: '#FFFFFF33',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0A0E1A',
  card: '#111827',
  inset: '#171F2E',
  sheet: '#1F2937',
  scrim: '#000000B3',
  text: '#FAFAFA',
  muted: '#9CA3AF',
  placeholder: '#8B95A5',
  primary: '#34D399',
  onPrimary: '#0A0E1A',
  neutral: '#D1D5DB',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#F87171',
  info: '#60A5FA',
  neutralTint: '#6B728029',
  successTint: '#10B98129',
  warningTint: '#F59E0B29',
  errorTint: '#EF444429',
  infoTint: '#3B82F629',
  outline: '#374151',
  inputOutline: '#6B7280',
  heroStart: '#0E2A23',
  heroMiddle: '#062018',
  heroEnd: '#031914',
  onHero: '#FFFFFF',
  onHeroMuted: '#D1FAE5',
  heroOutline: '#FFFFFF26',
};

/** Identical in both themes and the PDF, and distinct under red-green colour blindness. */
export const MAP_COLORS = {
  farBelow: '#B91C1C',
  below: '#FBBF24',
  onTarget: '#34D399',
  above: '#1D4ED8',
  targetMissed: '#7E22CE',
  notMeasured: '#9CA3AF',
};

/** PostScript names, which are also the file names in assets/fonts. */
export const FONT_FAMILIES = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 40, lineHeight: 48 },
  value: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  fieldLabel: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 1.3;
export const RADII = { plate: 12, block: 16, card: 20, hero: 28 };
export const BREAKPOINTS = { twoColumns: 600, sidePane: 840, sidePaneHeight: 480 };
export const MOTION_DURATION_MS = 200;
export const FLOATING_SHADOW = { boxShadow: '0 4px 16px #0A0E1A2E' };
