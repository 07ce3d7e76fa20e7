import type {Adaptations} from '../../../types/definition';
import type {Usual} from '../../../types/field';
import {isKnown, rateChange, rateNames, USUAL} from '../commonFields';
import {USUAL_CORNER_KG} from '../load/fields';
import type {fields, TypedLeaf} from './fields';
import {hasLoad, USUAL_LENGTH_MM, USUAL_RATE} from './fields';
import {hasChange, USUAL_ARCH_MM} from './leafRows';

const [CHANGE, LOADED, MOUNTED, OVERLOAD, PIN] = [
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

const rate = (label: string, group?: string) =>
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
const lift = (label: string, group: string, missing: string) =>
  ({
    ...length(label, group, SHIFT),
    missing,
    word: (liftMm: number) => (liftMm < -0.005 ? 'a drop' : ''),
  }) as const;
const low = <const Key extends string>(of: Key) => ({of, name: 'Low end'});
const NO_CHANGE = 'The spring cannot stand under this load, before or after the change';
const NO_HANGER = 'No spacing within two shackle lengths of today’s gives that angle';

export const results = {
  rateNPerMm: {
    ...rate('Spring rate'),
    offers: 'springRate',
    solveBy: ['thicknessMm', 'leaves.0.thicknessMm', 'widthMm'],
  },
  rateHighNPerMm: {
    ...rate('Rate, upper bound'),
    bound: {of: 'rateNPerMm', name: 'Upper bound'},
  },
  rateLowNPerMm: {...rate('Rate, low end'), bound: low('rateNPerMm')},

  rideHeightChangeMm: lift('Lift', CHANGE, NO_CHANGE),
  unloadedLiftMm: lift('Lift, without the added load', CHANGE, NO_CHANGE),
  netLiftMm: lift('Height loaded, against today', CHANGE, NO_CHANGE),
  rateBeforeNPerMm: rate('Rate before', CHANGE),
  rateChangePct: {...rateChange, group: CHANGE},

  springRatingKg: mass('Least rating to order', LOADED),
  cornerMassKg: mass('Load on the spring', LOADED),
  sagMm: {...length('Sag', LOADED, SAG), missing: NO_FIT},
  sagLowMm: {...length('Sag, low end', LOADED, SAG), missing: NO_FIT, bound: low('sagMm')},
  addedSagMm: {
    ...length('Squat from the added load', LOADED, SHIFT),
    missing: NO_STAND,
    solveBy: ['addedLoadKg'],
  },
  addedSagLowMm: {
    ...length('Squat, low end', LOADED, SHIFT),
    missing: NO_STAND,
    bound: low('addedSagMm'),
  },
  frequencyHz: frequency('Natural frequency'),
  frequencyHighHz: {
    ...frequency('Frequency, high end'),
    bound: {of: 'frequencyHz', name: 'High end'},
  },
  stressMpa: {
    label: 'Peak bending stress',
    quantity: 'stress',
    usual: USUAL.stressMpa,
    group: LOADED,
  },

  installedRateNPerMm: {...rate('Installed rate', MOUNTED), offers: 'springRate'},
  rideHeightMm: {
    ...length('Ride height, below the eye', MOUNTED, [-200, 450]),
    solveBy: ['archMm'],
  },
  shackleAngleDeg: shackleAngle('Shackle angle, loaded'),
  hangerSpanNeededMm: {
    ...length('Hanger spacing needed', MOUNTED, USUAL_LENGTH_MM),
    missing: NO_HANGER,
    solveBy: ['targetShackleAngleDeg'],
  },
  hangerLiftMm: {
    ...lift('Lift from moving the hanger', MOUNTED, 'The spring must stand on both spacings'),
    solveBy: ['targetShackleAngleDeg'],
  },
  droopShackleAngleDeg: {...shackleAngle('Shackle angle, hanging'), missing: NO_FIT},
  freeArchMm: length('Free arch', MOUNTED, USUAL_ARCH_MM),
  loadedArchMm: length('Loaded arch', MOUNTED, USUAL_ARCH_MM),
  eyeSpanMm: length('Eye to eye, loaded', MOUNTED, USUAL_LENGTH_MM),

  overloadAddedLoadKg: {
    ...mass('Added load that reaches the overload', OVERLOAD),
    usual: [5, 30_000],
    missing: 'It touches already, or this load never brings it into contact',
  },
  overloadLoadKg: {
    ...mass('All on this one spring when it touches', OVERLOAD),
    missing: 'The spring never stands where the overload would touch',
  },
  overloadRateNPerMm: rate('Rate on the overload', OVERLOAD),
  overloadRateLowNPerMm: {
    ...rate('Rate on the overload, low end', OVERLOAD),
    bound: low('overloadRateNPerMm'),
  },

  longSideMm: length('Pin to the farther eye', PIN, [150, 1300]),
  shortSideMm: length('Pin to the nearer eye', PIN, [100, 1100]),
} as const;

const toEye = (isLonger: boolean) =>
  (['fixed', 'free'] as const).map(eye => ({
    when: ({pinOffsetMm}: TypedLeaf) =>
      Number(pinOffsetMm) > 0 === (isLonger === (eye === 'fixed')),
    label: `Pin to the ${eye} eye`,
    help: {
      meaning: `From the center pin to the ${eye} eye, along the main leaf. Check it against the spring.`,
    },
  }));

/** A known rate leaves nothing to guess. */
const GUESSED = [{when: isKnown, isHidden: true}];

export const resultAdaptations = {
  rateNPerMm: rateNames<TypedLeaf>(hasChange),
  rateHighNPerMm: GUESSED,
  rateLowNPerMm: GUESSED,
  overloadRateLowNPerMm: GUESSED,
  rideHeightChangeMm: [
    {when: values => !hasLoad(values), missing: 'Needs the load on this spring'},
    {
      when: ({addedLoadKg}) => addedLoadKg !== '',
      label: 'Lift, new pack loaded against old pack loaded',
      help: {
        meaning:
          'How much higher the new pack stands than the old one would, when both carry the added load. For the loaded vehicle against the empty one of today, read “Height loaded, against today”.',
      },
    },
  ],
  addedSagMm: [
    {
      when: hasChange,
      label: 'Squat of the new pack',
      help: {
        meaning:
          'How much lower the changed pack stands with the added load than without it. It is already counted in “Height loaded, against today”.',
      },
    },
  ],
  longSideMm: toEye(true),
  shortSideMm: toEye(false),
} satisfies Adaptations<typeof fields, keyof typeof results>;
