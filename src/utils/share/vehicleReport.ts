import type {Garage} from '../../types/form';
import type {Configuration} from '../../types/records';
import type {Reader} from '../units/messages';
import {measurementLines} from '../vehicles/measurements';
import {savedSheet} from '../vehicles/taking';
import {typeLabel} from '../vehicles/vehicle';
import {listed, setupLines} from './report';

/** A vehicle's page as plain text. `readerOf` takes a calculator's id, or "vehicle". */
export function vehicleText(
  garage: Garage,
  configurations: readonly Configuration[],
  readerOf: (scope: string) => Reader,
): string {
  const {vehicle} = garage;
  const measurements = measurementLines(vehicle, readerOf('vehicle'));
  return listed(`${vehicle.name} · ${typeLabel(vehicle.type)}`, [
    ['Measurements', ...measurements.map(({label, text}) => `${label}: ${text}`)],
    ...configurations.map(saved => {
      const sheet = savedSheet(garage, saved);
      const title = [...new Set([saved.name, sheet.calculator.title])].join(' · ');
      return [title, ...setupLines(sheet, readerOf(saved.calculator))];
    }),
  ]);
}
