import type {Settings} from './records';
import type {UnitSystem} from './units';

/** Any method may throw. `set` may also fail silently, so callers read back. */
export interface KeyValueStorage {
  get(key: string): string | undefined;
  set(key: string, text: string): void;
  delete(key: string): void;
  keys(): Promise<readonly string[]>;
}

export interface Locale {
  readonly unitSystem: UnitSystem;
  readonly decimalSeparator: string;
}

/** Hands a PNG to the user. A cancel resolves; a failure rejects. */
export type SharePng = (png: {dataUri: string; name: string}) => Promise<void>;

/** Hands text to the user, and says how. A cancel resolves; a failure rejects. */
export type ShareText = (text: string) => Promise<'shared' | 'copied'>;

/** Gives the app's theme to what the system draws around it: its bars, sheets and scrollbars. */
export type SetSystemTheme = (theme: Settings['theme']) => void;
