// Values resolve as: defaults, examples, fallbacks, the vehicle's, a source's, and the user's own.
import type {Section} from '../../types/calculator';
import type {End, Field, InputValue, VehicleValue} from '../../types/field';
import type {Lead, Origin, Surroundings, Worksheet} from '../../types/form';
import type {Entries} from '../../types/records';
import {vehicleValues} from '../vehicles/vehicle';
import {endOf, otherEnd} from './entries';

type Values = Record<string, InputValue | undefined>;

/** The end that a box is about, in a form that is about this one. */
export function endOfBox(field: Field, end: End | undefined): End | undefined {
  const own = field.kind === 'number' ? field.end : undefined;
  return own === 'other' ? end && otherEnd(end) : (own ?? end);
}

/** The vehicle's name for what a field follows. */
export function followedName(field: Field, formEnd: End | undefined): VehicleValue | undefined {
  if (field.follows !== 'track') return field.follows;
  const end = endOfBox(field, formEnd);
  return end && (end === 'front' ? 'trackFrontMm' : 'trackRearMm');
}

export const isStandard = (field: Field, value: InputValue | undefined) =>
  field.kind === 'choice' || value === '' || (field.standard === true && value === field.default);

/** What each box follows, and the last value of those whose vehicle has lost it. */
function leadsOf({calculator, vehicle, fallbacks, follow}: Surroundings, entries: Entries) {
  const end = endOf(calculator, entries);
  const known = vehicle ? vehicleValues(vehicle) : {};
  const leads: Record<string, Lead> = {};
  const kept: Values = {};
  for (const field of calculator.fields) {
    const name = followedName(field, end);
    const [value, last] = name ? [known[name], fallbacks?.[name]] : [];
    if (value !== undefined) leads[field.key] = {value};
    else if (last !== undefined) kept[field.key] = last;
  }
  for (const [key, last] of Object.entries(entries.sources ?? {})) {
    const source = follow?.(last);
    leads[key] = {value: (source ?? last).value, source: source ?? last, isLost: !source};
  }
  return {leads, kept};
}

function questionOf(sections: readonly [Section, ...Section[]], asked: string | undefined) {
  const questions = sections.filter(({readout}) => readout.length > 0).reverse();
  const isIt = ({id, isAnswered}: Section) => (asked === undefined ? isAnswered : id === asked);
  return questions.find(isIt) ?? sections[0];
}

export function worksheetOf(surroundings: Surroundings, entries: Entries): Worksheet {
  const {calculator, vehicle} = surroundings;
  const vehicleType = vehicle?.type ?? entries.vehicleType ?? 'car';
  const {leads, kept} = leadsOf(surroundings, entries);
  const given: Values = {...kept};
  for (const [key, {value}] of Object.entries(leads)) given[key] = value;
  Object.assign(given, entries.inputs);

  const inputs: Values = {...entries.examples, ...given};
  const shares = Object.entries(entries.shares ?? {}).filter(([key]) => !(key in given));
  for (const [key, {of, share}] of shares) {
    const whole = inputs[of];
    if (typeof whole === 'number' && whole > 0) inputs[key] = share * whole;
  }

  const form = calculator.form(inputs, vehicleType);
  function originOf(field: Field): Origin {
    const {key} = field;
    const isPlain = isStandard(field, form.values[key]);
    if (!(key in given)) return isPlain ? 'standard' : 'example';
    const isOwn = key in entries.inputs;
    const meant = entries.meanings?.[key];
    const hasMoved = field.kind === 'number' && meant !== undefined && meant !== field.meaning;
    const isGuess = isOwn ? entries.marks?.[key] === 'example' : leads[key]?.source?.isExample;
    if ((hasMoved || isGuess) && !isPlain) return 'example';
    return isOwn || key in kept ? 'typed' : 'followed';
  }

  const sections = calculator.sections(form, vehicleType);
  const boxes = sections.flatMap(({fields}) => fields);
  return {
    ...form,
    calculator,
    entries,
    vehicleType,
    inputs,
    known: given,
    sections,
    boxes,
    origins: Object.fromEntries(boxes.map(field => [field.key, originOf(field)])),
    leads,
    shares: Object.fromEntries(shares),
    question: questionOf(sections, entries.question),
    end: endOf(calculator, entries),
  };
}

export const exampleKeysOf = ({origins}: Worksheet) =>
  Object.keys(origins).filter(key => origins[key] === 'example');

/** Some box holds a number, or text for one, that is the user's or their vehicle's. */
export const hasOwnNumber = ({boxes, origins, values}: Worksheet) =>
  boxes.some(
    ({key, kind}) =>
      kind === 'number' &&
      values[key] !== '' &&
      (origins[key] === 'typed' || origins[key] === 'followed'),
  );
