// Fields, notes and help that several calculators share.
import type {Issue} from '../../../types/field';
import {broken, NO_ISSUES} from './definition';
import type {NumberSpec} from './fields';
import {choice, modulus, size} from './fields';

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
