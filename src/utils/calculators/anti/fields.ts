import type {Inputs} from '../../../types/field';
import {angle, choice, coordinate, count, percent, size} from '../../engine/unconverted/fields';

export const isChain = (values: Inputs) => values.axle === 'chain';

export const knows = (geometry: string) => (values: Inputs) =>
  !isChain(values) && values.geometry === geometry;

const usesWheelCenter = (values: Inputs) =>
  !knows('angle')(values) &&
  (values.brakes === 'inboard' || values.axle === 'independent' || isChain(values));

/** `ahead` is the way to the other axle, in the words of someone standing beside this one. */
export function sideViewFields(ahead: 'ahead of' | 'behind', instantCenterZMm: number) {
  const center = {shown: knows('instantCenter')};
  const link = {shown: knows('links')};
  const hint = `Negative if it is ${ahead === 'behind' ? 'ahead of' : 'behind'} the axle`;
  return {
    wheelbaseMm: size('Wheelbase', values => (isChain(values) ? 1400 : 2600)),
    cgHeightMm: size('Center of gravity height', values => (isChain(values) ? 650 : 500)),
    tireRadiusMm: size('Wheel center height', 310, {more: values => !usesWheelCenter(values)}),
    geometry: choice(
      'What you know',
      [
        {value: 'instantCenter', label: 'Instant center'},
        {value: 'links', label: 'Link bolts'},
        {value: 'angle', label: 'Angle'},
      ],
      {shown: values => !isChain(values)},
    ),
    instantCenterXMm: coordinate(`Instant center, ${ahead} the axle`, 3000, center),
    instantCenterZMm: coordinate('Instant center height', instantCenterZMm, center),
    armAngleDeg: angle('Side-view arm angle', 5, {
      shown: knows('angle'),
      hint: 'Positive if it rises toward the other axle',
    }),
    lowerAxleXMm: coordinate(`Lower axle bolt, ${ahead} the axle`, 0, {
      ...link,
      heading: 'Lower link',
      hint,
    }),
    lowerAxleZMm: coordinate('Lower axle bolt height', 200, link),
    lowerChassisXMm: coordinate(`Lower chassis bolt, ${ahead} the axle`, 600, link),
    lowerChassisZMm: coordinate('Lower chassis bolt height', 220, link),
    upperAxleXMm: coordinate(`Upper axle bolt, ${ahead} the axle`, 0, {
      ...link,
      heading: 'Upper link',
    }),
    upperAxleZMm: coordinate('Upper axle bolt height', 450, link),
    upperChassisXMm: coordinate(`Upper chassis bolt, ${ahead} the axle`, 400, link),
    upperChassisZMm: coordinate('Upper chassis bolt height', 420, link),
  };
}

export const brakeFields = {
  brakes: choice('Brakes', [
    {value: 'outboard', label: 'Outboard'},
    {value: 'inboard', label: 'Inboard'},
  ]),
  frontBrakePct: percent('Braking done by the front', 65),
};

export const driveFields = {
  axle: choice('Drive', [
    {value: 'independent', label: 'Independent'},
    {value: 'solid', label: 'Solid axle'},
    {value: 'chain', label: 'Chain'},
  ]),
  rearDrivePct: percent('Drive to the rear', 100, {more: true}),
};

const chain = {shown: isChain};
const teeth = count(8, 120);

export const chainFields = {
  swingarmPivotXMm: coordinate('Swingarm pivot, ahead of the axle', 570, {
    ...chain,
    heading: 'Swingarm and chain',
  }),
  swingarmPivotZMm: coordinate('Swingarm pivot height', 430, chain),
  frontSprocketXMm: coordinate('Front sprocket, ahead of the axle', 655, chain),
  frontSprocketZMm: coordinate('Front sprocket height', 440, chain),
  frontSprocketTeeth: teeth('Front sprocket teeth', 16, chain),
  rearSprocketTeeth: teeth('Rear sprocket teeth', 43, chain),
  chainPitchMm: size('Chain pitch', 15.875, chain),
};
