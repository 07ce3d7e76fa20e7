// What a person does with the app, as the native events that it causes.
import {ok} from './check';
import {now, wait} from './phone/clock';
import {emit} from './phone/modules';
import {complaints} from './phone/runtime';
import {allViews, boxOf, focus, INSETS, send, viewOf, WINDOW, within} from './phone/views';
import {faultsOf} from './rules';

/** Longer than the pause before results, a write's delay, or a double tap. */
const PAUSE_MS = 500;
const KEY_MS = 40;

const laidOut = new Set();

/** Lets time pass, and gives each new view the window's size, until nothing new appears. */
export function settle() {
  let fresh;
  do {
    wait(PAUSE_MS);
    fresh = allViews().filter(({tag}) => !laidOut.has(tag));
    for (const view of fresh) {
      laidOut.add(view.tag);
      if (view.props.onLayout) send(view, 'topLayout', {layout: WINDOW});
      if (view.name === 'RNCSafeAreaProvider') {
        send(view, 'topInsetsChange', {insets: INSETS, frame: WINDOW});
      }
    }
  } while (fresh.length > 0);
  complaints.push(...allViews().flatMap(faultsOf));
}

export function launch() {
  globalThis.RN$AppRegistry.runApplication(SETUP.appName, {rootTag: 1, fabric: true});
  settle();
}

const screens = () => allViews().filter(({name}) => /^RNS(Modal)?Screen$/.test(name));

/** The views of the screen on top. Those under it stay mounted. */
export const inSight = () => within(screens().pop());
export const findAll = id => inSight().filter(({props}) => props.testID === id);
export const has = id => findAll(id).length > 0;

export function find(id) {
  const [view] = findAll(id);
  ok(view, `"${id}" is not on screen`);
  return view;
}

export const textIn = view =>
  view.name === 'RCTRawText' ? view.props.text : view.children.map(textIn).join('');
export const text = id => textIn(find(id));
export const boxText = key => boxOf(find(`input-${key}`)).text;

/** A tap takes the focus from no box. */
export function touch(view) {
  const finger = {identifier: 0, target: view.tag, pageX: 100, pageY: 100, timestamp: now()};
  send(view, 'topTouchStart', {...finger, touches: [finger], changedTouches: [finger]});
  send(view, 'topTouchEnd', {...finger, touches: [], changedTouches: [finger]});
  settle();
}

export const tap = (...ids) => ids.forEach(id => touch(find(id)));

/** Taps a box and presses keys, with no pause after the last. Each replaces what is selected. */
export function press(key, keys) {
  const {tag} = find(`input-${key}`);
  focus(viewOf(tag));
  for (const character of keys) {
    wait(KEY_MS);
    ok(viewOf(tag), `The box of ${key} was replaced while it was typed in`);
    const box = boxOf(viewOf(tag));
    const [start, end] = box.selection;
    const typed = box.text.slice(0, start) + character + box.text.slice(end);
    const isSame = typed === box.text;
    box.selection = [start + character.length, start + character.length];
    send(viewOf(tag), 'topKeyPress', {key: character});
    // Android's text watcher drops a change that leaves the text as it was.
    if (isSame && SETUP.platform === 'android') continue;
    send(viewOf(tag), 'topChange', {text: typed, eventCount: ++box.eventCount});
  }
}

/** Android's Back hides the keyboard, and leaves the box its focus. */
export function hideKeyboard() {
  emit('keyboardDidHide', {});
  settle();
}

export function next(key) {
  send(find(`input-${key}`), 'topSubmitEditing');
  settle();
}

/** Types a whole number afresh, as after a tap on another box and back. */
export function type(key, keys) {
  focus(undefined);
  press(key, keys);
  settle();
}

export function back(dismissCount = 1) {
  send(screens().pop(), 'topDismissed', {dismissCount});
  settle();
}

function goHome() {
  focus(undefined);
  if (screens().length > 1) back(screens().length - 1);
}

export function fromHome(...ids) {
  goHome();
  tap(...ids);
}

export const quickCalc = id => fromHome('quick-calc', `calculator-${id}`);

/** The first number in a result's text. */
export const figure = key =>
  Number(
    text(`result-${key}`)
      .replace('−', '-')
      .replace(/[,\s]/g, '')
      .match(/-?[\d.]+/),
  );

export const pathsIn = id =>
  within(find(id)).flatMap(({name, props}) => (name === 'RNSVGPath' ? [props.d] : []));
