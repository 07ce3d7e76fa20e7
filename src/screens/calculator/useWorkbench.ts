import {useCallback, useMemo, useState} from 'react';
import {useLatest} from '../../component/controls/useLatest';
import type {NumberField} from '../../types/field';
import type {BoxState, FieldActions, FormAction} from '../../types/form';
import type {FormAddress} from '../../types/routes';
import {useHelp} from '../hooks/useHelp';
import {useRereading} from '../hooks/useRereading';
import {useUnits} from '../hooks/useUnits';
import {useHeldAdvice} from './useHeldAdvice';
import {useSession} from './useSession';

/** The section that is open, and the box to go to in it. Each request is a new object. */
interface Place {
  readonly section: string;
  readonly request?: {readonly key?: string};
}

/** All that the parts of the calculator screen share. */
export function useWorkbench(address: FormAddress) {
  const session = useSession(address);
  const {sheet, answer} = session;
  const {calculator} = sheet;
  const {reader, pickUnit, unitDialog} = useUnits(calculator.id);
  const help = useHelp(calculator);
  const {held, hold} = useHeldAdvice(answer);
  const [taking, take] = useState<NumberField>();
  const [focused, focus] = useState<BoxState>();

  const dispatch = useLatest((action: FormAction, isOneCharacter?: boolean) => {
    hold(isOneCharacter === true);
    session.dispatch(action);
  });
  const actions = useMemo(
    (): FieldActions => ({dispatch, pickUnit, help, take, focus}),
    [dispatch, pickUnit, help],
  );
  useRereading(sheet, reader, dispatch);

  const [place, setPlace] = useState<Place>({section: sheet.question.id});
  /** Going to a box asks no question. A drawing may name one by the result that it stands for. */
  const goTo = useLatest((key: string | undefined) => {
    const ways = calculator.either.flatMap(either => either.ways);
    const own = ways.find(({drawnAs}) => key && drawnAs === key)?.key ?? key;
    const section = sheet.sections.find(({fields}) => fields.some(field => field.key === own));
    if (key === undefined) setPlace({section: sheet.question.id, request: {}});
    else if (section) setPlace({section: section.id, request: {key}});
  });
  const show = useCallback((section: string) => setPlace({section}), []);

  return {
    ...session,
    address,
    calculator,
    reader,
    unitDialog,
    actions,
    held,
    taking,
    take,
    focused,
    place,
    goTo,
    show,
  };
}

export type Workbench = ReturnType<typeof useWorkbench>;
