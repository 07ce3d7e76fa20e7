import type {UnknownAction} from '@reduxjs/toolkit';
import type {State, Thunk} from './createStore';
import {configurations, drafts, settings, sweeps, vehicles} from './tables';

/** "gone": another window of the browser build has deleted what was to be changed. */
type Written = 'written' | 'failed' | 'gone';
export type Write = Thunk<Promise<Written>>;

interface Plan {
  /** Written one by one, in an order that loses nothing if the app stops between two. */
  readonly steps: readonly UnknownAction[];
  /** Follows only a successful write: a draft must outlive a failed save. */
  readonly afterward?: readonly UnknownAction[];
}

export const flush = (): Thunk<Promise<unknown>> => (_dispatch, _getState, services) =>
  services.flush();

const restored = (state: State) => [
  vehicles.restore(state.vehicles.records),
  configurations.restore(state.configurations.records),
];

const caughtUp = (latest: State) => [...restored(latest), drafts.restore(latest.drafts.records)];

/** Takes in what another window of the browser build has written, and gives the state that results. */
export const catchUp = (): Thunk<State> => (dispatch, getState, services) => {
  caughtUp(services.latest(getState())).forEach(action => dispatch(action));
  return getState();
};

/** A delete may have made room for what could not be written before. */
const retries = ({health}: State) =>
  [vehicles, drafts, sweeps, settings]
    .filter(({name}) => health.unwritten[name])
    .map(({retry}) => retry());

/**
 * Plans a change on the records as they are stored now, so that it undoes nothing that another
 * window did. It is written at once, or taken back, so that nothing unwritten ever looks saved.
 */
export const commit =
  (planOn: (latest: State) => Plan | undefined): Write =>
  async (dispatch, getState, services) => {
    const write = (actions: readonly UnknownAction[]) => {
      actions.forEach(action => dispatch(action));
      return services.flush();
    };
    const latest = services.latest(getState());
    const plan = planOn(latest);
    if (!plan) return 'gone';

    await write(caughtUp(latest));
    for (const step of plan.steps) {
      const before = getState();
      await write([step]);
      const after = getState();
      const hasFailed = (['vehicles', 'configurations'] as const).some(
        name => after[name].records !== before[name].records && after.health.unwritten[name],
      );
      if (hasFailed) {
        await write(restored(latest));
        return 'failed';
      }
    }
    await write([...(plan.afterward ?? []), ...retries(getState())]);
    return 'written';
  };
