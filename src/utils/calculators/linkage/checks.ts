import {broken} from '../../engine/definition';
import {coincide} from '../../geometry/plane';
import type {Corner} from './corner';
import {prepareLinkage} from './formula';

/** What to call the upper link, and where to report what is wrong with it or with the upright. */
interface Blame<Key> {
  readonly upper: string;
  readonly upperKey: Key;
  readonly uprightKey: Key;
}

/** What is wrong with the joints, or else their model as a function of position. */
export function prepareCorner<const Key extends string>(corner: Corner, blame: Blame<Key>) {
  const {isStrut, lowerInner, lowerOuter, upperInner, upperOuter} = corner;
  if (coincide(lowerInner, lowerOuter)) {
    return broken('lowerOuterZMm', 'The lower arm has no length: its joints are at one point');
  }
  if (coincide(upperInner, upperOuter)) {
    return broken(blame.upperKey, `The ${blame.upper} has no length: its two points are the same`);
  }
  if (coincide(lowerOuter, isStrut ? upperInner : upperOuter)) {
    const message = 'The upright has no length: this point is at the lower ball joint';
    return broken(blame.uprightKey, message);
  }
  const message = 'These links do not guide the wheel upward from ride height. Check the joints';
  return prepareLinkage(corner) ?? broken(blame.upperKey, message);
}
