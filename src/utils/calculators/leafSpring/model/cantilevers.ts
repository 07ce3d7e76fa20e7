// A spring is one or two cantilevers. Statics gives each its share of the load, and the work done
// at the axle gives 1/k = Σ w²·c.
import type {Mounting} from './spring';

/** One arm of the spring, from the center pin to an eye. */
export interface Cantilever {
  /** s: its share of every leaf's length. */
  readonly lengthShare: number;
  /** The length that the clamp takes from it. */
  readonly clampedMm: number;
  /** w: its share of the load. */
  readonly loadShare: number;
}

/** The fixed eye's comes first. */
export function cantileversOf(mounting: Mounting, mainLengthMm: number): Cantilever[] {
  const {shape, clampLengthMm, pinOffsetMm} = mounting;
  if (shape === 'quarter') return [{lengthShare: 1, clampedMm: clampLengthMm, loadShare: 1}];
  const offset = pinOffsetMm / mainLengthMm;
  return [
    {lengthShare: 0.5 + offset, clampedMm: clampLengthMm / 2, loadShare: 0.5 - offset},
    {lengthShare: 0.5 - offset, clampedMm: clampLengthMm / 2, loadShare: 0.5 + offset},
  ];
}

/** How far a leaf reaches beyond the clamp. At or below zero it is only a spacer. */
export const reachOf = (cantilever: Cantilever, leafLengthMm: number) =>
  cantilever.lengthShare * leafLengthMm - cantilever.clampedMm;

/** 1/k = Σ w²·c, where c is each cantilever's tip compliance. */
export function rateOf<Side>(
  sides: readonly (Side & {readonly cantilever: Cantilever})[],
  complianceOf: (side: Side) => number,
): number {
  let compliance = 0;
  for (const side of sides) compliance += side.cantilever.loadShare ** 2 * complianceOf(side);
  return 1 / compliance;
}

/** I = b·t³ / 12 */
export const secondMoment = (widthMm: number, thicknessMm: number) =>
  (widthMm * thicknessMm * thicknessMm * thicknessMm) / 12;

/** A part of a cantilever in which the same leaves are present. It starts where the last ended. */
export interface Stretch {
  /** From the edge of the clamp. */
  readonly reach: number;
  readonly inertia: number;
  readonly withOverloads: number;
  /** Its free curvature is `following` × the pack's, plus `own`. */
  readonly following: number;
  readonly own: number;
}

/** A cantilever's section along its length. */
export interface Arm {
  readonly cantilever: Cantilever;
  /** From the clamp out to the eye. */
  readonly stretches: readonly Stretch[];
  /** The share of a stretch's inertia left at u, which is 1 at the clamp and 0 at the eye. */
  readonly taper: (u: number) => number;
}

/** A stack of leaves, lying flat. Its rates are for a modulus of 1 MPa. */
export interface Stack {
  readonly rate: number;
  readonly high?: number;
  readonly low?: number;
  readonly overload?: {readonly rate: number; readonly low: number; readonly lengthMm: number};
  /** Peak stress, from the load that bends only the main leaves and the rest, which bends all. */
  readonly stressMpa: (firstStageN: number, secondStageN: number) => number;
  readonly arms: () => Arm[];
}
