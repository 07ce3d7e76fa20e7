// A clock that moves only when told to, so that a run is the same every time.
const FRAME_MS = 16;
const START = Date.now();

const timers = new Map();
const microtasks = [];
let elapsed = 0;
let lastId = 0;

function schedule(run, delay, repeats) {
  timers.set(++lastId, {run, due: elapsed + (delay || 0), every: repeats && Math.max(delay, 1)});
  return lastId;
}

const cancel = id => void timers.delete(id);

export const queueMicrotask = task => void microtasks.push(task);

export function runMicrotasks() {
  while (microtasks.length > 0) microtasks.shift()();
}

export function wait(ms) {
  const end = elapsed + ms;
  for (;;) {
    runMicrotasks();
    const [[id, timer] = []] = [...timers].sort(([i, a], [j, b]) => a.due - b.due || i - j);
    if (!timer || timer.due > end) break;
    elapsed = timer.due;
    if (timer.every) timer.due += timer.every;
    else cancel(id);
    timer.run();
  }
  elapsed = end;
}

export const now = () => elapsed;

Date.now = () => START + elapsed;
Object.assign(globalThis, {
  setTimeout: (run, delay, ...args) => schedule(() => run(...args), delay),
  setInterval: (run, delay, ...args) => schedule(() => run(...args), delay, true),
  requestAnimationFrame: run => schedule(() => run(elapsed), FRAME_MS),
  clearTimeout: cancel,
  clearInterval: cancel,
  cancelAnimationFrame: cancel,
  nativePerformanceNow: now,
});
