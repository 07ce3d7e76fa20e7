// What the definitions of the two bars share.
import type {Shown, Unchecked} from '../../../types/definition';
import type {Usual} from '../../../types/field';
import {broken, note, withFix} from '../../engine/definition';
import {choice, size, sizeOrZero} from '../../engine/fields';
import {SAME_POINT_MM} from '../../geometry/plane';
import {motionRatioNote, USUAL} from '../commonFields';
import {positiveOr} from '../positiveOr';
import type {Bar} from './formula';
import {boreOf} from './formula';

export const barFields = (initial: {outer: number; inner: number; wall: number; arm: number}) => ({
  section: choice('Section', [
    {value: 'solid', label: 'Solid'},
    {value: 'tubular', label: 'Tubular'},
  ]),
  outerDiameterMm: size('Outside diameter', initial.outer, [8, 90]),
  boreBy: choice('Tube measured by', [
    {value: 'diameter', label: 'Inside diameter'},
    {value: 'wall', label: 'Wall'},
  ]),
  innerDiameterMm: sizeOrZero('Inside diameter', initial.inner, [4, 80]),
  wallThicknessMm: size('Wall thickness', initial.wall, [0.8, 20]),
  lengthMm: size('Length that twists', 900, [150, 2400], {
    hint: 'The straight part, without splines',
  }),
  armLengthMm: size('Arm length', initial.arm, [40, 900], {hint: 'At right angles to the bar'}),
});

type BarFields = ReturnType<typeof barFields>;

const isTubular = ({section}: Unchecked<BarFields>) => section === 'tubular';

export const barShown = {
  boreBy: isTubular,
  innerDiameterMm: bar => isTubular(bar) && bar.boreBy === 'diameter',
  wallThicknessMm: bar => isTubular(bar) && bar.boreBy === 'wall',
} satisfies Shown<BarFields>;

/** A tube's examples follow the outside diameter, so that choosing Tubular breaks no rule. */
export function boreExamples({outerDiameterMm}: Unchecked<BarFields>) {
  const outer = positiveOr(outerDiameterMm, 25);
  return {
    innerDiameterMm: Math.round(0.72 * outer),
    wallThicknessMm: Math.round(0.28 * outer) / 2,
  };
}

export const BY_BAR = ['outerDiameterMm', 'armLengthMm'] as const;

export const barRate = (label: string) =>
  ({label, quantity: 'rate', usual: USUAL.rateNPerMm, solveBy: BY_BAR}) as const;

export const barTorque = (label: string, usual: Usual) =>
  ({label, quantity: 'torsionalRate', usual, solveBy: BY_BAR}) as const;

export const torsionalRateResult = barTorque('Torsional rate', [3, 2900]);

export function checkBore(bar: Bar) {
  const outer = bar.outerDiameterMm;
  if (bar.section === 'solid') return undefined;
  if (bar.boreBy === 'wall') {
    return bar.wallThicknessMm > outer / 2 + SAME_POINT_MM
      ? broken('wallThicknessMm', 'Must be at most half the outside diameter, {0}', outer / 2)
      : undefined;
  }
  return bar.innerDiameterMm >= outer - SAME_POINT_MM
    ? broken('innerDiameterMm', 'Must be less than the outside diameter, {0}', outer)
    : undefined;
}

export function barNotes(bar: Bar) {
  const {outerDiameterMm: outer, lengthMm, armLengthMm} = bar;
  const bore = bar.boreBy === 'diameter' ? boreOf(bar) : 0;
  return [
    bore > 0 &&
      bore < outer / 3 &&
      withFix(
        note('innerDiameterMm', 'A bore this small is probably a wall thickness', bore),
        'Use a wall of {0}',
        {boreBy: 'wall', wallThicknessMm: bore},
      ),
    lengthMm < 4 * outer &&
      note('lengthMm', 'No bar is this short for its diameter of {0}. Check both', outer),
    armLengthMm < outer &&
      note('armLengthMm', 'The arm is shorter than the bar is thick, {0}. Check both', outer),
    motionRatioNote(bar.motionRatio),
  ];
}

export function byDiameter<const Result extends string>(bar: Bar, label: string, result: Result) {
  const outer = bar.outerDiameterMm;
  const thinnest = bar.boreBy === 'wall' ? 2 * bar.wallThicknessMm : (outer + boreOf(bar)) / 2;
  const min = Math.max(0.7 * outer, thinnest);
  return {label, result, variable: 'outerDiameterMm', min, max: 1.3 * outer} as const;
}
