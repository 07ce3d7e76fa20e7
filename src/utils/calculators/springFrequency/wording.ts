// Labels, hints and meanings that follow the choices.
import type {Adaptations} from '../../../types/definition';
import type {VehicleType} from '../../../types/field';
import {on} from '../../engine/definition';
import {loadAdaptations} from '../load/fields';
import type {fields, Typed} from './fields';
import {isFork, isWeighedBySag} from './fields';

type ResultKey =
  | 'sagMm'
  | 'freeSagMm'
  | 'springNeededNPerMm'
  | 'preloadNeededMm'
  | 'springRollNmPerDeg'
  | 'effectiveRatio';

const from = (way: Typed['ratioFrom']) => (corner: Typed) => corner.ratioFrom === way;
export const hasTarget = ({targetSagMm}: Typed) => targetSagMm !== '';
const isOnBike = (corner: Typed, type: VehicleType) => type === 'motorcycle' || isFork(corner);

/** A fork's sag is along its legs, and any other is upright at the wheel. */
const SAG_WAYS = [
  {when: () => true, meaning: 'wheel'},
  {when: isFork, meaning: 'fork'},
];

const PRESENT =
  'It is for the spring and preload that you typed, and not for those that are needed.';

export const adapt: Adaptations<typeof fields, ResultKey> = {
  ...loadAdaptations,
  springAngleDeg: [
    {when: from('measured'), meaning: 'measured', hint: 'Leave 0 if you measured the ratio'},
    {when: from('arm'), meaning: 'arm', hint: 'From square to the arm'},
    {when: from('solidAxle'), meaning: 'solidAxle', hint: 'From upright'},
  ],
  springsPerWheel: [{when: isOnBike, standard: false}],
  preloadMm: [
    {when: isOnBike, standard: false},
    {when: isWeighedBySag, standard: false},
  ],
  measuredSagMm: SAG_WAYS,
  measuredFreeSagMm: SAG_WAYS,
  bumpTravelMm: SAG_WAYS,
  targetSagMm: [
    ...SAG_WAYS,
    {
      when: on('motorcycle'),
      hint: 'With the rider: 30–40 mm (1.2–1.6 in) on the road, and about 100 mm (4 in) at the rear of a motocross bike',
    },
  ],
  targetFreeSagMm: [
    ...SAG_WAYS,
    {
      when: on('motorcycle'),
      hint: 'Without the rider: 5–15 mm (0.2–0.6 in) on the road, and 30–40 mm (1.2–1.6 in) for motocross',
    },
    {when: isFork, hint: 'Without the rider: 20–30 mm (0.8–1.2 in) on the road'},
  ],
  springRollNmPerDeg: [{when: on('motorcycle'), isHidden: true}],
  effectiveRatio: [
    {when: corner => corner.ratioFrom === 'measured' && corner.springAngleDeg === 0, isQuiet: true},
  ],
  sagMm: [
    {
      when: isFork,
      label: 'Sag along the fork',
      help: {
        meaning:
          'How far the fork’s legs slide in, from the wheel hanging to carrying the motorcycle and any rider. Measure it along a leg. Preload lessens it, and does not change the rate.',
        range: '30–40 mm (1.2–1.6 in) with the rider, on the road.',
      },
    },
    {
      when: hasTarget,
      label: 'Sag as it is now',
      help: {meaning: `How far the suspension settles with everything on board. ${PRESENT}`},
    },
  ],
  freeSagMm: [
    {
      when: hasTarget,
      label: 'Free sag as it is now',
      help: {meaning: `The sag without the added load. ${PRESENT}`},
    },
  ],
  springNeededNPerMm: [
    {
      when: ({secondSpringNPerMm}) => secondSpringNPerMm !== '',
      label: 'Combined rate needed',
      help: {
        meaning: 'The rate that the two stacked springs need together, to give both target sags.',
      },
    },
  ],
  preloadNeededMm: [
    {
      when: ({targetFreeSagMm}) => targetFreeSagMm !== '',
      label: 'Preload on that spring',
      help: {
        meaning:
          'The preload that gives both target sags on the spring that is needed, and not on the one that you typed. Below 0, no spring gives both.',
      },
    },
  ],
};
