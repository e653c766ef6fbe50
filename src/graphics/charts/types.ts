import type { Localization } from '../../i18n/localization';
import type { Colors } from '../../theme/tokens';

export const CHART_FONT_SIZE = 11;

/** The fields are SVG attributes. */
export interface ChartPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

export interface ChartLabel {
  text: string;
  x: number;
  y: number;
  fill: string;
  textAnchor: 'start' | 'middle' | 'end';
}

export interface ChartLegendEntry {
  label: string;
  color: string;
  symbol: 'line' | 'dashedLine' | 'box' | 'dot';
}

/** A finished layout that the screens and the PDF draw without further calculation. */
export interface Chart {
  title: string;
  /** The content in words, for screen readers. */
  description: string;
  width: number;
  height: number;
  /** In paint order. Labels are painted after the paths. */
  paths: ChartPath[];
  labels: ChartLabel[];
  legend: ChartLegendEntry[];
}

export interface ChartContext {
  width: number;
  height: number;
  colors: Colors;
  localization: Localization;
}
