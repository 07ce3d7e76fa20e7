// The laws of editing, held through random sittings at every calculator.
import fc from 'fast-check';
import {CALCULATORS} from '../calculators';
import {solvableBy, solve} from '../solve/solve';
import {anySitting} from '../testing/edits';
import {between, holds, near} from '../testing/support';
import {examplesBehind} from './reliance';

const isCell = key => key.includes('.');
const boxOf = ({sheet}, key) => sheet.boxes.find(box => box.key === key);
const numbersOf = ({sheet}) => sheet.boxes.filter(({kind}) => kind === 'number');
const ROW_EDITS = ['addRow', 'removeRow', 'markRow', 'refillRows'];

/** Whether the user could tell from the control that it would change this box. */
function isNamed(key, {before, action}) {
  const {calculator, sections, vehicleType} = before.sheet;
  const section = sections.find(({id}) => id === action.section);
  switch (action.type) {
    case 'choose':
      return (
        key === action.key ||
        (key in calculator.implied({[action.key]: action.value}, before.values, vehicleType) &&
          !(key in before.entries.inputs))
      );
    case 'correct':
      return key in action.sets || ('method' in action.sets && isCell(key));
    case 'take':
      return key === action.key || !!boxOf(before, action.key).includes?.includes(key);
    case 'clear':
      return section.keys.includes(key) || (!!section.list && isCell(key));
    case 'markRow':
      return key === `leaves.${action.index}.stage`;
    case 'type':
      return key === action.key;
    default:
      return ROW_EDITS.includes(action.type) && isCell(key);
  }
}

describe.each(CALCULATORS)('$id', calculator => {
  const eachEdit = check => holds(anySitting(calculator), ({edits}) => edits.forEach(check), 25);
  const eachForm = (check, runs = 25) =>
    holds(anySitting(calculator), ({form}) => check(form), runs);

  test('nothing on screen moves by itself', () => {
    eachEdit(edit => {
      const {before, after} = edit;
      const moved = before.sheet.boxes.filter(
        ({key, optional}) =>
          key in after.origins &&
          after.values[key] !== before.values[key] &&
          !isNamed(key, edit) &&
          !(key in after.sheet.shares) &&
          // An empty box that has become necessary appears anew, as does one that no longer is.
          !(before.origins[key] !== 'typed' && !optional !== !boxOf(after, key).optional),
      );
      expect(moved.map(({key}) => key)).toEqual([]);
    });
  });

  test('each box appears with an example, which is forgotten with it', () => {
    eachEdit(({after}) => {
      expect(Object.keys(after.entries.examples).sort()).toEqual(Object.keys(after.origins).sort());
    });
  });

  test('a form of examples alone has no note or error', () => {
    holds(
      anySitting(calculator, ['choose', 'choose', 'open', 'clear', 'addRow']),
      ({form: {notes, issues, values, status}}) => {
        // A choice may be refused itself, or ask for a box that is still empty.
        const broken = issues.filter(({key}) => typeof values[key] === 'number');
        expect({notes, broken}).toEqual({notes: [], broken: []});
        expect(status).not.toBe('cannotAssemble');
      },
      25,
    );
  });

  test('a typed number is never lost, and is the user’s just while it means what it meant', () => {
    holds(
      anySitting(calculator, ['type', 'type', 'choose', 'choose', 'open']),
      ({edits}) => {
        const typed = {};
        for (const {before, action, after} of edits) {
          const {type, key, value} = action;
          // Each method of a leaf spring has its own count.
          if (type === 'type' && key !== 'leaves') {
            typed[key] = {value, meaning: boxOf(before, key).meaning};
          }
          for (const box of numbersOf(after).filter(it => it.key in typed)) {
            // A plain "Track" suits whichever end it turns out to be at.
            typed[box.key].meaning ??= box.meaning;
            const origin = box.meaning === typed[box.key].meaning ? 'typed' : 'example';
            expect([box.key, after.values[box.key], after.origins[box.key]]).toEqual([
              box.key,
              typed[box.key].value,
              origin,
            ]);
          }
        }
      },
      25,
    );
  });

  test('what is in an answer is on screen', () => {
    eachForm(({sheet, fields, inputs, origins}) => {
      const shown = Object.fromEntries(fields.map(({key}) => [key, inputs[key]]));
      const count = calculator.rowSet?.countKey;
      expect(calculator.evaluate({...shown, [count]: inputs[count]})).toEqual(
        calculator.evaluate(inputs),
      );
      const boxless = fields.filter(({key, kind}) => kind === 'number' && !(key in origins));
      expect(boxless.filter(({key}) => key !== count)).toEqual([]);
      expect(new Set(sheet.boxes).size).toBe(sheet.boxes.length);
    });
  });

  test('opening a question changes no result that was there', () => {
    eachForm(form => {
      for (const {id} of form.sheet.sections) {
        const {status, results} = form.open(id);
        if (status === 'ok') expect(results).toMatchObject(form.results);
      }
    }, 12);
  });

  test('a result rests on an example only if typing over that example changes it', () => {
    eachForm(form => {
      for (const key of form.exampleKeys.filter(() => form.status === 'ok')) {
        const [now, {whole}] = [form.values[key], boxOf(form, key)];
        const step = whole ? Math.max(1, Math.round(now / 10)) : Math.abs(now) / 10 || 10;
        const others = [now + step, now - step].map(value => form.type({[key]: value}));
        for (const [result, value] of Object.entries(form.results)) {
          const stays = ({status, raw}) =>
            status === 'ok' &&
            (raw[result] === value ||
              Math.abs(raw[result] - value) <= 1e-7 * Math.max(1, Math.abs(value)));
          expect([result, key, examplesBehind(form.sheet, [result]).includes(key)]).toEqual([
            result,
            key,
            !others.every(stays),
          ]);
        }
      }
    }, 6);
  });

  test('Undo takes back the last thing done, and leaves at the next other edit', () => {
    eachEdit(({before, action, after}) => {
      if (after.entries === before.entries) return;
      if (['type', 'choose', 'accept', 'open'].includes(action.type)) {
        expect(after.undo).toEqual([]);
      } else {
        expect(after.undo.at(-1).message).toMatch(/“.+”|Leaf|Lengths/);
        expect(after.after({type: 'undo'}).entries).toEqual(before.entries);
      }
    });
  });

  test('Apply gives the result that Solve promised', () => {
    let applied = 0;
    holds(
      fc.tuple(anySitting(calculator), fc.nat(), fc.nat(), between(0.9, 1.1)),
      ([{form}, pickResult, pickField, factor]) => {
        const results = form.listed.filter(({key}) => Number.isFinite(form.results[key]));
        if (form.status !== 'ok') return;
        const result = results[pickResult % results.length];
        const fields = solvableBy(form.sheet, result);
        const goal = {result: result.key, target: factor * form.results[result.key]};
        for (const field of [0, 1, 2].map(next => fields[(pickField + next) % fields.length])) {
          const {status, value, reached} = solve(form.sheet, field, goal);
          if (status !== 'solved') continue;
          const after = form.after({type: 'apply', key: field.key, value, result: result.key});
          expect([field.key, after.results[result.key]]).toEqual([field.key, near(reached, 1e-6)]);
          applied++;
        }
      },
      25,
    );
    expect(applied).toBeGreaterThan(3);
  });
});
