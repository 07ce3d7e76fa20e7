import {useMemo} from 'react';
import type {Calculator, Outcome} from '../../types/calculator';
import type {Inputs} from '../../types/field';
import type {VehicleType} from '../../types/records';
import {fieldIssues, numberFields} from '../../utils/engine/form';
import {farSide} from '../../utils/units/usual';
import {CANNOT_ASSEMBLE} from '../../utils/units/resultText';

/** Why there is no result, in a line. */
function troubleOf(outcome: Outcome): string | undefined {
  const {status, fields, values, issues} = outcome;
  if (status === 'ok') return undefined;
  if (status === 'cannotAssemble') return CANNOT_ASSEMBLE;
  // A rule between fields is more often broken by a slip of units than by the field that it blames.
  const slip =
    fieldIssues(outcome).length === 0 &&
    numberFields(outcome).find(({key, usual}) => farSide(usual, Number(values[key])));
  return `Check “${(slip || fields.find(({key}) => key === issues[0]?.key))?.label}”`;
}

/** All that derives from one set of inputs. */
export const useOutcome = (calculator: Calculator, inputs: Inputs, vehicleType?: VehicleType) =>
  useMemo(() => {
    const outcome = calculator.outcome(inputs, vehicleType);
    return {...outcome, trouble: troubleOf(outcome)};
  }, [calculator, inputs, vehicleType]);
