import { poundKg, usGallonLitres, type Measure } from './measure';
import type { Money } from './money';

/** The unit that a unit price is displayed in. Unit prices are always stored per `Measure`. */
export interface DisplayUnit {
  name: Measure | 'lb' | 'qt';
  /** Kilograms, litres or pieces in one display unit. */
  factor: number;
}

const usDisplayUnits: Record<Measure, DisplayUnit> = {
  kg: { name: 'lb', factor: poundKg },
  l: { name: 'qt', factor: usGallonLitres / 4 },
  piece: { name: 'piece', factor: 1 },
};

export function getDisplayUnit(measure: Measure, locale: string): DisplayUnit {
  return locale.endsWith('-US') ? usDisplayUnits[measure] : { name: measure, factor: 1 };
}

export function convertToDisplayPrice(storedPrice: Money, unit: DisplayUnit): Money {
  return Math.round(storedPrice * unit.factor);
}

export function convertToStoredPrice(displayPrice: Money, unit: DisplayUnit): Money {
  return Math.round(displayPrice / unit.factor);
}
