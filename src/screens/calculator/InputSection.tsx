import {useMemo, useState} from 'react';
import {CalculatorForm} from '../../component/form/CalculatorForm';
import type {FocusRequest} from '../../component/form/FocusChain';
import {useNotation} from '../../component/theme';
import type {FormActions} from '../../types/edits';
import type {NumberField} from '../../types/field';
import {boxedFields, originOf} from '../../utils/engine/entries';
import type {Judgement} from '../../utils/engine/fieldState';
import {fieldStates} from '../../utils/engine/fieldState';
import {offersOf} from '../../utils/vehicles/borrowing';
import {BorrowDialog} from './BorrowDialog';
import {useHeldAdvice} from './useHeldAdvice';
import {useLenders} from './useLenders';
import type {Workbench} from './useWorkbench';

interface Props {
  readonly bench: Workbench;
  readonly focusedKey?: string;
  readonly request?: FocusRequest;
  readonly onFocus: (key: string | undefined) => void;
}

export function InputSection({bench, focusedKey, ...focus}: Props) {
  const {calculator, session, form, outcome, units, help} = bench;
  const {edits, live, vehicle} = session;
  const {unitOf, pickUnit} = units;
  const lenders = useLenders(session);
  const offers = useMemo(() => offersOf(lenders), [lenders]);
  const [borrowing, borrow] = useState<NumberField>();
  const {held, hold, release} = useHeldAdvice(outcome);
  const actions = useMemo(
    (): FormActions => ({
      ...edits,
      type(key, value, isOneCharacter) {
        if (isOneCharacter) hold();
        else release();
        edits.type(key, value);
      },
      pickUnit,
      help,
      borrow,
    }),
    [edits, hold, release, pickUnit, help],
  );

  const fields = boxedFields(calculator, form).filter(field => vehicle || !field.vehicleOnly);
  const notation = useNotation();
  const statesBy = (judged: Judgement) => fieldStates({...form, fields}, judged, unitOf, notation);
  const advised = held && statesBy(held);
  const states = statesBy(outcome).map((state, index) => {
    const {field} = state;
    const {note, fixes} = advised?.[index] ?? state;
    return {
      ...state,
      note,
      fixes,
      isFocused: field.key === focusedKey,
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
