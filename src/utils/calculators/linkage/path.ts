// Follows an upright away from ride height in strides short enough that it cannot change branch.
// The strides depend on the joints alone, so a pose is the same whatever was asked for before it.
import type {Corner, Pose, Upright} from './upright';
import {restPose, uprightOf} from './upright';

/** The pose whose patch is on the ground, which is the line rise = lift + tilt·slide. */
export type Path = (lift: number, tilt: number) => Pose | undefined;

/** The upright may turn less than 45°. */
const MAX_SINE = Math.SQRT1_2;
/** Strides as shares of the shortest arm. */
const FIRST_STRIDE = 0.2;
const LEAST_STRIDE = 1e-5;
/** Within one stride: how far a link may swing, and how far the pose may stray from the tangent. */
const LEAST_LINK_COSINE = Math.cos(0.3);
const MAX_STRAY = 0.25;
const MAX_DETERMINANT_RATIO = 1.7;
const MAX_STRIDES = 2000;
const MAX_GUESSES = 12;

/** Where a stride ends, and the poses within it. */
interface Stretch {
  readonly end: Pose;
  readonly poseAt: Path;
}

const sineRate = ({sine, turnRate}: Pose) => turnRate * Math.sqrt(1 - sine * sine);

/** As the patch rises in the body, it also rises from ground of this slope. */
const climbs = (pose: Pose, tilt: number) => tilt * pose.slideRate < 1;

/** The pose one stride on, or undefined if it is not plainly a continuation of `from`. */
function stride(upright: Upright, from: Pose, by: number, maxSine: number): Pose | undefined {
  const {size, lowerLength, upperLength} = upright;
  const slideBy = from.slideRate * by;
  const sineBy = sineRate(from) * by;
  const to = upright.settle(from.rise + by, from.slide + slideBy, from.sine + sineBy, 0);
  if (!to || Math.abs(to.sine) >= maxSine) return undefined;

  const ratio = to.determinant / from.determinant;
  const slideStray = to.slide - from.slide - slideBy;
  const sineStray = to.sine - from.sine - sineBy;
  const expected = by * by + slideBy * slideBy + sineBy * sineBy * size * size;
  const stray = slideStray * slideStray + sineStray * sineStray * size * size;
  const lowerAgreement = from.lowerX * to.lowerX + from.lowerY * to.lowerY;
  const upperAgreement = from.upperX * to.upperX + from.upperY * to.upperY;
  const isSmooth =
    ratio < MAX_DETERMINANT_RATIO &&
    ratio > 1 / MAX_DETERMINANT_RATIO &&
    stray < MAX_STRAY * MAX_STRAY * expected &&
    lowerAgreement > LEAST_LINK_COSINE * lowerLength * lowerLength &&
    upperAgreement > LEAST_LINK_COSINE * upperLength * upperLength;
  return isSmooth ? to : undefined;
}

/** Settles each pose from a cubic that matches both ends of the stride in value and slope. */
function between({settle}: Upright, from: Pose, to: Pose): Path {
  const {rise: start, slide: slide0, slideRate: slide1, sine: sine0} = from;
  const span = to.rise - start;
  const sine1 = sineRate(from);
  const slideChord = (to.slide - slide0) / span;
  const sineChord = (to.sine - sine0) / span;
  const slide3 = (slide1 + to.slideRate - 2 * slideChord) / (span * span);
  const sine3 = (sine1 + sineRate(to) - 2 * sineChord) / (span * span);
  const slide2 = (slideChord - slide1) / span - slide3 * span;
  const sine2 = (sineChord - sine1) / span - sine3 * span;
  return (lift, tilt) => {
    // How far into the stride the cubic meets the ground. On level ground that is known at once.
    let t = lift - start;
    if (tilt !== 0) {
      const goal = t + tilt * slide0;
      t = 0;
      for (let guess = 0, by = span; Math.abs(by / span) > 1e-3; guess++) {
        const climb = 1 - tilt * (slide1 + t * (2 * slide2 + 3 * t * slide3));
        if (climb <= 0 || guess === MAX_GUESSES) return undefined;
        by = (goal - t + tilt * t * (slide1 + t * (slide2 + t * slide3))) / climb;
        t += by;
      }
      if (t / span > 1.1) return undefined;
    }
    const slide = slide0 + t * (slide1 + t * (slide2 + t * slide3));
    const sine = sine0 + t * (sine1 + t * (sine2 + t * sine3));
    return settle(tilt === 0 ? lift : lift + tilt * slide, slide, sine, tilt);
  };
}

/** One direction from ride height. It ends where the patch would turn back or the links jam. */
function leg(upright: Upright, rest: Pose, direction: 1 | -1, maxSine: number): Path {
  const stretches: Stretch[] = [];
  let end = rest;
  // A patch that starts out moving mostly sideways needs far shorter strides at first.
  const scale = upright.shortestArm / (1 + rest.slideRate * rest.slideRate);
  let length = FIRST_STRIDE * scale;
  let growth = 1;

  function extend(): Stretch | undefined {
    while (length > LEAST_STRIDE * scale && stretches.length < MAX_STRIDES) {
      const next = stride(upright, end, direction * length, maxSine);
      if (next) {
        const stretch = {end: next, poseAt: between(upright, end, next)};
        stretches.push(stretch);
        end = next;
        // After a run of easy strides, try a longer one.
        length *= growth;
        growth = Math.min(2, growth + 0.1);
        return stretch;
      }
      length /= 2;
      growth = 1;
    }
    return undefined;
  }

  return (lift, tilt) => {
    for (let index = 0; ; index++) {
      const stretch = stretches[index] ?? extend();
      if (!stretch) return undefined;
      const to = stretch.end;
      const endLift = tilt === 0 ? to.rise : to.rise - tilt * to.slide;
      const isPassed = direction > 0 ? lift <= endLift : lift >= endLift;
      if (isPassed || (tilt !== 0 && !climbs(to, tilt))) return stretch.poseAt(lift, tilt);
    }
  };
}

/**
 * Gives only poses that are reached continuously from ride height, with the patch moving one way.
 * Undefined if the patch cannot leave ride height at all.
 */
export function pathOf(corner: Corner, maxSine = MAX_SINE): Path | undefined {
  const upright = uprightOf(corner);
  const rest = restPose(upright);
  if (!rest) return undefined;
  let bump: Path | undefined;
  let droop: Path | undefined;
  return (lift, tilt) => {
    if (lift === 0) return rest;
    const way =
      lift > 0
        ? (bump ??= leg(upright, rest, 1, maxSine))
        : (droop ??= leg(upright, rest, -1, maxSine));
    if (tilt === 0) return way(lift, tilt);
    const pose = climbs(rest, tilt) ? way(lift, tilt) : undefined;
    return pose && climbs(pose, tilt) ? pose : undefined;
  };
}
