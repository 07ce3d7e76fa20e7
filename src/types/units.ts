export type UnitSystem = 'metric' | 'english';

export type Quantity =
  | 'length'
  | 'turningCircle'
  | 'mass'
  | 'force'
  | 'rate'
  | 'modulus'
  | 'torsionalRate'
  | 'frequency'
  | 'camberGain'
  | 'angle'
  | 'percent'
  | 'number';

export interface Unit {
  /** As shown and as stored. Empty for a bare number. */
  readonly symbol: string;
  /** Base units in one of this unit. */
  readonly factor: number;
  /** Values in the thousands are usual, so "2,600" is read as a group and not as 2.6. */
  readonly thousands?: boolean;
}

/** How numbers are written for this user. */
export interface Notation {
  readonly decimalSeparator: string;
  /** Decimal places of results. Inputs show significant digits. */
  readonly decimals: number;
}
