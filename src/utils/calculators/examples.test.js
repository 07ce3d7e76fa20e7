// What a new form starts on, for every vehicle and in both unit systems.
import {CALCULATORS} from '.';
import {refitted} from '../form/examples';
import {formOf, formsAround} from '../testing/forms';
import {QUANTITIES} from '../units/units';
import {farSide} from '../units/usual';

const SETTINGS = ['car', 'truck', 'motorcycle', 'boat'].flatMap(vehicleType =>
  ['metric', 'english'].map(system => ({vehicleType, system})),
);
const isRow = ({key}) => key.includes('.');
/** The calculator's own notes, which a form of examples alone does not show. */
const notesOf = ({sheet}) => sheet.calculator.outcome(sheet.inputs, sheet.vehicleType).notes;

describe.each(CALCULATORS)('$id', calculator => {
  test.each(SETTINGS)('starts a $vehicleType in $system on a real part', setting => {
    const start = formOf(calculator, setting);
    expect([start.status, notesOf(start)]).toEqual(['ok', []]);
    expect(start.exampleKeys.length).toBeGreaterThan(0);

    for (const {fields, values, entries, status, issues} of formsAround(start)) {
      const unusual = fields.filter(
        ({key, usual}) => usual && values[key] !== '' && farSide(usual, values[key]),
      );
      // A choice may ask for a box that is still empty, or be refused itself. It breaks no example.
      const broken = issues.filter(({key}) => typeof values[key] === 'number');
      expect({own: entries.inputs, unusual, broken, status}).toEqual({
        own: entries.inputs,
        unusual: [],
        broken: [],
        status: issues.length > 0 ? 'invalid' : 'ok',
      });
    }
  });

  test.each(SETTINGS)('gives a $vehicleType examples that are round in $system', setting => {
    for (const {fields, values, exampleKeys} of formsAround(formOf(calculator, setting), 1)) {
      for (const {key, quantity} of fields.filter(
        field => exampleKeys.includes(field.key) && !isRow(field),
      )) {
        const shown = values[key] / QUANTITIES[quantity][setting.system].factor;
        const isRound = [16, 1000].some(
          parts => Math.abs(shown * parts - Math.round(shown * parts)) < 1e-6,
        );
        expect({key, shown, isRound}).toEqual({key, shown, isRound: true});
      }
    }
  });

  test.each([
    {type: 'motorcycle', massKg: 103, wheelbaseMm: 1480},
    {type: 'motorcycle', massKg: 380},
    {type: 'boat', massKg: 3500, frontWeightPct: 8},
    {type: 'boat', massKg: 3500, frontWeightPct: 8, axles: 2},
    {type: 'boat', massKg: 250},
    {type: 'car', massKg: 520, frontWeightPct: 40},
    {type: 'truck', massKg: 7500},
  ])('fits its examples to %j', vehicle => {
    const ends = typeof calculator.end === 'object' && vehicle.type !== 'boat';
    for (const end of ends ? ['front', 'rear'] : [undefined]) {
      const form = formOf(calculator, {vehicle, end});
      expect({end, status: form.status, notes: notesOf(form)}).toEqual({
        end,
        status: 'ok',
        notes: [],
      });
      expect(form.results.sagMm).not.toBe(0);
    }
  });
});

test('a coil in English starts on 1/2 in wire and a 4 in coil, with steel’s modulus as it is', () => {
  expect(formOf('coilSpring', {system: 'english'})).toMatchObject({
    values: {wireDiameterMm: 12.7, coilDiameterMm: 101.6, shearModulusMpa: 79_300},
    exampleKeys: ['wireDiameterMm', 'coilDiameterMm', 'activeCoils'],
  });
});

test('a value that is typed is no example, even if it is the same number', () => {
  expect(formOf('coilSpring').type({wireDiameterMm: 12}).exampleKeys).toEqual([
    'coilDiameterMm',
    'activeCoils',
  ]);
});

test('a box that appears in English is round in inches, and the others stay as they were', () => {
  const {entries} = formOf('torsionBar');
  const {values} = formOf('torsionBar', {system: 'english'}, entries).choose({section: 'tubular'});
  expect(values).toMatchObject({outerDiameterMm: 25, innerDiameterMm: 0.75 * 25.4});
});

test('a Quick calc saved to a motorcycle gets a motorcycle’s examples, and keeps what was typed', () => {
  const {entries} = formOf('springFrequency').type({springRateNPerMm: 90});
  const {surroundings} = formOf('springFrequency', {vehicle: {type: 'motorcycle'}});
  const {values} = formOf('springFrequency', surroundings, refitted(surroundings, entries));
  expect(values).toMatchObject({springRateNPerMm: 90, massKg: 200, unsprungMassKg: 18});
});

test('a Quick calc for a trailer has a tongue’s share on the front, not a car’s', () => {
  expect(formOf('leafSpring', {vehicleType: 'boat'}).values).toMatchObject({
    axle: 'rear',
    frontWeightPct: 10,
  });
});

test('a new anti-roll bar is bent from one piece, with the figure for twist alone beside it', () => {
  const {values, figures, results} = formOf('antiRollBar');
  expect(values.construction).toBe('bent');
  expect(figures.map(({key}) => key)).toEqual(['rateNPerMm', 'rateTwistNPerMm']);
  // 79,300 × π × 22⁴ ÷ 32 ÷ (900 × 250²)
  expect(results.rateTwistNPerMm).toBeCloseTo(32.42, 2);
  expect(results.rateNPerMm).toBeLessThan(25);
});
