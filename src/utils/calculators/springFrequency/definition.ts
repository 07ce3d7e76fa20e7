import type {Adaptations} from '../../../types/definition';
import type {VehicleType} from '../../../types/records';
import {defineCalculator} from '../../engine/defineCalculator';
import {MORE} from '../../engine/fields';
import {USUAL} from '../commonFields';
import {loadAdaptations, loadEnd, USUAL_CORNER_KG} from '../load/fields';
import {check, notes} from './checks';
import {drawCorner} from './drawing';
import type {Typed} from './fields';
import {examples, fields, isFork, shown, USUAL_SAG_MM} from './fields';
import {solveCorner} from './formula';
import {help} from './help';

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

/** A motorcycle is set up by its rider's sag, so those fields leave the fold. */
const inSightOnABike = (_: Typed, vehicleType: VehicleType | undefined) =>
  vehicleType === 'motorcycle' ? {fold: undefined} : undefined;

const alsoInSight =
  (key: 'addedLoadKg' | 'addedBehindAxleMm' | 'wheelbaseMm') =>
  (corner: Typed, vehicleType: VehicleType | undefined) => ({
    ...loadAdaptations[key](corner, vehicleType),
    ...inSightOnABike(corner, vehicleType),
  });

const adapt: Adaptations<
  typeof fields,
  'sagMm' | 'springNeededNPerMm' | 'preloadNeededMm' | 'springRollNmPerDeg'
> = {
  ...loadAdaptations,
  addedLoadKg: alsoInSight('addedLoadKg'),
  addedBehindAxleMm: alsoInSight('addedBehindAxleMm'),
  wheelbaseMm: alsoInSight('wheelbaseMm'),
  targetSagMm: inSightOnABike,
  targetFreeSagMm: inSightOnABike,
  springsPerWheel: (corner, vehicleType) =>
    isFork(corner) ? {fold: undefined} : inSightOnABike(corner, vehicleType),
  springAngleDeg: ({ratioFrom}) =>
    ({
      measured: {fold: MORE, hint: 'Leave 0 if you measured the ratio'},
      solidAxle: {fold: MORE},
      arm: undefined,
      fork: undefined,
    })[ratioFrom],
  motionRatio: () => ({includes: ['springAngleDeg']}),
  springRollNmPerDeg: (_, vehicleType) =>
    vehicleType === 'motorcycle' ? {missing: 'A motorcycle has none'} : undefined,
  sagMm: corner => (isFork(corner) ? {label: 'Sag along the fork'} : undefined),
  springNeededNPerMm: ({secondSpringNPerMm}) =>
    secondSpringNPerMm === '' ? undefined : {label: 'Combined rate needed'},
  preloadNeededMm: ({targetFreeSagMm}) =>
    targetFreeSagMm === '' ? undefined : {label: 'Preload on that spring'},
};

export const springFrequency = defineCalculator(fields, {
  id: 'springFrequency',
  title: 'Rates and frequency',
  summary: 'Wheel rate, natural frequency, sag and preload',
  group: 'Frequencies',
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
      ...rate('Spring needed', 'For your targets'),
      pinned: true,
      missing: 'The added load puts no weight on this wheel. Check its place',
      solveBy: ['targetFreeSagMm'],
    },
    preloadNeededMm: {
      label: 'Preload needed',
      quantity: 'length',
      usual: [-100, 250],
      group: 'For your targets',
      signed: true,
      pinned: true,
      solveBy: bySpring,
    },
    wheelRateNPerMm: {...rate('Wheel rate', 'Rates'), solveBy: bySpring},
    effectiveRatio: {
      label: 'Effective motion ratio',
      quantity: 'number',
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
  end: loadEnd,
  examples,
  notes,
  cautions: ({secondSpringNPerMm}) => [
    secondSpringNPerMm !== '' &&
      'The combined rate holds until one spring closes up or meets its stop. Leave out a helper that is flat at ride height.',
  ],
  graphs: ({springRateNPerMm, preloadMm, addedLoadKg}) => [
    {
      label: 'By spring rate',
      result: 'frequencyHz',
      variable: 'springRateNPerMm',
      min: springRateNPerMm / 2,
      max: springRateNPerMm * 2,
    },
    {
      label: 'Sag by preload',
      result: 'sagMm',
      variable: 'preloadMm',
      min: 0,
      max: Math.max(30, 2 * preloadMm),
    },
    ...(addedLoadKg === ''
      ? []
      : [
          {
            label: 'Sag by added load',
            result: 'sagMm',
            variable: 'addedLoadKg',
            min: addedLoadKg / 10,
            max: 1.5 * addedLoadKg,
          } as const,
        ]),
  ],
  draw: drawCorner,
  help,
});
