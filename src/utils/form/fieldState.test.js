import {formWith, readerIn} from '../testing/forms';
import {near} from '../testing/support';
import {fieldStates, reread} from './fieldState';

function stateOf(id, key, value, system = 'metric', others = {}) {
  const form = formWith(id, {...others, [key]: value});
  return fieldStates(form, form, readerIn(system)).find(({field}) => field.key === key);
}

const offersOf = (...box) => stateOf(...box).fixes.map(({label}) => label);

test.each([
  ['coilSpring', 'shearModulusMpa', 79.3, 'metric', 'Use 79.3 GPa', 79_300],
  ['coilSpring', 'shearModulusMpa', 79_300 * 0.00689476, 'english', 'Use 79,300 MPa', 79_300],
  ['coilSpring', 'wireDiameterMm', 0.5, 'metric', 'Use 0.5 in', 12.7],
  ['coilSpring', 'coilDiameterMm', 2540, 'english', 'Use 100 mm', 100],
  ['leafSpring', 'elasticModulusMpa', 29_000, 'metric', 'Use 29,000 ksi', 199_948.1],
  ['wishbone', 'trackMm', 59, 'metric', 'Use 59 in', 1498.6],
  ['steering', 'wheelbaseMm', 2.6, 'metric', 'Use 2.6 m', 2600],
  ['springFrequency', 'massKg', 1.3, 'metric', 'Use 1300 kg', 1300],
  ['springFrequency', 'frontWeightPct', 0.55, 'metric', 'Use 55 %', 55],
])('%s notes a %s of %d in %s, and offers "%s"', (id, key, value, system, label, meant) => {
  expect(stateOf(id, key, value, system)).toMatchObject({
    note: expect.stringMatching(/^Far (below|above) the usual/),
    fixes: expect.arrayContaining([{label, sets: {[key]: near(meant, 1e-5)}}]),
  });
});

test('a mass of 1e30 gets a note, and no guess', () => {
  expect(stateOf('springFrequency', 'massKg', 1e30)).toMatchObject({
    note: 'Far above the usual 40 kg to 40,000 kg. Check the number and its unit',
    fixes: undefined,
  });
});

test('millimeters typed as inches are over the limit, and the correction is still offered', () => {
  expect(stateOf('steering', 'wheelbaseMm', 2600 * 25.4, 'english')).toMatchObject({
    error: 'Must be at most 393.7 in',
    fixes: [{label: 'Use 2600 mm'}],
  });
});

test('2:1 in a motion ratio offers both of its readings', () => {
  const {error, fixes} = stateOf('springFrequency', 'motionRatio', '2:1');
  expect(error).toMatch(/two ways/);
  expect(fixes.map(({sets}) => sets.motionRatio).sort()).toEqual([0.5, 2]);
});

test('1.2k in a lb/in box offers kg/mm and thousands', () => {
  const {fixes} = stateOf('springFrequency', 'springRateNPerMm', '1.2k', 'english');
  expect(fixes.map(({label}) => label)).toEqual(['Use 67.2 lb/in', 'Use 1200 lb/in']);
});

test('an inverted ratio is offered the other way up', () => {
  expect(stateOf('springFrequency', 'motionRatio', 2.5).fixes).toMatchObject([
    {label: 'Use 0.4', sets: {motionRatio: 0.4}},
  ]);
});

test('every usual reading is offered, cm and kg/mm among them', () => {
  expect(offersOf('springFrequency', 'springRateNPerMm', 0.95)).toContain('Use 0.95 kg/mm');
  expect(offersOf('steering', 'wheelbaseMm', 265)).toEqual(
    expect.arrayContaining(['Use 265 cm', 'Use 265 in']),
  );
});

test('the other modulus is not read as a slip of units alone: steel’s own is offered', () => {
  expect(offersOf('coilSpring', 'shearModulusMpa', 29_000 * 6.894757)).toContain('Use Steel');
});

test('held text is read again once its box is the one that the text names', () => {
  const held = diameterAt => formWith('coilSpring', {diameterAt, coilDiameterMm: '2.5 ID'});
  expect(reread(held('mean').sheet, readerIn('english'))).toEqual([]);
  expect(reread(held('inside').sheet, readerIn('english'))).toEqual([
    {key: 'coilDiameterMm', value: 63.5},
  ]);
});

test('a moved point is not offered where it leaves next to nothing', () => {
  expect(stateOf('strut', 'rollDeg', 23)).toMatchObject({
    note: expect.stringMatching(/^Far above/),
    fixes: undefined,
  });
  expect(offersOf('strut', 'travelMm', 40 * 25.4, 'english')).toEqual(['Use 40 mm', 'Use 40 cm']);
  expect(offersOf('strut', 'travelMm', 375 * 25.4, 'english')).toContain('Use 0.375 in');
});
