// From the inputs, where Y is outward and Z is up, to the points that the solver works on.
import type {Point} from '../../../types/diagram';
import {broken} from '../../engine/unconverted/definition';
import {coincide} from '../../geometry/plane';
import type {Position} from './formula';
import {prepareLinkage} from './formula';
import {pathOf} from './path';
import type {Corner} from './upright';

interface LowerArm extends Position {
  readonly trackMm: number;
  readonly staticCamberDeg: number;
  readonly lowerInnerYMm: number;
  readonly lowerInnerZMm: number;
  readonly lowerOuterYMm: number;
  readonly lowerOuterZMm: number;
}

interface Wishbone extends LowerArm {
  readonly upperInnerYMm: number;
  readonly upperInnerZMm: number;
  readonly upperOuterYMm: number;
  readonly upperOuterZMm: number;
}

interface Strut extends LowerArm {
  readonly strutTopYMm: number;
  readonly strutTopZMm: number;
  readonly strutBottomYMm: number;
  readonly strutBottomZMm: number;
}

const fromPatch = ({trackMm}: LowerArm, y: number, z: number): Point => ({
  x: y - trackMm / 2,
  y: z,
});

const cornerOf = (
  arm: LowerArm,
  isStrut: boolean,
  upperInner: Point,
  upperOuter: Point,
): Corner => ({
  trackMm: arm.trackMm,
  staticCamberDeg: arm.staticCamberDeg,
  isStrut,
  lowerInner: fromPatch(arm, arm.lowerInnerYMm, arm.lowerInnerZMm),
  lowerOuter: fromPatch(arm, arm.lowerOuterYMm, arm.lowerOuterZMm),
  upperInner,
  upperOuter,
});

export const wishboneCorner = (inputs: Wishbone) =>
  cornerOf(
    inputs,
    false,
    fromPatch(inputs, inputs.upperInnerYMm, inputs.upperInnerZMm),
    fromPatch(inputs, inputs.upperOuterYMm, inputs.upperOuterZMm),
  );

export const strutCorner = (inputs: Strut) =>
  cornerOf(
    inputs,
    true,
    fromPatch(inputs, inputs.strutTopYMm, inputs.strutTopZMm),
    fromPatch(inputs, inputs.strutBottomYMm, inputs.strutBottomZMm),
  );

/** What is wrong with the joints, or else their formula. */
export function prepareCorner(corner: Corner) {
  const {isStrut, lowerInner, lowerOuter, upperInner, upperOuter} = corner;
  const lastKey = isStrut ? 'strutBottomZMm' : 'upperOuterZMm';
  if (coincide(lowerInner, lowerOuter)) {
    return broken('lowerOuterZMm', 'The lower arm has no length: its joints are at one point');
  }
  if (coincide(upperInner, upperOuter)) {
    const part = isStrut ? 'strut axis' : 'upper arm';
    return broken(lastKey, `The ${part} has no length: its two points are the same`);
  }
  if (coincide(lowerOuter, isStrut ? upperInner : upperOuter)) {
    const message = 'The upright has no length: this point is at the lower ball joint';
    return broken(isStrut ? 'strutTopZMm' : lastKey, message);
  }
  const path = pathOf(corner);
  return path
    ? prepareLinkage(corner, path)
    : broken(
        lastKey,
        'These links do not guide the wheel upward from ride height. Check the joints',
      );
}
