// Random edits of a form: all that its screen can ask of the reducer.
import fc from 'fast-check';
import {choicesOf, formOf} from './forms';
import {between} from './support';

const among = (items, pick) => items[pick % items.length];
const numbersOf = ({sheet}) => sheet.boxes.filter(({kind}) => kind === 'number');

function valueFor({key, usual, whole}, {values}, factor) {
  const value = (typeof values[key] === 'number' && values[key]) || (3 * usual[0] + usual[1]) / 4;
  return whole ? Math.max(1, Math.round(value * factor)) : value * factor;
}

function typing(form, {pick, factor}) {
  const field = among(numbersOf(form), pick);
  return {type: 'type', key: field.key, value: valueFor(field, form, factor)};
}

const rowsOf = ({sheet}) => sheet.sections.flatMap(({list}) => list?.indexes ?? []);

/** Each gives an action for a form, or nothing where the form offers none of its kind. */
const MAKERS = {
  type: typing,
  mistype: (form, step) => ({...typing(form, step), value: among(['', '5/'], step.other)}),
  typeAnotherWay(form, {pick, other, factor}) {
    const either = among(form.sheet.calculator.either, pick);
    const shown = numbersOf(form).find(({key}) => either?.ways.some(way => way.key === key));
    if (!shown) return undefined;
    const {key, value} = among(either.ways, other);
    return {type: 'type', key, value: valueFor(shown, form, factor), way: {[either.by]: value}};
  },
  choose: (form, {pick}) =>
    among(
      choicesOf(form).filter(({key}) => key in form.origins && !key.includes('.')),
      pick,
    ),
  accept: (form, {pick}) => ({type: 'accept', key: among(numbersOf(form), pick).key}),
  open: ({sheet}, {pick}) => ({type: 'open', section: among(sheet.sections, pick).id}),
  clear({sheet}, {pick}) {
    const section = among(sheet.sections.slice(1), pick);
    return section && {type: 'clear', section: section.id};
  },
  correct({notes}, {pick}) {
    const note = among(
      notes.filter(({fix}) => fix),
      pick,
    );
    return note && {type: 'correct', key: note.key, sets: note.fix.sets};
  },
  take(form, {pick, other, factor}) {
    const field = among(
      numbersOf(form).filter(({accepts}) => accepts),
      pick,
    );
    const loan = field && {name: 'A Quick calc', value: valueFor(field, form, factor)};
    return field && {type: 'take', key: field.key, loan: {...loan, isExample: other % 2 === 0}};
  },
  addRow({sheet}, {pick}) {
    const section = among(
      sheet.sections.filter(({list}) => list),
      pick,
    );
    return section && {type: 'addRow', section: section.id};
  },
  removeRow: (form, {pick}) =>
    rowsOf(form).length > 1 && {type: 'removeRow', index: among(rowsOf(form), pick)},
  markRow: (form, {pick, other}) =>
    rowsOf(form).length > 1 && {
      type: 'markRow',
      index: among(rowsOf(form).slice(1), pick),
      value: among(['main', 'overload', 'pulled'], other),
    },
  refillRows: form => rowsOf(form).length > 0 && {type: 'refillRows'},
};

const KINDS = [...Object.keys(MAKERS), 'type', 'type', 'choose', 'choose', 'choose', 'open'];

const anyStep = kinds =>
  fc.noBias(
    fc.record({
      kind: fc.constantFrom(...kinds),
      pick: fc.nat(),
      other: fc.nat(),
      factor: between(0.85, 1.15),
    }),
  );

const anyStart = fc.record({
  system: fc.constantFrom('metric', 'english'),
  vehicleType: fc.constantFrom('car', 'truck', 'motorcycle', 'boat'),
});

/** Sittings at a new form, each as a list of `{before, action, after}`. */
export const anySitting = (calculator, kinds = KINDS) =>
  fc
    .tuple(anyStart, fc.array(anyStep(kinds), {minLength: 1, maxLength: 16, size: 'max'}))
    .map(([start, steps]) => {
      let form = formOf(calculator, start);
      const edits = steps.flatMap(step => {
        const action = MAKERS[step.kind](form, step);
        if (!action) return [];
        const before = form;
        form = form.after(action);
        return {before, action, after: form};
      });
      const story = JSON.stringify([start, ...edits.map(({action}) => action)]);
      return {edits, form, [fc.toStringMethod]: () => story};
    });
