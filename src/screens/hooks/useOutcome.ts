import {useMemo} from 'react';
import type {Calculator, Outcome as Solved} from '../../types/calculator';
import type {Inputs} from '../../types/field';
import type {VehicleType} from '../../types/records';
import {CANNOT_ASSEMBLE} from '../../utils/units/resultText';

/** Why there is no result, in a line. */
function troubleOf({status, fields, issues}: Solved): string | undefined {
  if (status === 'ok') return undefined;
  if (status === 'cannotAssemble') return CANNOT_ASSEMBLE;
  return `Check “${fields.find(({key}) => key === issues[0]?.key)?.label}”`;
}

/** All that derives from one set of inputs. */
export const useOutcome = (calculator: Calculator, inputs: Inputs, vehicleType?: VehicleType) =>
  useMemo(() => {
    const outcome = calculator.outcome(inputs, vehicleType);
    return {...outcome, trouble: troubleOf(outcome)};
  }, [calculator, inputs, vehicleType]);

export type Outcome = ReturnType<typeof useOutcome>;
