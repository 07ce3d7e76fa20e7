// The spring bent by F, the load that would bend it as much if it were flat, and hung on its mounts.
// The fixed eye is the origin, x runs toward the other eye, and y is up.
// A name that ends in 1 or 2 is a first or second derivative by F.
import type {Link} from './beam';
import type {Hangers} from './spring';

/** The links from the pin to each eye. With the pin in the middle they are the same list. */
interface Chains {
  readonly fixed: readonly Link[];
  readonly free: readonly Link[];
}

/** A pack on its mounts. */
export interface Hung {
  readonly chains: Chains;
  readonly hangers: Hangers;
  /** κ₀, the free curvature of the leaves that follow the pack. */
  readonly curvature: number;
  /** F where the overload touches. Infinite if none ever does. */
  readonly contactN: number;
  readonly firstRate: number;
  readonly secondRate: number;
}

/** Where the spring does not fit its hangers, all from `tilt` on are NaN. */
export interface Pose {
  readonly bendN: number;
  readonly isOnOverload: boolean;
  readonly archMm: number;
  readonly spanMm: number;
  /** sin² of the angle between the eye line and the hangers' line. It fits where this is above 0. */
  readonly slack: number;
  readonly slack1: number;
  /** Of the eye line, counterclockwise from level. */
  readonly tilt: number;
  readonly pinY: number;
  readonly pinY1: number;
  /** P, the load that it carries. */
  readonly loadN: number;
  readonly loadN1: number;
}

/** A link's angle up from the tangent at the pin. `eyeOf` has this inline, as it is the hot loop. */
export function linkAngle(link: Link, hung: Hung, {bendN, isOnOverload}: Pose): number {
  const firstN = isOnOverload ? hung.contactN : bendN;
  const bent = firstN * link.first + (bendN - firstN) * link.second;
  return hung.curvature * link.following + link.own - bent;
}

/** From the pin to an eye, outward and up from the tangent at the pin. */
function eyeOf(links: readonly Link[], hung: Hung, bendN: number, isOnOverload: boolean) {
  const {curvature} = hung;
  const {cos, sin} = Math;
  const firstN = isOnOverload ? hung.contactN : bendN;
  const secondN = bendN - firstN;
  let x = 0;
  let y = 0;
  let x1 = 0;
  let y1 = 0;
  let x2 = 0;
  let y2 = 0;
  // An interpreter, such as a phone's, makes an object for each turn of a for-of loop.
  for (let at = 0, link = links[0]; link; link = links[++at]) {
    const {lengthMm, following, own, first, second} = link;
    const angle = curvature * following + own - firstN * first - secondN * second;
    const flex = isOnOverload ? second : first;
    const along = lengthMm * cos(angle);
    const up = lengthMm * sin(angle);
    x += along;
    y += up;
    x1 += flex * up;
    y1 -= flex * along;
    x2 -= flex * flex * along;
    y2 -= flex * flex * up;
  }
  return {x, y, x1, y1, x2, y2};
}

const LEVEL = {slack: 1, slack1: 0, tilt: 0, tilt1: 0, tilt2: 0};

/** The eye line's tilt, by the cosine rule in the triangle of the two bolts and the free eye. */
function tiltOf(hangers: Hangers, span: number, span1: number, span2: number) {
  if (hangers.mount === 'slider') return LEVEL;
  const {hangerSpanMm, hangerRiseMm, shackleLengthMm} = hangers;
  const apartSquared = hangerSpanMm * hangerSpanMm + hangerRiseMm * hangerRiseMm;
  const twiceApart = 2 * Math.sqrt(apartSquared);
  const excess = (apartSquared - shackleLengthMm * shackleLengthMm) / (span * span);
  const cos = (span * (1 + excess)) / twiceApart;
  const cos1 = (span1 * (1 - excess)) / twiceApart;
  const cos2 = (span2 * (1 - excess) + (2 * excess * span1 * span1) / span) / twiceApart;
  const slack = 1 - cos * cos;
  const sin = Math.sqrt(slack);
  const side = hangers.shackleType === 'tension' ? 1 : -1;
  return {
    slack,
    slack1: -2 * cos * cos1,
    tilt: Math.atan2(hangerRiseMm, hangerSpanMm) + side * Math.acos(cos),
    tilt1: (-side * cos1) / sin,
    tilt2: (-side * (cos2 + (cos * cos1 * cos1) / slack)) / sin,
  };
}

/**
 * By virtual work P·dy = F·dδ, where y is the pin's rise and δ the flat spring's sag, F/k.
 * Either stage carries on smoothly past the contact, if it is asked for there.
 */
export function poseOf(hung: Hung, bendN: number, isOnOverload: boolean): Pose {
  const {chains} = hung;
  const fixed = eyeOf(chains.fixed, hung, bendN, isOnOverload);
  const free = chains.free === chains.fixed ? fixed : eyeOf(chains.free, hung, bendN, isOnOverload);

  // The line from eye to eye, before the leaf turns.
  const x = free.x + fixed.x;
  const y = free.y - fixed.y;
  const x1 = free.x1 + fixed.x1;
  const y1 = free.y1 - fixed.y1;
  const x2 = free.x2 + fixed.x2;
  const y2 = free.y2 - fixed.y2;
  const squared = x * x + y * y;
  const spanMm = Math.sqrt(squared);
  const span1 = (x * x1 + y * y1) / spanMm;
  const slope1 = (x * y1 - y * x1) / squared;
  const span2 = (x * x2 + y * y2) / spanMm + spanMm * slope1 * slope1;
  const slope2 = (x * y2 - y * x2) / squared - (2 * slope1 * span1) / spanMm;

  const {slack, slack1, tilt, tilt1, tilt2} = tiltOf(hung.hangers, spanMm, span1, span2);
  const turn = tilt - Math.atan2(y, x);
  const turn1 = tilt1 - slope1;
  const cos = Math.cos(turn);
  const sin = Math.sin(turn);
  const pinX = fixed.x * cos + fixed.y * sin;
  const pinY = fixed.x * sin - fixed.y * cos;
  const pinY1 = turn1 * pinX + fixed.x1 * sin - fixed.y1 * cos;
  const pinY2 =
    (tilt2 - slope2) * pinX +
    turn1 * (2 * (fixed.x1 * cos + fixed.y1 * sin) - turn1 * pinY) +
    (fixed.x2 * sin - fixed.y2 * cos);

  const leverage = 1 / ((isOnOverload ? hung.secondRate : hung.firstRate) * pinY1);
  return {
    bendN,
    isOnOverload,
    archMm: (fixed.x * y + fixed.y * x) / spanMm,
    spanMm,
    slack,
    slack1,
    tilt,
    pinY,
    pinY1,
    loadN: bendN * leverage,
    loadN1: leverage * (1 - (bendN * pinY2) / pinY1),
  };
}

export const fits = (pose: Pose) => pose.slack > 0;

/** More load bends it further, and lowers the vehicle. */
export const isStable = (pose: Pose) => pose.pinY1 > 0 && pose.loadN1 > 0;
