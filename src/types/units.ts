export type UnitSystem = 'metric' | 'english';

export type Quantity =
  | 'length'
  | 'turningCircle'
  | 'mass'
  | 'force'
  | 'rate'
  | 'modulus'
  | 'stress'
  | 'torsionalRate'
  | 'frequency'
  | 'camberGain'
  | 'rollGradient'
  | 'angle'
  | 'percent'
  | 'ratio'
  | 'number';

export interface Unit {
  /** As shown and as stored. Empty for a bare number. */
  readonly symbol: string;
  /** Base units in one of this unit. */
  readonly factor: number;
  /** "2,600" is 2600 and not 2.6, where the usual range does not settle it. */
  readonly thousands?: boolean;
}

/** How numbers are written for this user. */
export interface Notation {
  readonly decimalSeparator: string;
  /** Decimal places of results. Inputs show significant digits. */
  readonly decimals: number;
}
