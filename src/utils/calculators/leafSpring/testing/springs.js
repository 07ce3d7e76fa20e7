// A half-ton pickup's rear spring, and its mounts. Model-written.
import {packOf} from '../../../testing/support';

export const PICKUP = [1320, 1120, 880, 640, 380].map(length => [length, 7.4]);
export const OVERLOAD = [700, 15.9, 'overload'];

export const pickup = (extraRows, rest) =>
  packOf([...PICKUP, ...extraRows], {widthMm: 63.5, ...rest});

export const shackle = (hangerSpanMm, hangerRiseMm, shackleLengthMm) => ({
  mount: 'shackle',
  shackleType: hangerRiseMm < 0 ? 'tension' : 'compression',
  hangerSpanMm,
  hangerRiseMm,
  shackleLengthMm,
});
