export interface Mounting {
  readonly shape: 'semi' | 'quarter';
  readonly clampLengthMm: number;
  readonly pinOffsetMm: number;
}

/** One arm of the spring, from the edge of the clamp to an eye. */
export interface Cantilever {
  /** s: its share of every leaf's length. */
  readonly lengthShare: number;
  /** The length that the clamp takes from it. */
  readonly clampedMm: number;
  /** w: its share of the load. */
  readonly loadShare: number;
}

export function cantileversOf(mounting: Mounting, mainLengthMm: number): Cantilever[] {
  const {shape, clampLengthMm, pinOffsetMm} = mounting;
  if (shape === 'quarter') return [{lengthShare: 1, clampedMm: clampLengthMm, loadShare: 1}];
  const long = 0.5 + Math.abs(pinOffsetMm) / mainLengthMm;
  return [
    {lengthShare: long, clampedMm: clampLengthMm / 2, loadShare: 1 - long},
    {lengthShare: 1 - long, clampedMm: clampLengthMm / 2, loadShare: long},
  ];
}

/** How far a leaf reaches beyond the clamp. At or below zero it is only a spacer. */
export const reachOf = (cantilever: Cantilever, leafLengthMm: number) =>
  cantilever.lengthShare * leafLengthMm - cantilever.clampedMm;

/** 1/k = Σ w²·c, where c is each cantilever's tip compliance. */
export function rateOf<Side extends Pick<Cantilever, 'loadShare'>>(
  sides: readonly Side[],
  complianceOf: (side: Side) => number,
): number {
  let compliance = 0;
  for (const side of sides) compliance += side.loadShare ** 2 * complianceOf(side);
  return 1 / compliance;
}

/** I = b·t³ / 12 */
export const secondMoment = (widthMm: number, thicknessMm: number) =>
  (widthMm * thicknessMm * thicknessMm * thicknessMm) / 12;
