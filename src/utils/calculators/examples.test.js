// What a new form starts on, for every vehicle and in both unit systems.
import {calculatorById, CALCULATORS} from '.';
import {undoOf, withExample} from '../engine/entries';
import {withRowAdded} from '../engine/rowEdits';
import {farSide} from '../engine/usual';
import {formOf, formsAround} from '../testing/forms';
import {QUANTITIES} from '../units/units';

const SETTINGS = [undefined, 'car', 'truck', 'motorcycle', 'boat'].flatMap(vehicleType =>
  ['metric', 'english'].map(system => ({vehicleType, system})),
);
/** No motorcycle or hitch has a tandem axle. */
const isSensible = ({values, own}) =>
  !(own.wheelsOnAxle > 2 && (values.axle === 'front' || values.massKg < 400));
const isRow = ({key}) => key.includes('.');

describe.each(CALCULATORS)('$id', calculator => {
  test.each(SETTINGS)('starts a $vehicleType in $system on a real part', setting => {
    const start = formOf(calculator, setting);
    expect(start).toMatchObject({status: 'ok', notes: []});
    expect(start.exampleKeys.length).toBeGreaterThan(0);

    for (const {fields, values, own, status, issues} of formsAround(start).filter(isSensible)) {
      const unusual = fields.filter(
        ({key, usual}) => usual && values[key] !== '' && farSide(usual, values[key]),
      );
      // A choice may ask for a box that is still empty, or be refused itself. It breaks no example.
      const broken = issues.filter(({key}) => typeof values[key] === 'number');
      expect({own, unusual, broken, status}).toEqual({
        own,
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
        const isRound = [16, 100].some(
          parts => Math.abs(shown * parts - Math.round(shown * parts)) < 1e-6,
        );
        expect({key, shown, isRound}).toEqual({key, shown, isRound: true});
      }
    }
  });

  test('in a metric Quick calc, starts on the results of its defaults', () => {
    const [{key}] = calculator.results;
    expect(formOf(calculator).results[key]).toBe(calculator.evaluate({}).results[key]);
  });
});

const coil = setting => formOf(calculatorById('coilSpring'), setting);

test('a coil in English starts on 1/2 in wire and a 4 in coil, with steel’s modulus as it is', () => {
  expect(coil({system: 'english'})).toMatchObject({
    values: {wireDiameterMm: 12.7, coilDiameterMm: 101.6, shearModulusMpa: 79_300},
    exampleKeys: ['wireDiameterMm', 'coilDiameterMm', 'activeCoils'],
  });
});

test('a value that is typed is no example, even if it is the same number', () => {
  expect(coil().type({wireDiameterMm: 12}).exampleKeys).toEqual(['coilDiameterMm', 'activeCoils']);
});

test('a choice renews the examples that depend on it, and leaves what was typed', () => {
  const car = formOf(calculatorById('antiSquat')).type({cgHeightMm: 610});
  expect(car.choose({axle: 'chain'}).values).toMatchObject({wheelbaseMm: 1400, cgHeightMm: 610});
});

test('a choice made in English leaves the metric examples that do not depend on it', () => {
  const bar = calculatorById('torsionBar');
  const {values} = formOf(bar, {system: 'english'}, formOf(bar).entries).choose({
    section: 'tubular',
  });
  expect(values).toMatchObject({outerDiameterMm: 25, innerDiameterMm: 0.75 * 25.4});
});

test('a motorcycle saved before forks existed does not become one at the next tap', () => {
  const saved = {inputs: {motionRatio: 0.5, axle: 'rear'}, examples: {}};
  const setting = {system: 'metric', vehicleType: 'motorcycle'};
  const front = formOf(calculatorById('springFrequency'), setting, saved).choose({axle: 'front'});
  expect(front.values).toMatchObject({ratioFrom: 'measured', motionRatio: 0.5});
});

test('a Quick calc that has weighed a motorcycle keeps one wheel from its fork to its shock', () => {
  const fork = formOf(calculatorById('springFrequency')).choose({ratioFrom: 'fork'});
  const wheelsAfter = form => form.choose({ratioFrom: 'measured'}).values.wheelsOnAxle;
  expect([fork.type({massKg: 200}), fork, fork.type({massKg: 1200})].map(wheelsAfter)).toEqual([
    1, 2, 2,
  ]);
});

test('a four-link starts on a solid axle, unless the drive was chosen', () => {
  const squat = formOf(calculatorById('antiSquat'));
  const driveOf = form => form.choose({geometry: 'links'}).values.axle;
  expect([squat, squat.choose({axle: 'independent'})].map(driveOf)).toEqual([
    'solid',
    'independent',
  ]);
});

test('a corner asks only for its own share of an added load', () => {
  const {fields} = formOf(calculatorById('leafSpring')).type({loadKg: 380});
  expect(fields.find(({key}) => key === 'addedLoadKg').label).toMatch(/on this corner/);
});

test('a leaf that is added to a measured pack is marked as added, and lifts the vehicle', () => {
  const leaf = calculatorById('leafSpring');
  const pack = formOf(leaf).choose({method: 'pack'}).type({loadKg: 380});
  const added = ({entries}) => formOf(leaf, undefined, withRowAdded(leaf.rowSet, entries));
  expect(added(pack).values['leaves.5.stage']).toBe('main');
  const lifted = added(pack.type({archMm: 100}).choose({archAt: 'loaded'}));
  expect(lifted.results.rideHeightMm).toBeGreaterThan(100.5);
});

test('a number taken from another form outlasts the choices that renew examples', () => {
  const rates = calculatorById('springFrequency');
  const taken = formOf(
    rates,
    undefined,
    withExample(formOf(rates).entries, 'springRateNPerMm', 35),
  );
  const back = taken.choose({ratioFrom: 'fork'}).choose({ratioFrom: 'measured'});
  expect(back.values.springRateNPerMm).toBe(35);
  expect(back.exampleKeys).toContain('springRateNPerMm');
});

test('undoing a change keeps what was typed after it', () => {
  const slip = coil().type({wireDiameterMm: 0.5, activeCoils: 3});
  const mended = slip.choose({wireDiameterMm: 12.7, activeCoils: 4});
  const later = mended.type({wireDiameterMm: 13, coilDiameterMm: 90});
  expect(undoOf(slip.entries, mended.entries)(later.entries).inputs).toEqual({
    wireDiameterMm: 13,
    coilDiameterMm: 90,
    activeCoils: 3,
  });
});
