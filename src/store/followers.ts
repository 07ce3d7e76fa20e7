// What a change of a vehicle, or of a source, does to the work that follows it.
import {shallowEqual} from 'react-redux';
import type {Configuration, Draft, Entries, Vehicle} from '../types/records';
import {entriesOf} from '../utils/form/entries';
import {refitted} from '../utils/form/examples';
import {fallbacksFor} from '../utils/vehicles/inheritance';
import {surroundingsIn, withSourcesSeen} from '../utils/vehicles/taking';
import type {State} from './createStore';
import {selectDraft} from './draftActions';
import {
  selectConfiguration,
  selectConfigurationsOf,
  selectGarage,
  selectVehicle,
} from './selectors';

export const surroundingsOf = (state: State, vehicle: Vehicle, configuration: Configuration) =>
  surroundingsIn(selectGarage(state, vehicle), configuration);

interface Work {
  readonly configuration: Configuration;
  readonly draft: Draft | undefined;
}

/** Changes each of a vehicle's configurations and its draft. Only what differs is written. */
export function everyWork(
  state: State,
  vehicle: Vehicle | undefined,
  change: (work: Work) => Work,
) {
  const before = vehicle ? selectConfigurationsOf(state, vehicle.id) : [];
  const after = before.map(configuration =>
    change({configuration, draft: selectDraft(state, configuration.id)}),
  );
  return {
    saved: after.map(({configuration}) => configuration).filter((it, at) => it !== before[at]),
    drafted: after.flatMap(({draft}) =>
      draft && draft !== selectDraft(state, draft.id) ? draft : [],
    ),
  };
}

/** Before a change, whatever follows a source writes down its value, and so can keep that. */
export function seeing(state: State, vehicle: Vehicle, {configuration, draft}: Work): Work {
  if (!configuration.sources && !draft?.sources) return {configuration, draft};
  const surroundings = surroundingsOf(state, vehicle, configuration);
  return {
    configuration: withSourcesSeen(surroundings, configuration),
    draft: draft && withSourcesSeen(surroundings, draft),
  };
}

export function sourcesSeen(state: State, id: string) {
  const vehicle = selectVehicle(state, selectConfiguration(state, id)?.vehicleId);
  return everyWork(state, vehicle, work => (vehicle ? seeing(state, vehicle, work) : work));
}

/** It follows each vehicle in turn, and so does its draft. */
export function following(
  state: State,
  inTurn: readonly Vehicle[],
  {configuration, draft}: Work,
): Work {
  let {fallbacks} = configuration;
  for (const vehicle of inTurn) {
    for (const entries of draft ? [configuration, draft] : [configuration]) {
      const surroundings = surroundingsOf(state, vehicle, {...configuration, fallbacks});
      fallbacks = fallbacksFor(surroundings, entries);
    }
  }
  const isSame = shallowEqual(fallbacks, configuration.fallbacks);
  return {configuration: isSame ? configuration : {...configuration, fallbacks}, draft};
}

export function refitting(state: State, vehicle: Vehicle, {configuration, draft}: Work): Work {
  const surroundings = surroundingsOf(state, vehicle, configuration);
  const refit = <Item extends Entries>(item: Item) => ({
    ...item,
    ...entriesOf(refitted(surroundings, item)),
  });
  return {configuration: refit(configuration), draft: draft && refit(draft)};
}
