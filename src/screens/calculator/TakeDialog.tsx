import {useMemo} from 'react';
import {Dialog, OptionList} from '../../component/controls/Dialog';
import {Hint} from '../../component/controls/layout';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import type {NumberField, Offer} from '../../types/field';
import type {Loan} from '../../types/form';
import {partText} from '../../utils/form/valueText';
import {endOfBox} from '../../utils/form/worksheet';
import {formatMeasure} from '../../utils/units/format';
import {unitsIn} from '../hooks/useUnits';
import type {Workbench} from './useWorkbench';

interface Props {
  readonly bench: Workbench;
  readonly field: NumberField;
  readonly loansOf: (offer: Offer) => readonly Loan[];
}

/** Those from the other end of the vehicle come last, and say so. */
export function TakeDialog({bench: {sheet, reader, actions, take}, field, loansOf}: Props) {
  const settings = useAppSelector(selectSettings);
  const {key, label, accepts} = field;
  const wanted = endOfBox(field, sheet.end);
  const isElsewhere = ({end}: Loan) => !!end && !!wanted && end !== wanted;
  const found = useMemo(() => (accepts ? loansOf(accepts) : []), [loansOf, accepts]);
  const loans = [...found].sort((a, b) => Number(isElsewhere(a)) - Number(isElsewhere(b)));

  function option(loan: Loan, value: number) {
    const {calculator} = loan.lender;
    const amount = formatMeasure(loan.value, reader.unitOf(field), reader.notation);
    const detail = [
      isElsewhere(loan) && `From the ${loan.end}, and this box is for the ${wanted}`,
      calculator.results.find(result => result.key === loan.result)?.label,
      partText(loan.lender, {...reader, unitOf: unitsIn(settings, calculator.id)}),
      loan.isExample && 'rests on examples',
    ];
    return {
      value,
      label: `${loan.name}${loan.end ? ` (${loan.end})` : ''}: ${amount}`,
      detail: detail.filter(Boolean).join(' · '),
    };
  }

  function choose(loan: Loan | undefined) {
    take(undefined);
    if (loan) actions.dispatch({type: 'take', key, loan});
  }

  return (
    <Dialog title={label} onCancel={() => take(undefined)}>
      <OptionList options={loans.map(option)} onChoose={index => choose(loans[index])} />
      <Hint>
        {loans.length > 0
          ? 'The box follows a saved configuration’s number. A Quick calc’s is copied once.'
          : 'None of your other work gives this number yet.'}
      </Hint>
    </Dialog>
  );
}
