import {useMemo} from 'react';
import {Dialog, OptionList} from '../../component/controls/Dialog';
import {Hint} from '../../component/controls/layout';
import {useNotation} from '../../component/theme';
import type {NumberField} from '../../types/field';
import {withExample, withInputs} from '../../utils/engine/entries';
import {counted} from '../../utils/units/counted';
import {formatMeasure} from '../../utils/units/format';
import type {Lender, Loan} from '../../utils/vehicles/borrowing';
import {loansOf} from '../../utils/vehicles/borrowing';
import type {Workbench} from './useWorkbench';

interface Props {
  readonly bench: Workbench;
  readonly field: NumberField;
  readonly lenders: readonly Lender[];
  readonly onClose: () => void;
}

export function BorrowDialog({
  bench: {calculator, session, units},
  field,
  lenders,
  onClose,
}: Props) {
  const notation = useNotation();
  const {key, label, accepts, includes = []} = field;
  const end = field.end ?? calculator.end(session.live.inputs);
  const loans = useMemo(
    () => (accepts ? loansOf(lenders, accepts, end) : []),
    [lenders, accepts, end],
  );
  const amountOf = ({value}: Loan) => formatMeasure(value, units.unitOf(field), notation);

  const option = (loan: Loan, value: number) => ({
    value,
    label: `${loan.lender}${loan.end ? ` (${loan.end})` : ''}: ${amountOf(loan)}`,
    detail: [
      loan.result,
      loan.isMoved && 'away from ride height',
      loan.examples > 0 && `rests on ${counted(loan.examples, 'example')}`,
    ]
      .filter(Boolean)
      .join(' · '),
  });

  function take(loan: Loan | undefined) {
    onClose();
    if (!loan) return;
    // A number that rests on examples is an example still.
    session.edits.setUndoably(`${label} set to ${amountOf(loan)}`, now => {
      const cleared = withInputs(now, Object.fromEntries(includes.map(other => [other, 0])));
      return loan.examples > 0
        ? withExample(cleared, key, loan.value)
        : withInputs(cleared, {[key]: loan.value});
    });
  }

  return (
    <Dialog title={label} onCancel={onClose}>
      <OptionList options={loans.map(option)} onChoose={index => take(loans[index])} />
      <Hint>
        {loans.length > 0
          ? 'The number is copied once, and does not follow later changes.'
          : 'None of your other work gives this number yet.'}
      </Hint>
    </Dialog>
  );
}
