import type {VehicleType} from '../../../types/records';
import {arrow, callout, coordinate, joint, length, part, view} from '../../drawing/items';
import {band, ground, tireFromSide} from '../../drawing/parts';
import {rectangle} from '../../geometry/plane';
import {isPlaced} from './fields';
import type {Load} from './formula';

/** The vehicle from its left side, with the rear axle at x = 0. Undefined with no load to place. */
export function loadView(load: Load, vehicleType?: VehicleType) {
  if (!isPlaced(load)) return undefined;
  const {wheelbaseMm, addedBehindAxleMm: x} = load;
  const radius = wheelbaseMm * (load.wheelsOnAxle === 1 ? 0.21 : 0.11);
  const deck = 2.5 * radius;
  const front = {x: -wheelbaseMm, y: radius};
  const rear = {x: 0, y: radius};
  const crate = {x, y: deck + 0.9 * radius};
  const outline = rectangle(crate, 1.5 * radius, 1.5 * radius);
  const ends = [Math.min(front.x, x) - radius, Math.max(0, x) + radius] as const;

  const wheelsAt = (end: Load['axle'], hub: typeof rear) => {
    const axles = end === load.axle ? Math.ceil(load.wheelsOnAxle / 2) : 1;
    return Array.from({length: axles}, (_, index) =>
      tireFromSide({...hub, x: hub.x + (index - (axles - 1) / 2) * 2.15 * radius}, radius),
    );
  };
  const hitch = [part('link', [{...front, y: deck}, front]), joint(front)];

  return view('Added load', [
    ground(...ends),
    vehicleType === 'boat' ? hitch : wheelsAt('front', front),
    wheelsAt('rear', rear),
    band(
      'farSteel',
      ends.map(end => ({x: end, y: deck})),
      0.3 * radius,
    ),
    part('steel', outline),
    arrow('Front', {x: ends[0], y: deck + 1.2 * radius}, 180),
    coordinate('addedBehindAxleMm', crate, 'x', {datum: 'behind the rear axle', name: 'Place'}),
    length('wheelbaseMm', front, rear, {axis: 'x', side: 'below'}),
    callout('addedLoadKg', crate, {outlines: [outline], name: 'Load'}),
  ]);
}
