import {v4} from 'uuid';

// Hermes has no `crypto`. Ids need only be unique on this device, never secret.
const rng = () => Uint8Array.from({length: 16}, () => Math.floor(Math.random() * 256));

export const newId = (): string => v4({rng});
