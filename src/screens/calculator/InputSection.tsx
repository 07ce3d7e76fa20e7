import {useMemo, useState} from 'react';
import {CalculatorForm} from '../../component/form/CalculatorForm';
import type {FocusRequest} from '../../component/form/FocusChain';
import {useNotation} from '../../component/theme';
import type {FormActions} from '../../types/edits';
import type {NumberField} from '../../types/field';
import {boxedFields, originOf} from '../../utils/engine/entries';
import {fieldStates} from '../../utils/engine/fieldState';
import {offersOf} from '../../utils/vehicles/borrowing';
import {BorrowDialog} from './BorrowDialog';
import {useLenders} from './useLenders';
import type {Workbench} from './useWorkbench';

interface Props {
  readonly bench: Workbench;
  readonly request?: FocusRequest;
  readonly onFocus: (key: string | undefined) => void;
}

export function InputSection({bench, ...focus}: Props) {
  const {calculator, session, form, outcome, units, help} = bench;
  const {edits, live, vehicle} = session;
  const {unitOf, pickUnit} = units;
  const lenders = useLenders(session);
  const offers = useMemo(() => offersOf(lenders), [lenders]);
  const [borrowing, borrow] = useState<NumberField>();
  const actions = useMemo(
    (): FormActions => ({...edits, pickUnit, help, borrow}),
    [edits, pickUnit, help],
  );

  const fields = boxedFields(calculator, form).filter(field => vehicle || !field.vehicleOnly);
  const states = fieldStates({...form, fields}, outcome, unitOf, useNotation()).map(state => {
    const {field} = state;
    return {
      ...state,
      origin: originOf(field, form, live),
      supplied: live.supplied[field.key],
      canBorrow:
        field.kind === 'number' && field.accepts !== undefined && offers.has(field.accepts),
    };
  });

  return (
    <>
      <CalculatorForm
        states={states}
        values={form.values}
        rowSet={calculator.rowSet}
        actions={actions}
        {...focus}
      />
      {borrowing && (
        <BorrowDialog
          bench={bench}
          field={borrowing}
          lenders={lenders}
          onClose={() => borrow(undefined)}
        />
      )}
    </>
  );
}
