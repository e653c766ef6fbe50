export type FontWeight = 'regular' | 'semiBold';

/** In CSS pixels, as are all lengths in the report layout. */
interface PrintTextStyle {
  fontWeight: FontWeight;
  fontSize: number;
  lineHeight: number;
}

export const PRINT_TEXT_STYLES = {
  title: { fontWeight: 'semiBold', fontSize: 24, lineHeight: 30 },
  heading: { fontWeight: 'semiBold', fontSize: 15, lineHeight: 22 },
  subtitle: { fontWeight: 'regular', fontSize: 14, lineHeight: 20 },
  strong: { fontWeight: 'semiBold', fontSize: 11, lineHeight: 16 },
  body: { fontWeight: 'regular', fontSize: 11, lineHeight: 16 },
  label: { fontWeight: 'semiBold', fontSize: 10, lineHeight: 14 },
  caption: { fontWeight: 'regular', fontSize: 10, lineHeight: 14 },
} satisfies Record<string, PrintTextStyle>;

export type PrintTextVariant = keyof typeof PRINT_TEXT_STYLES;
