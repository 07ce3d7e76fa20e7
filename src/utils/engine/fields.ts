import type {ChoiceSpec, InputValue, Limits, NumberSpec, Option, Usual} from '../../types/field';
import type {Quantity} from '../../types/units';

const MAX_LENGTH_MM = 10_000;
const MAX_ANGLE_DEG = 89;

/** The choice of front or rear, in a calculator whose part can be at either. */
export const END_KEY = 'axle';

export type Extras = Partial<Omit<NumberSpec, 'kind' | 'label' | 'default' | 'usual' | 'optional'>>;

const numberOf =
  (limits: Limits) =>
  (label: string, initial: number | '', usual: Usual, extras?: Extras): NumberSpec => ({
    kind: 'number',
    label,
    default: initial,
    usual,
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
export const torsionalRate = positive('torsionalRate');
export const modulus = positive('modulus');
export const ratio = positive('ratio');

export const amount = (min: number, max: number) => numberOf({quantity: 'number', min, max});
export const count = (min: number, max: number) =>
  numberOf({quantity: 'number', min, max, whole: true});

/** The field may be left empty. */
export const optional = (spec: NumberSpec): NumberSpec & {optional: true} => ({
  ...spec,
  optional: true,
});

export type ChoiceExtras = Partial<Omit<ChoiceSpec, 'kind' | 'label' | 'default' | 'options'>>;

/** The first option is the default, unless another is given. */
export function choice<const Value extends InputValue>(
  label: string,
  options: readonly [Option<Value>, ...Option<Value>[]],
  extras?: ChoiceExtras & {readonly default?: NoInfer<Value>},
): ChoiceSpec<Value> {
  return {kind: 'choice', label, default: options[0].value, options, ...extras};
}
