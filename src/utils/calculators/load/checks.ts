import {broken, note, withFix} from '../../engine/definition';
import type {Load} from './formula';
import {wheelLoad, wheelShareKg} from './formula';

/** The rule that the load breaks, if any. `cornerKg` is as for `wheelLoad`. */
export function checkLoad(load: Load, cornerKg: number | '') {
  if (load.massFrom !== 'corner') {
    const shareKg = wheelShareKg(load);
    if (load.unsprungMassKg >= shareKg * (1 - 1e-12)) {
      return broken(
        'unsprungMassKg',
        'Must be less than this wheel’s share of the mass, {0}',
        shareKg,
      );
    }
  }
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
        'A rider sits ahead of the rear axle, which is negative here',
        -load.addedBehindAxleMm,
      ),
      'Use {0}',
      {addedBehindAxleMm: -load.addedBehindAxleMm},
    ),
];
