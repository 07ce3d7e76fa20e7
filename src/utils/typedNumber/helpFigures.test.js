import {readTypedNumber} from '.';
import {CALCULATORS} from '../calculators';
import {allFields} from '../engine/sweep';
import {near} from '../testing/support';
import {localizeFigures} from '../units/grouping';
import {QUANTITIES} from '../units/units';

/** A figure as a thumb would select it, in any notation, and the unit that ends its range. */
const FIGURE =
  /(−?\d+(?:[.,\u00a0]\d+)*(?: million)?)(?=(?:(?:–| to )−?[\d.,\u00a0]+)? ?([^\s,;)]*))/g;

const figuresOf = text =>
  [...text.matchAll(FIGURE)].map(([, digits, unit]) => ({digits, symbol: unit.replace(/\.$/, '')}));

const inEnglish = digits =>
  Number(digits.replace('−', '-').replaceAll(',', '').replace(' million', 'e6'));

describe.each(['.', ','])('where the decimal separator is "%s"', decimalSeparator => {
  test.each(CALCULATORS)('every figure in the help of $id reads rightly in its box', calculator => {
    for (const {key, topic = key, quantity = 'number', usual} of [
      ...allFields(calculator),
      ...calculator.results,
    ]) {
      const english = Object.values(calculator.help[key] ?? calculator.help[topic]).join(' ');
      const shown = figuresOf(localizeFigures(english, {decimalSeparator}));
      figuresOf(english).forEach(({digits, symbol}, index) => {
        const {offered} = QUANTITIES[quantity];
        const named = offered.find(unit => unit.symbol === symbol);
        const copied = shown[index].digits;
        const reads = (text, unit) =>
          readTypedNumber(text, {quantity, unit, usual, decimalSeparator}).base;
        const unit = named ?? offered[0];
        const base = near(inEnglish(digits) * unit.factor);
        // A large figure in a unit of another kind belongs in another box.
        if (!named && inEnglish(digits) >= 1e4) return;
        expect([topic, copied, reads(copied, unit)]).toEqual([topic, copied, base]);
        for (const other of named ? offered : []) {
          expect([topic, copied, reads(`${copied} ${symbol}`, other)]).toEqual([
            topic,
            copied,
            base,
          ]);
        }
      });
    }
  });
});
