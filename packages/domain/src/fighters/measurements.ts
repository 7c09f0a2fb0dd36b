const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export type UnitSystem = 'metric' | 'imperial';

/** "180 cm" or 5' 11". */
export function formatHeight(heightCm: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return `${heightCm} cm`;
  const inches = Math.round(heightCm / CM_PER_INCH);
  return `${Math.floor(inches / INCHES_PER_FOOT)}' ${inches % INCHES_PER_FOOT}"`;
}

/** "193 cm" or 76": the sport never states reach in feet. */
export function formatReach(reachCm: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric' ? `${reachCm} cm` : `${Math.round(reachCm / CM_PER_INCH)}"`;
}
