// The spring lies along x. Both views are centered on its axis.
import type {Part, Point} from '../../../types/diagram';
import {callout, diagram, diameter, length, part, view} from '../../drawing/items';
import {circle, roundedBar} from '../../drawing/parts';
import type {CoilSpring} from './formula';
import {meanDiameterOf, solidHeightOf} from './formula';

const AXIS = {x: 0, y: 0};
/** With no free length, the active coils are drawn this many coil diameters apart, clear. */
const NOMINAL_GAP = 0.2;
const DIAMETERS = {
  outside: {key: 'outsideDiameterMm', wires: 1, name: 'Outside', datum: 'over the outside'},
  inside: {key: 'insideDiameterMm', wires: -1, name: 'Inside', datum: 'across the hole'},
  mean: {key: 'meanDiameterMm', wires: 0, name: 'Mean', datum: 'wire center to center'},
} as const;

/** The wire's center at every half turn. Dead coils touch, half of them at each end. */
function halfTurns(coil: CoilSpring, lengthMm: number) {
  const {wireDiameterMm: wire, activeCoils, inactiveCoils} = coil;
  const turns = activeCoils + inactiveCoils;
  const count = Math.max(1, Math.round(2 * turns));
  const slack = lengthMm - solidHeightOf(coil);
  return Array.from({length: count + 1}, (_, index) => {
    const share = index / count;
    const opened = (share * turns - inactiveCoils / 2) / activeCoils;
    return {
      x: wire / 2 + share * (lengthMm - slack - wire) + slack * Math.min(1, Math.max(0, opened)),
      y: ((index % 2 ? 1 : -1) * meanDiameterOf(coil)) / 2,
      isActive: opened > 0 && opened <= 1,
    };
  });
}

export function drawCoil(coil: CoilSpring) {
  const {wireDiameterMm: wire, diameterAt, freeLengthMm} = coil;
  const mean = meanDiameterOf(coil);
  const lengthMm = freeLengthMm || solidHeightOf(coil) + NOMINAL_GAP * mean * coil.activeCoils;
  const points = halfTurns(coil, lengthMm);
  const wires = points
    .slice(1)
    .map((to, index) => ({...to, ends: [points[index] ?? to, to] as const}));
  const turns = wires.map(({ends}, index): Part =>
    roundedBar(index % 2 ? 'farSteel' : 'steel', ...ends, wire),
  );
  const traced = (isActive: boolean) =>
    wires.filter(each => each.isActive === isActive).map(({ends}) => ends);
  const crest = (share: number): Point =>
    points[2 * Math.floor((share * points.length) / 2) + 1] ?? AXIS;
  const {x: wireX} = crest(0.3);
  const bottom = -mean / 2;

  const across = (at: CoilSpring['diameterAt']) => {
    const {key, wires: extra, ...wording} = DIAMETERS[at];
    return diameter(at === diameterAt ? 'coilDiameterMm' : key, AXIS, mean + extra * wire, wording);
  };

  return diagram('A coil spring from the side and from one end, with its three diameters.', [
    view('From the side', [
      turns,
      part(
        'centerline',
        [-0.15 * mean, lengthMm + 0.15 * mean].map(x => ({x, y: 0})),
      ),
      length(
        'wireDiameterMm',
        {x: wireX - wire / 2, y: mean / 2},
        {x: wireX + wire / 2, y: mean / 2},
        {name: 'Wire', datum: 'across the bare wire', side: 'above'},
      ),
      length(
        'freeLengthMm',
        {x: 0, y: bottom},
        {x: lengthMm, y: bottom},
        {datum: 'end to end, with no load', side: 'below'},
      ),
      callout('activeCoils', crest(0.65), {
        datum: 'turns that do not touch',
        outlines: traced(true),
      }),
      callout('inactiveCoils', crest(0), {
        datum: 'turns that touch, both ends',
        outlines: traced(false),
      }),
    ]),
    view('From the end', [
      circle('steel', AXIS, mean + wire),
      circle('hole', AXIS, mean - wire),
      circle('centerline', AXIS, mean),
      across('inside'),
      across('outside'),
      across('mean'),
    ]),
  ]);
}
