import {useCallback, useDeferredValue, useEffect, useRef, useState} from 'react';

/** A result is on screen this long after the last keystroke, give or take a frame. */
const DEBOUNCE_MS = 150;
/** However slow the phone, the box shows its keystroke before the results are worked out. */
const SHORTEST_PAUSE_MS = 50;

/**
 * `live` follows every change and feeds the boxes. `settled` follows once typing pauses, and all else
 * derives from it. The pause is the debounce less the time that settling has been taking on this phone.
 */
export function useSettling<State>(initial: State | (() => State)) {
  const [live, setLive] = useState(initial);
  const [settled, setSettled] = useState(live);
  const latest = useRef(live);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  // Until something is typed, the time that the form took to open is the best guess.
  const [openedAt] = useState(Date.now);
  const pace = useRef<{costMs: number; dueAt?: number}>({costMs: 0, dueAt: openedAt});

  useEffect(() => () => clearTimeout(timer.current), []);
  // Settling is over once the parts that wait for the readout are drawn too.
  const drawn = useDeferredValue(settled);
  useEffect(() => {
    const {costMs, dueAt} = pace.current;
    if (dueAt === undefined) return;
    const frame = requestAnimationFrame(() => {
      // A slow settling counts in full and a quick one by half, since early is better than late.
      const tookMs = Date.now() - dueAt;
      pace.current = {costMs: Math.max(tookMs, (costMs + tookMs) / 2)};
    });
    return () => cancelAnimationFrame(frame);
  }, [drawn]);

  const change = useCallback((update: (state: State) => State, isTyping: boolean) => {
    const pauseMs = Math.max(SHORTEST_PAUSE_MS, DEBOUNCE_MS - pace.current.costMs);
    clearTimeout(timer.current);
    pace.current.dueAt = isTyping ? Date.now() + pauseMs : undefined;
    if (isTyping) timer.current = setTimeout(() => setSettled(latest.current), pauseMs);
    const next = update(latest.current);
    latest.current = next;
    if (!isTyping) setSettled(next);
    setLive(next);
  }, []);
  return {live, settled, change};
}
