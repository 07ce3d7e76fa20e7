import {RADIANS_PER_DEGREE} from '../geometry/plane';

/** Turns N·mm per radian into N·m per degree. */
export const TO_NM_PER_DEG = RADIANS_PER_DEGREE / 1000;

/** f = √(k/m) / 2π, with the 1000 that turns N/mm into N/m. */
export const naturalFrequencyHz = (rateNPerMm: number, massKg: number) =>
  Math.sqrt((1000 * rateNPerMm) / massKg) / (2 * Math.PI);

/** Two springs end to end carry the same force, so their compliances add. */
export const inSeries = (first: number, second: number) => 1 / (1 / first + 1 / second);
