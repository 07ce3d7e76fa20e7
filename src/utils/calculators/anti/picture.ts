// The antis' drawings look alike at the catalog's size, so each has a picture of what it resists.
import type {Point, View} from '../../../types/diagram';
import {part, view} from '../../drawing/items';
import {circle, ground} from '../../drawing/parts';
import {plus, RADIANS_PER_DEGREE, rotated} from '../../geometry/plane';

const at = (x: number, y: number): Point => ({x, y});
/** A car's outline, facing right, from the middle of its sill. */
const CAR = [
  at(-48, 0),
  at(-48, 14),
  at(-32, 16),
  at(-22, 28),
  at(6, 28),
  at(20, 16),
  at(44, 12),
  at(48, 0),
];
const PITCH_DEG = 7;

/** The car pitches as the end at `x` goes down or up. */
export function pitching(x: number, way: 1 | -1): View {
  const turn = way * Math.sign(x) * PITCH_DEG * RADIANS_PER_DEGREE;
  const [tail, tip] = way > 0 ? [42, 58] : [58, 40];
  const barb = tip - 7 * way;
  return view('', [
    ground(-50, 50),
    part(
      'steel',
      CAR.map(point => plus(rotated(point, turn), at(0, 13))),
    ),
    [-29, 29].map(hub => [circle('clamp', at(hub, 10), 20), circle('hole', at(hub, 10), 10)]),
    part('link', [at(x, tail), at(x, tip)]),
    part('link', [at(x - 6, barb), at(x, tip), at(x + 6, barb)]),
  ]);
}
