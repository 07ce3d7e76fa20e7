import {broken, note, withFix} from '../../engine/definition';
import type {Load} from './formula';
import {isByEnd, wheelLoad, wheelShareKg} from './formula';

/** `shareKg` is what a scale under the wheel reads. */
export const checkUnsprung = (unsprungMassKg: number, shareKg: number) =>
  unsprungMassKg >= shareKg * (1 - 1e-12)
    ? broken('unsprungMassKg', 'Must be less than a wheel’s share of the mass, {0}', shareKg)
    : undefined;

/** The rule that the load breaks, if any. `cornerKg` is as for `wheelLoad`. */
export function checkLoad(load: Load, cornerKg: number | '') {
  const tooHeavy = isByEnd(load) && checkUnsprung(load.unsprungMassKg, wheelShareKg(load));
  if (tooHeavy) return tooHeavy;
  const loaded = wheelLoad(load, cornerKg);
  return loaded && loaded.fullKg <= loaded.presentKg * 1e-12
    ? broken('addedLoadKg', 'In that place, this load would lift this end off its springs')
    : undefined;
}

/** No car, truck or motorcycle has so little on its front, and every trailer does. */
const MOST_ON_A_TONGUE_PCT = 20;
/** More than a top case weighs, and farther back than a passenger sits. */
const RIDER = {leastKg: 40, mostBehindMm: 200};

export const loadNotes = (load: Load) => [
  load.massFrom === 'vehicle' &&
    load.axle === 'front' &&
    load.frontWeightPct <= MOST_ON_A_TONGUE_PCT &&
    withFix(
      note('axle', 'This end carries so little that it is probably a trailer’s hitch'),
      'Use the other end',
      {axle: 'rear'},
    ),
  load.wheelsOnAxle === 1 &&
    Number(load.addedLoadKg) >= RIDER.leastKg &&
    load.addedBehindAxleMm > RIDER.mostBehindMm &&
    withFix(
      note(
        'addedBehindAxleMm',
        'This is behind the rear axle, and a rider sits ahead of it',
        load.addedBehindAxleMm,
      ),
      'Put it {0} ahead',
      {addedBehindAxleMm: -load.addedBehindAxleMm},
    ),
];
