import type {Values} from '../../../types/definition';
import {allBroken, broken, note, withFix} from '../../engine/definition';
import {SAME_POINT_MM} from '../../geometry/plane';
import {motionRatioNote} from '../commonFields';
import {checkLoad, loadNotes} from '../load/checks';
import type {fields} from './fields';
import {isFork} from './fields';
import type {CornerModel} from './formula';

type Corner = Values<typeof fields>;

const checkTargets = ({targetSagMm, targetFreeSagMm}: Corner) =>
  targetSagMm !== '' && targetFreeSagMm !== '' && targetFreeSagMm >= targetSagMm - SAME_POINT_MM
    ? broken('targetFreeSagMm', 'Must be less than the target sag, {0}', targetSagMm)
    : undefined;

export const check = (corner: Corner) =>
  allBroken([checkLoad(corner, corner.sprungCornerMassKg), checkTargets(corner)]);

/** No spring or fork leans farther than this, so a larger angle was taken from level. */
const MOST_LEAN_DEG = 60;
/** A spring may sit a little beyond the wheel, as on some trailing arms. */
const LONGEST_SPRING_ARM = 1.3;

const fromLevel = <Key extends 'rakeDeg' | 'springAngleDeg'>(key: Key, degrees: number) =>
  note(key, 'This looks like an angle from level. From upright it is {0}', 90 - Math.abs(degrees));

const forkNotes = ({massFrom, axle, wheelsOnAxle, rakeDeg}: Corner) => [
  rakeDeg > MOST_LEAN_DEG &&
    withFix(fromLevel('rakeDeg', rakeDeg), 'Use {0}', {rakeDeg: 90 - rakeDeg}),
  massFrom !== 'corner' &&
    axle === 'rear' &&
    withFix(note('axle', 'A fork is at the front'), 'Use Front', {axle: 'front'}),
  massFrom !== 'corner' &&
    wheelsOnAxle !== 1 &&
    withFix(note('wheelsOnAxle', 'A fork holds one wheel'), 'Use One', {wheelsOnAxle: 1}),
];

const leverNotes = ({motionRatio, springArmMm, wheelArmMm, springAngleDeg}: Corner) => [
  motionRatioNote(motionRatio),
  springArmMm > LONGEST_SPRING_ARM * wheelArmMm &&
    withFix(
      note('wheelArmMm', 'The spring would be far beyond the wheel. Are the two lengths swapped?'),
      'Swap them',
      {springArmMm: wheelArmMm, wheelArmMm: springArmMm},
    ),
  Math.abs(springAngleDeg) > MOST_LEAN_DEG &&
    withFix(fromLevel('springAngleDeg', springAngleDeg), 'Use {0}', {
      springAngleDeg: 90 - Math.abs(springAngleDeg),
    }),
];

function resultNotes({sagMm, preloadNeededMm = 0, springNeededNPerMm}: CornerModel['results']) {
  const tooStiff = springNeededNPerMm
    ? 'The spring for these two sags is too stiff for them, even with no preload. Ask for less free sag'
    : 'The spring is too stiff for that sag, even with no preload. Fit a softer one';
  return [
    sagMm === 0 &&
      note('preloadMm', 'This much preload holds the suspension topped out, so it does not sag'),
    // The result is pinned without its note, so the box says it too.
    ...(preloadNeededMm < 0
      ? [note('targetSagMm', tooStiff), note('preloadNeededMm', tooStiff)]
      : []),
  ];
}

export const notes = (corner: Corner, model: CornerModel | undefined) => [
  ...(isFork(corner) ? forkNotes(corner) : leverNotes(corner)),
  ...loadNotes(corner),
  ...(model ? resultNotes(model.results) : []),
];
