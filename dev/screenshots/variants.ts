import type { Language } from '../../src/domain/settings';
import { MAX_FONT_SCALE } from '../../src/theme/tokens';

export interface Variant {
  /** Subdirectory of the output directory. */
  directory: string;
  deviceName: 'phone' | 'tablet';
  theme: 'light' | 'dark';
  language: Language;
  fontScale: number;
  viewport: { width: number; height: number };
}

/** The functions that the page exposes to the screenshot script as `window.screenshotApi`. */
export interface ScreenshotApi {
  listScenarioNames(): string[];
  runScenario(scenarioName: string): Promise<void>;
  /** Resolves to the text of each element that overflows horizontally. */
  applyVariant(variant: Variant): Promise<string[]>;
}

declare global {
  interface Window {
    screenshotApi: ScreenshotApi;
  }
}

const PHONE: Variant = {
  directory: '',
  deviceName: 'phone',
  theme: 'light',
  language: 'en',
  fontScale: 1,
  viewport: { width: 390, height: 780 },
};
const TABLET: Variant = { ...PHONE, deviceName: 'tablet', viewport: { width: 1180, height: 800 } };
const SMALL_PHONE: Variant = { ...PHONE, viewport: { width: 360, height: 640 } };

/** The font scale cannot be reverted on a page, so its variant is the last one. */
export const VARIANTS: Variant[] = [
  PHONE,
  { ...PHONE, theme: 'dark' },
  { ...TABLET, theme: 'dark' },
  TABLET,
  { ...PHONE, directory: 'landscape', viewport: { width: 780, height: 370 } },
  { ...SMALL_PHONE, directory: 'german', language: 'de' },
  { ...SMALL_PHONE, directory: 'large-text', fontScale: MAX_FONT_SCALE },
];
