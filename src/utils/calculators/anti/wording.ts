// Labels and hints that follow the choices.
import type {End} from '../../../types/field';
import type {VehicleType} from '../../../types/records';
import {MORE} from '../../engine/fields';
import type {Choices, Layout} from './choices';
import {isAtHub, layoutOf, needsWheelCenter} from './choices';
import {GEOMETRIES, WAYS} from './fields';

const ABOUT: Partial<Record<Layout, string>> = {
  instantCenter: 'The point that the wheel swings about, such as a trailing arm’s pivot',
  wishbones: 'Two A-arms, each with a ball joint and two chassis pivots',
  strut: 'A MacPherson strut over an A-arm',
  links: 'Links that run fore and aft. For A-arms choose Wishbones',
  torqueArm: 'A long arm bolted to the axle, and two lower links',
};

function angleHint(choices: Choices, isFork: boolean) {
  if (isFork) return 'A fork’s is minus its rake: −25° for 25°. It starts at the contact patch';
  const start = isAtHub(choices) ? 'wheel center' : 'contact patch';
  const choice = choices.brakes ? 'Inboard or outboard' : 'The drive';
  return `Starts at the ${start}, rising toward the other axle. ${choice} only sets that start`;
}

export function wordingOf(end: End) {
  const {toward} = WAYS[end];
  const hasBallJoints = (choices: Choices) => ['wishbones', 'strut'].includes(layoutOf(choices));
  const jointPlace = (arm: string) => (choices: Choices) =>
    hasBallJoints(choices)
      ? {label: `${arm} ball joint, ${toward} the axle`, heading: `${arm} wishbone`}
      : undefined;
  const jointHeight = (arm: string) => (choices: Choices) =>
    hasBallJoints(choices) ? {label: `${arm} ball joint height`} : undefined;
  return {
    wheelbaseMm: (_: Choices, vehicleType: VehicleType | undefined) =>
      vehicleType === 'boat' ? {label: 'Hitch to axle'} : undefined,
    tireRadiusMm: (choices: Choices) =>
      needsWheelCenter(choices)
        ? undefined
        : {fold: MORE, standard: true, hint: 'Here it only sizes the drawing'},
    geometry: (choices: Choices) => ({
      hint: ABOUT[layoutOf(choices)],
      ...(choices.axle === 'independent' &&
        choices.geometry !== 'torqueArm' && {options: GEOMETRIES}),
    }),
    armAngleDeg: (choices: Choices, vehicleType: VehicleType | undefined) => ({
      hint: angleHint(choices, end === 'front' && vehicleType === 'motorcycle'),
    }),
    lowerAxleXMm: jointPlace('Lower'),
    lowerAxleZMm: jointHeight('Lower'),
    upperAxleXMm: jointPlace('Upper'),
    upperAxleZMm: jointHeight('Upper'),
    axleRotationDeg: ({axle}: Choices) =>
      axle === 'independent' ? {label: 'Hub rotation'} : undefined,
  };
}

const way = (positive: string, negative: string) => (value: number) =>
  Math.abs(value) < 1e-6 ? '' : value > 0 ? positive : negative;

/** `solveBy` names the brackets to move for a target, where the graph would suggest the travel. */
export function resultsOf<const Key extends string>(
  label: string,
  end: End,
  solveBy: readonly Key[],
) {
  const isFront = end === 'front';
  const missing = 'The instant center is straight above or below the axle';
  const angle = {quantity: 'angle', usual: [-50, 85]} as const;
  const center = {
    quantity: 'length',
    signed: true,
    infinity: 'IC at infinity',
    group: 'Instant center',
  } as const;
  const group = 'Change from ride height';
  return {
    antiPct: {label, quantity: 'percent', usual: [-300, 700], missing, solveBy},
    sideViewAngleDeg: {...angle, label: 'Side-view angle', missing, plotWith: 'fullAntiAngleDeg'},
    fullAntiAngleDeg: {
      ...angle,
      label: 'Angle for 100 %',
      missing: 'This axle has no share of the force',
    },
    linkCenterXMm: {
      ...center,
      label: `Instant center, ${WAYS[end].toward} the axle`,
      usual: [-50_000, 50_000],
    },
    linkCenterZMm: {...center, label: 'Instant center height', usual: [-5000, 8000]},
    axleShiftMm: {
      label: 'Axle shift',
      quantity: 'length',
      usual: [-150, 150],
      signed: true,
      word: isFront ? way('rearward', 'forward') : way('forward', 'rearward'),
      group,
    },
    axleRotationDeg: {
      ...angle,
      label: isFront ? 'Caster change' : 'Pinion angle change',
      word: isFront ? undefined : way('nose down', 'nose up'),
      group,
    },
  } as const;
}
