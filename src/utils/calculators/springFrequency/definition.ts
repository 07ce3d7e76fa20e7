import {defineCalculator} from '../../engine/defineCalculator';
import {on} from '../../engine/definition';
import {USUAL} from '../commonFields';
import {ADDED_LOAD_KEYS, PRESENT_LOAD_KEYS, USUAL_CORNER_KG} from '../load/fields';
import {check, notes} from './checks';
import {drawCorner} from './drawing';
import {examples, fields, hasAdded, isFork, isWeighedBySag, shown, USUAL_SAG_MM} from './fields';
import {solveCorner} from './formula';
import {graphs} from './graphs';
import {help} from './help';
import {adapt, hasTarget} from './wording';

const rate = (label: string, group: string) =>
  ({label, quantity: 'rate', usual: USUAL.rateNPerMm, group}) as const;

const sag = (label: string) =>
  ({
    label,
    quantity: 'length',
    usual: USUAL_SAG_MM,
    group: 'Sag',
    solveBy: ['springRateNPerMm', 'preloadMm'],
  }) as const;

const bySpring = ['springRateNPerMm'] as const;

const ADVICE = 'For your targets';
const TOO_STIFF = 'The spring is too stiff for that sag';

const LEVERS = [
  'motionRatio',
  'springArmMm',
  'wheelArmMm',
  'springSpacingMm',
  'rakeDeg',
  'springAngleDeg',
] as const;

export const springFrequency = defineCalculator(fields, {
  id: 'springFrequency',
  title: 'Rates and frequency',
  summary: 'Wheel rate, natural frequency, sag and preload',
  group: 'Frequencies',
  end: {part: 'springs'},
  prepare: check,
  solve: solveCorner,
  results: {
    frequencyHz: {
      label: 'Natural frequency',
      quantity: 'frequency',
      usual: USUAL.frequencyHz,
      solveBy: bySpring,
    },
    springNeededNPerMm: {
      ...rate('Spring needed', ADVICE),
      missing: 'The added load puts no weight on this wheel. Check its place',
      solveBy: ['targetFreeSagMm'],
    },
    preloadNeededMm: {
      label: 'Preload needed',
      quantity: 'length',
      usual: [-100, 250],
      group: ADVICE,
      signed: true,
      solveBy: bySpring,
    },
    freeSagAfterMm: {
      ...sag('Free sag with that preload'),
      usual: [0, 400],
      group: ADVICE,
      missing: TOO_STIFF,
    },
    springTravelNeededMm: {
      ...sag('Spring travel to order'),
      usual: [15, 600],
      group: ADVICE,
      missing: TOO_STIFF,
    },
    wheelRateNPerMm: {...rate('Wheel rate', 'Rates'), solveBy: bySpring},
    effectiveRatio: {
      label: 'Effective motion ratio',
      quantity: 'ratio',
      usual: [0.2, 1.6],
      group: 'Rates',
    },
    combinedRateNPerMm: rate('Combined spring rate', 'Rates'),
    springRollNmPerDeg: {
      label: 'Springs’ roll stiffness',
      quantity: 'torsionalRate',
      usual: USUAL.springRollNmPerDeg,
      group: 'Rates',
      missing: 'Give the track, under More',
      offers: 'springRoll',
      solveBy: bySpring,
    },
    sagMm: sag('Sag at the wheel'),
    freeSagMm: sag('Free sag'),
    addedSagMm: {...sag('Sag from the added load'), usual: [-200, 400], signed: true},
    cornerMassKg: {
      label: 'Sprung corner mass',
      quantity: 'mass',
      usual: USUAL_CORNER_KG,
      group: 'Load',
    },
    springLoadN: {
      label: 'Load on one spring',
      quantity: 'force',
      usual: [100, 150_000],
      group: 'Load',
    },
    springCompressionMm: {...sag('Spring compression'), group: 'Load'},
    rideRateNPerMm: {...rate('Ride rate', 'With the tire'), solveBy: bySpring},
    rideFrequencyHz: {
      label: 'Ride frequency',
      quantity: 'frequency',
      usual: USUAL.frequencyHz,
      group: 'With the tire',
      solveBy: bySpring,
    },
  },
  shown,
  adapt,
  sections: {
    part: {
      title: 'The spring and what it carries',
      keys: (corner, vehicleType) => [
        'axle',
        'springRateNPerMm',
        'ratioFrom',
        ...LEVERS,
        (vehicleType === 'motorcycle' || isFork(corner)) && 'springsPerWheel',
        'massFrom',
        'sprungCornerMassKg',
        ...PRESENT_LOAD_KEYS,
        isWeighedBySag(corner) && 'preloadMm',
        'measuredSagMm',
        'measuredFreeSagMm',
      ],
      readout: () => ['frequencyHz', 'wheelRateNPerMm'],
    },
    sag: {
      title: 'Which spring and preload give a sag?',
      keys: ['preloadMm', ...ADDED_LOAD_KEYS, 'targetSagMm', 'targetFreeSagMm', 'bumpTravelMm'],
      readout(corner) {
        if (!hasTarget(corner)) return ['sagMm', hasAdded(corner) && 'freeSagMm'];
        return corner.targetFreeSagMm === ''
          ? ['preloadNeededMm', hasAdded(corner) && 'freeSagAfterMm']
          : ['springNeededNPerMm', 'preloadNeededMm'];
      },
      isAnswered: corner => hasTarget(corner) || hasAdded(corner),
    },
  },
  implies: [
    {tap: {ratioFrom: 'fork'}, sets: {axle: 'front', wheelsOnAxle: 1}},
    {tap: {axle: 'front'}, when: on('motorcycle'), sets: {ratioFrom: 'fork'}},
    {tap: {axle: 'rear'}, when: isFork, sets: {ratioFrom: 'measured'}},
  ],
  // The sags were read on this spring, preload and leverage.
  held: corner =>
    isWeighedBySag(corner)
      ? ['springRateNPerMm', 'secondSpringNPerMm', 'springsPerWheel', 'preloadMm', ...LEVERS]
      : [],
  describe: (corner, say) =>
    [
      corner.springsPerWheel !== 1 && `${say('springsPerWheel')} ×`,
      say('springRateNPerMm'),
      corner.secondSpringNPerMm !== '' && `under ${say('secondSpringNPerMm')}`,
    ]
      .filter(Boolean)
      .join(' '),
  examples,
  notes,
  cautions: ({secondSpringNPerMm}) => [
    secondSpringNPerMm !== '' &&
      'The combined rate holds until one spring closes up or meets its stop. Leave out a helper that is flat at ride height.',
  ],
  graphs,
  draw: drawCorner,
  help,
});
