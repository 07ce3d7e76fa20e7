// The fields of the load on a wheel. A calculator adds its own `massFrom` and corner mass.
import type {Adaptations, Shown, Unchecked} from '../../../types/definition';
import type {End} from '../../../types/field';
import {on} from '../../engine/definition';
import {choice, coordinate, mass, optional, percent} from '../../engine/fields';
import {END_NAMES} from '../../vehicles/names';
import {axleChoice, USUAL, wheelbase} from '../commonFields';
import type {Load} from './formula';
import {isByEnd} from './formula';

export const USUAL_CORNER_KG = [10, 10_000] as const;

export const MASS_FROM = [
  {value: 'vehicle', label: 'Vehicle'},
  {value: 'axle', label: 'Axle'},
  {value: 'corner', label: 'Corner'},
] as const;

export const vehicleMassFields = {
  massKg: mass('Total mass', 1300, USUAL.massKg, {follows: 'massKg'}),
  frontWeightPct: percent('Weight on the front', 55, USUAL.frontWeightPct, {
    follows: 'frontWeightPct',
  }),
  unsprungMassKg: mass('Unsprung mass', 40, [2, 900], {
    aboveMin: false,
    hint: 'Of one wheel, with its brake and its share of the axle',
  }),
};

export const loadFields = (end: End) => ({
  axle: axleChoice({default: end}),
  axleMassKg: mass('Axle weight', 700, [20, 30_000], {
    hint: 'All that a scale reads under this end',
  }),
  ...vehicleMassFields,
  wheelsOnAxle: choice(
    'Wheels at this end',
    [
      {value: 1, label: 'One', fits: ['car', 'motorcycle']},
      {value: 2, label: 'Two', fits: ['car', 'truck', 'boat']},
      {value: 4, label: 'Tandem', fits: ['truck', 'boat']},
      {value: 6, label: 'Triple', fits: ['truck', 'boat']},
    ],
    {default: 2, follows: 'wheelsOnAxle'},
  ),
  addedLoadKg: optional(
    mass('Added load', '', [5, 30_000], {hint: 'A rider, cargo or a trailer’s tongue'}),
  ),
  addedBehindAxleMm: coordinate('Load behind the rear axle', 0, [-9000, 4000], {
    hint: 'Negative if it is ahead of that axle',
  }),
  wheelbaseMm: wheelbase,
});

type LoadFields = ReturnType<typeof loadFields> & {
  massFrom: ReturnType<typeof choice<Load['massFrom']>>;
};

export type TypedLoad = Unchecked<LoadFields>;

const isWhole = ({massFrom}: TypedLoad) => massFrom === 'vehicle';
export const isPlaced = (load: TypedLoad) => isByEnd(load) && load.addedLoadKg !== '';

export const loadShown = {
  axleMassKg: ({massFrom}) => massFrom === 'axle',
  massKg: isWhole,
  frontWeightPct: isWhole,
  axle: isByEnd,
  wheelsOnAxle: isByEnd,
  unsprungMassKg: isByEnd,
  addedBehindAxleMm: isPlaced,
  wheelbaseMm: isPlaced,
} satisfies Shown<LoadFields>;

export const PRESENT_LOAD_KEYS = [
  'axle',
  'wheelsOnAxle',
  'axleMassKg',
  'massKg',
  'frontWeightPct',
  'unsprungMassKg',
] as const;

export const ADDED_LOAD_KEYS = ['addedLoadKg', 'addedBehindAxleMm', 'wheelbaseMm'] as const;

export const hitchToAxle = {
  when: on('boat'),
  label: 'Hitch to axle',
  hint: 'To the middle of a tandem',
  help: {
    meaning:
      'The level distance from the hitch ball to the trailer’s axle, or to the middle of its axles.',
    range: '3,000–6,000 mm (118–236 in).',
  },
};

export const loadAdaptations = {
  axleMassKg: (['front', 'rear'] as const).map(end => ({
    when: ({axle}: TypedLoad) => axle === end,
    label: `${END_NAMES[end]} axle weight`,
    meaning: end,
    help: {
      meaning: `What a scale reads with every ${end} wheel on it, on level ground, and without the added load. For a tandem or a triple, weigh its axles together.`,
    },
  })),
  massKg: [
    {when: on('motorcycle'), hint: 'Without the rider, who is added under the sag'},
    {when: on('boat'), hint: 'The trailer with its boat, fuel and gear'},
  ],
  frontWeightPct: [
    {
      when: on('boat'),
      label: 'Weight on the tongue',
      help: {
        meaning:
          'The share of the trailer’s total mass that rests on the hitch ball. Weigh the tongue with the trailer level, and divide by the total.',
        range: '5–15 %.',
      },
    },
  ],
  addedLoadKg: [
    {when: isByEnd, meaning: 'whole'},
    {
      when: on('motorcycle'),
      label: 'Rider',
      hint: 'In riding gear, with any luggage',
      help: {
        meaning:
          'The rider in full gear, with any passenger and luggage. Results are then with them on board.',
        range: '60–120 kg (130–265 lb).',
      },
    },
    {when: on('boat'), hint: 'Fuel or gear that is not in the total mass'},
    {
      when: load => !isByEnd(load),
      label: 'Added load on this corner',
      hint: 'Only this wheel’s share. For a whole tongue load or a rider, choose Axle',
      meaning: 'corner',
      help: {
        meaning:
          'The part of a rider, cargo or a trailer’s tongue that rests on this one wheel. To have that share worked out, give the mass for this axle or the vehicle.',
        formula: 'Full load = this corner’s sprung mass + this',
        range: '30–300 kg (65–660 lb).',
      },
    },
  ],
  addedBehindAxleMm: [
    {
      when: on('motorcycle'),
      label: 'Rider ahead of the rear axle',
      negated: 'Load behind the rear axle',
      hint: 'Level, from that axle forward to the middle of the seat',
      help: {
        meaning:
          'The level distance from the rear axle forward to the middle of the rider and any luggage. It is from the rear axle for the fork too, and is negative for a load behind that axle.',
        formula:
          'With the rider x ahead of the rear axle, the front takes x ÷ wheelbase of them, and the rear the rest.',
        range: '350–600 mm (14–24 in).',
      },
    },
    {
      when: on('boat'),
      label: 'Load behind the axle',
      help: {
        meaning:
          'The level distance from the trailer’s axle, or the middle of its axles, back to the middle of the added load. It is negative for a load ahead of the axle.',
        range: 'Within 1,500 mm (60 in) either way.',
      },
    },
  ],
  wheelbaseMm: [hitchToAxle],
} satisfies Adaptations<LoadFields>;
