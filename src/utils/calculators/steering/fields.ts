import type {Examples, Shown, Unchecked} from '../../../types/definition';
import type {VehicleType} from '../../../types/field';
import {angle, choice, coordinate, optional, size} from '../../engine/fields';
import {track, wheelbase} from '../commonFields';
import {fitToTrack} from '../fitToTrack';

export const fields = {
  wheelbaseMm: wheelbase,
  trackMm: track,
  scrubRadiusMm: coordinate('Scrub radius', 0, [-50, 200], {
    standard: true,
    accepts: 'scrubRadius',
    hint: 'Steering axis to tire center, at the ground',
  }),
  outerAngleDeg: angle('Outer wheel angle', 30, [-60, 60]),
  linkage: choice('Inner wheel angle from', [
    {value: 'rack', label: 'Rack'},
    {value: 'tieRod', label: 'One tie rod'},
    {value: 'measured', label: 'Measured'},
  ]),
  innerAngleDeg: angle('Inner wheel angle', 36, [-70, 70], {
    hint: 'Read with the outer wheel at the angle above',
  }),
  armPosition: choice('Steering arms point', [
    {value: 'behind', label: 'Behind the axle'},
    {value: 'ahead', label: 'Ahead of it'},
  ]),
  armLengthMm: size('Steering arm length', 140, [50, 350], {hint: 'Steering axis to tie rod end'}),
  armAngleDeg: angle('Steering arm angle', 10, [-20, 35]),
  rackLengthMm: size('Rack length', 700, [25, 1200], {hint: 'Between the inner joints'}),
  rackOffsetMm: coordinate('Rack from the axle line', 150, [-150, 400], {
    hint: 'Positive on the arms’ side',
  }),
  armPivotSpacingMm: optional(
    size('Kingpin spacing at the arms', '', [450, 2400], {
      hint: 'Between the steering axes, level with the tie rod ends',
    }),
  ),
};

export type Typed = Unchecked<typeof fields>;

export const hasArms = ({linkage}: Typed) => linkage !== 'measured';
const hasRack = ({linkage}: Typed) => linkage === 'rack';

export const shown: Shown<typeof fields> = {
  innerAngleDeg: values => !hasArms(values),
  armPosition: hasArms,
  armLengthMm: hasArms,
  armAngleDeg: hasArms,
  rackLengthMm: hasRack,
  rackOffsetMm: hasRack,
  armPivotSpacingMm: hasArms,
};

/** Model-written. A motorcycle's is a quad's or a trike's, and a boat's is a steered trailer axle. */
const AXLES = {
  car: {wheelbaseMm: 2600, trackMm: 1500, armMm: 140, armDeg: 10, rackMm: 700, offsetMm: 150},
  truck: {wheelbaseMm: 3600, trackMm: 1720, armMm: 165, armDeg: 9, rackMm: 800, offsetMm: 170},
  motorcycle: {wheelbaseMm: 1400, trackMm: 950, armMm: 100, armDeg: 14, rackMm: 150, offsetMm: 105},
  boat: {wheelbaseMm: 4500, trackMm: 1800, armMm: 180, armDeg: 10, rackMm: 800, offsetMm: 180},
};

export function examples(values: Typed, vehicleType: VehicleType): Examples<typeof fields> {
  const {wheelbaseMm, trackMm, armMm, armDeg, rackMm, offsetMm} = AXLES[vehicleType];
  const fit = fitToTrack(trackMm, values.trackMm);
  return {
    wheelbaseMm,
    trackMm,
    linkage: vehicleType === 'boat' ? 'tieRod' : 'rack',
    armLengthMm: fit(armMm),
    armAngleDeg: armDeg,
    rackLengthMm: fit(rackMm),
    rackOffsetMm: fit(offsetMm),
  };
}
