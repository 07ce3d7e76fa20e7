import type {PropsWithChildren, RefObject} from 'react';
import {createContext, useContext, useEffect, useRef} from 'react';
import type {TextInput} from 'react-native';
import {Keyboard} from 'react-native';

/** Asks for a box to be focused. Each request is a new object. */
export interface FocusRequest {
  readonly key: string;
}

interface Props {
  readonly order: readonly string[];
  readonly request?: FocusRequest;
  /** Hears which box has focus, if any. */
  readonly onFocus?: (key: string | undefined) => void;
}

interface Chain extends Omit<Props, 'request'> {
  readonly boxes: Map<string, RefObject<TextInput | null>>;
}

const ChainContext = createContext<RefObject<Chain> | undefined>(undefined);

/** Makes Next move through the boxes in `order`, passing over any that are not on screen. */
export function FocusChain({order, request, onFocus, children}: PropsWithChildren<Props>) {
  const chain = useRef<Chain>({boxes: new Map(), order, onFocus});
  useEffect(() => {
    chain.current = {boxes: chain.current.boxes, order, onFocus};
  });
  useEffect(() => {
    if (request) chain.current.boxes.get(request.key)?.current?.focus();
  }, [request]);
  return <ChainContext value={chain}>{children}</ChainContext>;
}

/** Joins the text box of this key to the chain. */
export function useChainLink(key: string) {
  const chain = useContext(ChainContext);
  const ref = useRef<TextInput>(null);
  useEffect(() => {
    const boxes = chain?.current.boxes;
    boxes?.set(key, ref);
    return () => void boxes?.delete(key);
  }, [chain, key]);

  function focusNext() {
    const {boxes, order = []} = chain?.current ?? {};
    const later = order.slice(order.indexOf(key) + 1).map(other => boxes?.get(other)?.current);
    const next = later.find(Boolean);
    if (next) next.focus();
    else Keyboard.dismiss();
  }
  const report = (isFocused: boolean) => chain?.current.onFocus?.(isFocused ? key : undefined);
  return {ref, focusNext, report};
}
