import type {Adaptations} from '../../../types/definition';
import type {Usual} from '../../../types/field';
import {USUAL} from '../commonFields';
import {USUAL_CORNER_KG} from '../load/fields';
import type {fields, TypedLeaf} from './fields';
import {USUAL_LENGTH_MM, USUAL_RATE} from './fields';
import {USUAL_ARCH_MM} from './leafRows';
import {isMeasuredLoaded} from './model/packs';

const [RATE, CHANGE, LOADED, MOUNTED, OVERLOAD, PIN] = [
  'Rate',
  'With the leaves changed',
  'Under the load',
  'On the vehicle',
  'Overload',
  'Center pin',
] as const;

const SAG: Usual = [3, 350];
const SHIFT: Usual = [-200, 250];
const NO_FIT = 'The free spring does not fit its hangers';
const NO_STAND = 'The spring cannot stand without the added load';

const rate = (label: string, group: string) =>
  ({label, quantity: 'rate', usual: USUAL_RATE, group}) as const;
const length = (label: string, group: string, usual: Usual) =>
  ({label, quantity: 'length', usual, group, signed: usual[0] < 0}) as const;
const frequency = (label: string) =>
  ({label, quantity: 'frequency', usual: USUAL.frequencyHz, group: LOADED}) as const;
const mass = (label: string, group: string) =>
  ({label, quantity: 'mass', usual: USUAL_CORNER_KG, group}) as const;
const shackleAngle = (label: string) =>
  ({
    label,
    quantity: 'angle',
    usual: [-70, 70],
    group: MOUNTED,
    signed: true,
    solveBy: ['hangerSpanMm', 'shackleLengthMm'],
  }) as const;

export const results = {
  rateNPerMm: {
    ...rate('Spring rate', RATE),
    offers: 'springRate',
    solveBy: ['thicknessMm', 'leaves.0.thicknessMm', 'widthMm'],
  },
  rateHighNPerMm: {
    ...rate('Rate, upper bound', RATE),
    bound: {of: 'rateNPerMm', name: 'Upper bound'},
  },
  rateLowNPerMm: {...rate('Rate, low end', RATE), bound: {of: 'rateNPerMm'}},

  rateBeforeNPerMm: {...rate('Rate before', CHANGE), pinned: true},
  rateChangePct: {
    label: 'Rate change',
    quantity: 'percent',
    usual: [-70, 200],
    group: CHANGE,
    signed: true,
  },
  rideHeightChangeMm: {
    ...length('Ride height change', CHANGE, SHIFT),
    pinned: true,
    word: (changeMm: number) =>
      Math.abs(changeMm) < 0.01 ? 'no change' : changeMm > 0 ? 'higher' : 'lower',
  },

  cornerMassKg: mass('Load on the spring', LOADED),
  sagMm: {...length('Sag', LOADED, SAG), missing: NO_FIT},
  sagLowMm: {...length('Sag, low end', LOADED, SAG), missing: NO_FIT, bound: {of: 'sagMm'}},
  addedSagMm: {
    ...length('Squat from the added load', LOADED, SHIFT),
    missing: NO_STAND,
    pinned: true,
    solveBy: ['addedLoadKg'],
  },
  addedSagLowMm: {
    ...length('Squat, low end', LOADED, SHIFT),
    missing: NO_STAND,
    bound: {of: 'addedSagMm'},
  },
  frequencyHz: frequency('Natural frequency'),
  frequencyHighHz: {...frequency('Frequency, high end'), bound: {of: 'frequencyHz'}},
  stressMpa: {
    label: 'Peak bending stress',
    quantity: 'modulus',
    usual: USUAL.stressMpa,
    group: LOADED,
  },

  installedRateNPerMm: {...rate('Installed rate', MOUNTED), offers: 'springRate'},
  rideHeightMm: {
    ...length('Ride height, pin below the fixed eye', MOUNTED, [-200, 450]),
    solveBy: ['archMm'],
  },
  shackleAngleDeg: {
    ...shackleAngle('Shackle angle, loaded'),
    missing: 'Solve for an angle, to find hangers that fit',
  },
  droopShackleAngleDeg: {...shackleAngle('Shackle angle, hanging'), missing: NO_FIT},
  freeArchMm: length('Free arch', MOUNTED, USUAL_ARCH_MM),
  loadedArchMm: length('Loaded arch', MOUNTED, USUAL_ARCH_MM),
  eyeSpanMm: length('Eye to eye, loaded', MOUNTED, USUAL_LENGTH_MM),

  overloadLoadKg: {
    ...mass('Overload touches at', OVERLOAD),
    missing: 'The spring never stands where the overload would touch',
  },
  overloadRateNPerMm: rate('Rate on the overload', OVERLOAD),
  overloadRateLowNPerMm: {
    ...rate('Rate on the overload, low end', OVERLOAD),
    bound: {of: 'overloadRateNPerMm'},
  },

  longSideMm: length('Pin to the farther eye', PIN, [150, 1300]),
  shortSideMm: length('Pin to the nearer eye', PIN, [100, 1100]),
} as const;

export const PRESENT_LOAD = {corner: 'loadKg', axle: 'axleMassKg', vehicle: 'massKg'} as const;

const STANCE = [
  ...Object.values(PRESENT_LOAD),
  'frontWeightPct',
  'unsprungMassKg',
  'hangerSpanMm',
  'hangerRiseMm',
  'shackleLengthMm',
] as const;

/** An arch or a gap taken on the vehicle holds only under the load and on the hangers that it had. */
const measured = (values: TypedLeaf) =>
  isMeasuredLoaded(values) ? {measuredAt: STANCE} : undefined;

const toEye = (isFixed: boolean) => ({label: `Pin to the ${isFixed ? 'fixed' : 'free'} eye`});

export const resultAdaptations = {
  rideHeightChangeMm: values => ({
    ...measured(values),
    missing:
      values.massFrom === 'corner' && values.loadKg === ''
        ? 'Enter the load on this spring'
        : 'The spring cannot stand under this load, before or after the change',
  }),
  sagMm: measured,
  sagLowMm: measured,
  addedSagMm: measured,
  addedSagLowMm: measured,
  frequencyHz: measured,
  frequencyHighHz: measured,
  stressMpa: measured,
  installedRateNPerMm: measured,
  rideHeightMm: measured,
  shackleAngleDeg: measured,
  droopShackleAngleDeg: measured,
  freeArchMm: measured,
  loadedArchMm: measured,
  eyeSpanMm: measured,
  overloadLoadKg: measured,
  longSideMm: ({pinOffsetMm}) => toEye(Number(pinOffsetMm) > 0),
  shortSideMm: ({pinOffsetMm}) => toEye(Number(pinOffsetMm) < 0),
} satisfies Adaptations<typeof fields, keyof typeof results>;
