import type {ResultValue} from '../../types/calculator';

/** Smaller differences than this, outright or as a share, are a solver's rounding. */
const NOISE = 1e-7;

export const differs = (a: ResultValue | undefined, b: ResultValue | undefined) =>
  typeof a === 'number' && typeof b === 'number'
    ? Math.abs(a - b) > NOISE * Math.max(1, Math.abs(a))
    : a !== b;
