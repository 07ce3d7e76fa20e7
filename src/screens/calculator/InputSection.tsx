import {useMemo} from 'react';
import {CalculatorForm} from '../../component/form/CalculatorForm';
import type {RowActions} from '../../component/form/RowList';
import {useNotation} from '../../component/theme';
import type {Calculator} from '../../types/calculator';
import type {Inputs} from '../../types/field';
import {fieldStates} from '../../utils/engine/fieldState';
import {withRowAdded, withRowRemoved} from '../../utils/engine/rows';
import {resolveSetup} from '../../utils/vehicles/inheritance';
import {useHelp} from '../hooks/useHelp';
import type {Outcome} from '../hooks/useOutcome';
import type {Units} from '../hooks/useUnits';
import {UndoBanner} from './UndoBanner';
import type {Session} from './useSession';

export interface SectionProps {
  readonly calculator: Calculator;
  readonly session: Session;
  readonly outcome: Outcome;
  readonly units: Units;
}

export function InputSection({
  calculator,
  session,
  outcome,
  units: {unitOf, pickUnit},
}: SectionProps) {
  const {own, vehicle, edit, editUndoably} = session;
  const help = useHelp(calculator.id);

  const actions = useMemo((): RowActions => {
    const {rowSet} = calculator;
    const valuesOf = (inputs: Inputs) => calculator.form(inputs).values;
    return {
      ...edit,
      pickUnit,
      help,
      addRow: () => rowSet && edit.replace(now => withRowAdded(rowSet, now, valuesOf(now))),
      removeRow: index =>
        rowSet &&
        editUndoably('rows', `${rowSet.noun} ${index + 1} removed`, now =>
          withRowRemoved(rowSet, now, valuesOf(now), index),
        ),
    };
  }, [calculator, edit, editUndoably, pickUnit, help]);

  const form = calculator.form(session.inputs);
  const {supplied} = resolveSetup(calculator, vehicle, {inputs: own, examples: session.examples});
  const states = fieldStates(form, outcome, unitOf, useNotation())
    .filter(({field}) => vehicle || !field.vehicleOnly)
    .map(state => {
      const {key} = state.field;
      return supplied[key] === undefined
        ? state
        : {
            ...state,
            supplied: supplied[key],
            origin: key in own ? ('typed' as const) : ('vehicle' as const),
          };
    });

  return (
    <CalculatorForm
      states={states}
      values={form.values}
      rowSet={calculator.rowSet}
      actions={actions}
      afterRows={<UndoBanner session={session} source="rows" />}
    />
  );
}
