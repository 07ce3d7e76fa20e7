// The fields of the load on a wheel. A calculator puts its own corner mass after `massFrom`.
import type {Adaptations, Shown, Unchecked} from '../../../types/definition';
import type {End} from '../../../types/field';
import type {VehicleType} from '../../../types/records';
import type {Extras} from '../../engine/fields';
import {choice, coordinate, mass, optional, percent} from '../../engine/fields';
import {axleChoice, USUAL, wheelbase} from '../commonFields';
import type {Load} from './formula';

export const USUAL_CORNER_KG = [10, 10_000] as const;

type Placing = Pick<Extras, 'fold' | 'heading'>;

export const massFromChoice = (initial: Load['massFrom'], placing?: Placing) =>
  choice(
    'Mass known for',
    [
      {value: 'vehicle', label: 'Whole vehicle'},
      {value: 'axle', label: 'This axle'},
      {value: 'corner', label: 'This corner'},
    ],
    {default: initial, ...placing},
  );

export const presentLoadFields = (end: End, {fold}: Placing = {}) => ({
  axleMassKg: mass('Axle weight', 700, [20, 30_000], {
    fold,
    hint: 'All that a scale reads under this end',
  }),
  massKg: mass('Total mass', 1300, USUAL.massKg, {fold, follows: 'massKg'}),
  frontWeightPct: percent('Weight on the front', 55, USUAL.frontWeightPct, {
    fold,
    follows: 'frontWeightPct',
  }),
  axle: axleChoice({fold, default: end}),
  wheelsOnAxle: choice(
    'Wheels at this end',
    [
      {value: 1, label: 'One'},
      {value: 2, label: 'Two'},
      {value: 4, label: 'Tandem'},
      {value: 6, label: 'Triple'},
    ],
    {fold, default: 2, follows: 'wheelsOnAxle'},
  ),
  unsprungMassKg: mass('Unsprung mass', 40, [2, 900], {
    fold,
    aboveMin: false,
    hint: 'Of one wheel, with its brake and its share of the axle',
  }),
});

export const addedLoadFields = ({fold}: Placing = {}) => ({
  addedLoadKg: optional(
    mass('Added load', '', [5, 30_000], {fold, hint: 'A rider, cargo or a trailer’s tongue'}),
  ),
  addedBehindAxleMm: coordinate('Load behind the rear axle', 0, [-9000, 4000], {
    fold,
    hint: 'Negative if it is ahead of that axle',
  }),
  wheelbaseMm: {...wheelbase, fold},
});

type LoadFields = {massFrom: ReturnType<typeof massFromChoice>} & ReturnType<
  typeof presentLoadFields
> &
  ReturnType<typeof addedLoadFields>;

export type TypedLoad = Unchecked<LoadFields>;

const isWhole = ({massFrom}: TypedLoad) => massFrom === 'vehicle';
const isByEnd = ({massFrom}: TypedLoad) => massFrom !== 'corner';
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

/** A typed corner mass does not say which end it is at. */
export const loadEnd = (load: TypedLoad) => (isByEnd(load) ? load.axle : undefined);

const byType =
  <const Wording>(wording: Partial<Record<VehicleType, Wording>>) =>
  (_: unknown, vehicleType: VehicleType | undefined) =>
    vehicleType && wording[vehicleType];

const wholeLoad = byType({
  motorcycle: {label: 'Rider', hint: 'In riding gear, with any luggage'},
  boat: {hint: 'Fuel or gear that is not in the mass above'},
});

const ON_ONE_WHEEL = {
  label: 'Added load on this corner',
  hint: 'Only this wheel’s share. For a whole tongue load or a rider, choose This axle above',
};

export const loadAdaptations = {
  massKg: byType({
    motorcycle: {hint: 'Without the rider, if you add one below'},
    boat: {hint: 'The trailer with its boat, fuel and gear'},
  }),
  frontWeightPct: byType({boat: {label: 'Weight on the tongue'}}),
  axle: byType({
    boat: {
      options: [
        {value: 'front', label: 'Hitch'},
        {value: 'rear', label: 'Axle'},
      ],
    },
  }),
  addedLoadKg: (load, vehicleType) => (isByEnd(load) ? wholeLoad(load, vehicleType) : ON_ONE_WHEEL),
  addedBehindAxleMm: byType({
    motorcycle: {label: 'Rider behind the rear axle', hint: 'A rider is ahead of it, so negative'},
    boat: {label: 'Load behind the axle'},
  }),
  wheelbaseMm: byType({boat: {label: 'Hitch to axle', hint: 'To the middle of a tandem'}}),
} satisfies Adaptations<LoadFields>;
