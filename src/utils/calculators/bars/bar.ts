// What the definitions of the two bars share.
import type {Say} from '../../../types/calculator';
import type {Shown, Unchecked} from '../../../types/definition';
import type {Usual} from '../../../types/field';
import {allBroken, broken, needs, note, withFix} from '../../engine/definition';
import {choice, optional, size, sizeOrZero} from '../../engine/fields';
import {SAME_POINT_MM} from '../../geometry/plane';
import {axleChoice, isKnown, knownRate, motionRatioNote, rateChange, USUAL} from '../commonFields';
import type {Bar} from './formula';
import {asItWillBe, boreOf} from './formula';

const DIAMETERS: Usual = [8, 90];
const WALLS: Usual = [0.8, 20];

export const barFields = (initial: {outer: number; inner: number; wall: number; arm: number}) => ({
  axle: axleChoice(),
  section: choice('Section', [
    {value: 'solid', label: 'Solid'},
    {value: 'tubular', label: 'Tubular'},
  ]),
  outerDiameterMm: size('Outside diameter', initial.outer, DIAMETERS, {across: 'outside'}),
  boreBy: choice('Tube measured by', [
    {value: 'diameter', label: 'Inside diameter'},
    {value: 'wall', label: 'Wall'},
  ]),
  innerDiameterMm: sizeOrZero('Inside diameter', initial.inner, [4, 80], {across: 'inside'}),
  wallThicknessMm: size('Wall thickness', initial.wall, WALLS, {across: 'wall'}),
  lengthMm: size('Length that twists', 900, [150, 2400], {
    hint: 'The straight part, without splines',
  }),
  armLengthMm: size('Arm length', initial.arm, [40, 900], {hint: 'At right angles to the bar'}),
  newOuterDiameterMm: optional(
    size('New bar’s diameter', '', DIAMETERS, {across: 'outside', hint: 'Of the same shape'}),
  ),
  newWallThicknessMm: optional(
    size('New bar’s wall', '', WALLS, {across: 'wall', hint: 'Leave empty for a solid bar'}),
  ),
  knownRateNPerMm: knownRate(USUAL.rateNPerMm, 'At the arm’s end, of the bar that you have now'),
});

type BarFields = ReturnType<typeof barFields>;
type TypedBar = Unchecked<BarFields>;

const isTubular = ({section}: TypedBar) => section === 'tubular';
export const isSwapped = ({newOuterDiameterMm}: TypedBar) => newOuterDiameterMm !== '';

export const barShown = {
  boreBy: isTubular,
  innerDiameterMm: bar => isTubular(bar) && bar.boreBy === 'diameter',
  wallThicknessMm: bar => isTubular(bar) && bar.boreBy === 'wall',
  newWallThicknessMm: isSwapped,
} satisfies Shown<BarFields>;

export const BAR_SIZES = [
  'outerDiameterMm',
  'innerDiameterMm',
  'wallThicknessMm',
  'lengthMm',
  'armLengthMm',
] as const;

export const swapSection = {
  title: 'What if I fit another?',
  keys: ['newOuterDiameterMm', 'newWallThicknessMm'],
  readout: () => ['rateChangePct', 'rateNPerMm'] as const,
  needs: (bar: TypedBar) =>
    !isSwapped(bar) && needs('newOuterDiameterMm', 'the new bar’s diameter'),
} as const;

export const bore = {
  label: 'Bore',
  by: 'boreBy',
  ways: [
    {value: 'diameter', key: 'innerDiameterMm', label: 'Inside diameter', across: 'inside'},
    {value: 'wall', key: 'wallThicknessMm', label: 'Wall', across: 'wall'},
  ],
  read: (bar: Bar) => ({diameter: boreOf(bar), wall: (bar.outerDiameterMm - boreOf(bar)) / 2}),
} as const;

export const BORE_EXAMPLES = {
  innerDiameterMm: {of: 'outerDiameterMm', share: 0.72},
  wallThicknessMm: {of: 'outerDiameterMm', share: 0.14},
} as const;

export function describeBar(bar: TypedBar, say: Say<keyof BarFields>) {
  const tube = (wall: string) => `tube, ${wall}`;
  const across =
    bar.boreBy === 'wall' ? `${say('wallThicknessMm')} wall` : `${say('innerDiameterMm')} bore`;
  const present =
    bar.knownRateNPerMm === 0
      ? 'no bar'
      : `${say('outerDiameterMm')} ${isTubular(bar) ? tube(across) : 'solid'}`;
  if (!isSwapped(bar)) return present;
  const kind = bar.newWallThicknessMm === '' ? 'solid' : tube(`${say('newWallThicknessMm')} wall`);
  return `${say('newOuterDiameterMm')} ${kind}, in place of ${present}`;
}

export const BY_BAR = ['newOuterDiameterMm', 'outerDiameterMm', 'armLengthMm'] as const;

export const barRate = (label: string) =>
  ({label, quantity: 'rate', usual: USUAL.rateNPerMm, solveBy: BY_BAR}) as const;

export const barTorque = (label: string, usual: Usual) =>
  ({label, quantity: 'torsionalRate', usual, solveBy: BY_BAR}) as const;

export const torsionalRateResult = barTorque('Torsional rate', [3, 2900]);

const group = 'With the new bar';

export const swapResults = {
  rateChangePct: {...rateChange, group, solveBy: BY_BAR, missing: 'There was no bar before'},
  rateBeforeNPerMm: {...barRate('Rate before'), group},
} as const;

const checkWall = <const Key extends string>(key: Key, wall: number | '', outer: number | '') =>
  wall !== '' && outer !== '' && wall > outer / 2 + SAME_POINT_MM
    ? broken(key, 'Must be at most half the outside diameter, {0}', outer / 2)
    : undefined;

function checkBore({section, boreBy, outerDiameterMm: outer, ...bar}: Bar) {
  if (section === 'solid') return undefined;
  if (boreBy === 'wall') return checkWall('wallThicknessMm', bar.wallThicknessMm, outer);
  return bar.innerDiameterMm >= outer - SAME_POINT_MM
    ? broken('innerDiameterMm', 'Must be less than the outside diameter, {0}', outer)
    : undefined;
}

export const checkBar = (bar: Bar) =>
  allBroken([
    checkBore(bar),
    checkWall('newWallThicknessMm', bar.newWallThicknessMm, bar.newOuterDiameterMm),
  ]);

export function barNotes(bar: Bar) {
  const {outerDiameterMm: outer, lengthMm, armLengthMm} = bar;
  const boreMm = bar.boreBy === 'diameter' ? boreOf(bar) : 0;
  return [
    boreMm > 0 &&
      boreMm < outer / 3 &&
      withFix(
        note('innerDiameterMm', 'A bore this small is probably a wall thickness', boreMm),
        'Use a wall of {0}',
        {boreBy: 'wall', wallThicknessMm: boreMm},
      ),
    lengthMm < 4 * outer &&
      note('lengthMm', 'No bar is this short for its diameter of {0}. Check both', outer),
    armLengthMm < outer &&
      note('armLengthMm', 'The arm is shorter than the bar is thick, {0}. Check both', outer),
    motionRatioNote(bar.motionRatio),
  ];
}

/** By the new bar's diameter where there is one, or where a known rate holds the present bar's. */
export function byDiameter<const Result extends string>(
  bar: Bar,
  question: string,
  result: Result,
) {
  const fitted = asItWillBe(bar);
  const outer = fitted.outerDiameterMm;
  const thinnest =
    fitted.boreBy === 'wall' ? 2 * fitted.wallThicknessMm : (outer + boreOf(fitted)) / 2;
  const isNew = question === 'swap' || fitted !== bar || isKnown(bar);
  return {
    label: 'By diameter',
    result,
    variable: isNew ? 'newOuterDiameterMm' : 'outerDiameterMm',
    min: Math.max(0.7 * outer, thinnest),
    max: 1.3 * outer,
  } as const;
}
