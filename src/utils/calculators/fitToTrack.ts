import {USUAL} from './commonFields';

const STEP_MM = 5;

/** Scales the lengths of an example that was laid out for one track, so that it fits the vehicle's. */
export function fitToTrack(exampleMm: number, given: number | string) {
  const [least, most] = USUAL.trackMm;
  const isUsual = typeof given === 'number' && given >= least && given <= most;
  const scale = isUsual ? given / exampleMm : 1;
  return (lengthMm: number) => STEP_MM * Math.round((scale * lengthMm) / STEP_MM);
}
