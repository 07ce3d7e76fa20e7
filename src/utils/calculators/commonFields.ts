// Fields, notes and help that several calculators share.
import type {Issue, NumberSpec} from '../../types/field';
import {broken, NO_ISSUES, topic} from '../engine/definition';
import {choice, modulus, size} from '../engine/fields';

const FRONT_OR_REAR = [
  {value: 'front', label: 'Front'},
  {value: 'rear', label: 'Rear'},
] as const;

export const axleChoice = (extras: Parameters<typeof choice>[2]) =>
  choice('Which end', FRONT_OR_REAR, extras);

export const trackAxle = axleChoice({
  vehicleOnly: true,
  hint: 'Picks the track that the vehicle supplies',
});

export const track = size('Track, between tire centers', 1500);

export const shearModulus = modulus('Shear modulus', 79_300, {
  presets: [
    {value: 79_300, label: 'Steel'},
    {value: 68_900, label: 'Stainless'},
    {value: 41_000, label: 'Titanium'},
  ],
});

export const elasticModulus = (extras?: Pick<NumberSpec, 'shown' | 'more'>) =>
  modulus('Elastic modulus', 206_000, extras);

const HIGHEST_LIKELY_MOTION_RATIO = 1.3;

export const motionRatioNotes = (motionRatio: number): readonly Issue[] =>
  motionRatio > HIGHEST_LIKELY_MOTION_RATIO
    ? broken(
        'motionRatio',
        'A ratio above {0} is probably inverted. The other way up, this one is {1}',
        HIGHEST_LIKELY_MOTION_RATIO,
        1 / motionRatio,
      )
    : NO_ISSUES;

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
