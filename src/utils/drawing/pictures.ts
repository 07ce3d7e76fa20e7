// A calculator's small picture is its own drawing, unless that would say little at such a size.
import type {Calculator} from '../../types/calculator';
import type {Point, View} from '../../types/diagram';
import {plus, RADIANS_PER_DEGREE, rotated} from '../geometry/plane';
import {part, view} from './items';
import {circle, ground} from './parts';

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
function pitching(x: number, way: 1 | -1): View {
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

const OWN_PICTURES: Readonly<Record<string, () => View>> = {
  antiDive: () => pitching(38, -1),
  antiLift: () => pitching(-38, 1),
  antiSquat: () => pitching(-42, -1),
};

export const pictureOf = (calculator: Calculator) =>
  OWN_PICTURES[calculator.id]?.() ?? calculator.outcome({}).draw()?.views[0];
