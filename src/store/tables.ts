import {createAction} from '@reduxjs/toolkit';
import type {UnknownAction} from '@reduxjs/toolkit';
import type {
  Configuration,
  Draft,
  Records,
  StoredSettings,
  SweepSetting,
  Vehicle,
} from '../types/records';

export interface TableState<Item> {
  readonly records: Records<Item>;
}

/** A slice of records keyed by id. Each is stored under its own key. */
function createTable<Item extends {readonly id: string}>(name: string) {
  const put = createAction(`${name}/put`, (...items: Item[]) => ({payload: items}));
  const remove = createAction(`${name}/remove`, (ids: readonly string[]) => ({payload: ids}));
  const restore = createAction(`${name}/restore`, (records: Records<Item>) => ({payload: records}));
  /** Changes nothing, but has the table written again. */
  const retry = createAction(`${name}/retry`);
  const empty: TableState<Item> = {records: {}};

  function reducer(state = empty, action: UnknownAction): TableState<Item> {
    if (put.match(action) && action.payload.length > 0) {
      const added = Object.fromEntries(action.payload.map(item => [item.id, item]));
      return {records: {...state.records, ...added}};
    }
    if (remove.match(action) && action.payload.some(id => id in state.records)) {
      const records = {...state.records};
      for (const id of action.payload) delete records[id];
      return {records};
    }
    if (retry.match(action)) return {records: {...state.records}};
    return restore.match(action) ? {records: action.payload} : state;
  }
  return {name, put, remove, restore, retry, reducer};
}

export const vehicles = createTable<Vehicle>('vehicles');
export const configurations = createTable<Configuration>('configurations');
export const drafts = createTable<Draft>('drafts');
export const sweeps = createTable<SweepSetting>('sweeps');
export const settings = createTable<StoredSettings>('settings');
