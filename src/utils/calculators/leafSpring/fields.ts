import type {Shown, Unchecked, Values} from '../../../types/definition';
import {
  angle,
  choice,
  coordinate,
  count,
  mass,
  optional,
  size,
  sizeOrZero,
} from '../../engine/fields';
import {elasticModulus, knownRate} from '../commonFields';
import {loadFields, loadShown, MASS_FROM, USUAL_CORNER_KG} from '../load/fields';
import {
  DEFAULT_LEAVES,
  hasOverload,
  MAX_LEAVES,
  USUAL_ARCH_MM,
  USUAL_THICKNESS_MM,
} from './leafRows';

export const USUAL_RATE = [5, 2500] as const;
export const USUAL_LENGTH_MM = [300, 2200] as const;

export const fields = {
  method: choice('Method', [
    {value: 'quick', label: 'Quick'},
    {value: 'pack', label: 'Leaf by leaf'},
    {value: 'parabolic', label: 'Parabolic'},
  ]),
  leaves: count(1, MAX_LEAVES)('Number of leaves', DEFAULT_LEAVES, [1, MAX_LEAVES]),
  lengthMm: size('Length', 1200, USUAL_LENGTH_MM),
  lengthBy: choice('Length measured', [
    {value: 'curve', label: 'Along the leaf'},
    {value: 'straight', label: 'Straight across'},
  ]),
  widthMm: size('Leaf width', 60, [25, 150]),
  thicknessMm: size('Leaf thickness', 8, USUAL_THICKNESS_MM, {hint: 'Of one leaf, at the center'}),
  tipThicknessMm: size('Thickness at the tip', 5, USUAL_THICKNESS_MM),
  archMm: optional(
    coordinate('Arch', '', USUAL_ARCH_MM, {
      hint: 'From a line through the eye centers, down to the top of the main leaf at the pin',
    }),
  ),

  massFrom: choice('Load known for', MASS_FROM, {default: 'corner'}),
  loadKg: optional(
    mass('Load on this spring', '', USUAL_CORNER_KG, {
      hint: 'Its sprung mass, before any added load',
    }),
  ),
  ...loadFields('rear'),

  overloadBy: choice(
    'Overload set by',
    [
      {value: 'gap', label: 'Gap at its tip'},
      {value: 'travel', label: 'Axle travel'},
    ],
    {default: 'travel'},
  ),
  overloadGapMm: sizeOrZero('Overload gap', 20, [2, 120], {
    hint: 'On the vehicle, before any added load. At the longest overload’s tip, on the longer side',
  }),
  overloadTravelMm: sizeOrZero('Travel until the overload touches', 75, [10, 300], {
    hint: 'Axle travel from the unloaded spring. It is not the gap that you can see',
  }),

  archAt: choice('Arch measured', [
    {value: 'free', label: 'Off the vehicle'},
    {value: 'loaded', label: 'On the vehicle'},
  ]),
  eyeHeightMm: coordinate('Eye height', 20, [-60, 60], {
    hint: 'Its center above the top of the leaf. Negative for reversed eyes',
  }),
  mount: choice('Free end', [
    {value: 'slider', label: 'Slider'},
    {value: 'shackle', label: 'Shackle'},
  ]),
  shackleType: choice('Shackle type', [
    {value: 'compression', label: 'Compression'},
    {value: 'tension', label: 'Tension'},
  ]),
  hangerSpanMm: size('Hanger spacing', 1130, USUAL_LENGTH_MM, {
    hint: 'Level, from the fixed eye’s bolt to the shackle’s frame bolt',
  }),
  hangerRiseMm: coordinate('Hanger rise', 90, [-300, 400], {
    hint: 'Of that frame bolt, above the fixed eye’s. Negative if it is lower',
  }),
  shackleLengthMm: size('Shackle length', 100, [40, 300], {hint: 'Between its bolts'}),
  targetShackleAngleDeg: optional(
    angle('Target shackle angle', '', [-60, 60], {
      hint: 'Loaded, from vertical: 10–35° is usual. Gives the hanger spacing',
    }),
  ),

  knownRateNPerMm: knownRate(USUAL_RATE, 'The maker’s or a bench rate, of the pack as it is'),
  shape: choice('Shape', [
    {value: 'semi', label: 'Semi-elliptic'},
    {value: 'quarter', label: 'Quarter-elliptic'},
  ]),
  extraFullLengthLeaves: count(0, MAX_LEAVES - 1)('Extra full-length leaves', 0, [0, 10], {
    standard: true,
    hint: 'Besides the main leaf',
  }),
  clampLengthMm: sizeOrZero('Clamp length', 0, [15, 250], {
    standard: true,
    hint: 'About half the U-bolt spacing',
  }),
  pinOffsetMm: coordinate('Center pin offset', 0, [-250, 250], {
    standard: true,
    hint: 'From the middle of the main leaf. Positive is away from the fixed eye',
  }),
  elasticModulusMpa: elasticModulus(),
};

export type LeafValues = Values<typeof fields>;
export type TypedLeaf = Unchecked<typeof fields>;

export const hasLoad = ({massFrom, loadKg}: TypedLeaf) => massFrom !== 'corner' || loadKg !== '';
export const isSemi = ({shape}: TypedLeaf) => shape !== 'quarter';
const notPack = ({method}: TypedLeaf) => method !== 'pack';
export const hasArch = ({archMm}: TypedLeaf) => archMm !== '';
export const onShackle = ({mount}: TypedLeaf) => mount === 'shackle';

export const isStraight = (values: TypedLeaf) =>
  notPack(values) && isSemi(values) && values.lengthBy === 'straight';

export const shown = {
  ...loadShown,
  lengthMm: notPack,
  lengthBy: values => notPack(values) && isSemi(values),
  thicknessMm: notPack,
  tipThicknessMm: ({method}) => method === 'parabolic',
  archMm: isSemi,
  loadKg: ({massFrom}) => massFrom === 'corner',
  addedLoadKg: hasLoad,
  overloadBy: hasOverload,
  overloadGapMm: ({overloadBy}) => overloadBy === 'gap',
  overloadTravelMm: values => values.overloadBy === 'travel' && hasOverload(values),
  archAt: hasArch,
  eyeHeightMm: hasArch,
  mount: hasArch,
  shackleType: onShackle,
  hangerSpanMm: onShackle,
  hangerRiseMm: onShackle,
  shackleLengthMm: onShackle,
  targetShackleAngleDeg: onShackle,
  extraFullLengthLeaves: ({method}) => method === 'quick',
  pinOffsetMm: isSemi,
} satisfies Shown<typeof fields>;
