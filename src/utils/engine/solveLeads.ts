// Reads a list of samples, in order of `by`, for answers and for where one may still hide.

export interface Sample {
  /** The way from the present value, on a scale where 1 is about the value's own size. */
  readonly by: number;
  readonly x: number;
  /** The result less the target, as a share of the target, and NaN where there is no result. */
  readonly miss: number;
  /** It is outside the input's usual range, where the search is less thorough. */
  readonly isUnusual?: boolean;
}

/** A stretch that may hold an answer, and the next place to try in it. */
interface Lead {
  readonly from: number;
  readonly to: number;
  readonly probe: number;
}

/** Misses and changes under this are rounding. */
export const NOISE = 1e-11;
/** An answer's miss is under this, so a pole or a jump across the target is never taken for one. */
const TOLERANCE = 1e-7;
/** How narrow a stretch gets before the search leaves it. */
const WIDTH = {exact: 1e-13, settled: 1e-7, close: 1e-5, dip: 2e-4, rough: 0.03, coarse: 0.12};
/** A gap this many times as steep as those beside it is a jump. */
const JUMP = 100;
/** Toward an unusual edge, a result is taken to gain at most this many times as fast as it has. */
const RUSH = 8;
/** A narrow dip that is shallower than this share of its miss cannot reach the target. */
const SHALLOW = 0.01;
/** A bend is sharp when the slope changes by this share. Farther out, longer strides pass. */
const SHARP = 0.5;
const LONG = 0.15;

const NONE: Sample = {by: NaN, x: NaN, miss: NaN};

export const crosses = (a: Sample, b: Sample) => a.miss * b.miss < 0;
const slope = (a: Sample, b: Sample) => (b.miss - a.miss) / (b.by - a.by);
const sizeOf = ({miss}: Sample) => Math.abs(miss);
const meets = (sample: Sample) => sizeOf(sample) <= NOISE;
const between = (a: Sample, b: Sample, share = 0.5): Lead => ({
  from: a.by,
  to: b.by,
  probe: a.by + share * (b.by - a.by),
});

export function isAnswer(samples: readonly Sample[], at: number, isZero: boolean): boolean {
  const here = samples[at] ?? NONE;
  if (!(sizeOf(here) <= TOLERANCE)) return false;
  const beside = [samples[at - 1] ?? NONE, samples[at + 1] ?? NONE];
  if (here.miss === 0) return true;
  const mayImprove = (other: Sample) =>
    sizeOf(other) < sizeOf(here) ||
    (crosses(here, other) && Math.abs(other.by - here.by) >= WIDTH.settled);
  if (!meets(here) && beside.some(mayImprove)) return false;
  // Zero must be crossed: a rate only nears it as a size shrinks.
  return !isZero || beside.some(other => crosses(here, other));
}

/**
 * How far from `a` to `b` the target lies, given `c` beyond `a`. This is Chandrupatla's rule:
 * inverse quadratic interpolation where that curve runs one way, and else the middle.
 */
function shareToTarget(c: Sample, a: Sample, b: Sample): number {
  const along = (a.by - b.by) / (c.by - b.by);
  const up = (a.miss - b.miss) / (c.miss - b.miss);
  if (!(up * up < along && (1 - up) ** 2 < 1 - along)) return 0.5;
  const towardB = (a.miss / (b.miss - a.miss)) * (c.miss / (b.miss - c.miss));
  const towardC = (a.miss / (c.miss - a.miss)) * (b.miss / (c.miss - b.miss));
  return towardB + (towardC * (c.by - a.by)) / (b.by - a.by);
}

function crossingLead(before: Sample, a: Sample, b: Sample, after: Sample): Lead | undefined {
  const width = b.by - a.by;
  const least = Math.min(sizeOf(a), sizeOf(b));
  if (least <= NOISE || width < (least <= TOLERANCE ? WIDTH.settled : WIDTH.exact)) return;
  const [left, right] = [slope(before, a) / slope(a, b), slope(b, after) / slope(a, b)];
  const isPoleOrJump = !(JUMP * left > 1 || JUMP * right > 1);
  if (isPoleOrJump && width < WIDTH.close) return;
  return after.by - b.by < a.by - before.by || Number.isNaN(before.miss)
    ? between(b, a, shareToTarget(after, b, a))
    : between(a, b, shareToTarget(before, a, b));
}

/** Results can change fast beside the edge of what is valid, so it is followed while they gain. */
function edgeLead(inner: Sample, last: Sample, invalid: Sample): Lead | undefined {
  const isLosing = sizeOf(last) >= sizeOf(inner) && !crosses(inner, last);
  const width = Math.abs(invalid.by - last.by);
  const isSlow = RUSH * Math.abs(slope(inner, last)) * width < sizeOf(last);
  const isIdle = isLosing || (last.isUnusual && isSlow);
  const least = !isIdle ? WIDTH.close : last.isUnusual ? WIDTH.coarse : WIDTH.rough;
  return width > least ? between(last, invalid) : undefined;
}

/** The curve turns back from the target, so it may touch it close by, or have a pole there. */
function dipLead(before: Sample, here: Sample, after: Sample): Lead | undefined {
  const size = sizeOf(here);
  const [left, right] = [sizeOf(before) - size, sizeOf(after) - size];
  const isDip = left >= 0 && right >= 0 && left + right > NOISE * (1 + size);
  if (!isDip || meets(here) || crosses(before, here) || crosses(here, after)) return;
  const width = after.by - before.by;
  const depth = width * Math.max(left / (here.by - before.by), right / (after.by - here.by));
  if (width < (depth < SHALLOW * size ? WIDTH.rough : WIDTH.dip)) return;
  const wider = after.by - here.by > here.by - before.by ? after : before;
  return {...between(here, wider, 0.4), from: before.by, to: after.by};
}

/** A sharp bend between long strides may be all that shows of a pole, or of two turns. */
function bendLead(before: Sample, here: Sample, after: Sample): Lead | undefined {
  const [left, right] = [slope(before, here), slope(here, after)];
  const bend = Math.abs(left - right);
  const wider = after.by - here.by > here.by - before.by ? after : before;
  const isSharp = bend > SHARP * Math.max(Math.abs(left), Math.abs(right)) + TOLERANCE;
  const isLong = Math.abs(wider.by - here.by) > WIDTH.rough + LONG * here.by ** 2;
  return isSharp && isLong ? between(here, wider) : undefined;
}

/** The lead at one sample, or else in the gap after it. */
export function leadAt(samples: readonly Sample[], at: number): Lead | undefined {
  const before = samples[at - 1] ?? NONE;
  const a = samples[at] ?? NONE;
  const b = samples[at + 1];
  const after = samples[at + 2] ?? NONE;
  if (!b) return undefined;
  if (Number.isNaN(a.miss)) return Number.isNaN(b.miss) ? undefined : edgeLead(after, b, a);
  if (Number.isNaN(b.miss)) return edgeLead(before, a, b);
  // A run of answers, such as no sag at all, is followed to where it starts.
  const startsRun = meets(a) ? meets(before) && !meets(b) : meets(b) && meets(after);
  if (startsRun) return b.by - a.by > WIDTH.settled ? between(a, b) : undefined;
  return crosses(a, b)
    ? crossingLead(before, a, b, after)
    : (dipLead(before, a, b) ?? bendLead(before, a, b));
}
