// The eyes, the clamp, and what the spring hangs from.
import type {Point} from '../../../../types/diagram';
import {angle, closeUp, joint, length, part} from '../../../drawing/items';
import {circle, ground} from '../../../drawing/parts';
import {plus} from '../../../geometry/plane';
import type {LeafValues} from '../fields';
import type {LeafModel} from '../model/formula';
import {fits} from '../model/pose';
import type {Outline} from './outline';

/** Where a target is drawn until it is given. */
const NOMINAL_LEAN_DEG = 20;

/** The pin and the clamp. `gripMm` is the depth of the pack. */
export function clampOf(values: LeafValues, outline: Outline, gripMm: number) {
  const {shape, clampLengthMm, pinOffsetMm} = values;
  const {at, run, ends} = outline;
  const mainMm = ends[1] - ends[0];
  const lip = mainMm / 100;
  const from = shape === 'semi' ? -clampLengthMm / 2 : 0;
  const to = from + clampLengthMm;
  const pin = (from + to) / 2;
  const plate = (top: number) =>
    part('clamp', [...run(from, to, () => top), ...run(to, from, () => top + lip)]);
  const near = Math.max(mainMm / 8, clampLengthMm, 1.5 * Math.abs(pinOffsetMm));
  return {
    parts: [
      clampLengthMm > 0 && [plate(-lip), plate(gripMm)],
      part('upright', [at(pin, -2 * lip), at(pin, gripMm + 2 * lip)]),
    ],
    dimensions: [
      length('clampLengthMm', at(from), at(to), {
        axis: 'x',
        side: 'below',
        name: 'Clamp',
        datum: 'held straight',
      }),
      shape === 'semi' &&
        length('pinOffsetMm', at(-pinOffsetMm), at(0), {
          axis: 'x',
          side: 'above',
          name: 'Pin offset',
          datum: 'from mid-length',
        }),
      closeUp(
        ['clampLengthMm'],
        [
          at(Math.max(ends[0], -near), -lip),
          at(Math.min(ends[1], near), -lip),
          at(0, gripMm + lip),
        ],
      ),
    ],
  };
}

/** The main leaf, rolled around each bolt. */
export function eyesOf({shape}: LeafValues, {eyes}: Outline, boreRadiusMm: number, leafMm: number) {
  return eyes
    .slice(shape === 'semi' ? 0 : 1)
    .map(eye => [
      circle('steel', eye, 2 * boreRadiusMm + 2 * leafMm),
      circle('hole', eye, 2 * boreRadiusMm),
    ]);
}

/** A bracket from the frame down to a bolt. */
const hanger = (bolt: Point, frameY: number, sizeMm: number) => [
  part('farSteel', [
    {x: bolt.x - sizeMm, y: frameY},
    plus(bolt, {x: -0.4 * sizeMm, y: -0.4 * sizeMm}),
    plus(bolt, {x: 0.4 * sizeMm, y: -0.4 * sizeMm}),
    {x: bolt.x + sizeMm, y: frameY},
  ]),
  ground(bolt.x - 1.5 * sizeMm, bolt.x + 1.5 * sizeMm, frameY),
  joint(bolt),
];

/** The hangers of an arched spring. `hanging` is its outline with no load. */
export function hangersOf(values: LeafValues, model: LeafModel, now: Outline, hanging: Outline) {
  const [fixed, eye] = now.eyes;
  const sizeMm = model.packs.lengthMm / 25;
  const fixedHanger = hanger(fixed, 1.2 * sizeMm, sizeMm);
  if (values.mount === 'slider') {
    const track = [-1.5, 1.5].map(x => plus(eye, {x: x * sizeMm, y: Math.abs(values.eyeHeightMm)}));
    return {parts: [fixedHanger, part('ground', track.reverse()), joint(eye)], dimensions: []};
  }

  const bolt = {x: values.hangerSpanMm, y: values.hangerRiseMm};
  const free = model.supports?.asItWillBe.arched?.free;
  const freeFits = free !== undefined && fits(free);
  const isBelow = values.shackleType === 'compression';
  // A spring that does not reach it leaves the shackle hanging upright.
  const end =
    model.standing || freeFits
      ? eye
      : plus(bolt, {x: 0, y: (isBelow ? -1 : 1) * values.shackleLengthMm});
  const lean = model.results.shackleAngleDeg;
  const isUnder = end.y < bolt.y;
  const leaning = <const Key extends string>(key: Key, name: string, degrees: number) =>
    angle(key, bolt, isUnder ? -90 : 90, isUnder ? degrees : -degrees, {
      name,
      datum: 'from vertical',
    });
  const neededMm = model.results.hangerSpanNeededMm;
  const moved = typeof neededMm === 'number' && {x: neededMm, y: bolt.y};
  return {
    parts: [
      fixedHanger,
      hanger(
        bolt,
        isBelow ? bolt.y + 1.2 * sizeMm : bolt.y - 1.2 * sizeMm,
        isBelow ? sizeMm : -sizeMm,
      ),
      model.standing && freeFits && part('ghost', [bolt, hanging.eyes[1]]),
      part('link', [bolt, end]),
      joint(end),
      moved && circle('ghost', moved, 0.8 * sizeMm),
    ],
    dimensions: [
      lean !== undefined && leaning('shackleAngleDeg', 'Lean', lean),
      leaning(
        'targetShackleAngleDeg',
        'Target',
        values.targetShackleAngleDeg === '' ? NOMINAL_LEAN_DEG : values.targetShackleAngleDeg,
      ),
      moved &&
        length('hangerSpanNeededMm', fixed, moved, {axis: 'x', side: 'above', name: 'Needed'}),
      length('hangerSpanMm', fixed, bolt, {
        axis: 'x',
        side: 'above',
        name: 'Hangers',
        datum: 'from the fixed eye, level',
      }),
      length('hangerRiseMm', fixed, bolt, {
        axis: 'y',
        side: 'right',
        name: 'Rise',
        datum: 'above the fixed eye',
      }),
      length('shackleLengthMm', bolt, end, {name: 'Shackle', datum: 'between its bolts'}),
      closeUp(['shackleLengthMm', 'targetShackleAngleDeg'], [bolt, end, now.at(0.6 * now.ends[1])]),
    ],
  };
}
