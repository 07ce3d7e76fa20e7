import type {PropsWithChildren} from 'react';
import {createContext, useContext, useEffect, useRef} from 'react';
import type {TextInput} from 'react-native';
import {Keyboard} from 'react-native';

interface Chain {
  readonly boxes: Map<string, TextInput | null>;
  order: readonly string[];
}

const ChainContext = createContext<React.RefObject<Chain> | undefined>(undefined);

/** Makes Next move through the boxes in `order`, passing over any that are not on screen. */
export function FocusChain({order, children}: PropsWithChildren<{order: readonly string[]}>) {
  const chain = useRef<Chain>({boxes: new Map(), order});
  useEffect(() => {
    chain.current.order = order;
  });
  return <ChainContext value={chain}>{children}</ChainContext>;
}

/** Props for the text box of this key. */
export function useChainLink(key: string) {
  const chain = useContext(ChainContext);
  const ref = (box: TextInput | null) => void chain?.current.boxes.set(key, box);
  const onSubmitEditing = () => {
    const {boxes, order = []} = chain?.current ?? {};
    const later = order.slice(order.indexOf(key) + 1).map(other => boxes?.get(other));
    const next = later.find(Boolean);
    if (next) next.focus();
    else Keyboard.dismiss();
  };
  return {ref, onSubmitEditing, returnKeyType: 'next', submitBehavior: 'submit'} as const;
}
