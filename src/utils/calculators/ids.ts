// The store checks saved work against these at launch, before any calculator's code has run.
export const CALCULATOR_IDS: readonly string[] = [
  'antiDive',
  'antiLift',
  'antiSquat',
  'coilSpring',
  'leafSpring',
  'torsionBar',
  'antiRollBar',
  'springFrequency',
  'steering',
  'strut',
  'wishbone',
];

export const isCalculatorId = (id: string) => CALCULATOR_IDS.includes(id);
