import {defineCalculator} from '../../engine/defineCalculator';
import {needs, note, roughly} from '../../engine/definition';
import {mass, optional} from '../../engine/fields';
import {isKnown, knownSection, motionRatio, rateNames, shearModulus, USUAL} from '../commonFields';
import {USUAL_CORNER_KG} from '../load/fields';
import {
  BAR_SIZES,
  barFields,
  barNotes,
  barRate,
  barShown,
  bore,
  BORE_EXAMPLES,
  BY_BAR,
  byDiameter,
  checkBar,
  describeBar,
  isSwapped,
  swapResults,
  swapSection,
  torsionalRateResult,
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

const HIGH_STRESS_MPA = 900;

const fields = {
  ...barFields({outer: 25, inner: 18, wall: 3.5, arm: 350}),
  shearModulusMpa: shearModulus(),
  loadKg: optional(mass('Load on this wheel', '', USUAL_CORNER_KG, {hint: 'Its sprung mass'})),
  motionRatio: motionRatio('Arm end', 1, {standard: true}),
};

const underLoad = {group: 'Under the load', solveBy: BY_BAR};

export const torsionBar = defineCalculator(fields, {
  id: 'torsionBar',
  title: 'Torsion bar',
  summary: 'Rate, twist and stress of a solid or tubular bar',
  group: 'Springs & bars',
  end: {part: 'torsion bars'},
  prepare: checkBar,
  solve: solveTorsionBar,
  results: {
    rateNPerMm: {...barRate('Rate at the arm end'), offers: 'springRate'},
    wheelRateNPerMm: barRate('Wheel rate'),
    torsionalRateNmPerDeg: torsionalRateResult,
    ...swapResults,
    twistDeg: {label: 'Twist', quantity: 'angle', usual: [2, 70], ...underLoad},
    stressMpa: {label: 'Shear stress', quantity: 'stress', usual: USUAL.stressMpa, ...underLoad},
    frequencyHz: {
      label: 'Natural frequency',
      quantity: 'frequency',
      usual: USUAL.frequencyHz,
      ...underLoad,
    },
  },
  shown: barShown,
  sections: {
    part: {
      title: 'The bar',
      keys: ['section', ...BAR_SIZES, 'shearModulusMpa'],
      readout: () => ['rateNPerMm'],
    },
    load: {
      title: 'How far does it twist?',
      keys: ['loadKg', 'motionRatio'],
      readout: () => ['twistDeg', 'stressMpa'],
      needs: ({loadKg}) => loadKg === '' && needs('loadKg', 'the load on this wheel'),
    },
    swap: swapSection,
    known: knownSection,
  },
  either: [bore],
  adapt: {rateNPerMm: rateNames(isSwapped)},
  held: bar => (isKnown(bar) ? [...BAR_SIZES, 'shearModulusMpa'] : []),
  describe: describeBar,
  examples: (_, vehicleType) => ({...STARTS[vehicleType], ...BORE_EXAMPLES}),
  notes: (bar, model) => [
    ...barNotes(bar),
    (model?.results.stressMpa ?? 0) > HIGH_STRESS_MPA &&
      note(
        'stressMpa',
        'As a rule of thumb, over {0} at rest the bar takes a set or breaks. Check the load and the sizes',
        roughly(HIGH_STRESS_MPA),
      ),
  ],
  graphs: (bar, question) => {
    const isLoaded = question === 'load' && bar.loadKg !== '';
    const plain = question === 'swap' ? 'rateChangePct' : 'rateNPerMm';
    return [byDiameter(bar, question, isLoaded ? 'twistDeg' : plain)];
  },
  draw: drawTorsionBar,
  help: torsionBarHelp,
});
