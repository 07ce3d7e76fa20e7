// A leaf's length and its arch can each be measured in two ways.
import type {Adaptations} from '../../../types/definition';
import {GRAVITY} from '../../units/units';
import {wheelLoad} from '../load/formula';
import type {fields, LeafValues} from './fields';
import {hasArch, isSemi, isStraight} from './fields';
import {help} from './help';
import type {LeafModel} from './model/formula';
import {straightLengthOf} from './model/spring';

const ALONG = 'Eye center to eye center, following the curve';
const STRAIGHT = 'Between the eye centers, as trailer springs are sold. Take it with the arch';
const ARCH = 'From a line through the eye centers, down to the top of the main leaf';

function lengthsOf({archMm, eyeHeightMm}: LeafValues, {packs: {lengthMm}}: LeafModel) {
  const straight = archMm === '' ? undefined : straightLengthOf(lengthMm, archMm, eyeHeightMm);
  return {curve: lengthMm, straight};
}

/** Of the pack as it is, and under the present load. */
function archesOf(values: LeafValues, {supports}: LeafModel) {
  const load = wheelLoad(values, values.loadKg);
  const standing = load && supports?.unladen(load.presentKg * GRAVITY).asItIs;
  return {
    free: supports?.asItIs.arched?.free.archMm,
    loaded: typeof standing === 'object' ? standing.pose?.archMm : undefined,
  };
}

export const either = [
  {
    label: 'Length',
    by: 'lengthBy',
    ways: [
      {value: 'curve', key: 'lengthMm', label: 'Along the leaf', hint: ALONG},
      {value: 'straight', key: 'lengthMm', label: 'Straight across', hint: STRAIGHT},
    ],
    read: lengthsOf,
  },
  {
    label: 'Arch',
    by: 'archAt',
    ways: [
      {value: 'loaded', key: 'archMm', label: 'On the vehicle', hint: `${ARCH}, on its wheels`},
      {value: 'free', key: 'archMm', label: 'Off it', hint: `${ARCH}, lying loose`},
    ],
    read: archesOf,
  },
] as const;

export const wayAdaptations = {
  lengthMm: [
    {when: isSemi, label: 'Length along the leaf', help: help.lengthMm},
    {when: isStraight, label: 'Length straight across', help: help.lengthMm},
    {when: values => !isSemi(values), hint: 'The whole main leaf, following the curve'},
  ],
  archMm: [
    {when: hasArch, label: 'Arch off the vehicle', help: help.archMm},
    {when: ({archAt}) => archAt === 'loaded', label: 'Arch on the vehicle', help: help.archMm},
    {when: isStraight, optional: false},
  ],
} satisfies Adaptations<typeof fields>;
