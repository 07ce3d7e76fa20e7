// What the leaf spring's formulas are given.

export interface Mounting {
  readonly shape: 'semi' | 'quarter';
  readonly clampLengthMm: number;
  /** Positive is away from the fixed eye. */
  readonly pinOffsetMm: number;
}

export interface Hangers {
  readonly mount: 'slider' | 'shackle';
  readonly shackleType: 'compression' | 'tension';
  readonly hangerSpanMm: number;
  readonly hangerRiseMm: number;
  readonly shackleLengthMm: number;
}

export interface LeafSpring extends Mounting, Hangers {
  readonly method: 'quick' | 'pack' | 'parabolic';
  readonly leaves: number;
  readonly lengthMm: number;
  readonly lengthBy: 'curve' | 'straight';
  readonly widthMm: number;
  readonly thicknessMm: number;
  readonly extraFullLengthLeaves: number;
  readonly tipThicknessMm: number;
  readonly overloadBy: 'travel' | 'gap';
  readonly overloadTravelMm: number;
  readonly overloadGapMm: number;
  /** Without one the spring is flat, as a quarter-elliptic one always is. */
  readonly archMm: number | '';
  readonly archAt: 'free' | 'loaded';
  readonly eyeHeightMm: number;
  readonly elasticModulusMpa: number;
  readonly knownRateNPerMm: number | '';
  readonly targetShackleAngleDeg: number | '';
}

/** The pack as it is lacks the `added` leaves, and as it will be it lacks the `pulled` ones. */
export type Stage = 'main' | 'overload' | 'added' | 'pulled';

export interface Leaf {
  readonly lengthMm: number;
  readonly thicknessMm: number;
  readonly stage: Stage;
  /** An added leaf's own free arch. Without one, a leaf follows the pack. */
  readonly archMm: number | '';
}

export const isOverload = ({stage}: Leaf) => stage === 'overload';
export const isChange = ({stage}: Leaf) => stage === 'added' || stage === 'pulled';

/**
 * The length along a leaf that measures c straight across. The eye centers lie on a circle of radius
 * ρ = (c²/4 + r²)/2r, where r = arch − e, and the leaf on one of radius ρ + e.
 */
export function curveLengthOf(straightMm: number, archMm: number, eyeHeightMm: number): number {
  const rise = archMm - eyeHeightMm;
  // This is asin(c/2ρ), and stays right past a half circle.
  const halfTurn = 2 * Math.atan((2 * rise) / straightMm);
  const radius = ((straightMm * straightMm) / 4 + rise * rise) / (2 * rise);
  return Number.isFinite(radius) ? 2 * (radius + eyeHeightMm) * halfTurn : straightMm;
}

/** The same turned round. Each round leaves under a third of the last one's error. */
export function straightLengthOf(curveMm: number, archMm: number, eyeHeightMm: number): number {
  let straightMm = curveMm;
  for (let round = 0; round < 20; round++) {
    straightMm += curveMm - curveLengthOf(straightMm, archMm, eyeHeightMm);
  }
  return straightMm;
}

/** L, along the curve of the longest main leaf. It is 0 for a pack that has none. */
export function mainLengthOf(spring: LeafSpring, rows: readonly Leaf[]): number {
  const {method, lengthMm, lengthBy, archMm} = spring;
  if (method === 'pack') {
    return Math.max(...rows.map(leaf => (leaf.stage === 'main' ? leaf.lengthMm : 0)));
  }
  return lengthBy === 'straight' && archMm !== ''
    ? curveLengthOf(lengthMm, archMm, spring.eyeHeightMm)
    : lengthMm;
}
