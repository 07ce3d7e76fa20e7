/** f = √(k/m) / 2π, with the 1000 that turns N/mm into N/m. */
export const naturalFrequencyHz = (rateNPerMm: number, massKg: number) =>
  Math.sqrt((1000 * rateNPerMm) / massKg) / (2 * Math.PI);
