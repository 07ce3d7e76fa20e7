// A wishbone or a strut from the front, for its places across the vehicle.
import {angle, closeUp, coordinate, joint, length, part, view} from '../../drawing/items';
import {coil, ground, tireEdgeOn} from '../../drawing/parts';
import {between, polar} from '../../geometry/plane';
import type {Shared} from './fields';
import type {Wishbone} from './planes';
import {jointsOf} from './planes';
import {pointAt} from './suspension';

const FROM_MIDDLE = {datum: 'from the centerline'};
const ACROSS = [
  'lowerAxleYMm',
  'lowerFrontYMm',
  'lowerRearYMm',
  'upperAxleYMm',
  'upperFrontYMm',
  'upperRearYMm',
  'strutTopYMm',
  'strutInwardDeg',
] as const;

function wishbone<const Arm extends 'lower' | 'upper'>(given: Wishbone<Arm>, arm: Arm) {
  const joints = jointsOf(given, arm, 1);
  const seen = (name: keyof typeof joints) => pointAt(joints[name].y, joints[name].z);
  const [ball, front, rear] = [seen('ball'), seen('front'), seen('rear')];
  return {
    ball,
    items: [
      part('link', [front, ball, rear]),
      [front, ball, rear].map(joint),
      coordinate(`${arm}AxleYMm`, ball, 'x', FROM_MIDDLE),
      coordinate(`${arm}FrontYMm`, front, 'x', FROM_MIDDLE),
      coordinate(`${arm}RearYMm`, rear, 'x', FROM_MIDDLE),
    ],
  };
}

function strut(given: Shared, ballHeightMm: number) {
  const top = pointAt(given.strutTopYMm, given.strutTopZMm);
  const foot = polar(top, 0.7 * (top.y - ballHeightMm), given.strutInwardDeg - 90);
  return {
    ball: foot,
    items: [
      coil(between(foot, top, 0.35), top, 0.4 * given.tireRadiusMm),
      part('upright', [foot, between(foot, top)]),
      joint(top),
      coordinate('strutTopYMm', top, 'x', FROM_MIDDLE),
      angle('strutInwardDeg', foot, 90, given.strutInwardDeg, {datum: 'from upright'}),
    ],
  };
}

export function frontView(given: Shared) {
  const {trackMm, tireRadiusMm: radius} = given;
  const half = trackMm / 2;
  const lower = wishbone(given, 'lower');
  const upper = given.geometry === 'strut' ? strut(given, lower.ball.y) : wishbone(given, 'upper');
  return view('Front view', [
    ground(-half - radius / 2, half + radius / 2),
    [-half, half].map(x => tireEdgeOn(pointAt(x, radius), 0.5 * radius, 2 * radius)),
    part('centerline', [pointAt(0, 0), pointAt(0, 2 * radius)]),
    part('upright', [lower.ball, upper.ball]),
    lower.items,
    upper.items,
    length('trackMm', pointAt(-half, 0), pointAt(half, 0), {
      side: 'below',
      datum: 'between tire centers',
    }),
    closeUp(ACROSS, [pointAt(0, 0), pointAt(half + radius / 2, 2 * radius), upper.ball]),
  ]);
}
