import fc from 'fast-check';
import {evaluate, sweep} from '..';
import {between, holds, near, packOf, resultsOf} from '../../testing/support';
import {slowSpring} from './testing/slowSpring.mjs';
import {OVERLOAD, PICKUP, pickup, shackle} from './testing/springs';

const leaf = inputs => resultsOf('leafSpring', inputs);
const tryLeaf = inputs => evaluate('leafSpring', inputs).results;

const anyRow = fc.oneof(
  fc.tuple(between(0.25, 1), between(6, 9), fc.constantFrom('main', 'main', 'pulled', 'added')),
  fc.tuple(between(0.6, 1), between(6, 9), fc.constant('added'), between(0, 0.18)),
  fc.tuple(between(0.03, 0.65), between(10, 16), fc.constant('overload')),
);

/** Any method, change and overload. With `reach`, the hangers may be far from fitting. */
const anySpring = (reach = 0.02) =>
  fc
    .record({
      method: fc.constantFrom('pack', 'pack', 'pack', 'quick', 'parabolic'),
      lengthMm: between(900, 1600),
      extras: fc.array(anyRow, {maxLength: 3}),
      arch: between(-0.04, 0.18),
      span: between(0.96 - reach, 0.96 + reach),
      rise: fc.oneof(between(0.6, 1.2), between(-1.2, -0.6)),
      load: between(0.3, 1),
      added: between(0.01, 0.6),
      rest: fc.record({
        mount: fc.constantFrom('slider', 'shackle', 'shackle'),
        eyeHeightMm: between(-25, 30),
        clampLengthMm: fc.oneof(fc.constant(0), between(30, 100)),
        pinOffsetMm: fc.oneof(fc.constant(0), between(-100, 100)),
        tipThicknessMm: between(3, 8),
        extraFullLengthLeaves: fc.constantFrom(0, 1),
        overloadBy: fc.constantFrom('travel', 'gap'),
        overloadTravelMm: between(0, 120),
        overloadGapMm: between(0, 15),
      }),
    })
    .map(({method, lengthMm: L, extras, arch, span, rise, load, added, rest}) => {
      const rows = (method === 'pack' ? [[1, 8], [0.75, 8], [0.5, 8], ...extras] : []).map(
        ([share, t, stage = 'main', h]) => [share * L, t, stage, h && h * share * L],
      );
      const loadKg = (load * 500 * 1200 ** 2) / L ** 2;
      const spring = {
        ...packOf(rows),
        ...shackle(span * L, rise * 0.1 * L, 0.1 * L),
        ...rest,
        ...(method !== 'pack' && {method, leaves: 4}),
        lengthMm: L,
        widthMm: 60,
        thicknessMm: 8,
        archMm: arch * L,
        loadKg,
        addedLoadKg: added * loadKg,
      };
      return {spring, rows};
    });

function expectAsSlow(spring, rows) {
  const slow = slowSpring(spring, rows, 2);
  const {status, results} = evaluate('leafSpring', spring);
  expect(status).toBe(slow ? 'ok' : 'cannotAssemble');
  const {bendN, ...wanted} = slow ?? {};
  if (slow && spring.method === 'quick') {
    const flat = {...spring, archMm: '', loadKg: bendN / 9.80665, addedLoadKg: ''};
    expect(results.stressMpa).toEqual(near(leaf(flat).stressMpa, 0.003));
  }
  for (const [key, value] of Object.entries(wanted)) {
    const allowed = 0.003 * Math.abs(value) + 0.1;
    expect({[key]: results[key]}).toEqual({
      [key]: Number.isNaN(value) ? undefined : expect.closeTo(value, -Math.log10(2 * allowed)),
    });
  }
  return results;
}

describe('agrees with the slow model', () => {
  const plain = {clampLengthMm: 0, pinOffsetMm: 0, eyeHeightMm: 20, addedLoadKg: 50, loadKg: 380};
  const check = (extraRows, rest) =>
    expectAsSlow(pickup(extraRows, {...plain, ...rest}), [...PICKUP, ...extraRows]);

  test('on any spring and hangers', () => {
    holds(anySpring(0.08), ({spring, rows}) => expectAsSlow(spring, rows), 60);
  });

  test('with a reversed arch', () => {
    expect(check([], {archMm: -40}).loadedArchMm).toBeLessThan(-100);
  });

  test('past the pole of a free spring that does not fit, leaving out what cannot stand', () => {
    const rest = {archMm: 260, ...shackle(1290, 60, 100), loadKg: 200, addedLoadKg: 420};
    const results = check([], rest);
    for (const key of ['sagMm', 'droopShackleAngleDeg', 'addedSagMm']) {
      expect(results).not.toHaveProperty(key);
    }
    expect(check([], {...rest, addedLoadKg: 50})).toBeUndefined();
  });

  test('where a shackle snaps through', () => {
    const rest = {archMm: 220, ...shackle(1180, 90, 110)};
    expect(check([], {...rest, loadKg: 100})).toBeDefined();
    expect(check([], {...rest, loadKg: 400})).toBeUndefined();
  });

  test('just short of snapping through', () => {
    const spring = pickup([], {archMm: 220, ...shackle(1180, 90, 110)});
    const loads = {variable: 'loadKg', min: 150, max: 400, steps: 2000};
    const heights = sweep('leafSpring', spring, loads).map(at => at.results.rideHeightMm);
    expect(heights).toEqual([...new Set(heights)].sort((a, b) => b - a));
  });

  test('where only the pack as it was would snap through', () => {
    const rest = {archMm: 220, ...shackle(1180, 90, 110), loadKg: 300};
    expect(check([[1250, 11, 'added']], rest)).not.toHaveProperty('rideHeightChangeMm');
  });

  test('where a load bends the spring over', () => {
    expect(check([], {archMm: 100, loadKg: 20_000})).toBeUndefined();
  });

  test('where a flat leaf puts the new pack on its overload at once', () => {
    const rest = {archMm: 220, overloadTravelMm: 20};
    expect(check([[1200, 10, 'added', 0], OVERLOAD], rest).overloadLoadKg).toBe(0);
  });
});

describe('any mounted spring', () => {
  test('never stands higher under more load', () => {
    holds(
      anySpring(0.06),
      ({spring}) => {
        const range = {variable: 'addedLoadKg', min: 1, max: 3 * spring.loadKg, steps: 40};
        const heights = sweep('leafSpring', spring, range).map(at => at.results.rideHeightMm);
        expect(heights).toEqual([...heights].sort((a, b) => b - a));
      },
      100,
    );
  });

  test('is the same spring by its loaded arch as by the free arch that this implies', () => {
    holds(anySpring(), ({spring}) => {
      const loaded = tryLeaf({...spring, archAt: 'loaded', archMm: spring.archMm / 2});
      fc.pre(loaded !== undefined && !('rateBeforeNPerMm' in loaded));
      const free = leaf({...spring, archMm: loaded.freeArchMm});
      // Quick's stiff end has a free arch of its own.
      const keys = Object.keys(free).filter(key => !/LowMm|HighHz/.test(key));
      for (const key of keys) expect(loaded[key]).toBeCloseTo(free[key], 3);
    });
  });

  test('stands at the arch that was measured on the vehicle', () => {
    holds(anySpring(), ({spring}) => {
      const free = tryLeaf({...spring, addedLoadKg: ''});
      fc.pre(free !== undefined && !('rateBeforeNPerMm' in free));
      const measured = {addedLoadKg: '', archAt: 'loaded', archMm: free.loadedArchMm};
      fc.pre(Math.abs(measured.archMm) < spring.lengthMm / 3);
      expect(leaf({...spring, ...measured}).loadedArchMm).toBeCloseTo(free.loadedArchMm, 4);
    });
  });

  test('is unchanged by pulling a leaf and adding the same one', () => {
    holds(
      fc.tuple(anySpring(), between(0.2, 1)),
      ([{spring, rows}, share]) => {
        fc.pre(rows.length > 0 && rows.every(([, , stage]) => /main|overload/.test(stage)));
        const size = [share * spring.lengthMm, 7];
        const kept = tryLeaf({...spring, ...packOf([...rows, size])});
        fc.pre(kept !== undefined);
        const swapped = packOf([...rows, [...size, 'pulled'], [...size, 'added']]);
        const results = leaf({...spring, ...swapped});
        expect(results.rideHeightChangeMm).toBeCloseTo(0, 5);
        expect(results.rateBeforeNPerMm).toEqual(near(kept.rateNPerMm));
        for (const key in kept) expect(results[key]).toBeCloseTo(kept[key], 4);
      },
      50,
    );
  });

  test('has the flat rate when it is nearly flat on a slider, with no eye height', () => {
    holds(anySpring(), ({spring, rows}) => {
      const flat = {mount: 'slider', eyeHeightMm: 0, archMm: 1, loadKg: 1, addedLoadKg: ''};
      const plainRows = rows.filter(([, , stage]) => stage === 'main');
      const results = leaf({...spring, ...flat, ...(rows.length > 0 && packOf(plainRows))});
      expect(results.installedRateNPerMm).toEqual(near(results.rateNPerMm, 3e-4));
    });
  });

  test('is scaled by a known rate as it would be by the modulus', () => {
    holds(
      anySpring(),
      ({spring}) => {
        const softer = tryLeaf({...spring, elasticModulusMpa: 170_000});
        fc.pre(softer !== undefined);
        const known = leaf({
          ...spring,
          knownRateNPerMm: softer.rateBeforeNPerMm ?? softer.rateNPerMm,
        });
        for (const key in known) expect(known[key]).toBeCloseTo(softer[key], 4);
      },
      50,
    );
  });
});

describe('at the overload’s contact', () => {
  const anyOverloaded = fc
    .record({
      archMm: between(120, 240),
      overloadTravelMm: between(30, 130),
      hangers: fc.constantFrom({}, shackle(1260, 110, 120), shackle(1270, -110, 120)),
    })
    .map(({hangers, ...rest}) => pickup([OVERLOAD], {...hangers, ...rest}));

  test('every load stands, and none is far from the last', () => {
    holds(
      anyOverloaded,
      spring => {
        const contactKg = leaf(spring).overloadLoadKg;
        const range = {variable: 'loadKg', min: 0.9 * contactKg, max: 1.1 * contactKg, steps: 101};
        const points = sweep('leafSpring', spring, range).map(({results}) => results);
        expect(points).toHaveLength(101);
        const drops = points
          .slice(1)
          .map((at, step) => points[step].rideHeightMm - at.rideHeightMm);
        expect(Math.min(...drops)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...drops)).toBeLessThan(1);
      },
      60,
    );
  });

  test('a load within the step in P stands there, with the first stage’s rate', () => {
    const spring = {archMm: 260, overloadTravelMm: 60};
    const contactKg = leaf(pickup([OVERLOAD], spring)).overloadLoadKg;
    const alone = leaf(pickup([], {...spring, loadKg: contactKg}));
    expect(leaf(pickup([OVERLOAD], {...spring, loadKg: 1.005 * contactKg}))).toMatchObject({
      rideHeightMm: near(alone.rideHeightMm, 1e-7),
      installedRateNPerMm: near(alone.installedRateNPerMm, 1e-7),
    });
  });
});

test('a spring measured straight across is that far across, and has that arch', () => {
  holds(
    fc.tuple(between(500, 900), between(-60, 150), between(-20, 20)),
    ([lengthMm, archMm, eyeHeightMm]) => {
      const results = leaf({lengthBy: 'straight', lengthMm, archMm, eyeHeightMm, loadKg: 1e-4});
      expect(results.eyeSpanMm).toBeCloseTo(lengthMm, 1);
      expect(results.loadedArchMm).toBeCloseTo(archMm, 2);
    },
  );
  const flat = {lengthBy: 'straight', archMm: 20, eyeHeightMm: 20};
  expect(leaf(flat).rateNPerMm).toBe(leaf({}).rateNPerMm);
});
