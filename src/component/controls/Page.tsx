import type {PropsWithChildren} from 'react';
import {createContext, useContext, useMemo, useRef} from 'react';
import type {View} from 'react-native';
import {ScrollView} from 'react-native';
import {SPACE} from '../theme/tokens';
import {Stack, useScrolling} from './layout';

type Part = Pick<View, 'measureLayout'> | null;

/** Keeps parts of a page in sight. A box keeps its focus on a phone, wherever the user has scrolled. */
interface Sight {
  /** Scrolls until all of a part is in sight, but never past its top. */
  readonly reveal: (part: Part) => void;
  /** The same for the part that is being typed in, unless the user has scrolled away from it. */
  readonly keep: () => void;
  readonly toTop: (part: Part) => void;
  /** Names the part that is being typed in, to keep when the keyboard rises. */
  readonly typeIn: (part: Part) => void;
  /** Has the next such part revealed, since no finger chose it. */
  readonly follow: () => void;
}

const nothing = () => undefined;
const SightContext = createContext<Sight>({
  reveal: nothing,
  keep: nothing,
  toTop: nothing,
  typeIn: nothing,
  follow: nothing,
});

export const useSight = () => useContext(SightContext);

export function Page({children}: PropsWithChildren) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const state = useRef<{top: number; height: number; typedIn: Part; isFollowing: boolean}>({
    top: 0,
    height: 0,
    typedIn: null,
    isFollowing: false,
  });

  const sight = useMemo(() => {
    /** `place` is given the part's ends on the page, and says where the page's top should be. */
    function scroll(part: Part, place: (top: number, bottom: number) => number) {
      if (!content.current) return;
      part?.measureLayout(content.current, (_x, y, _width, height) => {
        const wanted = place(SPACE.edge + y, SPACE.edge + y + height + SPACE.small);
        if (state.current.height === 0 || wanted === state.current.top) return;
        scroller.current?.scrollTo({y: wanted, animated: false});
      });
    }
    const nearest = (top: number, bottom: number) =>
      Math.min(top, Math.max(state.current.top, bottom - state.current.height));
    const reveal = (part: Part) => scroll(part, nearest);
    return {
      reveal,
      keep: (seenHeight = state.current.height) =>
        scroll(state.current.typedIn, (top, bottom) => {
          const now = state.current.top;
          return top >= now && top < now + seenHeight ? nearest(top, bottom) : now;
        }),
      toTop: (part: Part) => scroll(part, top => top),
      typeIn(part: Part) {
        state.current.typedIn = part;
        if (!part || !state.current.isFollowing) return;
        state.current.isFollowing = false;
        reveal(part);
      },
      follow: () => void (state.current.isFollowing = true),
    };
  }, []);

  return (
    <ScrollView
      ref={scroller}
      {...useScrolling()}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => (state.current.top = nativeEvent.contentOffset.y)}
      onLayout={({nativeEvent: {layout}}) => {
        const {height} = state.current;
        state.current.height = layout.height;
        if (layout.height < height) sight.keep(height);
      }}
    >
      <SightContext value={sight}>
        <Stack ref={content} collapsable={false}>
          {children}
        </Stack>
      </SightContext>
    </ScrollView>
  );
}
