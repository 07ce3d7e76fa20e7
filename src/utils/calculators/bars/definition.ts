import type {Inputs} from '../../../types/field';
import {
  elasticModulus,
  motionRatioNotes,
  shearModulus,
  track,
  trackAxle,
} from '../../engine/unconverted/commonFields';
import {defineCalculator} from '../../engine/unconverted/definition';
import {broken, NO_ISSUES} from '../../engine/unconverted/definition';
import {choice, optional, ratio, size, sizeOrZero} from '../../engine/unconverted/fields';
import {SAME_POINT_MM} from '../../geometry/plane';
import type {AntiRollBar, Bar} from './formula';
import {antiRollBarResults, boreOf, torsionBarResults} from './formula';
import {antiRollBarHelp, torsionBarHelp} from './help';

const isTubular = (values: Inputs) => values.section === 'tubular';

const barFields = (usual: {outer: number; inner: number; wall: number; arm: number}) => ({
  section: choice('Section', [
    {value: 'solid', label: 'Solid'},
    {value: 'tubular', label: 'Tubular'},
  ]),
  outerDiameterMm: size('Outside diameter', usual.outer),
  boreBy: choice(
    'Tube measured by',
    [
      {value: 'diameter', label: 'Inside diameter'},
      {value: 'wall', label: 'Wall'},
    ],
    {shown: isTubular},
  ),
  innerDiameterMm: sizeOrZero('Inside diameter', usual.inner, {
    shown: values => isTubular(values) && values.boreBy === 'diameter',
  }),
  wallThicknessMm: size('Wall thickness', usual.wall, {
    shown: values => isTubular(values) && values.boreBy === 'wall',
  }),
  lengthMm: size('Length that twists', 900, {hint: 'Without splines'}),
  armLengthMm: size('Arm length', usual.arm, {hint: 'At right angles to the bar'}),
});

const MOTION_RATIO = 'Arm-end travel ÷ wheel travel';

const barResults = {
  rateNPerMm: {label: 'Rate at the arm end', quantity: 'rate'},
  wheelRateNPerMm: {label: 'Wheel rate, one wheel moving', quantity: 'rate'},
  torsionalRateNmPerDeg: {label: 'Torsional rate', quantity: 'torsionalRate'},
} as const;

function checkBore(bar: Bar) {
  const outer = bar.outerDiameterMm;
  if (bar.section === 'solid') return NO_ISSUES;
  if (bar.boreBy === 'wall') {
    return bar.wallThicknessMm > outer / 2 + SAME_POINT_MM
      ? broken('wallThicknessMm', 'Must be at most half the outside diameter, {0}', outer / 2)
      : NO_ISSUES;
  }
  return bar.innerDiameterMm >= outer - SAME_POINT_MM
    ? broken('innerDiameterMm', 'Must be less than the outside diameter, {0}', outer)
    : NO_ISSUES;
}

const checkArms = ({bendingArmLengthMm, armLengthMm}: AntiRollBar) =>
  bendingArmLengthMm !== '' && bendingArmLengthMm < armLengthMm - SAME_POINT_MM
    ? broken('bendingArmLengthMm', 'Must be at least the arm length, {0}', armLengthMm)
    : NO_ISSUES;

function notes(bar: Bar) {
  const bore = bar.boreBy === 'diameter' ? boreOf(bar) : 0;
  const boreNotes =
    bore > 0 && bore < bar.outerDiameterMm / 3
      ? broken(
          'innerDiameterMm',
          'A bore this small is probably a wall thickness. If so, choose Wall',
        )
      : NO_ISSUES;
  return [...boreNotes, ...motionRatioNotes(bar.motionRatio)];
}

function graphs(bar: Bar) {
  const outer = bar.outerDiameterMm;
  const thinnest = bar.boreBy === 'wall' ? 2 * bar.wallThicknessMm : (outer + boreOf(bar)) / 2;
  return [
    {
      label: 'By diameter',
      result: 'rateNPerMm',
      variable: 'outerDiameterMm',
      min: Math.max(0.7 * outer, thinnest),
      max: 1.3 * outer,
    },
  ];
}

export const torsionBar = defineCalculator({
  id: 'torsionBar',
  title: 'Torsion bar',
  summary: 'Rate of a solid or tubular bar',
  group: 'Springs & bars',
  fields: {
    ...barFields({outer: 25, inner: 18, wall: 3.5, arm: 350}),
    shearModulusMpa: shearModulus,
    motionRatio: ratio(MOTION_RATIO, 1, {more: true}),
  },
  results: barResults,
  check: checkBore,
  formula: torsionBarResults,
  notes,
  graphs,
  help: torsionBarHelp,
});

export const antiRollBar = defineCalculator({
  id: 'antiRollBar',
  title: 'Anti-roll bar',
  summary: 'Rate and roll stiffness of a sway bar',
  group: 'Springs & bars',
  fields: {
    ...barFields({outer: 22, inner: 16, wall: 3, arm: 250}),
    motionRatio: ratio(MOTION_RATIO, 0.7),
    axle: trackAxle,
    trackMm: track,
    shearModulusMpa: shearModulus,
    bendingArmLengthMm: optional(
      size('Length along a bent arm', '', {more: true, hint: 'Leave empty for rigid arms'}),
    ),
    elasticModulusMpa: elasticModulus({
      more: true,
      shown: values => values.bendingArmLengthMm !== '',
    }),
  },
  results: {
    ...barResults,
    rollWheelRateNPerMm: {label: 'Wheel rate in roll', quantity: 'rate'},
    rollStiffnessNmPerDeg: {label: 'Roll stiffness', quantity: 'torsionalRate'},
  },
  check: bar => [...checkBore(bar), ...checkArms(bar)],
  formula: antiRollBarResults,
  notes,
  graphs,
  help: antiRollBarHelp,
});
