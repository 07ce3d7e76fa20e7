import type {FormActions} from '../../types/edits';
import type {FieldState, Inputs} from '../../types/field';
import type {RowSet} from '../../types/rows';
import {MORE} from '../../utils/engine/fields';
import {shownRows} from '../../utils/engine/rows';
import {Fields, keysOf} from './Fields';
import type {FocusRequest} from './FocusChain';
import {FocusChain} from './FocusChain';
import {Fold} from './Fold';
import {RowList} from './RowList';

interface Props {
  readonly states: readonly FieldState[];
  readonly values: Inputs;
  readonly rowSet?: RowSet;
  readonly actions: FormActions;
  readonly request?: FocusRequest;
  readonly onFocus: (key: string | undefined) => void;
}

/** The fields that nearly everyone needs, any rows among them, and the rest in folds, "More" last. */
export function CalculatorForm({states, values, rowSet, actions, request, onFocus}: Props) {
  const inFold = (title: string | undefined) => states.filter(({field}) => field.fold === title);
  const basics = inFold(undefined);
  const folds = [...new Set(states.flatMap(({field}) => field.fold ?? []))]
    .sort((a, b) => Number(a === MORE) - Number(b === MORE))
    .map(title => ({title, states: inFold(title)}));

  const byKey = new Map(basics.map(state => [state.field.key, state]));
  const rows = (rowSet ? shownRows(rowSet, values) : []).map(row =>
    row.flatMap(({key}) => byKey.get(key) ?? []),
  );
  const cells = rows.flat();
  const start = cells[0] ? basics.indexOf(cells[0]) : basics.length;

  return (
    <FocusChain
      order={keysOf([...basics, ...folds.flatMap(fold => fold.states)])}
      request={request}
      onFocus={onFocus}
    >
      <Fields states={basics.slice(0, start)} actions={actions} />
      {rowSet && rows.length > 0 && <RowList set={rowSet} rows={rows} actions={actions} />}
      <Fields states={basics.slice(start + cells.length)} actions={actions} />
      {folds.map(fold => (
        <Fold key={fold.title} {...fold} request={request} actions={actions} />
      ))}
    </FocusChain>
  );
}
