import type { UnitSystem } from './settings';

export type Quantity =
  'distance' | 'width' | 'thickness' | 'amplitude' | 'area' | 'speed' | 'temperature' | 'frequency';

export interface Unit {
  symbol: string;
  decimalCount: number;
  /** displayed value = stored value × factor + offset */
  factor: number;
  offset: number;
}

const FEET_PER_METRE = 1 / 0.3048;

function defineUnit(symbol: string, decimalCount: number, factor = 1, offset = 0): Unit {
  return { symbol, decimalCount, factor, offset };
}

/** Values are always stored in the metric unit. */
export const UNITS: Record<Quantity, Record<UnitSystem, Unit>> = {
  distance: { metric: defineUnit('m', 1), us: defineUnit('ft', 0, FEET_PER_METRE) },
  width: { metric: defineUnit('m', 2), us: defineUnit('ft', 2, FEET_PER_METRE) },
  thickness: { metric: defineUnit('cm', 1), us: defineUnit('in', 1, 1 / 2.54) },
  amplitude: { metric: defineUnit('mm', 2), us: defineUnit('in', 3, 1 / 25.4) },
  area: { metric: defineUnit('m²', 0), us: defineUnit('ft²', 0, FEET_PER_METRE ** 2) },
  speed: { metric: defineUnit('km/h', 1), us: defineUnit('mph', 1, 1 / 1.609344) },
  temperature: { metric: defineUnit('°C', 0), us: defineUnit('°F', 0, 1.8, 32) },
  frequency: { metric: defineUnit('Hz', 0), us: defineUnit('vpm', 0, 60) },
};

/** Removes floating-point error, so that 320 °F is stored as exactly 160 °C. */
export function removeRoundingError(value: number): number {
  return Number(value.toPrecision(12));
}

export function convertToUnit(storedValue: number, unit: Unit): number {
  return removeRoundingError(storedValue * unit.factor + unit.offset);
}

export function convertFromUnit(displayedValue: number, unit: Unit): number {
  return removeRoundingError((displayedValue - unit.offset) / unit.factor);
}
