// The spring lies along x. Both views are centered on its axis.
import type {Part, Point} from '../../../types/diagram';
import {callout, diagram, diameter, length, part, view} from '../../drawing/items';
import {circle, roundedBar} from '../../drawing/parts';
import type {CoilModel, CoilSpring} from './formula';
import {solidHeightOf} from './formula';

const AXIS = {x: 0, y: 0};
/** With no free length, the active coils are drawn this many coil diameters apart, clear. */
const NOMINAL_GAP = 0.2;
const DIAMETERS = {
  outside: {key: 'outsideDiameterMm', name: 'Outside', datum: 'over the outside'},
  inside: {key: 'insideDiameterMm', name: 'Inside', datum: 'across the hole'},
  mean: {key: 'meanDiameterMm', name: 'Mean', datum: 'wire center to center'},
} as const;

/** The wire's center at every half turn. Dead coils touch, half of them at each end. */
function halfTurns(coil: CoilSpring, {results}: CoilModel, lengthMm: number) {
  const {wireDiameterMm: wire, activeCoils, inactiveCoils} = coil;
  const turns = activeCoils + inactiveCoils;
  const count = Math.max(1, Math.round(2 * turns));
  const slack = lengthMm - solidHeightOf(coil);
  return Array.from({length: count + 1}, (_, index) => {
    const share = index / count;
    const opened = (share * turns - inactiveCoils / 2) / activeCoils;
    return {
      x: wire / 2 + share * (lengthMm - slack - wire) + slack * Math.min(1, Math.max(0, opened)),
      y: ((index % 2 ? 1 : -1) * results.meanDiameterMm) / 2,
      isActive: opened > 0 && opened <= 1,
    };
  });
}

export function drawCoil(coil: CoilSpring, model: CoilModel) {
  const {wireDiameterMm: wire, diameterAt, freeLengthMm} = coil;
  const {meanDiameterMm: mean, cutLengthMm} = model.results;
  const lengthMm = freeLengthMm || solidHeightOf(coil) + NOMINAL_GAP * mean * coil.activeCoils;
  const points = halfTurns(coil, model, lengthMm);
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

  const outside = mean + wire;
  const cutShare = (coil.cutCoils || 1) / (coil.activeCoils + coil.inactiveCoils);
  const cutOff = wires.slice(-Math.max(1, Math.round(cutShare * wires.length)));
  /** The diameter that was measured is the box's, and the other two are results. */
  const keyOf = (at: CoilSpring['diameterAt']) =>
    at === diameterAt ? 'coilDiameterMm' : DIAMETERS[at].key;

  return diagram('A coil spring from the side and from one end, with its three diameters.', [
    view('From the side', [
      turns,
      part(
        'centerline',
        [-0.15 * mean, lengthMm + 0.15 * mean].map(x => ({x, y: 0})),
      ),
      // Room for the outside diameter.
      part('frame', [{x: -Math.max(0.34 * lengthMm, 0.85 * outside), y: 0}]),
      length(
        keyOf('outside'),
        {x: wire / 2, y: -outside / 2},
        {x: crest(0).x, y: outside / 2},
        {...DIAMETERS.outside, axis: 'y', side: 'left'},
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
      typeof cutLengthMm === 'number' &&
        length(
          'cutLengthMm',
          {x: 0, y: bottom},
          {x: cutLengthMm, y: bottom},
          {name: 'After the cut', side: 'below'},
        ),
      callout('cutCoils', cutOff[0] ?? AXIS, {
        name: 'Cut',
        datum: 'free turns to cut off',
        outlines: cutOff.map(({ends}) => ends),
      }),
      callout('inactiveCoils', crest(0), {
        datum: 'turns that touch, both ends',
        outlines: traced(false),
      }),
    ]),
    view('From the end', [
      circle('steel', AXIS, outside),
      circle('hole', AXIS, mean - wire),
      circle('centerline', AXIS, mean),
      part(
        'frame',
        [-1, 1].map(side => ({x: 0, y: 0.65 * side * outside})),
      ),
      diameter(keyOf('inside'), AXIS, mean - wire, {...DIAMETERS.inside, side: 'below'}),
      diameter(keyOf('mean'), AXIS, mean, {...DIAMETERS.mean, side: 'above'}),
    ]),
  ]);
}
