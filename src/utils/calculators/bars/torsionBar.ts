import {defineCalculator} from '../../engine/defineCalculator';
import {mass, MORE, optional} from '../../engine/fields';
import {motionRatio, shearModulus, USUAL} from '../commonFields';
import {USUAL_CORNER_KG} from '../load/fields';
import {
  barFields,
  barNotes,
  barRate,
  barShown,
  torsionalRateResult,
  boreExamples,
  BY_BAR,
  byDiameter,
  checkBore,
} from './bar';
import {drawTorsionBar} from './drawing';
import {solveTorsionBar} from './formula';
import {torsionBarHelp} from './help';

// Model-written.
const STARTS = {
  car: {},
  truck: {outerDiameterMm: 30, lengthMm: 1150, armLengthMm: 400},
  motorcycle: {outerDiameterMm: 16, lengthMm: 400, armLengthMm: 300},
  boat: {outerDiameterMm: 22, lengthMm: 700, armLengthMm: 160},
};

const fields = {
  ...barFields({outer: 25, inner: 18, wall: 3.5, arm: 350}),
  shearModulusMpa: shearModulus(),
  loadKg: optional(
    mass('Load on this wheel', '', USUAL_CORNER_KG, {
      fold: MORE,
      hint: 'Sprung mass. Adds twist, stress and frequency',
    }),
  ),
  motionRatio: motionRatio('Arm-end', 1, {fold: MORE, standard: true}),
};

const underLoad = {group: 'Under the load', solveBy: BY_BAR};

export const torsionBar = defineCalculator(fields, {
  id: 'torsionBar',
  title: 'Torsion bar',
  summary: 'Rate, twist and stress of a solid or tubular bar',
  group: 'Springs & bars',
  prepare: checkBore,
  solve: solveTorsionBar,
  results: {
    rateNPerMm: {...barRate('Rate at the arm end'), offers: 'springRate'},
    wheelRateNPerMm: barRate('Wheel rate'),
    torsionalRateNmPerDeg: torsionalRateResult,
    twistDeg: {label: 'Twist', quantity: 'angle', usual: [2, 70], ...underLoad},
    stressMpa: {label: 'Shear stress', quantity: 'modulus', usual: USUAL.stressMpa, ...underLoad},
    frequencyHz: {
      label: 'Natural frequency',
      quantity: 'frequency',
      usual: USUAL.frequencyHz,
      ...underLoad,
    },
  },
  shown: barShown,
  examples: (bar, vehicleType = 'car') => ({...STARTS[vehicleType], ...boreExamples(bar)}),
  notes: barNotes,
  graphs: bar => [byDiameter(bar, 'By diameter', 'rateNPerMm')],
  draw: drawTorsionBar,
  help: torsionBarHelp,
});
