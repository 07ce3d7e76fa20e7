import type {PropsWithChildren} from 'react';
import {createContext, useCallback, useContext, useRef} from 'react';
import type {View} from 'react-native';
import {ScrollView} from 'react-native';
import {SPACE} from '../theme/tokens';
import {Stack, useScrolling} from './layout';

type Part = Pick<View, 'measureLayout'>;

/** The line under a box, where its echo or its error goes. */
const ROOM_UNDER = 28;

const RevealContext = createContext<(part: Part | null) => void>(() => undefined);

/** Scrolls the page on until a part and the line under it are in sight, now and as the keyboard rises. */
export const useReveal = () => useContext(RevealContext);

export function Page({children}: PropsWithChildren) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sight = useRef<{top: number; height: number; part: Part | null}>({
    top: 0,
    height: 0,
    part: null,
  });

  const reveal = useCallback((part: Part | null) => {
    sight.current.part = part;
    if (!content.current) return;
    part?.measureLayout(content.current, (_x, y, _width, height) => {
      const {top, height: room} = sight.current;
      const under = Math.max(0, Math.min(ROOM_UNDER, room - height));
      const wanted = SPACE.edge + y + height + under - room;
      if (room > 0 && wanted > top) scroller.current?.scrollTo({y: wanted, animated: false});
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      {...useScrolling()}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => (sight.current.top = nativeEvent.contentOffset.y)}
      onLayout={({nativeEvent: {layout}}) => {
        const hasShrunk = layout.height < sight.current.height;
        sight.current.height = layout.height;
        if (hasShrunk) reveal(sight.current.part);
      }}
    >
      <RevealContext value={reveal}>
        <Stack ref={content} collapsable={false}>
          {children}
        </Stack>
      </RevealContext>
    </ScrollView>
  );
}
