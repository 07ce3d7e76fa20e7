import type {Unit} from '../../types/units';

const HANDY_STEPS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10];
/** A value this share of a step from a round one is that one, after a change of units. */
const ROUNDING = 1e-6;

/** The next round value above or below, on a step that is `step` rounded up in the unit shown. */
export function stepped(value: number, way: 1 | -1, step: number, {factor}: Unit) {
  const stride = factor * (HANDY_STEPS.find(handy => handy * factor >= step) ?? 1);
  // Adding 0 turns -0 into 0.
  return way * (Math.floor((way * value) / stride + ROUNDING) + 1) * stride + 0;
}
