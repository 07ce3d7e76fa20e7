import type {Quantity, Unit} from '../../types/units';
import {DEGREES_PER_RADIAN} from '../geometry/plane';
import {GRAVITY, UNITS} from '../units/units';

type Spelled = readonly [spellings: readonly string[], unit: Unit];

const words = (list: string) => list.split(' ');

const per = (tops: readonly string[], bottoms: readonly string[]) =>
  tops.flatMap(top => bottoms.map(bottom => `${top}/${bottom}`));

/** Both orders, since "ft-lb" and "lb-ft" are both written. */
const times = (lefts: readonly string[], rights: readonly string[]) =>
  lefts.flatMap(left => rights.flatMap(right => [left + right, right + left]));

/** A unit that can be typed but is never shown. */
const typedOnly = (factor: number, thousands = false): Unit => ({symbol: '', factor, thousands});

const MM = words('mm mms millimeter millimeters millimetre millimetres');
const CM = words('cm cms centimeter centimeters centimetre centimetres');
const METER = words('m meter meters metre metres');
const INCH = words('in " ins inch inches');
const FOOT = words("ft ' foot feet");
const KILO = words('kg kgs kilo kilos kilogram kilograms');
const POUND = words('lb # lbs pound pounds');
const KILO_FORCE = [...KILO, 'kgf', 'kp'];
const POUND_FORCE = [...POUND, 'lbf'];
const NEWTON = words('n newton newtons');
const DEGREE = words('° deg degs degree degrees');

const KILOPOUND = POUND.map(pound => `k${pound}`);
const SQUARE_MM = words('mm2 sqmm');
const POUND_FOOT = times(POUND_FORCE, words('ft foot feet'));
const POUND_INCH = times(POUND_FORCE, words('in inch'));

/** Torsional rates are often quoted as a torque alone. */
const perDegree = (torques: readonly string[]) => [...torques, ...per(torques, DEGREE)];

const ARC_MINUTE = typedOnly(1 / 60);
const ARC_SECOND = typedOnly(1 / 3600);
const STONE = typedOnly(14 * UNITS.lb.factor);

/** The smaller unit that may follow a whole number of the larger: 8' 6", 1°30', 14 st 2. */
export const SUBDIVISIONS: ReadonlyMap<Unit, Unit> = new Map([
  [UNITS.ft, UNITS.in],
  [UNITS.degree, ARC_MINUTE],
  [ARC_MINUTE, ARC_SECOND],
  [STONE, UNITS.lb],
]);

const LENGTHS: readonly Spelled[] = [
  [[...MM, 'mil', 'mils'], UNITS.mm],
  [CM, UNITS.cm],
  [METER, UNITS.m],
  [INCH, UNITS.in],
  [FOOT, UNITS.ft],
  [words('thou thous thousandth thousandths mil mils'), typedOnly(UNITS.in.factor / 1000, true)],
];

const PRESSURES: readonly Spelled[] = [
  [[...words('mpa megapascal megapascals'), ...per(NEWTON, SQUARE_MM)], UNITS.mpa],
  [[...words('gpa gigapascal gigapascals'), ...per(['kn'], SQUARE_MM)], UNITS.gpa],
  [words('pa pascal pascals n/m2'), typedOnly(1e-6)],
  [['kpa'], typedOnly(1e-3)],
  [per(['dan'], SQUARE_MM), typedOnly(10, true)],
  [per(KILO_FORCE, SQUARE_MM), typedOnly(GRAVITY, true)],
  [per(KILO_FORCE, words('cm2 sqcm')), typedOnly(GRAVITY / 100, true)],
  [['psi', ...per(POUND_FORCE, words('in2 sqin'))], UNITS.psi],
  [words('ksi kpsi'), UNITS.ksi],
  [words('msi mpsi milpsi'), typedOnly(1000 * UNITS.ksi.factor)],
];

/** A spelling in two rows means different things in different countries. */
const SPELLINGS: Readonly<Record<Quantity, readonly Spelled[]>> = {
  length: LENGTHS,
  turningCircle: LENGTHS,
  mass: [
    [KILO_FORCE, UNITS.kg],
    [POUND_FORCE, UNITS.lb],
    [KILOPOUND, typedOnly(1000 * UNITS.lb.factor)],
    [words('st stone stones'), STONE],
    [words('t tonne tonnes metricton metrictons ton tons'), typedOnly(1000)],
    [words('ton tons'), typedOnly(2000 * UNITS.lb.factor)],
  ],
  force: [
    [NEWTON, UNITS.newton],
    [['dan'], typedOnly(10, true)],
    [['kn'], typedOnly(1000)],
    [POUND_FORCE, UNITS.lbf],
    [KILO_FORCE, UNITS.kgf],
  ],
  // Springs are sold by the force alone: "450 lb", "8k", "80 Nmm".
  rate: [
    [[...per(NEWTON, MM), ...NEWTON, ...words('kn/m nmm nm')], UNITS.nPerMm],
    [per(NEWTON, CM), typedOnly(1 / 10, true)],
    [per(NEWTON, METER), typedOnly(1 / 1000, true)],
    [['dan/mm'], typedOnly(10)],
    [
      [...per(POUND_FORCE, INCH), ...POUND_FORCE, ...POUND_INCH, ...words('ppi in/lb in/lbs')],
      UNITS.lbPerIn,
    ],
    [[...per(KILOPOUND, INCH), ...KILOPOUND], typedOnly(1000 * UNITS.lbPerIn.factor)],
    [[...per([...KILO_FORCE, 'k'], MM), ...KILO_FORCE, ...words('k kgmm kgfmm')], UNITS.kgPerMm],
    [per(KILO_FORCE, CM), typedOnly(UNITS.kgPerMm.factor / 10)],
  ],
  modulus: PRESSURES,
  stress: PRESSURES,
  torsionalRate: [
    [perDegree(['nm']), UNITS.nmPerDeg],
    [perDegree(POUND_FOOT), UNITS.lbFtPerDeg],
    [perDegree(POUND_INCH), UNITS.lbInPerDeg],
    [per(['nmm'], DEGREE), typedOnly(1 / 1000, true)],
    [per(words('kgm kgfm'), DEGREE), typedOnly(GRAVITY)],
    [['nm/rad'], typedOnly(1 / DEGREES_PER_RADIAN, true)],
    [['knm/rad'], typedOnly(1000 / DEGREES_PER_RADIAN)],
  ],
  frequency: [
    [words('hz hertz cps'), UNITS.hz],
    [words('cpm cycles/min cycles/minute'), UNITS.cpm],
  ],
  camberGain: [
    [per(DEGREE, MM), typedOnly(1)],
    [per(DEGREE, CM), UNITS.degPerCm],
    [per(DEGREE, INCH), UNITS.degPerIn],
  ],
  rollGradient: [[[...per(DEGREE, ['g']), ...DEGREE], UNITS.degPerG]],
  angle: [
    [DEGREE, UNITS.degree],
    [words("' min mins minute minutes"), ARC_MINUTE],
    [words('" sec secs second seconds'), ARC_SECOND],
    [words('rad radian radians'), typedOnly(DEGREES_PER_RADIAN)],
  ],
  percent: [[words('% pct percent'), UNITS.percent]],
  ratio: [],
  number: [
    [words('coil coils turn turns leaf leaves leafs spring springs teeth tooth t'), UNITS.none],
  ],
};

/** "lbs. per inch" and "lbs/inch" are one spelling. */
const canonical = (suffix: string) =>
  suffix.replace(/\bp(?:er?)?$|\bper\b/, '/').replace(/[ .·⋅*^-]/g, '');

/** Every unit of this quantity that the suffix may mean. */
export function unitsSpelled(suffix: string, quantity: Quantity): Unit[] {
  const spelling = canonical(suffix);
  return SPELLINGS[quantity].flatMap(([spellings, unit]) =>
    spellings.includes(spelling) ? [unit] : [],
  );
}

/** More typing could make `suffix` a unit of this quantity. */
export function startsAUnit(suffix: string, quantity: Quantity): boolean {
  const starts = [canonical(suffix), suffix];
  return SPELLINGS[quantity].some(([spellings]) =>
    spellings.some(spelling => starts.some(start => spelling.startsWith(start))),
  );
}
