import {asked, emit} from './phone/modules';
import {settle} from './user';

const STATE = {undetermined: 0, began: 2, active: 4, ended: 5};

/** Sends a whole gesture as the native recognizer would: the first event starts it, the rest move it. */
export function perform(kind, [first, ...moves]) {
  const handlerTag = asked.gestures[`${kind}GestureHandler`];
  const change = (event, oldState, state) =>
    emit('onGestureHandlerStateChange', {...event, handlerTag, oldState, state});

  change(first, STATE.undetermined, STATE.began);
  change(first, STATE.began, STATE.active);
  for (const move of moves)
    emit('onGestureHandlerEvent', {...move, handlerTag, state: STATE.active});
  change(moves.at(-1), STATE.active, STATE.ended);
  settle();
}
