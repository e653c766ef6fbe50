import {
  classifyStiffness,
  classifyTemperature,
  type CellClass,
} from '../../domain/grid/cellClasses';
import { isSameStiffnessUnit } from '../../domain/lotRules';
import type { Lot } from '../../domain/records';
import { getValidStiffness, type Sample } from '../../domain/sample';
import type { ColorThresholds } from '../../domain/settings';
import { CELL_CLASS_COLORS } from '../../graphics/map/cellColors';
import { MISSING_VALUE } from '../../i18n/formatter';
import type { Localization } from '../../i18n/localization';
import { listWarningConditions } from '../../recording/cabWarnings';
import type { CabWarning } from '../../recording/types';
import { MAP_COLORS } from '../../theme/tokens';
import type { IconName } from '../Icon';

export type MetricName =
  'stiffness' | 'temperature' | 'speed' | 'frequency' | 'amplitude' | 'jump' | 'mode';

/** Flat, so that a memoized tile renders only when its content changes. */
export interface Metric {
  value: string;
  /** The unit and the target. */
  caption: string;
  stateColor?: string;
  stateIcon?: IconName;
  stateLabel?: string;
}

export interface MetricSource {
  /** Null shows every value as missing. */
  sample: Sample | null;
  /** The unit of the machine. The stiffness is judged only when the lot has the same one. */
  stiffnessUnit: string | null;
  lot?: Lot;
}

type MetricContext = MetricSource & Localization & { thresholds: ColorThresholds };
type MetricState = Omit<Metric, 'value' | 'caption'>;

const STATE_ICONS: Partial<Record<CellClass, IconName>> = {
  farBelow: 'angles-down',
  below: 'angle-down',
  onTarget: 'check',
  above: 'angles-up',
  cold: 'snowflake',
  hot: 'fire',
  tooFast: 'triangle-exclamation',
};

function describeState(cellClass: CellClass, { t }: MetricContext): MetricState {
  if (cellClass === 'notMeasured' || cellClass === 'noTarget') {
    return {};
  }
  return {
    stateColor: CELL_CLASS_COLORS[cellClass],
    stateIcon: STATE_ICONS[cellClass],
    stateLabel: t(`map.cellClass.${cellClass}`),
  };
}

function createStiffnessMetric(context: MetricContext): Metric {
  const { sample, stiffnessUnit, lot, thresholds, formatter } = context;
  const stiffness = sample && getValidStiffness(sample.stiffness, sample.vibMode);
  // Rounded down, so that a value below the target never appears to reach it.
  const value = formatter.formatNumber(stiffness && Math.floor(stiffness));
  const unit = stiffnessUnit ?? lot?.stiffnessUnit ?? '';
  if (!lot?.targetStiffness || !isSameStiffnessUnit(unit, lot.stiffnessUnit)) {
    return { value, caption: unit };
  }
  return {
    value,
    caption: `≥ ${formatter.formatSetting(lot.targetStiffness)} ${unit}`,
    ...describeState(classifyStiffness(stiffness, lot, thresholds), context),
  };
}

function createTemperatureMetric(context: MetricContext): Metric {
  const { sample, lot, formatter } = context;
  const tempC = sample?.tempC ?? null;
  const metric = createQuantityMetric('temperature', tempC, context);
  if (lot === undefined || lot.targetTempMin === null || lot.targetTempMax === null) {
    return metric;
  }
  return {
    value: metric.value,
    caption: formatter.formatSettingRange(lot.targetTempMin, lot.targetTempMax, 'temperature'),
    ...describeState(classifyTemperature(tempC, lot), context),
  };
}

function createQuantityMetric(
  quantity: 'temperature' | 'speed' | 'frequency' | 'amplitude',
  value: number | null,
  { formatter }: MetricContext,
): Metric {
  return {
    value: formatter.formatValue(quantity, value),
    caption: formatter.getUnit(quantity).symbol,
  };
}

function hasWarningCondition(
  warning: CabWarning,
  { sample, lot, thresholds }: MetricContext,
): boolean {
  if (sample === null || lot === undefined) {
    return false;
  }
  return listWarningConditions({ sample, lot, thresholds, soilGainPct: null }).includes(warning);
}

function createSpeedMetric(context: MetricContext): Metric {
  const metric = createQuantityMetric('speed', context.sample?.speedKmh ?? null, context);
  return hasWarningCondition('tooFast', context)
    ? { ...metric, ...describeState('tooFast', context) }
    : metric;
}

function createJumpMetric(context: MetricContext): Metric {
  const { sample, formatter, t } = context;
  const metric = { value: formatter.formatNumber(sample?.jumpPct ?? null), caption: '%' };
  if (!hasWarningCondition('drumJump', context)) {
    return metric;
  }
  return {
    ...metric,
    stateColor: MAP_COLORS.farBelow,
    stateIcon: 'triangle-exclamation',
    stateLabel: t('map.metric.tooHigh'),
  };
}

export function createMetrics(context: MetricContext): Record<MetricName, Metric> {
  const { sample, t } = context;
  return {
    stiffness: createStiffnessMetric(context),
    temperature: createTemperatureMetric(context),
    speed: createSpeedMetric(context),
    frequency: createQuantityMetric('frequency', sample?.frequencyHz ?? null, context),
    amplitude: createQuantityMetric('amplitude', sample?.amplitudeMm ?? null, context),
    jump: createJumpMetric(context),
    mode: {
      value: sample?.vibMode ? t(`common.vibrationMode.${sample.vibMode}`) : MISSING_VALUE,
      caption: sample?.gear ? t(`common.gear.${sample.gear}`) : '',
    },
  };
}
