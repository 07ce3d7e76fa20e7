import type {Calculator, Evaluation, SweepPoint, SweepRange} from '../../types/calculator';
import type {Inputs} from '../../types/field';
import {sweepCalculator} from '../engine/sweep';
import {antiDive, antiLift, antiSquat} from './anti/definition';
import {antiRollBar} from './bars/antiRollBar';
import {torsionBar} from './bars/torsionBar';
import {coilSpring} from './coilSpring/definition';
import {leafSpring} from './leafSpring/definition';
import {strut, wishbone} from './linkage/definition';
import {springFrequency} from './springFrequency/definition';
import {steering} from './steering/definition';

/** The registry, in the catalog's order. `ids.ts` lists the same. */
export const CALCULATORS: readonly Calculator[] = [
  coilSpring,
  leafSpring,
  torsionBar,
  antiRollBar,
  springFrequency,
  antiDive,
  antiLift,
  antiSquat,
  steering,
  strut,
  wishbone,
];

const BY_ID = new Map(CALCULATORS.map(calculator => [calculator.id, calculator]));

export function calculatorById(id: string): Calculator {
  const calculator = BY_ID.get(id);
  if (!calculator) throw new RangeError(`There is no calculator "${id}"`);
  return calculator;
}

/** Inputs and results are in base units. Missing inputs take their defaults. */
export const evaluate = (calculatorId: string, inputs: Inputs = {}): Evaluation =>
  calculatorById(calculatorId).evaluate(inputs);

/** One point for each of the evenly spaced values, ends included, that is valid and assembles. */
export const sweep = (calculatorId: string, inputs: Inputs, range: SweepRange): SweepPoint[] =>
  sweepCalculator(calculatorById(calculatorId), inputs, range);
