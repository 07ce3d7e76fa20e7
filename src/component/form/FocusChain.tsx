import type {PropsWithChildren, RefObject} from 'react';
import {createContext, useContext, useEffect, useRef, useState, useSyncExternalStore} from 'react';
import type {TextInput} from 'react-native';
import {Keyboard} from 'react-native';
import {useSight} from '../controls/Page';
import {useLatest} from '../controls/useLatest';

/** The names of each field's boxes. Next goes to the first of the following field's. */
type Order = readonly (readonly string[])[];

function newChain() {
  const boxes = new Map<string, RefObject<TextInput | null>>();
  const listeners = new Set<() => void>();
  let order: Order = [];
  let latest: string | undefined;
  return {
    boxes,
    setOrder: (names: Order) => void (order = names),
    after: (name: string) => order.slice(order.findIndex(names => names.includes(name)) + 1),
    latest: () => latest,
    setLatest(name: string) {
      latest = name;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

const ChainContext = createContext(newChain());

interface Props {
  readonly order: Order;
  /** Each new one focuses the box that is `requested`. */
  readonly request?: object;
  readonly requested?: string;
}

/** Makes Next move through the boxes in `order`, passing over any that are not on screen. */
export function FocusChain({order, request, requested = '', children}: PropsWithChildren<Props>) {
  const [chain] = useState(newChain);
  const {follow} = useSight();
  useEffect(() => chain.setOrder(order));
  const focusRequested = useLatest(() => {
    const box = chain.boxes.get(requested)?.current;
    if (box) follow();
    box?.focus();
  });
  useEffect(() => request && focusRequested(), [request, focusRequested]);
  return <ChainContext value={chain}>{children}</ChainContext>;
}

/** Joins the text box of this name to the chain. */
export function useChainLink(name: string) {
  const chain = useContext(ChainContext);
  const {follow} = useSight();
  const ref = useRef<TextInput>(null);
  useEffect(() => {
    chain.boxes.set(name, ref);
    return () => void chain.boxes.delete(name);
  }, [chain, name]);

  function focusNext() {
    const later = chain.after(name).map(([first = '']) => chain.boxes.get(first)?.current);
    const next = later.find(Boolean);
    if (!next) return Keyboard.dismiss();
    follow();
    next.focus();
  }
  return {ref, focusNext, report: () => chain.setLatest(name)};
}

/** Which of these boxes had focus last, if one did. Its hint outlasts a blur, so no button moves under a tap. */
export function useLatestBox(names: readonly string[]) {
  const {subscribe, latest} = useContext(ChainContext);
  return useSyncExternalStore(subscribe, () => names.find(name => name === latest()));
}
