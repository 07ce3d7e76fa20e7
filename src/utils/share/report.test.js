import {formOf, formWith, readerIn} from '../testing/forms';
import {reportText, setupLines} from './report';

const textOf = form => reportText('Title', form, readerIn());

test('a report has the inputs and results in the user’s units, with examples marked', () => {
  const form = formOf('coilSpring', {system: 'english'})
    .choose({diameterAt: 'inside'})
    .type({wireDiameterMm: 12.7, coilDiameterMm: 63.5});
  // 11,501,482 × 0.5⁴ ÷ (8 × 3³ × 8) = 416.0
  expect(reportText('Rear coils', form, readerIn('english', 1))).toBe(`Rear coils

Inputs
Wire diameter: 0.5 in
Inside diameter: 2.5 in
Active coils: 8 (example, not measured)
Shear modulus: 11,500,000 psi
Dead end coils: 2

Results, which rest on examples
Spring rate: 416.0 lb/in
Outside diameter: 3.5 in
Mean diameter: 3.0 in
Inside diameter: 2.5 in
Spring index: 6.0
Solid height: 5.0 in`);
});

test('a measured bar is not called an example for boxes that do not enter its rate', () => {
  const bar = formOf('antiRollBar')
    .choose({construction: 'separate'})
    .type({outerDiameterMm: 24, lengthMm: 950, armLengthMm: 240, bushSpacingMm: ''});
  expect(textOf(bar)).not.toMatch(/example|Motion ratio|Roll stiffness/);
});

test('it keeps the notes on boxes and on results, and the cautions', () => {
  const text = textOf(formWith('leafSpring', {widthMm: 2.5, thicknessMm: 2, loadKg: 765}));
  expect(text).toMatch(/\nLeaf width: Far below the usual/);
  expect(text).toMatch(/\nPeak bending stress: [A-Z]/);
  expect(text).toMatch(/\nA rate is not a load rating\./);
});

test('it says why a result is missing', () => {
  expect(textOf(formWith('antiRollBar', {balance: 'on', massKg: 30_000}))).toMatch(
    /Roll per g: .*too soft to hold the body upright/,
  );
});

test('it leaves out what says nothing', () => {
  expect(textOf(formOf('springFrequency'))).not.toMatch(/Spring lean|Preload/);
});

test.each([
  [
    'leafSpring',
    {leaves: 5, lengthMm: 1320.8, widthMm: 63.5, thicknessMm: 7.3914},
    'english',
    /5 leaves, 52 × 2½ × 0\.291 in/,
  ],
  ['antiRollBar', {outerDiameterMm: 24}, 'metric', /24 mm solid/],
  ['springFrequency', {axle: 'front', springRateNPerMm: 80}, 'metric', /Front · 80 N\/mm/],
  ['wishbone', {travelMm: 25, rollDeg: 2}, 'metric', /25 mm.*2°/],
  [
    'steering',
    {linkage: 'measured', innerAngleDeg: 30},
    'metric',
    /0\.00 % \(parallel\).*73\.38 %/,
  ],
])('a vehicle’s row for %s %j reads in %s as %p', (id, inputs, system, words) => {
  expect(setupLines(formWith(id, inputs).sheet, readerIn(system)).join(' / ')).toMatch(words);
});
