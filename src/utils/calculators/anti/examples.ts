// What a new form starts on. The numbers are model-written.
import type {End, VehicleType} from '../../../types/field';
import {fitToTrack} from '../fitToTrack';
import type {Choices} from './choices';
import {layoutOf} from './choices';

const BODIES = {
  car: {wheelbaseMm: 2600, cgHeightMm: 500, tireRadiusMm: 310},
  truck: {wheelbaseMm: 3600, cgHeightMm: 750, tireRadiusMm: 390},
  motorcycle: {wheelbaseMm: 1400, cgHeightMm: 650, tireRadiusMm: 310},
  boat: {wheelbaseMm: 4500, cgHeightMm: 950, tireRadiusMm: 310},
};

/** A trailer's front is its tow vehicle, which does about half of the braking. */
export const FRONT_BRAKE_PCT = {car: 65, truck: 65, motorcycle: 75, boat: 50};

/** A rear swingarm's pivot is its instant center. A trailer's axle trails on long links. */
const CENTERS = {
  car: {front: [3000, 250], rear: [3000, 400]},
  truck: {front: [4000, 400], rear: [2500, 450]},
  motorcycle: {front: [2000, 300], rear: [570, 430]},
  boat: {front: [3000, 250], rear: [1000, 350]},
} as const;

/** A truck's parts are this much larger than a car's. */
const TRUCK = 1.25;

function jointsOf(choices: Choices, end: End, vehicleType: VehicleType) {
  const mm = (onCar: number) =>
    vehicleType === 'truck' ? 5 * Math.round((TRUCK * onCar) / 5) : onCar;
  const either = (front: number, rear: number) => mm(end === 'front' ? front : rear);
  const hasLinks = ['links', 'torqueArm'].includes(layoutOf(choices));
  // A shaft drive's swingarm and stay, or the two links of a girder fork.
  const isBike = vehicleType === 'motorcycle';
  return {
    lowerAxleXMm: hasLinks ? 0 : -10,
    lowerAxleZMm: isBike ? 310 : mm(hasLinks ? 200 : 170),
    lowerChassisXMm: mm(600),
    lowerChassisZMm: isBike ? 400 : mm(220),
    lowerFrontZMm: either(180, 210),
    lowerRearZMm: either(192, 180),
    lowerPivotSpanMm: mm(340),
    upperAxleXMm: hasLinks ? 0 : 15,
    upperAxleZMm: mm(hasLinks ? 450 : 440),
    upperChassisXMm: mm(400),
    upperChassisZMm: isBike ? 480 : mm(420),
    upperFrontZMm: mm(420),
    upperRearZMm: either(404, 420),
    upperPivotSpanMm: mm(240),
    strutTopZMm: mm(790),
    strutLeanDeg: end === 'front' ? 4 : 0,
  };
}

const TRACKS = {car: 1500, truck: 1720, motorcycle: 950, boat: 1800};

/** Laid out for a car's track. The lower arm's pivots are angled, as most are. */
function acrossOf(end: End, trackMm: number | string) {
  const fit = fitToTrack(TRACKS.car, trackMm);
  return {
    lowerAxleYMm: fit(690),
    lowerFrontXMm: end === 'front' ? -150 : 170,
    lowerFrontYMm: fit(300),
    lowerRearYMm: fit(330),
    upperAxleYMm: fit(650),
    upperFrontXMm: end === 'front' ? -90 : 130,
    upperFrontYMm: fit(390),
    upperRearYMm: fit(410),
    strutTopYMm: fit(560),
    strutInwardDeg: 9,
  };
}

type Typed = Choices & {readonly trackMm: number | string};

export function examplesOf(choices: Typed, end: End, vehicleType: VehicleType) {
  const [instantCenterXMm, instantCenterZMm] = CENTERS[vehicleType][end];
  const isBike = vehicleType === 'motorcycle';
  const isFork = isBike && end === 'front';
  return {
    ...BODIES[vehicleType],
    trackMm: TRACKS[vehicleType],
    ...acrossOf(end, choices.trackMm),
    ...jointsOf(choices, end, vehicleType),
    geometry: isFork ? 'angle' : 'instantCenter',
    instantCenterXMm,
    instantCenterZMm,
    armAngleDeg: isFork ? -25 : isBike ? 25 : 5,
  } as const;
}

export const DRIVES = {
  car: 'independent',
  truck: 'solid',
  motorcycle: 'chain',
  boat: 'solid',
} as const;
