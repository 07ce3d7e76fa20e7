import type {Quantity, Unit, UnitSystem} from '../../types/units';

/** m/s², and so newtons per kilogram carried. */
export const GRAVITY = 9.80665;

// Every English factor derives from these three.
const INCH = 25.4;
const POUND = 0.453592;
const POUND_PER_INCH = 0.175127;
const POUND_FORCE = POUND_PER_INCH * INCH;
const PSI = POUND_PER_INCH / INCH;

const unit = (symbol: string, factor: number, thousands = false): Unit => ({
  symbol,
  factor,
  thousands,
});

export const UNITS = {
  mm: unit('mm', 1, true),
  cm: unit('cm', 10),
  m: unit('m', 1000),
  in: unit('in', INCH),
  ft: unit('ft', 12 * INCH),
  kg: unit('kg', 1, true),
  lb: unit('lb', POUND, true),
  newton: unit('N', 1, true),
  lbf: unit('lbf', POUND_FORCE, true),
  kgf: unit('kgf', GRAVITY, true),
  nPerMm: unit('N/mm', 1),
  lbPerIn: unit('lb/in', POUND_PER_INCH, true),
  kgPerMm: unit('kg/mm', GRAVITY),
  mpa: unit('MPa', 1, true),
  psi: unit('psi', PSI, true),
  gpa: unit('GPa', 1000),
  ksi: unit('ksi', 1000 * PSI),
  nmPerDeg: unit('N·m/deg', 1),
  lbFtPerDeg: unit('lb·ft/deg', (POUND_FORCE * 12 * INCH) / 1000),
  lbInPerDeg: unit('lb·in/deg', (POUND_FORCE * INCH) / 1000),
  hz: unit('Hz', 1),
  cpm: unit('cpm', 1 / 60),
  degPerCm: unit('deg/cm', 1 / 10),
  degPerIn: unit('deg/in', 1 / INCH),
  degPerG: unit('deg/g', 1),
  degree: unit('°', 1),
  percent: unit('%', 1),
  none: unit('', 1),
};

interface QuantityUnits extends Readonly<Record<UnitSystem, Unit>> {
  readonly offered: readonly Unit[];
}

const units = (metric: Unit, english = metric, ...others: Unit[]): QuantityUnits => ({
  metric,
  english,
  offered: [...new Set([metric, english, ...others])],
});

export const QUANTITIES: Readonly<Record<Quantity, QuantityUnits>> = {
  length: units(UNITS.mm, UNITS.in, UNITS.cm, UNITS.m, UNITS.ft),
  turningCircle: units(UNITS.m, UNITS.ft),
  mass: units(UNITS.kg, UNITS.lb),
  force: units(UNITS.newton, UNITS.lbf, UNITS.kgf),
  rate: units(UNITS.nPerMm, UNITS.lbPerIn, UNITS.kgPerMm),
  modulus: units(UNITS.mpa, UNITS.psi, UNITS.gpa, UNITS.ksi),
  stress: units(UNITS.mpa, UNITS.ksi, UNITS.psi, UNITS.gpa),
  torsionalRate: units(UNITS.nmPerDeg, UNITS.lbFtPerDeg, UNITS.lbInPerDeg),
  frequency: units(UNITS.hz, UNITS.hz, UNITS.cpm),
  camberGain: units(UNITS.degPerCm, UNITS.degPerIn),
  rollGradient: units(UNITS.degPerG),
  angle: units(UNITS.degree),
  percent: units(UNITS.percent),
  ratio: units(UNITS.none),
  number: units(UNITS.none),
};

/** The unit that the user chose, if it measures this quantity, or else their system's. */
export function displayUnit(quantity: Quantity, system: UnitSystem, chosenSymbol?: string): Unit {
  const choices = QUANTITIES[quantity];
  return choices.offered.find(({symbol}) => symbol === chosenSymbol) ?? choices[system];
}

export const hasOtherUnits = (quantity: Quantity) => QUANTITIES[quantity].offered.length > 1;
