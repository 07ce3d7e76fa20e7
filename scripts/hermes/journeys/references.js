// Every reference case, against the bundle's own modules.
import {check, equal, near, ok} from '../check';
import {shipped} from '../phone/runtime';

function agrees(evaluation, {status, results = {}, blames, tolerance = 1e-5, absolute = 1e-4}) {
  equal(evaluation.status, status);
  if (blames)
    ok(
      evaluation.issues.some(({key}) => key === blames),
      `${blames} is not blamed`,
    );
  for (const [key, expected] of Object.entries(results)) {
    const actual = evaluation.results[key];
    if (typeof expected !== 'number') equal(actual, expected ?? undefined, key);
    else near(actual, expected, tolerance * Math.abs(expected) + absolute, key);
  }
}

export function references() {
  const {evaluate} = shipped('src/utils/calculators/index.ts');
  const {readTypedNumber} = shipped('src/utils/typedNumber/index.ts');
  const {displayUnit} = shipped('src/utils/units/units.ts');

  for (const example of SETUP.cases) {
    const {calculator, name, inputs} = example;
    check(`${calculator}: ${name}`, () => agrees(evaluate(calculator, inputs), example));
  }

  for (const {calculator, part, inputs, theirs, errorPct} of SETUP.parts) {
    check(`${calculator}: ${part}`, () => {
      const ours = evaluate(calculator, inputs).results[theirs.key];
      near(100 * (ours / theirs.value - 1), errorPct, 0.05);
    });
  }

  for (const {text, quantity, fieldUnit, decimalSeparator, base, outcome} of SETUP.typed) {
    check(`"${text}" in ${fieldUnit} with "${decimalSeparator}"`, () => {
      const unit = displayUnit(quantity, 'metric', fieldUnit);
      const reading = readTypedNumber(text, {quantity, unit, decimalSeparator});
      equal(reading.outcome, outcome ?? 'number');
      if (!outcome) near(reading.base, base, 1e-6 * Math.abs(base));
    });
  }
}
