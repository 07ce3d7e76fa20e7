/** Examples are worked out before the form is validated, when a box may hold anything. */
export const positiveOr = <Otherwise>(value: unknown, otherwise: Otherwise) =>
  typeof value === 'number' && value > 0 ? value : otherwise;
