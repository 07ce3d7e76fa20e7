import {isUsual} from '../units/usual';
import {USUAL} from './commonFields';

const STEP_MM = 5;

/** Scales the lengths of an example that was laid out for one track, so that it fits the vehicle's. */
export function fitToTrack(exampleMm: number, given: number | string) {
  const scale = typeof given === 'number' && isUsual(USUAL.trackMm, given) ? given / exampleMm : 1;
  return (lengthMm: number) => STEP_MM * Math.round((scale * lengthMm) / STEP_MM);
}
