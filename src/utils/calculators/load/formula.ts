// The sprung mass on one wheel, from a typed corner mass, a scale reading or the whole vehicle.

export interface Load {
  /** With `corner` and `sag`, the calculator supplies the sprung mass on this wheel. */
  readonly massFrom: 'vehicle' | 'axle' | 'corner' | 'sag';
  readonly axleMassKg: number;
  readonly massKg: number;
  readonly frontWeightPct: number;
  readonly axle: 'front' | 'rear';
  readonly wheelsOnAxle: 1 | 2 | 4 | 6;
  readonly unsprungMassKg: number;
  readonly addedLoadKg: number | '';
  /** From the rear axle, whichever end this is. Negative is ahead of it. */
  readonly addedBehindAxleMm: number;
  readonly wheelbaseMm: number;
}

export interface WheelLoad {
  /** Without the added load. */
  readonly presentKg: number;
  /** With it. A load behind the rear axle lifts the front, so this may be the smaller. */
  readonly fullKg: number;
  /** An added load was given, even if none of it reaches this wheel. */
  readonly hasAdded: boolean;
}

export const isByEnd = ({massFrom}: Pick<Load, 'massFrom'>) =>
  massFrom === 'vehicle' || massFrom === 'axle';

/** What a scale under this wheel would read, before the added load. Not for `corner`. */
export function wheelShareKg(load: Load): number {
  const endPct = load.axle === 'front' ? load.frontWeightPct : 100 - load.frontWeightPct;
  const endKg = load.massFrom === 'axle' ? load.axleMassKg : load.massKg * (endPct / 100);
  return endKg / load.wheelsOnAxle;
}

/** Moments about the other axle: the rear takes 1 + x/wheelbase, and the front −x/wheelbase. */
export function addedShare({
  massFrom,
  axle,
  addedBehindAxleMm,
  wheelbaseMm,
  wheelsOnAxle,
}: Load): number {
  if (massFrom === 'corner') return 1;
  const overhang = addedBehindAxleMm / wheelbaseMm;
  return (axle === 'rear' ? 1 + overhang : -overhang) / wheelsOnAxle;
}

/** `cornerKg` is the typed sprung mass, which only `corner` reads. Left empty, there is no load. */
export function wheelLoad(load: Load, cornerKg: number): WheelLoad;
export function wheelLoad(load: Load, cornerKg: number | ''): WheelLoad | undefined;
export function wheelLoad(load: Load, cornerKg: number | ''): WheelLoad | undefined {
  const presentKg =
    load.massFrom === 'corner' ? cornerKg : wheelShareKg(load) - load.unsprungMassKg;
  if (presentKg === '') return undefined;
  return load.addedLoadKg === ''
    ? {presentKg, fullKg: presentKg, hasAdded: false}
    : {presentKg, fullKg: presentKg + load.addedLoadKg * addedShare(load), hasAdded: true};
}
