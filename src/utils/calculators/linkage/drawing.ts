// The form's drawing: one corner as it is measured, beside the whole axle at the chosen position.
import type {Dimension, Point} from '../../../types/diagram';
import {angle, closeUp, coordinate, diagram, length, part, view} from '../../drawing/items';
import {ground} from '../../drawing/parts';
import {axleOf} from './axleDrawing';
import type {Corner, LowerArm, Position, Strut, Wishbone} from './corner';
import {strutCorner, wishboneCorner} from './corner';
import type {LinkageModel} from './formula';
import type {Side} from './parts';
import {bodyMounts, placeSide, sideParts} from './parts';

const ORIGIN = {x: 0, y: 0};

const jointAt = <const Name extends string>(key: Name, name: string, at: Point) => [
  coordinate(`${key}YMm`, at, 'x', {name, datum: 'from the centerline'}),
  coordinate(`${key}ZMm`, at, 'y', {name, datum: 'above the ground'}),
];

function drawCorner<const Key extends string>(
  corner: Corner,
  position: Position,
  model: LinkageModel,
  upperJoints: (side: Side) => Dimension<Key>[],
) {
  const half = corner.trackMm / 2;
  const side = placeSide(corner, {rise: 0, slide: 0, turn: 0}, ({x, y}) => ({x: x + half, y}));
  const mounts = bodyMounts(side);
  const heights = mounts.map(({y}) => y);
  const [floor, top] = [Math.min(...heights), Math.max(...heights)];
  const joints = [
    ...jointAt('lowerInner', 'Lower pivot', side.lowerInner),
    ...jointAt('lowerOuter', 'Lower ball joint', side.lowerOuter),
    ...upperJoints(side),
  ];
  const axle = axleOf(corner, position, model);
  return diagram<Key | keyof (LowerArm & Position)>(
    'One corner from the front at ride height, with each joint measured from the centerline and from the ground, and the whole axle at its travel and roll. Tire size is nominal.',
    [
      view<Key | keyof LowerArm>('Front view', [
        ground(0, 1.2 * half),
        part('body', [{x: 0, y: floor}, ...mounts, {x: 0, y: top}]),
        part('centerline', [ORIGIN, {x: 0, y: 1.1 * top}]),
        sideParts(corner, side),
        joints,
        closeUp(
          joints.map(({key}) => key),
          [ORIGIN, side.patch, side.lowerOuter, side.upperOuter, ...mounts],
        ),
        angle('staticCamberDeg', side.patch, 90, -corner.staticCamberDeg, {
          name: 'Camber',
          datum: 'from upright',
        }),
      ]),
      view('Both wheels', [
        axle.parts,
        axle.rollCenter,
        length(
          'trackMm',
          {x: -half, y: 0},
          {x: half, y: 0},
          {side: 'below', datum: 'between tire centers'},
        ),
        length('travelMm', axle.datum, ORIGIN, {
          axis: 'y',
          name: 'Travel',
          datum: 'from ride height',
        }),
        angle('rollDeg', ORIGIN, 90, -position.rollDeg, {
          name: 'Roll',
          datum: 'to the driver’s right',
        }),
      ]),
    ],
  );
}

export const drawStrut = (values: Strut & Position, model: LinkageModel) =>
  drawCorner(strutCorner(values), values, model, ({upperInner, upperOuter}) => [
    ...jointAt('strutTop', 'Top mount', upperInner),
    ...jointAt('strutBottom', 'Strut base', upperOuter),
  ]);

export const drawWishbone = (values: Wishbone & Position, model: LinkageModel) =>
  drawCorner(wishboneCorner(values), values, model, ({upperInner, upperOuter, spring}) => [
    ...jointAt('upperInner', 'Upper pivot', upperInner),
    ...jointAt('upperOuter', 'Upper ball joint', upperOuter),
    ...(spring ? jointAt('springArm', 'Spring base', spring.onArm) : []),
    ...(spring ? jointAt('springTop', 'Spring top', spring.top) : []),
  ]);
