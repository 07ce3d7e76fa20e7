import type {Point} from '../../../types/diagram';
import type {Layout, Target} from '../../../types/layout';
import {contains, nearestIn} from '../../geometry/box';
import {distance} from '../../geometry/plane';
import {distanceTo} from '../../geometry/polyline';

/** A dimension that is drawn wins over a hidden one that is this much nearer. */
const HIDDEN_HANDICAP = 6;
/** Dimensions this close to a tap lie under the same finger. */
const FINGER = 14;

const reach = ({line, label}: Target, tap: Point) =>
  label
    ? Math.min(distanceTo(line, tap), distance(tap, nearestIn(label, tap)))
    : distanceTo(line, tap) + HIDDEN_HANDICAP;

/** The nearest dimension's key. A tap on the highlighted line passes on to one hidden under it. */
export function pick({targets, focus}: Layout, tap: Point): string | undefined {
  const labelled = targets.find(({label}) => label && contains(label, tap));
  if (labelled) return labelled.key;
  const reached = targets
    .map(target => ({...target, reach: reach(target, tap)}))
    .sort((a, b) => a.reach - b.reach);
  const nearest = reached[0]?.key;
  if (nearest === undefined || nearest !== focus?.key) return nearest;
  const hidden = reached
    .filter(target => !target.label && target.reach <= FINGER + HIDDEN_HANDICAP)
    .map(({key}) => key)
    .sort();
  return hidden.find(key => key > nearest) ?? hidden[0] ?? nearest;
}
