// Fields, notes and help that several calculators share.
import type {Usual} from '../../types/field';
import {note, topic, withFix} from '../engine/definition';
import type {ChoiceExtras, Extras} from '../engine/fields';
import {choice, modulus, ratio, size} from '../engine/fields';

/** Usual ranges of what several calculators and the vehicle editor ask for or give. One that
 * spans less than a thousand times can tell 4 from 4,000. */
export const USUAL = {
  wheelbaseMm: [800, 9000],
  trackMm: [600, 2600],
  cgHeightMm: [150, 2600],
  massKg: [40, 40_000],
  frontWeightPct: [3, 85],
  rateNPerMm: [3, 2900],
  springRollNmPerDeg: [45, 44_000],
  barRollNmPerDeg: [20, 19_000],
  frequencyHz: [0.5, 10],
  stressMpa: [20, 2000],
} as const satisfies Record<string, Usual>;

const FRONT_OR_REAR = [
  {value: 'front', label: 'Front'},
  {value: 'rear', label: 'Rear'},
] as const;

export const axleChoice = (extras?: ChoiceExtras & {default?: 'front' | 'rear'}) =>
  choice('Which end', FRONT_OR_REAR, extras);

export const trackAxle = axleChoice({
  vehicleOnly: true,
  hint: 'Picks the track that the vehicle supplies',
});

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
    hint: `${moving} travel ÷ wheel travel`,
    reciprocal: `Wheel travel ÷ ${moving.toLowerCase()} travel`,
    ...extras,
  });

const HIGHEST_LIKELY_MOTION_RATIO = 1.3;

export const motionRatioNote = (given: number) =>
  given > HIGHEST_LIKELY_MOTION_RATIO &&
  withFix(
    note(
      'motionRatio',
      'A ratio above {0} is probably inverted. The other way up, this one is {1}',
      HIGHEST_LIKELY_MOTION_RATIO,
      1 / given,
    ),
    'Use {1}',
    {motionRatio: 1 / given},
  );

export const trackAxleHelp = topic(
  'Says whether this is the front or the rear, so that the configuration follows the matching track of its vehicle.',
  'It enters no formula by itself. It only chooses the track.',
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
