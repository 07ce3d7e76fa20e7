import type {ReactNode} from 'react';
import {useState} from 'react';
import type {FieldState, Inputs} from '../../types/field';
import type {RowSet} from '../../types/rows';
import {defaultOf} from '../../utils/engine/form';
import {shownRows} from '../../utils/engine/rows';
import {ListRow} from '../controls/ListRow';
import {Fields, keysOf} from './Fields';
import {FocusChain} from './FocusChain';
import type {RowActions} from './RowList';
import {RowList} from './RowList';

interface Props {
  readonly states: readonly FieldState[];
  readonly values: Inputs;
  readonly rowSet?: RowSet;
  readonly actions: RowActions;
  /** Shown under the rows, where a removal can be undone. */
  readonly afterRows?: ReactNode;
}

/** The fields that the formula needs, any rows among them, and the rest behind "More". */
export function CalculatorForm({states, values, rowSet, actions, afterRows}: Props) {
  const isExtra = ({field}: FieldState) => field.fold;
  const extras = states.filter(isExtra);
  const basics = states.filter(state => !isExtra(state));

  // An error, or a value that is in use, is never out of sight unless the user put it there.
  const [choseOpen, setChoseOpen] = useState<boolean>();
  const inUse = extras.some(({field, value}) => value !== defaultOf(field, values));
  const isOpen = extras.some(({error}) => error) || (choseOpen ?? inUse);
  if (isOpen && choseOpen !== true) setChoseOpen(true);

  const rowFields = rowSet ? shownRows(rowSet, values) : [];
  const cells = rowFields.flat();
  const start = cells[0] ? basics.findIndex(({field}) => field === cells[0]) : basics.length;
  const rows = rowFields.map(({length}, index) =>
    basics.slice(start + index * length, start + (index + 1) * length),
  );

  return (
    <FocusChain order={keysOf([...basics, ...extras])}>
      <Fields states={basics.slice(0, start)} actions={actions} />
      {rowSet && rows.length > 0 && <RowList set={rowSet} rows={rows} actions={actions} />}
      {afterRows}
      <Fields states={basics.slice(start + cells.length)} actions={actions} />
      {extras.length > 0 && (
        <ListRow
          title="More"
          detail={isOpen ? undefined : extras.map(({field}) => field.label).join(' · ')}
          icon={isOpen ? 'up' : 'down'}
          aria-expanded={isOpen}
          testID="more"
          onPress={() => setChoseOpen(!isOpen)}
        />
      )}
      {isOpen && <Fields states={extras} actions={actions} />}
    </FocusChain>
  );
}
