export type UnitSystem = 'metric' | 'us';
export type Language = 'en' | 'de';
export type ThemePreference = 'system' | 'light' | 'dark';
export type BaseMapKind = 'grid' | 'map' | 'satellite';

/** Thresholds change map colours and warnings, never compliance. */
export interface ColorThresholds {
  stiffnessFarBelowPct: number;
  stiffnessAbovePct: number;
  farBelowMissingPassCount: number;
  allowedExtraPassCount: number;
  slowSpeedKmh: number;
  mediumSpeedKmh: number;
  maxSpeedKmh: number;
  maxJumpPct: number;
  warningDelayS: number;
}

export const DEFAULT_COLOR_THRESHOLDS: ColorThresholds = {
  stiffnessFarBelowPct: 80,
  stiffnessAbovePct: 150,
  farBelowMissingPassCount: 2,
  allowedExtraPassCount: 3,
  slowSpeedKmh: 2,
  mediumSpeedKmh: 4,
  maxSpeedKmh: 6,
  maxJumpPct: 20,
  warningDelayS: 2,
};

export interface Settings {
  unitSystem: UnitSystem;
  language: Language;
  themePreference: ThemePreference;
  baseMapKind: BaseMapKind;
  colorThresholds: ColorThresholds;
}
