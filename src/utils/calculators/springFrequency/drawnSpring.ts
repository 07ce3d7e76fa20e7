// The spring and the sag, as every kind of suspension draws them.
import type {Point} from '../../../types/diagram';
import {angle, callout, closeUp, joint, length} from '../../drawing/items';
import {band, coil} from '../../drawing/parts';
import {between, mirrored, polar, rectangle} from '../../geometry/plane';
import type {SprungCorner} from './formula';

export const UP_DEG = 90;
/** What is drawn until a target is given. */
const NOMINAL_SAG_MM = 50;

/** A spring, by the mount that moves with the wheel. */
interface Placed {
  readonly foot: Point;
  readonly towardDeg: number;
  readonly lengthMm: number;
  readonly widthMm: number;
}

export const topOf = ({foot, lengthMm, towardDeg}: Placed) => polar(foot, lengthMm, towardDeg);

export const mirroredSpring = (spring: Placed): Placed => ({
  ...spring,
  foot: mirrored(spring.foot),
  towardDeg: 180 - spring.towardDeg,
});

const around = (at: Point, {widthMm}: Placed) => rectangle(at, 3 * widthMm, widthMm);

/** A second spring takes the top third. */
export function springParts(corner: SprungCorner, spring: Placed) {
  const {foot, widthMm} = spring;
  const top = topOf(spring);
  const joined = between(foot, top, 0.62);
  return [
    corner.secondSpringNPerMm === ''
      ? coil(foot, top, widthMm)
      : [coil(foot, joined, widthMm), coil(joined, top, 0.8 * widthMm)],
    joint(foot),
    joint(top),
  ];
}

/** The preload is how far the free spring would stand beyond its top mount. */
export function springDimensions(corner: SprungCorner, spring: Placed) {
  const {foot, towardDeg, widthMm} = spring;
  const top = topOf(spring);
  const free = polar(top, corner.preloadMm, towardDeg);
  return [
    callout('springRateNPerMm', between(foot, top, 0.4), {name: 'Spring'}),
    corner.secondSpringNPerMm !== '' &&
      callout('secondSpringNPerMm', between(foot, top, 0.8), {name: 'Second'}),
    corner.preloadMm > 0 && band('ghost', [top, free], widthMm),
    length('preloadMm', top, free, {
      axis: corner.preloadMm > 0 ? undefined : 'y',
      datum: 'shorter than free, at full droop',
    }),
    closeUp(['preloadMm'], [...around(between(foot, top, 0.3), spring), ...around(free, spring)]),
  ];
}

/** Sag is how far the hub has risen from where it hangs, which is toward `droopDeg`. */
export function sagDimensions(
  corner: SprungCorner,
  hub: Point,
  radiusMm: number,
  droopDeg = -UP_DEG,
) {
  const measuredMm = corner.massFrom === 'sag' ? corner.measuredSagMm : undefined;
  const loadedMm = measuredMm ?? (corner.targetSagMm || NOMINAL_SAG_MM);
  const hanging = polar(hub, loadedMm, droopDeg);
  const sag = <const Key extends string>(key: Key, name: string, sagMm: number) =>
    length(key, hanging, polar(hanging, -sagMm, droopDeg), {
      name,
      datum: 'up from full droop',
      axis: sagMm > 0 ? undefined : 'y',
    });
  const free = (sagMm: number | '') => (sagMm === '' ? loadedMm / 3 : sagMm);
  const bumpMm = corner.bumpTravelMm || NOMINAL_SAG_MM;
  const dimensions = [
    sag('measuredSagMm', 'Sag', loadedMm),
    sag('measuredFreeSagMm', 'Free sag', free(corner.measuredFreeSagMm)),
    sag('targetSagMm', 'Target sag', corner.targetSagMm || loadedMm),
    sag('targetFreeSagMm', 'Target free sag', free(corner.targetFreeSagMm)),
    length('bumpTravelMm', hub, polar(hub, -bumpMm, droopDeg), {
      name: 'Bump',
      datum: 'up to the bump stop',
    }),
  ];
  return [
    joint(hub),
    dimensions,
    closeUp(
      dimensions.map(({key}) => key),
      rectangle(hub, radiusMm, radiusMm + 2 * Math.max(loadedMm, bumpMm)),
    ),
  ];
}

export const lean = (
  {springAngleDeg}: SprungCorner,
  spring: Placed,
  datum = 'from square to the arm',
) => [
  angle('springAngleDeg', spring.foot, UP_DEG, springAngleDeg, {datum, name: 'Lean'}),
  closeUp(['springAngleDeg'], [...around(spring.foot, spring), ...around(topOf(spring), spring)]),
];
