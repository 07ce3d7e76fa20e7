import type {Values} from '../../../types/definition';
import {allBroken, broken, note, withFix} from '../../engine/definition';
import {SAME_POINT_MM} from '../../geometry/plane';
import {GRAVITY} from '../../units/units';
import {motionRatioNote} from '../commonFields';
import {checkLoad, loadNotes} from '../load/checks';
import {isByEnd} from '../load/formula';
import type {fields} from './fields';
import {isFork, USUAL_SAG_MM} from './fields';
import type {CornerModel} from './formula';

type Corner = Values<typeof fields>;

const checkTargets = ({targetSagMm, targetFreeSagMm}: Corner) =>
  targetSagMm !== '' && targetFreeSagMm !== '' && targetFreeSagMm >= targetSagMm - SAME_POINT_MM
    ? broken('targetFreeSagMm', 'Must be less than the target sag, {0}', targetSagMm)
    : undefined;

const checkSags = ({measuredSagMm, measuredFreeSagMm}: Corner) =>
  measuredFreeSagMm !== '' && measuredFreeSagMm >= measuredSagMm - SAME_POINT_MM
    ? broken('measuredFreeSagMm', 'Must be less than the measured sag, {0}', measuredSagMm)
    : undefined;

export const check = (corner: Corner) =>
  allBroken([
    corner.massFrom === 'sag' ? checkSags(corner) : checkLoad(corner, corner.sprungCornerMassKg),
    checkTargets(corner),
  ]);

/** No spring or fork leans farther than this, so a larger angle was taken from level. */
const MOST_LEAN_DEG = 60;
/** A spring may sit a little beyond the wheel, as on some trailing arms. */
const LONGEST_SPRING_ARM = 1.3;

const fromLevel = <Key extends 'rakeDeg' | 'springAngleDeg'>(key: Key, degrees: number) =>
  note(key, 'This looks like an angle from level. From upright it is {0}', 90 - Math.abs(degrees));

const forkNotes = ({massFrom, axle, wheelsOnAxle, rakeDeg}: Corner) => [
  rakeDeg > MOST_LEAN_DEG &&
    withFix(fromLevel('rakeDeg', rakeDeg), 'Use {0}', {rakeDeg: 90 - rakeDeg}),
  isByEnd({massFrom}) &&
    axle === 'rear' &&
    withFix(note('axle', 'A fork is at the front'), 'Use Front', {axle: 'front'}),
  isByEnd({massFrom}) &&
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

/** Springs are sold in kg/mm too, and that number in a N/mm box sags ten times too far. */
function sagNote({springRateNPerMm}: Corner, sagMm: number) {
  const message =
    'The suspension would sag {0}, which is more than any travels. Check the rate and its unit';
  const plain = note(
    'springRateNPerMm',
    message,
    {value: sagMm, quantity: 'length', isRough: true},
    springRateNPerMm * GRAVITY,
  );
  return (
    sagMm > USUAL_SAG_MM[1] &&
    withFix(plain, 'Read it as kg/mm: {1}', {springRateNPerMm: springRateNPerMm * GRAVITY})
  );
}

function resultNotes(corner: Corner, results: CornerModel['results']) {
  const {sagMm, preloadNeededMm = 0, springNeededNPerMm, freeSagAfterMm} = results;
  const tooStiff = springNeededNPerMm
    ? 'The spring for these two sags is too stiff for them, even with no preload. Ask for less free sag'
    : 'The spring is too stiff for that sag, even with no preload. Fit a softer one';
  const tooSoft =
    'The spring is too soft: that preload tops it out without the load. Add a target free sag, to find the spring';
  const advice =
    preloadNeededMm < -SAME_POINT_MM
      ? tooStiff
      : freeSagAfterMm === 0 && corner.targetFreeSagMm !== 0 && tooSoft;
  return [
    sagMm === 0 &&
      note('preloadMm', 'This much preload holds the suspension topped out, so it does not sag'),
    advice && note('preloadNeededMm', advice),
    advice && note('targetSagMm', advice),
  ];
}

export function notes(corner: Corner, model: CornerModel | undefined) {
  const slips = [
    ...(isFork(corner) ? forkNotes(corner) : leverNotes(corner)),
    ...loadNotes(corner),
  ];
  if (!model) return slips;
  // Any of those slips would explain a sag that is far too great.
  const isUnexplained = corner.massFrom !== 'sag' && !slips.some(Boolean);
  return [
    ...slips,
    isUnexplained && sagNote(corner, model.results.sagMm),
    ...resultNotes(corner, model.results),
  ];
}
