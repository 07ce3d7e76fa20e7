import {useState} from 'react';
import type {FieldActions, FieldState} from '../../types/field';
import {ListRow} from '../controls/ListRow';
import {Fields, keysOf} from './Fields';
import type {FocusRequest} from './FocusChain';

interface Props {
  readonly title: string;
  readonly states: readonly FieldState[];
  readonly request?: FocusRequest;
  readonly actions: FieldActions;
}

const isInUse = ({field, value, origin, note}: FieldState) =>
  note !== undefined || origin === 'example' || (origin === 'typed' && value !== field.default);

/** Fields that wait behind one row. */
export function Fold({title, states, request, actions}: Props) {
  // An error, or a value that is in use, is never out of sight unless the user put it there.
  const [chosen, setChosen] = useState<{isOpen: boolean; after?: FocusRequest}>();
  const isRequested = request && request !== chosen?.after && keysOf(states).includes(request.key);
  const isOpen =
    isRequested || states.some(({error}) => error) || (chosen?.isOpen ?? states.some(isInUse));
  if (isOpen && !chosen?.isOpen) setChosen({isOpen, after: request});

  return (
    <>
      <ListRow
        title={title}
        detail={isOpen ? undefined : states.map(({field}) => field.label).join(' · ')}
        icon={isOpen ? 'up' : 'down'}
        aria-expanded={isOpen}
        testID={title.toLowerCase().replace(/ /g, '-')}
        onPress={() => setChosen({isOpen: !isOpen, after: request})}
      />
      {isOpen && <Fields states={states} actions={actions} />}
    </>
  );
}
