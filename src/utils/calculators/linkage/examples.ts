// Model-written corners. A motorcycle's is a quad's or a trike's, and a boat's is its trailer's.
import type {Examples, Unchecked} from '../../../types/definition';
import type {VehicleType} from '../../../types/field';
import {fitToTrack} from '../fitToTrack';
import type {strutFields, wishboneFields} from './fields';

/** Y and Z of each joint. */
type Joint = readonly [number, number];
type Layout = {trackMm: number; camberDeg: number; joints: readonly [Joint, Joint, Joint, Joint]};

/** The lower pivot and ball joint, and then the upper ones. */
const WISHBONES: Record<VehicleType, Layout> = {
  car: {
    trackMm: 1500,
    camberDeg: -1,
    joints: [
      [300, 160],
      [690, 150],
      [400, 400],
      [650, 430],
    ],
  },
  truck: {
    trackMm: 1720,
    camberDeg: -0.25,
    joints: [
      [370, 280],
      [800, 240],
      [490, 600],
      [740, 610],
    ],
  },
  motorcycle: {
    trackMm: 950,
    camberDeg: -1,
    joints: [
      [70, 230],
      [430, 190],
      [110, 345],
      [405, 330],
    ],
  },
  boat: {
    trackMm: 1800,
    camberDeg: 0,
    joints: [
      [420, 230],
      [820, 210],
      [520, 420],
      [795, 430],
    ],
  },
};

/** The lower pivot and ball joint, the top mount and the strut's base. */
const STRUTS: Record<VehicleType, Layout> = {
  car: {
    trackMm: 1500,
    camberDeg: -1,
    joints: [
      [330, 200],
      [700, 180],
      [560, 780],
      [620, 380],
    ],
  },
  truck: {
    trackMm: 1720,
    camberDeg: -0.25,
    joints: [
      [390, 260],
      [800, 240],
      [640, 960],
      [700, 480],
    ],
  },
  motorcycle: {
    trackMm: 950,
    camberDeg: -1,
    joints: [
      [100, 200],
      [430, 180],
      [310, 680],
      [370, 330],
    ],
  },
  boat: {
    trackMm: 1800,
    camberDeg: 0,
    joints: [
      [430, 220],
      [840, 200],
      [720, 750],
      [770, 400],
    ],
  },
};

function cornerExample({trackMm, camberDeg, joints}: Layout, givenTrack: number | string) {
  const fit = fitToTrack(trackMm, givenTrack);
  const place = ([y, z]: Joint) => ({y: fit(y), z: fit(z)});
  const [inner, outer] = [place(joints[0]), place(joints[1])];
  const lowerArm = {
    trackMm,
    staticCamberDeg: camberDeg,
    lowerInnerYMm: inner.y,
    lowerInnerZMm: inner.z,
    lowerOuterYMm: outer.y,
    lowerOuterZMm: outer.z,
  };
  return {lowerArm, onBody: place(joints[2]), onUpright: place(joints[3])};
}

export function strutExamples(
  values: Unchecked<typeof strutFields>,
  vehicleType: VehicleType,
): Examples<typeof strutFields> {
  const {lowerArm, onBody, onUpright} = cornerExample(STRUTS[vehicleType], values.trackMm);
  return {
    ...lowerArm,
    strutTopYMm: onBody.y,
    strutTopZMm: onBody.z,
    strutBottomYMm: onUpright.y,
    strutBottomZMm: onUpright.z,
  };
}

export function wishboneExamples(
  values: Unchecked<typeof wishboneFields>,
  vehicleType: VehicleType,
): Examples<typeof wishboneFields> {
  const {lowerArm, onBody, onUpright} = cornerExample(WISHBONES[vehicleType], values.trackMm);

  // The spring is chosen later, so it is put on the arm that has been typed by then.
  const typed = (key: keyof typeof lowerArm) => {
    const value = values[key];
    return typeof value === 'number' ? value : lowerArm[key];
  };
  const pivot = {y: typed('lowerInnerYMm'), z: typed('lowerInnerZMm')};
  const arm = {y: typed('lowerOuterYMm') - pivot.y, z: typed('lowerOuterZMm') - pivot.z};
  const place = (along: number, up: number) => ({
    y: Math.round(pivot.y + along * arm.y),
    z: Math.round(pivot.z + along * arm.z + up * Math.abs(arm.y)),
  });
  const [mount, top] = [place(0.75, 0.07), place(0.35, 0.95)];
  return {
    ...lowerArm,
    upperInnerYMm: onBody.y,
    upperInnerZMm: onBody.z,
    upperOuterYMm: onUpright.y,
    upperOuterZMm: onUpright.z,
    springArmYMm: mount.y,
    springArmZMm: mount.z,
    springTopYMm: top.y,
    springTopZMm: top.z,
  };
}
