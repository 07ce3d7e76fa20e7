import type * as now from '../../../types/field';
import type {Inputs, InputValue, Limits, Option} from '../../../types/field';
import type {Quantity} from '../../../types/units';

interface Earlier {
  readonly shown?: (earlier: Inputs) => boolean;
  readonly more?: boolean | ((values: Inputs) => boolean);
}
export interface NumberSpec extends Omit<now.NumberSpec, 'default'>, Earlier {
  readonly default: number | '' | ((earlier: Inputs) => number);
}
type ChoiceSpec<Value extends InputValue = InputValue> = now.ChoiceSpec<Value> & Earlier;
export type FieldSpec = NumberSpec | ChoiceSpec;

const MAX_LENGTH_MM = 10_000;
const MAX_ANGLE_DEG = 89;

type Extras = Partial<Omit<NumberSpec, 'kind' | 'label' | 'default' | 'optional'>>;

const numberOf =
  (limits: Limits) =>
  (label: string, initial: NumberSpec['default'], extras?: Extras): NumberSpec => ({
    kind: 'number',
    label,
    default: initial,
    usual: [-1e9, 1e9],
    ...limits,
    ...extras,
  });

const positive = (quantity: Quantity) =>
  numberOf({quantity, min: 0, aboveMin: true, max: Number.MAX_VALUE});

export const size = numberOf({quantity: 'length', min: 0, aboveMin: true, max: MAX_LENGTH_MM});
export const sizeOrZero = numberOf({quantity: 'length', min: 0, max: MAX_LENGTH_MM});
export const coordinate = numberOf({quantity: 'length', min: -MAX_LENGTH_MM, max: MAX_LENGTH_MM});
export const angle = numberOf({quantity: 'angle', min: -MAX_ANGLE_DEG, max: MAX_ANGLE_DEG});
export const percent = numberOf({quantity: 'percent', min: 0, max: 100});
export const mass = positive('mass');
export const rate = positive('rate');
export const modulus = positive('modulus');
export const ratio = positive('number');

export const amount = (min: number, max: number) => numberOf({quantity: 'number', min, max});
export const count = (min: number, max: number) =>
  numberOf({quantity: 'number', min, max, whole: true});

/** The field may be left empty. */
export const optional = (spec: NumberSpec): NumberSpec & {optional: true} => ({
  ...spec,
  optional: true,
});

/** The first option is the default. */
export function choice<const Value extends InputValue>(
  label: string,
  options: readonly [Option<Value>, ...Option<Value>[]],
  extras?: Partial<Omit<ChoiceSpec, 'kind' | 'label' | 'default' | 'options'>>,
): ChoiceSpec<Value> {
  return {kind: 'choice', label, default: options[0].value, options, ...extras};
}
