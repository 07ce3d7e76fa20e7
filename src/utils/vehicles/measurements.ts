// The vehicle editor's form.
import type {Either, Form} from '../../types/calculator';
import type {Inputs, Issue, VehicleType} from '../../types/field';
import type {Vehicle} from '../../types/records';
import {USUAL} from '../calculators/commonFields';
import {choice, mass, optional, percent, size} from '../engine/fields';
import {fieldIssue, fieldIssues, resolveForm, toFields} from '../engine/form';
import {eitherState} from '../form/boxStates';
import {fieldStates} from '../form/fieldState';
import {valueText} from '../form/valueText';
import type {Reader} from '../units/messages';

const totalMass = optional(mass('Total mass', '', USUAL.massKg));
const cgHeight = optional(size('Center of gravity height', '', USUAL.cgHeightMm));

const ROAD = toFields({
  wheelbaseMm: optional(size('Wheelbase', '', USUAL.wheelbaseMm)),
  trackFrontMm: optional(size('Front track', '', USUAL.trackMm)),
  trackRearMm: optional(size('Rear track', '', USUAL.trackMm)),
  massKg: totalMass,
  frontWeightPct: optional(percent('Weight on the front', '', [20, 80])),
  cgHeightMm: cgHeight,
});

/** A trailer's front is its hitch. Its tongue's weight is typed here, and stored as the percent. */
const TRAILER = toFields({
  axles: choice('Axles', [
    {value: 1, label: 'Single'},
    {value: 2, label: 'Tandem'},
    {value: 3, label: 'Triple'},
  ]),
  wheelbaseMm: optional(
    size('Hitch to axle', '', USUAL.wheelbaseMm, {
      hint: 'From the ball to the middle of its axles',
    }),
  ),
  trackRearMm: optional(size('Track', '', USUAL.trackMm)),
  trackFrontMm: optional(
    size('Front track', '', USUAL.trackMm, {hint: 'Only for a steered front axle'}),
  ),
  massKg: {...totalMass, hint: 'With its boat, fuel and gear, and with the tongue’s weight'},
  tongueBy: choice('Tongue', [
    {value: 'percent', label: 'Percent'},
    {value: 'weight', label: 'Weight'},
  ]),
  tongueKg: optional(mass('Tongue weight', '', [5, 2500])),
  frontWeightPct: optional(percent('Weight on the tongue', '', [3, 25])),
  cgHeightMm: cgHeight,
});

const TONGUE: Either = {
  label: 'On the tongue',
  by: 'tongueBy',
  ways: [
    {value: 'weight', key: 'tongueKg', label: 'Tongue weight'},
    {
      value: 'percent',
      key: 'frontWeightPct',
      label: 'Share of the total',
      hint: 'About 10 % is usual',
    },
  ],
};

export function measurementForm(type: VehicleType, inputs: Inputs): Form {
  const hidden = {
    car: [],
    truck: [],
    motorcycle: ['trackFrontMm', 'trackRearMm'],
    boat: [
      'tongueBy',
      inputs.tongueBy === 'weight' ? 'frontWeightPct' : 'tongueKg',
      // It is not asked for, but one that a trailer already has may be in use.
      inputs.trackFrontMm === undefined && 'trackFrontMm',
    ],
  }[type];
  const fields = (type === 'boat' ? TRAILER : ROAD).filter(
    field => !hidden.some(key => key === field.key),
  );
  return resolveForm(fields, inputs);
}

/** The tongue each way, as far as the total mass allows. */
function tongueOf({tongueBy, tongueKg, frontWeightPct, massKg}: Inputs) {
  if (typeof massKg !== 'number' || massKg <= 0) return {};
  const typed = tongueBy === 'weight' ? tongueKg : frontWeightPct;
  if (typeof typed !== 'number') return {};
  return tongueBy === 'weight'
    ? {weight: typed, percent: (100 * typed) / massKg}
    : {weight: (typed * massKg) / 100, percent: typed};
}

export function measurementIssues(form: Form): Issue[] {
  const issues = fieldIssues(form);
  const {tongueKg, massKg} = form.values;
  if (issues.length > 0 || typeof tongueKg !== 'number') return issues;
  if (typeof massKg !== 'number') {
    return [{key: 'massKg', message: 'Enter this too, or leave the tongue empty', limits: []}];
  }
  const message = 'Must be less than the total mass, {0}';
  return tongueKg < massKg ? [] : [{key: 'tongueKg', message, limits: [massKg]}];
}

/** The editor's boxes. Errors follow `settled`, which lags behind typing. */
export function editorStates(type: VehicleType, live: Inputs, settled: Inputs, reader: Reader) {
  const judged = measurementForm(type, settled);
  const ways = {fields: TRAILER, inputs: live, others: tongueOf(live), unitOf: reader.unitOf};
  const isTongue = (key: string) => type === 'boat' && TONGUE.ways.some(way => way.key === key);
  return fieldStates(
    measurementForm(type, live),
    {...judged, issues: measurementIssues(judged)},
    reader,
  ).map(state =>
    isTongue(state.field.key) ? {...state, either: eitherState(state, TONGUE, ways)} : state,
  );
}

/** What the editor starts on. */
export const measurementsOf = (vehicle: Vehicle): Inputs =>
  Object.fromEntries(
    Object.entries(vehicle).filter(
      ([key, value]) => value !== undefined && [...ROAD, ...TRAILER].some(it => it.key === key),
    ),
  );

/** What an editor's form changes. A measurement that was emptied, or is hidden and invalid, goes. */
export function vehicleChanges(
  original: Vehicle,
  edited: Pick<Vehicle, 'name' | 'type'>,
  typed: Inputs,
): Partial<Vehicle> {
  const before: Inputs = {...original};
  const isWeighed = edited.type === 'boat' && typed.tongueBy === 'weight';
  const inputs = isWeighed ? {...typed, frontWeightPct: tongueOf(typed).percent} : typed;
  const valid = ROAD.map(field => {
    const value = inputs[field.key];
    return [field.key, value === '' || fieldIssue(field, value) ? undefined : value] as const;
  });
  return Object.fromEntries(
    [...Object.entries({...edited, axles: typed.axles}), ...valid].filter(
      ([key, value]) => value !== before[key],
    ),
  );
}

/** Each measurement that the vehicle has, for its page and its Share. */
export function measurementLines(vehicle: Vehicle, reader: Reader) {
  const {fields, values} = measurementForm(vehicle.type, measurementsOf(vehicle));
  return fields
    .filter(({key}) => values[key] !== '')
    .map(field => ({label: field.label, text: valueText(field, values[field.key], reader)}));
}
