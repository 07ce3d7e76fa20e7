import type {VehicleType} from '../../../types/field';
import {arrow, callout, coordinate, joint, length, part, view} from '../../drawing/items';
import {band, circle, ground, tireFromSide} from '../../drawing/parts';
import {rectangle} from '../../geometry/plane';
import {isPlaced} from './fields';
import type {Load} from './formula';

/** The vehicle from its left side, with the rear axle at x = 0. Undefined with no load to place. */
export function loadView(load: Load, vehicleType: VehicleType) {
  if (!isPlaced(load)) return undefined;
  const {wheelbaseMm, addedBehindAxleMm: x} = load;
  const isBike = load.wheelsOnAxle === 1;
  const radius = wheelbaseMm * (isBike ? 0.21 : 0.11);
  // Lengths along the vehicle in mm, and heights in tire radii.
  const at = (alongMm: number, radii: number) => ({x: alongMm, y: radii * radius});
  const [front, rear, crate] = [at(-wheelbaseMm, 1), at(0, 1), at(x, 3.4)];
  const outline = rectangle(crate, (isBike ? 0.9 : 1.5) * radius, 1.5 * radius);
  const [foremost, rearmost] = [Math.min(front.x, x) - radius, Math.max(0, x) + radius];
  const deck = (from: number) => band('farSteel', [at(from, 2.5), at(rearmost, 2.5)], 0.3 * radius);

  const wheelsAt = (end: Load['axle'], hubX: number) => {
    const axles = end === load.axle ? Math.ceil(load.wheelsOnAxle / 2) : 1;
    return Array.from({length: axles}, (_, index) =>
      tireFromSide(at(hubX + (index - (axles - 1) / 2) * 2.15 * radius, 1), radius),
    );
  };
  const bike = [
    deck(front.x + 0.75 * radius),
    part('link', [front, at(front.x + 1.1 * radius, 3.3), at(front.x + 1.6 * radius, 3.4)]),
    part('link', [rear, at(-0.45 * wheelbaseMm, 1.1), at(-0.6 * wheelbaseMm, 2.4)]),
    circle('steel', at(x, 4.6), 0.75 * radius),
  ];
  const hitch = [part('link', [at(front.x, 2.5), front]), joint(front)];

  return view('Added load', [
    ground(foremost, rearmost),
    vehicleType === 'boat' ? hitch : wheelsAt('front', front.x),
    wheelsAt('rear', 0),
    isBike ? bike : deck(foremost),
    part('steel', outline),
    !isBike && arrow('Front', at(foremost, 3.7), 180),
    coordinate('addedBehindAxleMm', crate, 'x', {
      datum: `${vehicleType === 'motorcycle' ? 'ahead of' : 'behind'} the rear axle`,
      name: 'Place',
    }),
    length('wheelbaseMm', at(front.x, 0), at(0, 0), {
      side: 'below',
      datum: vehicleType === 'boat' ? 'from the hitch' : 'between the axles',
    }),
    callout('addedLoadKg', crate, {outlines: [outline], name: 'Load'}),
  ]);
}
