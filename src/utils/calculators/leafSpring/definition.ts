import type {Inputs} from '../../../types/field';
import {elasticModulus} from '../../engine/unconverted/commonFields';
import {defineCalculator} from '../../engine/unconverted/definition';
import {broken, NO_ISSUES, unlessBroken} from '../../engine/unconverted/definition';
import {
  choice,
  coordinate,
  count,
  mass,
  optional,
  size,
  sizeOrZero,
} from '../../engine/unconverted/fields';
import {GRAVITY} from '../../units/units';
import {checkLeafSpring} from './checks';
import type {LeafSpring} from './formula';
import {prepareLeafSpring} from './formula';
import {help} from './help';
import {hasOverload, isPack, leafRows, leavesOf, MAX_LEAVES} from './leafRows';
import {sketchLeafSpring} from './sketch';

const isQuick = (values: Inputs) => values.method === 'quick';
const notPack = (values: Inputs) => !isPack(values);
const withLoad = (values: Inputs) => values.loadKg !== '';

const GRAPHED_SAG_MM = 100;

/** Sag by load, out to half again the present load or the overload's, or else a usual sag. */
function graphs(spring: LeafSpring & Inputs & {loadKg: number | ''}) {
  const {rateNPerMm, overloadLoadKg = 0} = prepareLeafSpring(
    spring,
    leavesOf(spring),
  )({loadKg: ''});
  const knownKg = Math.max(spring.loadKg || 0, overloadLoadKg);
  const heaviestKg = 1.5 * knownKg || (rateNPerMm * GRAPHED_SAG_MM) / GRAVITY;
  const max = Number(heaviestKg.toPrecision(2));
  return [{label: 'Sag by load', result: 'sagMm', variable: 'loadKg', min: max / 20, max}];
}

export const leafSpring = defineCalculator({
  id: 'leafSpring',
  title: 'Leaf spring',
  summary: 'Quick, leaf by leaf or parabolic, with overloads',
  group: 'Springs & bars',
  fields: {
    method: choice('Method', [
      {value: 'quick', label: 'Quick'},
      {value: 'pack', label: 'Leaf by leaf'},
      {value: 'parabolic', label: 'Parabolic'},
    ]),
    shape: choice(
      'Shape',
      [
        {value: 'semi', label: 'Semi-elliptic'},
        {value: 'quarter', label: 'Quarter-elliptic'},
      ],
      {more: true},
    ),
    leaves: count(1, MAX_LEAVES)('Number of leaves', 5),
    lengthMm: size('Length along the leaf', 1200, {
      shown: notPack,
      hint: 'Eye to eye, following the curve. For a quarter-elliptic, the whole leaf',
    }),
    widthMm: size('Leaf width', 60),
    thicknessMm: size('Thickness of one leaf', 8, {shown: notPack, hint: 'At the center'}),
    extraFullLengthLeaves: count(0, MAX_LEAVES - 1)('Extra full-length leaves', 0, {
      shown: isQuick,
      more: true,
      hint: 'Besides the main leaf',
    }),
    tipThicknessMm: size('Thickness at the tip', 5, {shown: ({method}) => method === 'parabolic'}),
    overloadTravelMm: sizeOrZero('Travel until the overload touches', 75, {
      shown: hasOverload,
      hint: 'Axle travel, from the unloaded spring',
    }),
    clampLengthMm: sizeOrZero('Clamp length', 0, {
      more: true,
      hint: 'About half the U-bolt spacing',
    }),
    pinOffsetMm: coordinate('Center pin offset', 0, {
      shown: ({shape}) => shape === 'semi',
      more: true,
      hint: 'From the middle of the main leaf',
    }),
    elasticModulusMpa: elasticModulus(),
    loadKg: optional(
      mass('Load on this spring', '', {more: true, hint: 'Adds sag, frequency and stress'}),
    ),
  },
  rowSet: leafRows,
  results: {
    rateNPerMm: {label: 'Spring rate', quantity: 'rate'},
    rateHighNPerMm: {
      label: 'Upper bound, all leaves full length',
      quantity: 'rate',
      shown: isQuick,
      bound: 'high',
    },
    rateLowNPerMm: {label: 'Spring rate, low end', quantity: 'rate', shown: isPack, bound: 'low'},
    overloadRateNPerMm: {label: 'Rate on the overload', quantity: 'rate', shown: hasOverload},
    overloadRateLowNPerMm: {
      label: 'Rate on the overload, low end',
      quantity: 'rate',
      shown: hasOverload,
    },
    overloadLoadKg: {label: 'Overload touches at', quantity: 'mass', shown: hasOverload},
    sagMm: {label: 'Sag under the load', quantity: 'length', shown: withLoad},
    frequencyHz: {label: 'Natural frequency', quantity: 'frequency', shown: withLoad},
    stressMpa: {label: 'Peak bending stress', quantity: 'modulus', shown: withLoad},
  },
  varying: ['loadKg'],
  prepare: spring => {
    const rows = leavesOf(spring);
    return unlessBroken(checkLeafSpring(spring, rows), () => prepareLeafSpring(spring, rows));
  },
  notes: spring =>
    isQuick(spring) && spring.leaves === 1
      ? broken('leaves', 'For a single leaf of constant thickness, read the upper bound')
      : NO_ISSUES,
  cautions: [
    'A rate is not a load rating.',
    'Shackle angle and friction change the installed rate.',
    'The quick formula assumes an ideally stepped pack, and reads low for most real ones.',
  ],
  graphs,
  sketch: spring => sketchLeafSpring(spring, leavesOf(spring)),
  help,
});
