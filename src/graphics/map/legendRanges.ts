import type { CellClass, MapView } from '../../domain/grid/cellClasses';
import type { ClassificationOptions } from '../../domain/grid/classifyTile';
import type { Lot } from '../../domain/records';
import { convertToUnit } from '../../domain/units';
import type { Localization } from '../../i18n/localization';

export interface LegendOptions extends ClassificationOptions {
  lot: ClassificationOptions['lot'] & Pick<Lot, 'stiffnessUnit'>;
}

export type LegendContext = LegendOptions & Localization;

/** Keys are in legend order. Undefined marks a class that cannot occur. */
type ClassRanges = Partial<Record<CellClass, string>>;

function formatCountRange(min: number, max: number): string | undefined {
  if (min > max) {
    return undefined;
  }
  return min === max ? String(min) : `${min}–${max}`;
}

function describeMissedTargets({ lot, t }: LegendContext): string | undefined {
  if (lot.targetTempMin === null) {
    return lot.targetStiffness === null ? undefined : t('map.missedTarget.stiffness');
  }
  return t(`map.missedTarget.${lot.targetStiffness === null ? 'temperature' : 'either'}`);
}

function getTargetRanges(context: LegendContext): ClassRanges {
  const { lot, thresholds, t } = context;
  const maxMissingCount = lot.targetPasses - 1;
  const farBelowCount = thresholds.farBelowMissingPassCount;
  const targetMissed = describeMissedTargets(context);

  function formatMissingPasses(min: number, max: number): string | undefined {
    const range = formatCountRange(min, max);
    return range && t('map.missingPasses', { range });
  }

  return {
    farBelow: formatMissingPasses(farBelowCount, maxMissingCount),
    below: formatMissingPasses(1, Math.min(farBelowCount - 1, maxMissingCount)),
    onTarget: t('map.reachedPasses', { range: lot.targetPasses }),
    targetMissed,
    notMeasured: targetMissed && '',
  };
}

function getStiffnessRanges({ lot, thresholds, formatter }: LegendContext): ClassRanges {
  const { targetStiffness } = lot;
  if (targetStiffness === null) {
    return { noTarget: '', notMeasured: '' };
  }
  const [low, target, high] = [
    thresholds.stiffnessFarBelowPct,
    100,
    thresholds.stiffnessAbovePct,
  ].map(limitPct => formatter.formatSetting((targetStiffness * limitPct) / 100));
  return {
    farBelow: `< ${low}`,
    below: `${low}–${target}`,
    onTarget: `${target}–${high}`,
    above: `> ${high}`,
    notMeasured: '',
  };
}

function getPassRanges({ lot: { targetPasses }, thresholds }: LegendContext): ClassRanges {
  const maxFarBelowCount = targetPasses - thresholds.farBelowMissingPassCount;
  const maxOnTargetCount = targetPasses + thresholds.allowedExtraPassCount;
  return {
    farBelow: formatCountRange(1, maxFarBelowCount),
    below: formatCountRange(Math.max(maxFarBelowCount + 1, 1), targetPasses - 1),
    onTarget: formatCountRange(targetPasses, maxOnTargetCount),
    above: `${maxOnTargetCount + 1}+`,
  };
}

function getTemperatureRanges({ lot, formatter }: LegendContext): ClassRanges {
  if (lot.targetTempMin === null || lot.targetTempMax === null) {
    return { noTarget: '', notMeasured: '' };
  }
  const [min, max] = [lot.targetTempMin, lot.targetTempMax].map(limitC =>
    formatter.formatSetting(convertToUnit(limitC, formatter.getUnit('temperature'))),
  );
  return { cold: `< ${min}`, onTarget: `${min}–${max}`, hot: `> ${max}`, notMeasured: '' };
}

function getSpeedRanges({ thresholds, formatter }: LegendContext): ClassRanges {
  const [slow, medium, max] = [
    thresholds.slowSpeedKmh,
    thresholds.mediumSpeedKmh,
    thresholds.maxSpeedKmh,
  ].map(limitKmh => formatter.formatValue('speed', limitKmh));
  return {
    slow: `< ${slow}`,
    medium: `${slow}–${medium}`,
    fast: `${medium}–${max}`,
    tooFast: `> ${max}`,
    notMeasured: '',
  };
}

function getChangeRanges({ lot, formatter, t }: LegendContext): ClassRanges {
  const min = `−${formatter.formatSetting(lot.verificationRules.looseningLimitPct)}`;
  const max = `+${formatter.formatSetting(lot.verificationRules.gainLimitPct)}`;
  return {
    decreased: `< ${min}`,
    unchanged: t('map.signedRange', { min, max }),
    increased: `≥ ${max}`,
    notMeasured: '',
  };
}

const RANGE_GETTERS: Record<MapView, (context: LegendContext) => ClassRanges> = {
  targets: getTargetRanges,
  stiffness: getStiffnessRanges,
  passes: getPassRanges,
  lastTemperature: getTemperatureRanges,
  evaluatedTemperature: getTemperatureRanges,
  speed: getSpeedRanges,
  change: getChangeRanges,
};

export function getClassRanges(context: LegendContext): ClassRanges {
  return RANGE_GETTERS[context.view](context);
}
