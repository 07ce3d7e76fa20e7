import {useMemo, useState} from 'react';
import type {Calculator} from '../../types/calculator';
import type {Edit, Undoable} from '../../types/edits';
import type {Inputs, InputValue} from '../../types/field';
import type {Entries} from '../../types/records';
import type {Setting} from '../../utils/engine/entries';
import {undoOf, withExamples, withInputs} from '../../utils/engine/entries';

interface Done {
  readonly message: string;
  readonly undo: () => void;
}

/** Every way in which a form's entries change, and the changes that can be undone, the last one last. */
export function useEdits(
  calculator: Calculator,
  setting: Setting & Required<Pick<Setting, 'resolve'>>,
  change: (update: Edit, isTyping: boolean) => void,
  beforeReplacing: () => void,
) {
  const [done, setDone] = useState<readonly Done[]>([]);

  const edits = useMemo(() => {
    const completed = (before: Entries, after: Entries, isTyping = false) =>
      withExamples(calculator, {before, after, isTyping}, setting);
    const edit = (update: Edit) => change(now => completed(now, update(now)), false);
    const remember = (message: string, undo: () => void) =>
      setDone(earlier => [...earlier, {message, undo}]);

    /** For a change of values that moves no row. */
    const setUndoably = (message: string, update: Edit) =>
      change(before => {
        const after = completed(before, update(before));
        remember(message, () => change(undoOf(before, after), false));
        return after;
      }, false);

    const accepting =
      (keys: readonly string[]): Edit =>
      now => {
        const {values} = calculator.form(setting.resolve(now));
        return withInputs(now, Object.fromEntries(keys.map(key => [key, values[key]])));
      };

    function swap(update: Edit) {
      beforeReplacing();
      change(update, false);
    }

    return {
      type: (key: string, value: InputValue) =>
        change(now => completed(now, withInputs(now, {[key]: value}), true), true),
      choose: (key: string, value: InputValue | undefined) =>
        edit(now => withInputs(now, {[key]: value})),
      fix: (sets: Inputs) => setUndoably('Value changed', now => withInputs(now, sets)),
      accept: (key: string) => edit(accepting([key])),
      acceptAll: (keys: readonly string[]) => setUndoably('Examples accepted', accepting(keys)),
      edit,
      setUndoably,
      editUndoably: (message: string, update: (entries: Entries) => Undoable) =>
        edit(now => {
          const {after, undo} = update(now);
          remember(message, () => edit(undo));
          return after;
        }),
      /** Puts other entries in the form's place, as they are. Earlier changes do not apply to them. */
      replace: (message: string, {inputs, examples}: Entries) =>
        swap(before => {
          setDone([{message, undo: () => swap(undoOf(before, {inputs, examples}))}]);
          return {inputs, examples};
        }),
    };
  }, [calculator, setting, change, beforeReplacing]);

  const last = done[done.length - 1];
  const undo = () => {
    setDone(done.slice(0, -1));
    last?.undo();
  };
  return {edits, undoable: last && {message: last.message, undo, dismiss: () => setDone([])}};
}
