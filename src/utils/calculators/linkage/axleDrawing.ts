// Both sides in ground axes, as the driver sees them: the right wheel is on the right.
import type {Point} from '../../../types/diagram';
import {center, diagram, part, view} from '../../drawing/items';
import {ground} from '../../drawing/parts';
import {mirrored, plus, RADIANS_PER_DEGREE, rotated, scaled} from '../../geometry/plane';
import type {Corner, Position} from './corner';
import type {LinkageModel} from './formula';
import type {Projection} from './parts';
import {bodyMounts, placeSide, sideParts} from './parts';
import type {Pose} from './upright';

/** Stands in for infinity. */
const FAR_MM = 1e8;

/** The shortest segment that covers points which lie on one line. */
function through(...points: Point[]) {
  const sorted = points.sort((a, b) => a.x - b.x || a.y - b.y);
  return part('construction', [...sorted.slice(0, 1), ...sorted.slice(-1)]);
}

/** The axle's parts at the model's position, and the lines that find its centers. */
export function axleOf(corner: Corner, {travelMm, rollDeg}: Position, model: LinkageModel) {
  const {rollCenterOffsetMm: x, rollCenterHeightMm: y} = model.results;
  const rollCenter = typeof x === 'number' && typeof y === 'number' ? [{x, y}] : [];
  const fromCenterline: Projection = point =>
    rotated({x: point.x, y: point.y - travelMm}, -rollDeg * RADIANS_PER_DEGREE);

  function sideOf(name: string, pose: Pose, flip: Projection) {
    const onBody: Projection = point =>
      fromCenterline(flip(plus(point, {x: corner.trackMm / 2, y: 0})));
    const side = placeSide(corner, pose, onBody);
    const isParallel = pose.turnRate === 0;
    const toCenter = scaled({x: -1, y: pose.slideRate}, isParallel ? FAR_MM : 1 / pose.turnRate);
    const instant = onBody(plus({x: pose.slide, y: pose.rise}, toCenter));
    return {
      mounts: bodyMounts(side),
      parts: sideParts(corner, side),
      patchLine: through(side.patch, instant, ...rollCenter),
      linkLines: [
        through(side.lowerOuter, side.lowerInner, instant),
        through(side.upperInner, instant, ...(corner.isStrut ? [] : [side.upperOuter])),
        center(isParallel ? `${name} at infinity` : name, instant),
      ],
    };
  }
  const right = sideOf('Right IC', model.right, point => point);
  const left = sideOf('Left IC', model.left, mirrored);
  const reach = 0.62 * corner.trackMm;
  const top = 1.1 * Math.max(corner.upperInner.y, corner.spring?.top.y ?? 0);
  return {
    /** The point of the body that is on the ground, on the centerline, at ride height. */
    datum: fromCenterline({x: 0, y: 0}),
    parts: [
      ground(-reach, reach),
      part('body', [...right.mounts, ...left.mounts.reverse()]),
      part('centerline', [{x: 0, y: 0}, fromCenterline({x: 0, y: top})]),
      right.parts,
      left.parts,
    ],
    rollCenter: [right.patchLine, left.patchLine, rollCenter.map(at => center('Roll center', at))],
    instantCenters: [right.linkLines, left.linkLines],
  };
}

export function drawAxle(corner: Corner, position: Position, model: LinkageModel) {
  const {parts, instantCenters, rollCenter} = axleOf(corner, position, model);
  return diagram(
    'Front-view geometry, with the right wheel on the right. IC is an instant center. Tire size is nominal.',
    [view('From behind', [parts, instantCenters, rollCenter])],
  );
}
