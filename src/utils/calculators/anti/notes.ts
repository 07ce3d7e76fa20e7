// Likely slips, and parts that cannot be real.
import {note, withFix} from '../../engine/definition';
import {areParallel, distance} from '../../geometry/plane';
import type {Choices} from './choices';
import {hasLowerArm, layoutOf, needsWheelCenter} from './choices';
import type {Rear, Shared, Squat} from './fields';
import {fourLink, sprocketsOf} from './suspension';

/** Seen from the side, a wishbone's pivot is this close to its ball joint, and a link's is not. */
const SHORTEST_LINK_MM = 330;
/** A motorcycle's girder fork does have links that short. */
const LONGEST_BIKE_MM = 1800;

/** A ball joint and one pivot, typed as a link, give a believable answer that is far out. */
function wishboneNote(view: Shared) {
  const {lower, upper} = fourLink(view).atRest;
  const areShort = [lower, upper].every(({direction}) => Math.abs(direction.x) < SHORTEST_LINK_MM);
  const message =
    'Links this short from the side are usually A-arms, which swing about the line through their two pivots';
  return (
    areShort &&
    view.wheelbaseMm > LONGEST_BIKE_MM &&
    !areParallel(lower.direction, upper.direction) &&
    withFix(note('lowerChassisXMm', message), 'Choose Wishbones', {geometry: 'wishbones'})
  );
}

const HEIGHTS = [
  'lowerAxleZMm',
  'lowerChassisZMm',
  'lowerFrontZMm',
  'lowerRearZMm',
  'upperAxleZMm',
  'upperChassisZMm',
  'upperFrontZMm',
  'upperRearZMm',
  'strutTopZMm',
] as const;

const ACROSS = ['lowerAxleYMm', 'upperAxleYMm', 'strutTopYMm'] as const;
/** As a share of half the track. */
const MOST_OUTBOARD = 1.02;

const buried = <Key extends string>(view: Readonly<Record<Key, number>>, keys: readonly Key[]) =>
  keys.map(
    key => view[key] <= 0 && note(key, 'This is not above the ground. Measure up from the floor'),
  );

/** A hidden field holds its default, which gets no note. */
export function notesOf(view: Shared & Choices) {
  const layout = layoutOf(view);
  const hasUpperArm = layout === 'links' || layout === 'wishbones';
  return [
    ...buried(view, HEIGHTS),
    hasUpperArm &&
      view.upperAxleZMm < view.lowerAxleZMm &&
      note('upperAxleZMm', 'This is below the lower one. Are the two swapped?'),
    layout === 'strut' &&
      view.strutTopZMm <= view.lowerAxleZMm &&
      note('strutTopZMm', 'The top mount is not above the ball joint'),
    layout === 'links' && wishboneNote(view),
    needsWheelCenter(view) &&
      view.tireRadiusMm >= view.cgHeightMm &&
      note(
        'tireRadiusMm',
        'This puts the hub above the center of gravity. Measure to the hub, and not across the tire',
      ),
    ...ACROSS.map(
      key =>
        hasLowerArm(view) &&
        view[key] > MOST_OUTBOARD * (view.trackMm / 2) &&
        note(
          key,
          'This is outboard of the tire’s center, which is {0} from the centerline',
          view.trackMm / 2,
        ),
    ),
  ];
}

/** No front suspension rises this steeply, but it is the rake of a fork. */
const LEAST_RAKE_DEG = 20;

export const forkNote = ({armAngleDeg}: Shared) =>
  armAngleDeg >= LEAST_RAKE_DEG &&
  withFix(
    note('armAngleDeg', 'If this is a fork’s rake, the angle is {0}', -armAngleDeg),
    'Use {0}',
    {armAngleDeg: -armAngleDeg},
  );

export const torqueArmNote = (view: Rear) =>
  view.geometry === 'torqueArm' &&
  (view.torqueArmXMm <= 0 || view.torqueArmXMm > view.wheelbaseMm) &&
  note('torqueArmXMm', 'A torque arm’s front mount lies between the two axles');

export const driveNote = (view: Squat) =>
  view.axle === 'solid' &&
  hasLowerArm(view) &&
  withFix(note('axle', 'Wishbones and struts hold independent wheels'), 'Use Independent', {
    axle: 'independent',
  });

export function chainNotes(bike: Squat) {
  if (bike.axle !== 'chain') return [];
  const {hub, pivot} = sprocketsOf(bike);
  return [
    ...buried(bike, ['swingarmPivotZMm', 'frontSprocketZMm']),
    distance(pivot, hub) < bike.tireRadiusMm &&
      note('swingarmPivotXMm', 'This puts the pivot inside the tire'),
    bike.frontSprocketTeeth > bike.rearSprocketTeeth &&
      note('rearSprocketTeeth', 'The rear sprocket is the smaller one. Are the two swapped?'),
  ];
}
