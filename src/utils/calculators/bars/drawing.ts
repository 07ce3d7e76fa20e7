import type {Point, Side} from '../../../types/diagram';
import {
  callout,
  centerOfGravity,
  closeUp,
  coordinate,
  diagram,
  diameter,
  joint,
  length,
  note,
  part,
  view,
} from '../../drawing/items';
import {band, bush, circle, ground, tireEdgeOn} from '../../drawing/parts';
import {mirrored, rectangle} from '../../geometry/plane';
import type {AntiRollBar, AntiRollModel, Bar, TorsionBar} from './formula';
import {asItWillBe, boreOf, linkOffsetMm} from './formula';

const ORIGIN = {x: 0, y: 0};
/** Where bushes are drawn until their spacing is given, as a share of the bar's length. */
const NOMINAL_BUSHES = 0.8;

/** Until it is given, the new bar is drawn this much larger. */
const NOMINAL_GROWTH = 1.15;

/** The bar that is there, and around it the outline of any new one. */
function section(bar: Bar) {
  const [outer, bore] = [bar.outerDiameterMm, boreOf(bar)];
  const newOuter = bar.newOuterDiameterMm || NOMINAL_GROWTH * outer;
  const newBore = bar.newWallThicknessMm === '' ? 0 : boreOf(asItWillBe(bar));
  const up = (y: number) => ({x: 0, y});
  const across = (size: number) => [mirrored({x: size / 2, y: 0}), {x: size / 2, y: 0}] as const;
  return view('Section', [
    // Room around it keeps the section smaller than the plan.
    part('frame', rectangle(ORIGIN, Math.max(outer, newOuter), 2.4 * outer)),
    circle('steel', ORIGIN, outer),
    bore > 0 && circle('hole', ORIGIN, bore),
    bar.newOuterDiameterMm !== '' && circle('ghost', ORIGIN, newOuter),
    newBore > 0 && circle('ghost', ORIGIN, newBore),
    length('outerDiameterMm', ...across(outer), {
      side: 'below',
      datum: 'across bare metal',
      name: 'OD',
    }),
    length('newOuterDiameterMm', ...across(newOuter), {
      side: 'above',
      datum: 'across the new bar',
      name: 'New OD',
    }),
    diameter('innerDiameterMm', ORIGIN, bore, {datum: 'across the bore', name: 'ID'}),
    length('wallThicknessMm', up(bore / 2), up(outer / 2), {
      axis: 'y',
      datum: 'on one side',
      name: 'Wall',
    }),
    length('newWallThicknessMm', up(-newBore / 2), up(-newOuter / 2), {
      axis: 'y',
      datum: 'on one side',
      name: 'New wall',
    }),
  ]);
}

/** The bar lies along y = 0 with its arms up the page. `tip` is the right-hand link. */
function barDimensions(bar: Bar, tip: Point, side: Side, datum: string) {
  const bend = {x: bar.lengthMm / 2, y: 0};
  return [
    length('lengthMm', mirrored(bend), bend, {side: 'below', datum, name: 'Length'}),
    length('armLengthMm', bend, tip, {
      axis: 'y',
      side,
      datum: 'square from the bar',
      name: 'Arm',
    }),
  ];
}

export function drawTorsionBar(bar: TorsionBar) {
  const {outerDiameterMm: thickness, lengthMm, armLengthMm} = bar;
  const root = {x: lengthMm / 2, y: 0};
  const tip = {x: root.x, y: armLengthMm};
  const socket = (x: number) => rectangle({x, y: 0}, 2 * thickness, 2.2 * thickness);
  const [anchorX, armX] = [-root.x - thickness, root.x + thickness];
  const end = {x: armX, y: armLengthMm};
  return diagram('A torsion bar with its anchor and arm, and its section', [
    view('From above', [
      part('body', rectangle({x: anchorX, y: 0}, 2 * thickness, 6 * thickness)),
      band('steel', [mirrored(root), root], thickness),
      band('farSteel', [{x: armX, y: 0}, end], 1.5 * thickness),
      [anchorX, armX].map(x => part('clamp', socket(x))),
      joint(end),
      barDimensions(bar, tip, 'left', 'between the splines'),
      bar.loadKg !== '' && callout('loadKg', end, {name: 'Load'}),
      note('Anchor', {x: anchorX, y: 3 * thickness}),
    ]),
    section(bar),
  ]);
}

const track = (hub: Point, side: Side) =>
  length('trackMm', mirrored(hub), hub, {side, datum: 'between tire centers'});

function rollView(car: AntiRollBar, axisMm: number) {
  const {trackMm, otherTrackMm} = car;
  const radius = 0.2 * trackMm;
  const hub = {x: trackMm / 2, y: radius};
  const at = (y: number, x = 0) => ({x, y});
  const gravity = at(car.cgHeightMm);
  // Both centers are on the centerline. They are drawn a little apart, to be told apart.
  const front = at(car.frontRollCenterMm, -0.12 * trackMm);
  const rear = at(car.rearRollCenterMm, 0.12 * trackMm);
  const datum = 'from the ground';
  return view('From behind', [
    ground(-0.6 * trackMm, 0.6 * trackMm),
    [hub, mirrored(hub)].map(center => tireEdgeOn(center, 0.6 * radius, 2 * radius)),
    part('centerline', [at(axisMm), gravity]),
    part('construction', [front, rear]),
    centerOfGravity(gravity),
    [front, rear].map(joint),
    coordinate('cgHeightMm', gravity, 'y', {datum, name: 'CG'}),
    coordinate('frontRollCenterMm', front, 'y', {datum, name: 'Front RC'}),
    coordinate('rearRollCenterMm', rear, 'y', {datum, name: 'Rear RC'}),
    track(at(0, hub.x), 'below'),
    length('otherTrackMm', at(2 * radius, -otherTrackMm / 2), at(2 * radius, otherTrackMm / 2), {
      side: 'above',
      datum: 'at the other end',
    }),
  ]);
}

export function drawAntiRollBar(bar: AntiRollBar, {results}: AntiRollModel) {
  const {outerDiameterMm: thickness, lengthMm, armLengthMm, trackMm} = bar;
  const bend = {x: lengthMm / 2, y: 0};
  const tip = {x: linkOffsetMm(bar), y: armLengthMm};
  const clamp = {x: (bar.bushSpacingMm || NOMINAL_BUSHES * lengthMm) / 2, y: 0};
  const hub = {x: trackMm / 2, y: armLengthMm + 0.06 * trackMm};
  const linkEnd = {x: tip.x, y: hub.y};
  // With the balance on, the wheels move to its view and leave the bar more room.
  const isBalanced = bar.balance === 'on';
  const sides = [(at: Point) => at, mirrored];
  return diagram('An anti-roll bar with its arms, bushes and links, and its section', [
    view('From above', [
      band('steel', [mirrored(tip), mirrored(bend), bend, tip], thickness),
      sides.map(side => [
        !isBalanced && [
          tireEdgeOn(side(hub), 0.1 * trackMm, 0.3 * trackMm),
          part('upright', [{x: 0.6 * Math.min(tip.x, hub.x), y: hub.y}, hub].map(side)),
        ],
        part('link', [tip, linkEnd].map(side)),
        joint(side(tip)),
        bush(side(clamp), thickness),
      ]),
      barDimensions(bar, tip, 'right', 'from arm to arm'),
      length('bendingArmLengthMm', mirrored(bend), mirrored(tip), {
        datum: 'from the bend to the link',
        name: 'Along arm',
      }),
      length('bushSpacingMm', mirrored(clamp), clamp, {
        side: 'above',
        datum: 'between their centers',
        name: 'Bushes',
      }),
      !isBalanced && track(hub, 'above'),
      closeUp(
        ['lengthMm', 'armLengthMm', 'bendingArmLengthMm', 'bushSpacingMm'],
        [linkEnd, mirrored(linkEnd), {x: 0, y: -2 * thickness}],
      ),
    ]),
    section(bar),
    isBalanced && rollView(bar, results.rollAxisHeightMm ?? 0),
  ]);
}
