// Stands in for Fabric. It keeps the tree of native views that React commits, and lays nothing out.
import {runMicrotasks} from './clock';

export const WINDOW = {x: 0, y: 0, width: 360, height: 740};
export const INSETS = {top: 24, right: 0, bottom: 24, left: 0};

let roots = [];
let deliver;
let focusedTag;

/** What each text box holds, by its tag. */
const boxes = new Map();

export const within = view => [view, ...view.children.flatMap(within)];
export const allViews = () => roots.flatMap(within);
export const viewOf = tag => allViews().find(view => view.tag === tag);
const focusedView = () => viewOf(focusedTag);

export function send(view, type, event = {}) {
  deliver(view.handle, type, {target: view.tag, ...event});
  runMicrotasks();
}

export function boxOf({tag, props}) {
  if (!boxes.has(tag)) boxes.set(tag, {eventCount: 0});
  return Object.assign(boxes.get(tag), {text: props.text ?? ''});
}

/** As after a tap: the caret is at the end, and nothing is selected. */
export function focus(view) {
  if (view?.tag === focusedTag) return;
  const left = focusedView();
  focusedTag = view?.tag;
  if (left) send(left, 'topBlur');
  if (!view) return;
  const box = boxOf(view);
  box.selection = [box.text.length, box.text.length];
  send(view, 'topFocus');
}

const COMMANDS = {
  focus: view => setTimeout(() => focus(viewOf(view.tag))),
  blur: view => setTimeout(() => view.tag === focusedTag && focus(undefined)),
  // Both phones drop a command that typing has overtaken, and iOS a range that passes the text.
  setTextAndSelection(view, eventCount, text, start, end) {
    const box = boxOf(view);
    const isInText = start >= 0 && end <= (text ?? box.text).length;
    if (eventCount === box.eventCount && isInText) box.selection = [start, end];
  },
};

const changed = (view, props, children) => ({...view, props: {...view.props, ...props}, children});
const answerFrame = (_view, answer) => answer(0, 0, WINDOW.width, WINDOW.height, 0, 0);
const ignore = () => {};

globalThis.nativeFabricUIManager = {
  createNode: (tag, name, _root, props, handle) => changed({tag, name, handle}, props, []),
  cloneNodeWithNewProps: (view, props) => changed(view, props, [...view.children]),
  cloneNodeWithNewChildren: view => changed(view, {}, []),
  cloneNodeWithNewChildrenAndProps: (view, props) => changed(view, props, []),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => set.push(child),
  completeRoot: (_root, set) => (roots = set),
  registerEventHandler: handler => (deliver = handler),
  dispatchCommand: (view, name, args) => COMMANDS[name]?.(view, ...args),
  findShadowNodeByTag_DEPRECATED: viewOf,
  measure: answerFrame,
  measureInWindow: answerFrame,
  measureLayout: (view, _ancestor, _fail, answer) => answerFrame(view, answer),
  setIsJSResponder: ignore,
  sendAccessibilityEvent: ignore,
  configureNextLayoutAnimation: ignore,
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
  unstable_getCurrentEventPriority: () => 1,
};
