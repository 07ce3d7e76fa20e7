import type {Quantity, Unit} from '../../types/units';
import {UNITS} from '../units/units';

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

const LENGTHS: readonly Spelled[] = [
  [MM, UNITS.mm],
  [CM, UNITS.cm],
  [METER, UNITS.m],
  [INCH, UNITS.in],
  [FOOT, UNITS.ft],
];

const SPELLINGS: Readonly<Record<Quantity, readonly Spelled[]>> = {
  length: LENGTHS,
  turningCircle: LENGTHS,
  mass: [
    [KILO, UNITS.kg],
    [POUND, UNITS.lb],
  ],
  force: [
    [NEWTON, UNITS.newton],
    [['kn'], typedOnly(1000)],
    [POUND_FORCE, UNITS.lbf],
    [KILO_FORCE, UNITS.kgf],
  ],
  rate: [
    [[...per(NEWTON, MM), 'kn/m'], UNITS.nPerMm],
    [per(NEWTON, CM), typedOnly(1 / 10, true)],
    [per(NEWTON, METER), typedOnly(1 / 1000, true)],
    [[...per(POUND_FORCE, INCH), 'ppi'], UNITS.lbPerIn],
    [per(KILO_FORCE, MM), UNITS.kgPerMm],
    [per(KILO_FORCE, CM), typedOnly(UNITS.kgPerMm.factor / 10)],
  ],
  modulus: [
    [words('mpa megapascal megapascals n/mm2 n/mm² n/mm^2'), UNITS.mpa],
    [words('gpa gigapascal gigapascals kn/mm2 kn/mm² kn/mm^2'), UNITS.gpa],
    [['psi', ...per(POUND_FORCE, words('in2 in² in^2'))], UNITS.psi],
    [words('ksi kpsi'), UNITS.ksi],
    [words('msi mpsi'), typedOnly(1000 * UNITS.ksi.factor)],
  ],
  torsionalRate: [
    [per(['nm'], DEGREE), UNITS.nmPerDeg],
    [per(times(words('lb lbs lbf'), ['ft']), DEGREE), UNITS.lbFtPerDeg],
    [per(times(words('lb lbs lbf'), ['in']), DEGREE), UNITS.lbInPerDeg],
  ],
  frequency: [
    [words('hz hertz cps'), UNITS.hz],
    [['cpm'], UNITS.cpm],
  ],
  camberGain: [
    [per(DEGREE, MM), typedOnly(1)],
    [per(DEGREE, CM), UNITS.degPerCm],
    [per(DEGREE, INCH), UNITS.degPerIn],
  ],
  angle: [[DEGREE, UNITS.degree]],
  percent: [[words('% pct percent'), UNITS.percent]],
  number: [[words('coil coils turn turns leaf leaves teeth t'), UNITS.none]],
};

/** "lbs. per inch" and "lbs/inch" are one spelling. */
const canonical = (suffix: string) =>
  suffix.replace(/\bp(?:er?)?$|\bper\b/, '/').replace(/[ .·*-]/g, '');

export function unitSpelled(suffix: string, quantity: Quantity): Unit | undefined {
  const spelling = canonical(suffix);
  return SPELLINGS[quantity].find(([spellings]) => spellings.includes(spelling))?.[1];
}

/** More typing could make `suffix` a unit of this quantity. */
export function startsAUnit(suffix: string, quantity: Quantity): boolean {
  const starts = [canonical(suffix), suffix];
  return SPELLINGS[quantity].some(([spellings]) =>
    spellings.some(spelling => starts.some(start => spelling.startsWith(start))),
  );
}
