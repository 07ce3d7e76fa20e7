import type {PropsWithChildren} from 'react';
import {createContext, useContext, useMemo, useRef} from 'react';
import type {View} from 'react-native';
import {ScrollView} from 'react-native';
import {SPACE} from '../theme/tokens';
import {Stack, useScrolling} from './layout';

type Part = Pick<View, 'measureLayout'>;

/** The line under a box, where its echo or its error goes. */
const ROOM_UNDER = 28;

interface Sight {
  /** Scrolls on until a part and the line under it are in sight, but never past its top. */
  readonly reveal: (part: Part | null) => void;
  /** Names the part to reveal when the keyboard rises. */
  readonly keepInSight: (part: Part | null) => void;
}

const SightContext = createContext<Sight>({reveal: () => undefined, keepInSight: () => undefined});

export const useSight = () => useContext(SightContext);

export function Page({children}: PropsWithChildren) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sight = useRef<{top: number; height: number; part: Part | null}>({
    top: 0,
    height: 0,
    part: null,
  });

  const actions = useMemo(
    (): Sight => ({
      keepInSight: part => void (sight.current.part = part),
      reveal(part) {
        if (!content.current) return;
        part?.measureLayout(content.current, (_x, y, _width, height) => {
          const {top, height: room} = sight.current;
          const wanted = SPACE.edge + y + Math.min(0, height + ROOM_UNDER - room);
          if (room > 0 && wanted > top) scroller.current?.scrollTo({y: wanted, animated: false});
        });
      },
    }),
    [],
  );

  return (
    <ScrollView
      ref={scroller}
      {...useScrolling()}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => (sight.current.top = nativeEvent.contentOffset.y)}
      onLayout={({nativeEvent: {layout}}) => {
        const hasShrunk = layout.height < sight.current.height;
        sight.current.height = layout.height;
        if (hasShrunk) actions.reveal(sight.current.part);
      }}
    >
      <SightContext value={actions}>
        <Stack ref={content} collapsable={false}>
          {children}
        </Stack>
      </SightContext>
    </ScrollView>
  );
}
