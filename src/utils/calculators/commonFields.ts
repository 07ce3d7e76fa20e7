// Fields, notes and help that several calculators share.
import type {Usual} from '../../types/field';
import {note, topic, withFix} from '../engine/definition';
import type {ChoiceExtras, Extras} from '../engine/fields';
import {choice, modulus, optional, rate, ratio, size} from '../engine/fields';

/** Usual ranges of what several calculators and the vehicle editor ask for or give. One that
 * spans less than a thousand times can tell 4 from 4,000. */
export const USUAL = {
  wheelbaseMm: [800, 9000],
  trackMm: [600, 2600],
  cgHeightMm: [150, 2600],
  massKg: [40, 40_000],
  frontWeightPct: [3, 85],
  rateNPerMm: [3.5, 2900],
  springRollNmPerDeg: [45, 44_000],
  barRollNmPerDeg: [20, 19_000],
  frequencyHz: [0.5, 10],
  stressMpa: [20, 2000],
  tireNPerMm: [40, 3000],
  rollCenterMm: [-200, 1200],
} as const satisfies Record<string, Usual>;

const FRONT_OR_REAR = [
  {value: 'front', label: 'Front', fits: ['car', 'truck', 'motorcycle']},
  {value: 'rear', label: 'Rear'},
] as const;

export const axleChoice = (extras?: ChoiceExtras & {default?: 'front' | 'rear'}) =>
  choice('Which end', FRONT_OR_REAR, extras);

export const knownRate = (usual: Usual, hint: string, extras?: Extras) =>
  optional(rate('Known rate', '', usual, {hint, ...extras}));

export const knownSection = {title: 'I know its rate', keys: ['knownRateNPerMm']} as const;

export const isKnown = ({knownRateNPerMm}: {readonly knownRateNPerMm: number | string}) =>
  knownRateNPerMm !== '';

/** A rate's names once it is known, and once the part is to be changed. */
export function rateNames<Typed extends Parameters<typeof isKnown>[0]>(
  isChanged: (values: Typed) => boolean,
) {
  const known = 'The rate that you entered as known. Every other result is scaled to it.';
  const changed = 'The rate of the part as it will be, once it has been changed.';
  return [
    {when: isKnown, label: 'Known rate', help: {meaning: known}},
    {when: isChanged, label: 'New rate', help: {meaning: changed}},
    {
      when: (values: Typed) => isKnown(values) && isChanged(values),
      label: 'New rate, from the known',
      help: {meaning: `${changed} It is scaled from the rate that you entered as known.`},
    },
  ];
}

export const rateChange = {
  label: 'Change of rate',
  quantity: 'percent',
  usual: [-90, 900],
  signed: true,
} as const;

export const TRAVEL_WORDS = ['in bump, or lowered', 'in droop, or raised'] as const;

export const track = size('Track', 1500, USUAL.trackMm, {
  follows: 'track',
  hint: 'Between tire centers',
});

export const wheelbase = size('Wheelbase', 2600, USUAL.wheelbaseMm, {follows: 'wheelbaseMm'});

export const cgHeight = size('Center of gravity height', 500, USUAL.cgHeightMm, {
  follows: 'cgHeightMm',
});

export const shearModulus = (extras?: Extras) =>
  modulus('Shear modulus', 79_300, [24_000, 90_000], {
    standard: true,
    presets: [
      {value: 79_300, label: 'Steel'},
      {value: 68_900, label: 'Stainless'},
      {value: 41_000, label: 'Titanium'},
    ],
    ...extras,
  });

/** From a glass-fiber leaf's to steel's. */
export const elasticModulus = (extras?: Extras) =>
  modulus('Elastic modulus', 206_000, [46_000, 220_000], {standard: true, ...extras});

/** `moving` is what travels, as in "Spring". */
export const motionRatio = (moving: string, initial: number, extras?: Extras) =>
  ratio('Motion ratio', initial, [0.2, 1.6], {
    hint: 'How far one moves for each unit that the other does. Type either',
    reciprocal: [`${moving} ÷ wheel`, `Wheel ÷ ${moving.toLowerCase()}`],
    ...extras,
  });

const HIGHEST_LIKELY_MOTION_RATIO = 1.3;

export const motionRatioNote = (given: number) =>
  given > HIGHEST_LIKELY_MOTION_RATIO &&
  withFix(
    note(
      'motionRatio',
      'This is probably the other way up, since few springs move over {0} times as far as the wheel',
      HIGHEST_LIKELY_MOTION_RATIO,
      1 / given,
    ),
    'Use {1}',
    {motionRatio: 1 / given},
  );

export const endHelp = topic(
  'Says whether this part is at the front or the rear. A configuration follows that end’s track, and offers its numbers to that end’s boxes.',
  'It enters no formula by itself.',
  'Front and rear tracks are usually within 50 mm (2 in) of each other.',
);

export const trackHelp = (formula: string) =>
  topic(
    'The distance between the centers of the two tires on this axle, at the ground. It is easiest to measure from the left edge of one tread to the left edge of the other.',
    formula,
    '1,300–1,650 mm (51–65 in) for cars, and up to 1,800 mm (71 in) for pickups.',
  );

export const wheelbaseHelp = (formula: string) =>
  topic(
    'The distance between the front and rear wheel centers at ride height. Measure both sides with the wheels straight, and average them.',
    formula,
    '2,300–3,000 mm (90–118 in) for cars, up to 4,000 mm (157 in) for pickups, and 1,350–1,700 mm (53–67 in) for motorcycles.',
  );

export const shearModulusHelp = (formula: string) =>
  topic(
    'G, the stiffness of the material in twist. It barely changes with alloy or heat treatment, so the Steel preset suits any carbon or alloy spring steel.',
    formula,
    'Steel 79,300 MPa (11.5 million psi), stainless 68,900 MPa, titanium 41,000 MPa.',
  );

export const elasticModulusHelp = (formula: string) =>
  topic(
    'E, the stiffness of the material in bending. Hardening makes steel stronger but no stiffer, so leave this alone for any spring steel.',
    formula,
    '200,000–210,000 MPa (29–30.5 million psi) for steel.',
  );
