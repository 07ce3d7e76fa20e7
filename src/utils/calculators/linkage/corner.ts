// From the inputs, where Y is outward from the centerline and Z is up, to the solver's points,
// which are measured from the contact patch.
import type {Point} from '../../../types/diagram';
import type {Joints} from './upright';

export interface LowerArm {
  readonly trackMm: number;
  readonly staticCamberDeg: number;
  readonly lowerInnerYMm: number;
  readonly lowerInnerZMm: number;
  readonly lowerOuterYMm: number;
  readonly lowerOuterZMm: number;
}

export interface Wishbone extends LowerArm {
  readonly upperInnerYMm: number;
  readonly upperInnerZMm: number;
  readonly upperOuterYMm: number;
  readonly upperOuterZMm: number;
  readonly springMount: 'none' | 'lower';
  readonly springArmYMm: number;
  readonly springArmZMm: number;
  readonly springTopYMm: number;
  readonly springTopZMm: number;
}

export interface Strut extends LowerArm {
  readonly strutTopYMm: number;
  readonly strutTopZMm: number;
  readonly strutBottomYMm: number;
  readonly strutBottomZMm: number;
}

export interface Position {
  readonly travelMm: number;
  readonly rollDeg: number;
}

/** A spring from a point that is fixed to the lower arm to one on the body. */
export interface SpringMounts {
  readonly onArm: Point;
  readonly top: Point;
}

export interface Corner extends Joints {
  readonly trackMm: number;
  readonly staticCamberDeg: number;
  readonly spring?: SpringMounts;
}

const fromPatch = (trackMm: number, y: number, z: number): Point => ({x: y - trackMm / 2, y: z});

const cornerOf = (
  arm: LowerArm,
  isStrut: boolean,
  upperInner: Point,
  upperOuter: Point,
  spring?: SpringMounts,
): Corner => ({
  trackMm: arm.trackMm,
  staticCamberDeg: arm.staticCamberDeg,
  isStrut,
  lowerInner: fromPatch(arm.trackMm, arm.lowerInnerYMm, arm.lowerInnerZMm),
  lowerOuter: fromPatch(arm.trackMm, arm.lowerOuterYMm, arm.lowerOuterZMm),
  upperInner,
  upperOuter,
  spring,
});

export function wishboneCorner(inputs: Wishbone) {
  const {trackMm} = inputs;
  return cornerOf(
    inputs,
    false,
    fromPatch(trackMm, inputs.upperInnerYMm, inputs.upperInnerZMm),
    fromPatch(trackMm, inputs.upperOuterYMm, inputs.upperOuterZMm),
    inputs.springMount === 'none'
      ? undefined
      : {
          onArm: fromPatch(trackMm, inputs.springArmYMm, inputs.springArmZMm),
          top: fromPatch(trackMm, inputs.springTopYMm, inputs.springTopZMm),
        },
  );
}

export const strutCorner = (inputs: Strut) =>
  cornerOf(
    inputs,
    true,
    fromPatch(inputs.trackMm, inputs.strutTopYMm, inputs.strutTopZMm),
    fromPatch(inputs.trackMm, inputs.strutBottomYMm, inputs.strutBottomZMm),
  );
