// The vehicle from the side, with this axle at the left, so that X runs to the right.
import type {Point} from '../../../types/diagram';
import type {End} from '../../../types/field';
import type {Items} from '../../drawing/items';
import {
  angle,
  arrow,
  center,
  centerOfGravity,
  coordinate,
  diagram,
  joint,
  length,
  note,
  part,
  view,
} from '../../drawing/items';
import {circle, ground} from '../../drawing/parts';
import {between, polar, RADIANS_PER_DEGREE} from '../../geometry/plane';
import {hasLowerArm} from './choices';
import {
  FROM_AXLE,
  FROM_GROUND,
  chainParts,
  linkParts,
  strutParts,
  torqueArmParts,
  wishboneParts,
} from './drawingParts';
import type {Rear, Shared, Squat} from './fields';
import type {Anti} from './formula';
import {frontView} from './frontView';
import {pointAt} from './suspension';

/** A ray from the force's start, as far as the other axle or the top of the view. */
function ray({start, wheelbaseMm}: Anti, degrees: number, topMm: number): Point {
  const radians = degrees * RADIANS_PER_DEGREE;
  const room = degrees < 0 ? start.y + topMm / 4 : topMm - start.y;
  const reach = Math.min(wheelbaseMm / Math.cos(radians), room / Math.abs(Math.sin(radians)));
  return polar(start, reach, degrees);
}

/** The two lines to compare: the force's own, and the one that would give 100 %. */
function sightlines(model: Anti, topMm: number) {
  const {start, position, center: crossing, results, wheelbaseMm} = model;
  const degrees = results.sideViewAngleDeg;
  const own = degrees === null ? start : ray(model, degrees, topMm);
  // One stroke runs through the start and the center. One that falls is also shown rising ahead.
  const ends = [
    start,
    own,
    crossing ?? start,
    polar(start, (degrees ?? 0) < 0 ? -topMm / 2 : 0, degrees ?? 0),
  ];
  ends.sort((a, b) => a.x - b.x);
  const full = results.fullAntiAngleDeg !== null && ray(model, results.fullAntiAngleDeg, topMm);
  const isNear =
    crossing &&
    Math.abs(crossing.x - wheelbaseMm / 2) < wheelbaseMm &&
    Math.abs(crossing.y) < 1.5 * topMm;
  return [
    full && [part('centerline', [start, full]), note('100 %', between(start, full, 0.7))],
    part('sightline', ends),
    crossing && center('Instant center', crossing),
    isNear && part('frame', [crossing]),
    position &&
      crossing &&
      [position.lower, position.upper].map(line => part('construction', [line.through, crossing])),
  ];
}

function sideView<const Key extends string>(
  given: Shared,
  model: Anti,
  end: End,
  suspension: Items<Key>,
) {
  const {tireRadiusMm: radius, cgHeightMm, wheelbaseMm} = given;
  const [hub, otherHub] = [pointAt(0, radius), pointAt(wheelbaseMm, radius)];
  const topMm = 1.3 * Math.max(2 * radius, cgHeightMm);
  // Only its height counts, so the center of gravity is drawn midway.
  const gravity = pointAt(wheelbaseMm / 2, cgHeightMm);
  const dropped = pointAt(gravity.x, model.cgHeightMm);
  const isFront = end === 'front';
  return diagram<Key | keyof Shared>(
    'From the side: the line to the instant center, and the line for 100 %',
    [
      view<Key | 'cgHeightMm' | 'wheelbaseMm' | 'tireRadiusMm'>('From the side', [
        ground(-1.2 * radius, wheelbaseMm + 1.2 * radius),
        [hub, otherHub].map(at => [circle('body', at, 2 * radius), joint(at)]),
        sightlines(model, topMm),
        centerOfGravity(dropped),
        // Beside this wheel, so that a close view keeps it.
        arrow('Front', pointAt((isFront ? 0.8 : 2) * radius, 2.2 * radius), isFront ? 180 : 0),
        coordinate('cgHeightMm', gravity, 'y', {...FROM_GROUND, name: 'CG'}),
        length('wheelbaseMm', pointAt(0, 0), pointAt(wheelbaseMm, 0), {
          axis: 'x',
          side: 'below',
          datum: 'between wheel centers',
        }),
        suspension,
        coordinate('tireRadiusMm', hub, 'y', FROM_GROUND),
      ]),
      hasLowerArm(given) && frontView(given),
    ],
  );
}

function sharedParts(given: Shared, model: Anti, end: End) {
  const at = pointAt(given.instantCenterXMm, given.instantCenterZMm);
  switch (given.geometry) {
    case 'links':
      return linkParts(given, model);
    case 'wishbones':
      return wishboneParts(given, end);
    case 'strut':
      return strutParts(given, end);
    case 'angle':
      return angle('armAngleDeg', model.start, given.armAngleDeg < 0 ? 180 : 0, given.armAngleDeg, {
        datum: `from level, at the ${model.start.y > 0 ? 'wheel center' : 'contact patch'}`,
      });
    default:
      return [
        // A center this close is a real pivot, with an arm to it.
        Math.abs(at.x) < given.wheelbaseMm / 2 &&
          part('link', [pointAt(0, given.tireRadiusMm), at]),
        coordinate('instantCenterXMm', at, 'x', FROM_AXLE),
        coordinate('instantCenterZMm', at, 'y', FROM_GROUND),
      ];
  }
}

export const drawDive = (given: Shared, model: Anti) =>
  sideView(given, model, 'front', sharedParts(given, model, 'front'));

export const drawRear = (given: Rear, model: Anti) =>
  given.geometry === 'torqueArm'
    ? sideView(given, model, 'rear', torqueArmParts(given))
    : sideView(given, model, 'rear', sharedParts(given, model, 'rear'));

export const drawSquat = (given: Squat, model: Anti) =>
  given.axle === 'chain'
    ? sideView(given, model, 'rear', chainParts(given, model))
    : drawRear(given, model);
