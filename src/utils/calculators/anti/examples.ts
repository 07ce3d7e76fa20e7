// What a new form starts on. The numbers are model-written.
import type {End} from '../../../types/field';
import type {VehicleType} from '../../../types/records';
import type {Choices} from './choices';
import {layoutOf, needsWheelCenter} from './choices';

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

export function examplesOf(choices: Choices, end: End, given: VehicleType | undefined) {
  const vehicleType = choices.axle === 'chain' ? 'motorcycle' : (given ?? 'car');
  const [instantCenterXMm, instantCenterZMm] = CENTERS[vehicleType][end];
  const isBike = vehicleType === 'motorcycle';
  const isFork = isBike && end === 'front';
  return {
    ...BODIES[vehicleType],
    // Where it changes nothing, it is not one more thing to measure.
    ...(!needsWheelCenter(choices) && {tireRadiusMm: BODIES.car.tireRadiusMm}),
    ...jointsOf(choices, end, vehicleType),
    geometry: isFork ? 'angle' : 'instantCenter',
    instantCenterXMm,
    instantCenterZMm,
    armAngleDeg: isFork ? -25 : isBike ? 25 : 5,
  } as const;
}

const DRIVES = {
  car: 'independent',
  truck: 'solid',
  motorcycle: 'chain',
  boat: 'solid',
} as const;

/** A four-link nearly always holds a solid axle. */
export const driveOf = ({geometry}: Choices, vehicleType: VehicleType) =>
  vehicleType === 'car' && geometry === 'links' ? 'solid' : DRIVES[vehicleType];
