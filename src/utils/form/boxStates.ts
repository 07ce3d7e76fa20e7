// What a calculator's form shows of each box, beyond its value and its remarks.
import type {Calculator, Either, Section} from '../../types/calculator';
import type {Field, Inputs, InputValue, Offer, VehicleType} from '../../types/field';
import type {BoxState, FieldState, Worksheet} from '../../types/form';
import {numberFields} from '../engine/form';
import {counted} from '../units/counted';
import type {Reader} from '../units/messages';
import type {Answer} from './answer';
import {fieldStates, remarksOn} from './fieldState';
import {signed, valueText} from './valueText';

interface Ways {
  /** Every field that a way may be, shown or not. */
  readonly fields: readonly Field[];
  readonly inputs: Inputs;
  /** What the ways that are not chosen would read. */
  readonly others: Readonly<Record<string, number | undefined>>;
  readonly unitOf: Reader['unitOf'];
}

/** The boxes of an either-of. The one that its key means by default is named after the key alone. */
export function eitherState(
  {field, value}: FieldState,
  either: Either,
  {fields, inputs, others, unitOf}: Ways,
) {
  const usual = fields.find(({key}) => key === either.by)?.default;
  const ways = either.ways.flatMap(way => {
    const own = numberFields(way.key === field.key ? [field] : fields).find(
      it => it.key === way.key,
    );
    if (!own) return [];
    const isChosen = way.value === (inputs[either.by] ?? usual);
    const sharesKey = either.ways.some(other => other !== way && other.key === way.key);
    const {label, hint, across} = way;
    return {
      name: sharesKey && way.value !== usual ? `${way.key}-${way.value}` : way.key,
      field: {...own, label, hint, across},
      unit: unitOf(own),
      value: isChosen ? value : (others[way.value] ?? ''),
      isChosen,
      way: {[either.by]: way.value},
    };
  });
  return {label: either.label, ways};
}

/** The either-of that a box belongs to. Its choice may be hidden only while the box is empty. */
function eitherOf({calculator, fields}: Worksheet, field: Field) {
  return calculator.either.find(
    ({by, ways}) =>
      ways.some(({key}) => key === field.key) &&
      (field.default === '' || fields.some(({key}) => key === by)),
  );
}

/** Says what a box follows, or what it would if it were handed back. */
function leadState(sheet: Worksheet, field: Field, reader: Reader): Partial<FieldState> {
  const {key} = field;
  const [lead, share] = [sheet.leads[key], sheet.shares[key]];
  if (share) {
    const whole = sheet.fields.find(other => other.key === share.of);
    return {following: `Follows “${whole?.label}”`};
  }
  if (!lead || field.kind === 'choice') return {};
  const {source, isLost} = lead;
  if (key in sheet.entries.inputs) {
    const name = source ? `“${source.name}”` : 'The vehicle';
    return isLost ? {} : {overrides: `${name} has ${valueText(field, lead.value, reader)}`};
  }
  if (!source) return {following: 'From the vehicle'};
  return {
    following: isLost
      ? `The last value from “${source.name}”, which is deleted or has no answer`
      : `From “${source.name}”`,
  };
}

/** A choice without the options that cannot fit the vehicle, unless one is already chosen. */
function fitted(state: FieldState, vehicleType: VehicleType): FieldState {
  const {field, value} = state;
  if (field.kind !== 'choice') return state;
  const options = field.options.filter(
    option => option.value === value || (option.fits?.includes(vehicleType) ?? true),
  );
  return options.length < field.options.length ? {...state, field: {...field, options}} : state;
}

/** Turns a box's number into its field's, and the other way round. */
export function converted(
  {field, isInverse}: Pick<BoxState, 'field' | 'isInverse'>,
  value: InputValue,
) {
  return isInverse && typeof value === 'number' && value !== 0 ? 1 / value : signed(field, value);
}

export const inverseName = (key: string) => `${key}-inverse`;

/** A field's boxes. Only the ratio is stored, so the caller says whether its inverse was typed. */
export function boxesOf(state: FieldState, isInverted = false): readonly BoxState[] {
  const {field, value, unit, either} = state;
  if (field.kind !== 'number') return [];
  if (either) return either.ways;
  const plain = {name: field.key, field, value: signed(field, value), unit, isChosen: !isInverted};
  if (!field.reciprocal) return [plain];
  const [plainLabel, inverseLabel] = field.reciprocal;
  const inverse = {
    name: inverseName(field.key),
    field: {
      ...field,
      label: inverseLabel,
      usual: [1 / field.usual[1], 1 / field.usual[0]] as const,
    },
    value: converted({field, isInverse: true}, value),
    unit,
    isChosen: isInverted,
    isInverse: true,
  };
  return [{...plain, field: {...field, label: plainLabel}}, inverse].map(box =>
    box.isChosen || (typeof value === 'number' && value !== 0) ? box : {...box, value: ''},
  );
}

/** The names of each field's boxes, led by the one that holds the user's number, if one does. */
export const focusOrder = (states: readonly FieldState[]) =>
  states.map(state => {
    const isOwn = state.origin !== 'example' && state.value !== '';
    const boxes = boxesOf(state);
    return [...boxes.filter(({isChosen}) => isOwn && isChosen), ...boxes].map(({name}) => name);
  });

interface Showing {
  /** It follows every keystroke, and the answer follows once typing pauses. */
  readonly sheet: Worksheet;
  readonly answer: Answer;
  /** Notes stay as they were in this one while a number is half typed. */
  readonly held?: Answer;
  readonly isSaved: boolean;
  readonly canTake: (offer: Offer) => boolean;
}

/** Everything that the form shows of these fields. */
export function boxStates(
  fields: readonly Field[],
  showing: Showing,
  reader: Reader,
): FieldState[] {
  const {sheet, answer, held, isSaved, canTake} = showing;
  const {calculator, vehicleType, inputs} = sheet;
  // A Quick calc starts on a car, which may only mean that nobody chose.
  const isTypeSure = isSaved || vehicleType === 'motorcycle' || vehicleType === 'boat';
  return fieldStates({fields, values: sheet.values}, answer, reader).map(plain => {
    const {field} = plain;
    const {note, fixes} = held ? remarksOn(field, held, reader) : plain;
    const either = eitherOf(sheet, field);
    const ways = {fields: calculator.fields, inputs, unitOf: reader.unitOf};
    const state = {
      ...plain,
      ...leadState(sheet, field, reader),
      note,
      fixes,
      origin: sheet.origins[field.key],
      canTake: field.kind === 'number' && field.accepts !== undefined && canTake(field.accepts),
      either: either && eitherState(plain, either, {...ways, others: answer.ways(either.by)}),
    };
    return isTypeSure ? fitted(state, vehicleType) : state;
  });
}

/** The box that holds a field's number, or that of the way which is drawn as this result. */
export function boxNameOf({either}: Calculator, states: readonly FieldState[], key: string) {
  const drawn = either.flatMap(({ways}) => ways).find(({drawnAs}) => drawnAs === key);
  const boxes = states.flatMap(state => boxesOf(state));
  return boxes.find(({field, isChosen, way = {}}) =>
    drawn ? Object.values(way).includes(drawn.value) : field.key === key && isChosen,
  )?.name;
}

/** What a closed section holds that needs the user. */
export function sectionMark(
  {origins}: Worksheet,
  {fields}: Section,
  answer: Answer,
  reader: Reader,
) {
  const remarks = fields.map(field => remarksOn(field, answer, reader));
  if (remarks.some(({error}) => error)) return {mark: 'Error', hasError: true};
  if (remarks.some(({note}) => note)) return {mark: 'Note'};
  const examples = fields.filter(({key}) => origins[key] === 'example').length;
  return {mark: examples > 0 ? counted(examples, 'example') : undefined};
}
