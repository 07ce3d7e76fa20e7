import fc from 'fast-check';
import {evaluate} from '..';
import {between, holds, near, packOf, resultsOf} from '../../testing/support';
import {OVERLOAD, pickup} from './testing/springs';

const leaf = inputs => resultsOf('leafSpring', inputs);
const INCH = 25.4;
const G = 9.80665;

const anyRows = fc.array(fc.tuple(between(200, 1600), between(4, 16)), {
  minLength: 1,
  maxLength: 12,
});
const anyMounting = fc.record({
  shape: fc.constantFrom('semi', 'quarter'),
  clampLengthMm: between(0, 90),
  pinOffsetMm: between(-50, 50),
  loadKg: between(50, 900),
});

describe('worked by hand', () => {
  test('five 0.291 in leaves, 52 by 2.5 in, are 174.5 lb/in', () => {
    const {rateNPerMm} = leaf({
      lengthMm: 52 * INCH,
      widthMm: 2.5 * INCH,
      thicknessMm: 0.291 * INCH,
    });
    expect(rateNPerMm / 0.175127).toBeCloseTo(174.5, 1);
  });

  // I = 60·10³/12 = 5,000 mm⁴ and E·I = 1e9. The two leaves reach 500 and 250 mm.
  const twoLeaves = packOf(
    [
      [1000, 10],
      [500, 10],
    ],
    {elasticModulusMpa: 200_000},
  );

  test('common curvature: c = 250³/3e9 + (500³ − 250³)/6e9 = 0.0234375, and k = 2/c', () => {
    expect(leaf(twoLeaves).rateNPerMm).toEqual(near(2 / 0.0234375));
  });

  test('tip contact: the short leaf takes 1.25 of the load, so c = 0.0416667 − 0.0162760', () => {
    expect(leaf(twoLeaves).rateLowNPerMm).toEqual(near(2 / 0.025390625));
  });

  test('1,000 N at each eye gives 250 MPa: 1000·500·5/10,000 at the clamp', () => {
    expect(leaf({...twoLeaves, loadKg: 2000 / G}).stressMpa).toEqual(near(250));
  });

  test('a parabolic leaf with no taper is a plain beam, 48·E·I/L³', () => {
    const inputs = {
      method: 'parabolic',
      leaves: 1,
      lengthMm: 1000,
      thicknessMm: 10,
      tipThicknessMm: 10,
    };
    expect(leaf({...inputs, elasticModulusMpa: 200_000}).rateNPerMm).toEqual(near(48));
  });
});

describe('an overload, worked by hand', () => {
  const inputs = {elasticModulusMpa: 200_000, overloadTravelMm: 0, loadKg: 2000 / G};

  test('a thick one has the peak stress: 1000·500·10/45,000 at the clamp', () => {
    const rows = [
      [1000, 10],
      [1000, 20, 'overload'],
    ];
    expect(leaf(packOf(rows, inputs)).stressMpa).toEqual(near((1000 * 500 * 10) / 45_000));
  });

  test('a thin one between two leaves cannot lower the low end', () => {
    const rows = [
      [1000, 10],
      [900, 2, 'overload'],
      [500, 10],
    ];
    const {overloadRateLowNPerMm, rateLowNPerMm} = leaf(packOf(rows, inputs));
    const asOnePack = leaf(
      packOf(
        rows.map(([length, thickness]) => [length, thickness]),
        inputs,
      ),
    );
    expect(asOnePack.rateLowNPerMm).toBeLessThan(rateLowNPerMm);
    expect(overloadRateLowNPerMm).toBe(rateLowNPerMm);
  });

  // A load W at the end of a cantilever of length l lifts the point at u by W·u²·(3l − u)/6EI.
  const closedPerN = (share, l, u) => (share * u * u * (3 * l - u)) / 6e9;
  const oneLeaf = rest =>
    packOf(
      [
        [1000, 10],
        [500, 16, 'overload'],
      ],
      {...inputs, overloadBy: 'gap', overloadGapMm: 10, ...rest},
    );

  test.each([
    ['a central pin', {}, closedPerN(0.5, 500, 250)],
    ['a pin far from the fixed eye', {pinOffsetMm: 100}, closedPerN(0.4, 600, 300)],
    ['a pin near it, clamped', {pinOffsetMm: -100, clampLengthMm: 80}, closedPerN(0.4, 560, 260)],
    ['a quarter-elliptic spring', {shape: 'quarter', clampLengthMm: 80}, closedPerN(1, 920, 420)],
  ])('its gap closes as a cantilever’s does, with %s', (_name, rest, perN) => {
    expect(leaf(oneLeaf(rest)).overloadLoadKg).toEqual(near((2000 + 10 / perN) / G));
  });

  test('one that ends inside the clamp never touches', () => {
    const spacer = oneLeaf({'leaves.1.lengthMm': 70, clampLengthMm: 80, overloadGapMm: 0});
    const results = leaf({...spacer, addedLoadKg: 500});
    expect(results).not.toHaveProperty('overloadLoadKg');
    expect(results.sagMm).toEqual(near((2000 + 500 * G) / results.rateNPerMm));
  });

  test('with no gap, the spring is at contact and still on its first stage', () => {
    holds(
      fc.tuple(between(100, 700), fc.constantFrom('', 200)),
      ([loadKg, archMm]) => {
        const touching = leaf(
          pickup([OVERLOAD], {overloadBy: 'gap', overloadGapMm: 0, loadKg, archMm}),
        );
        expect(touching.overloadLoadKg).toEqual(near(loadKg, 1e-8));
        expect(touching.frequencyHz).toEqual(
          near(leaf(pickup([], {loadKg, archMm})).frequencyHz, 1e-7),
        );
      },
      50,
    );
  });
});

describe('the quick formula’s range', () => {
  test('carries over to sag, squat and frequency', () => {
    const results = leaf({loadKg: 300, addedLoadKg: 100});
    expect(results.sagLowMm).toEqual(near((400 * G) / results.rateHighNPerMm));
    expect(results.addedSagLowMm).toEqual(near((100 * G) / results.rateHighNPerMm));
    expect(results.frequencyHighHz).toEqual(near(Math.sqrt(1.5) * results.frequencyHz));
  });

  test('ends, with an arch, where a pack of full-length leaves stands', () => {
    const mounted = {archMm: 90, archAt: 'loaded', loadKg: 300};
    const full = leaf(packOf(Array(5).fill([1200, 8]), mounted));
    expect(leaf(mounted)).toMatchObject({
      sagLowMm: near(full.sagMm, 1e-6),
      frequencyHighHz: near(full.frequencyHz, 1e-6),
    });
  });

  test('gives way to a known rate', () => {
    const results = leaf({loadKg: 300, knownRateNPerMm: 60});
    expect(results).toMatchObject({rateNPerMm: near(60), sagMm: near((300 * G) / 60)});
    expect(results).not.toHaveProperty('sagLowMm');
  });
});

test('a pin 75 mm off center is 675 and 525 mm from the eyes', () => {
  expect(leaf({pinOffsetMm: -75})).toMatchObject({longSideMm: 675, shortSideMm: 525});
  expect(leaf({})).not.toHaveProperty('longSideMm');
});

describe('any pack', () => {
  test('the low end never exceeds the headline', () => {
    holds(fc.tuple(anyRows, anyMounting), ([rows, mounting]) => {
      const {rateNPerMm, rateLowNPerMm} = leaf(packOf(rows, mounting));
      expect(rateLowNPerMm).toBeLessThanOrEqual(rateNPerMm * (1 + 1e-12));
    });
  });

  test('adding a main leaf no longer than the longest never lowers the headline', () => {
    holds(fc.tuple(anyRows, anyMounting, between(0.01, 1)), ([rows, mounting, share]) => {
      const added = [share * Math.max(...rows.map(([length]) => length)), 7];
      const after = leaf(packOf([...rows, added], mounting)).rateNPerMm;
      expect(after).toBeGreaterThanOrEqual(leaf(packOf(rows, mounting)).rateNPerMm * (1 - 1e-12));
    });
  });

  test('full-length equal leaves give 1.5 times the quick formula by both models', () => {
    holds(fc.tuple(fc.integer({min: 1, max: 30}), between(500, 1600)), ([leaves, lengthMm]) => {
      const expected = near(1.5 * ((8 * 206_000 * leaves * 60 * 8 ** 3) / (3 * lengthMm ** 3)));
      const full = leaf(packOf(Array(leaves).fill([lengthMm, 8])));
      expect(full).toEqual({rateNPerMm: expected, rateLowNPerMm: expected});
      expect(leaf({leaves, lengthMm}).rateHighNPerMm).toEqual(expected);
    });
  });

  test('many equal steps approach the quick formula', () => {
    const excess = [3, 10, 30].map(leaves => {
      const rows = Array.from({length: leaves}, (_, index) => [1200 * (1 - index / leaves), 8]);
      return leaf(packOf(rows)).rateNPerMm / leaf({leaves}).rateNPerMm - 1;
    });
    expect(excess).toEqual([...excess].sort((a, b) => b - a));
    expect(excess[2]).toBeGreaterThan(0);
    expect(excess[2]).toBeLessThan(0.035);
  });

  test('sag and stress are continuous where the overload touches, and the stage there is the first', () => {
    holds(
      fc.tuple(anyRows, anyMounting, between(10, 150)),
      ([rows, mounting, overloadTravelMm]) => {
        const pack = packOf([...rows, [190, 16, 'overload']], {...mounting, overloadTravelMm});
        const loadKg = leaf(pack).overloadLoadKg;
        const at = leaf({...pack, loadKg});
        expect(at.sagMm).toEqual(near(overloadTravelMm));
        expect(at.frequencyHz).toEqual(near(Math.sqrt(9806.65 / overloadTravelMm) / (2 * Math.PI)));
        expect(leaf({...pack, loadKg: loadKg * (1 + 1e-9)})).toMatchObject({
          sagMm: near(at.sagMm, 1e-7),
          stressMpa: near(at.stressMpa, 1e-7),
        });
      },
    );
  });

  test('the sign of the pin offset does not matter', () => {
    holds(
      fc.tuple(anyRows, anyMounting, fc.constantFrom('quick', 'pack', 'parabolic')),
      ([rows, mounting, method]) => {
        const inputs = packOf(rows, {...mounting, method});
        expect(leaf({...inputs, pinOffsetMm: -mounting.pinOffsetMm})).toEqual(leaf(inputs));
      },
    );
  });
});

describe('messages', () => {
  test('an overload longer than the main leaf is named at its row', () => {
    const rows = [
      [1000, 8],
      [800, 8],
      [600, 8],
      [1100, 14, 'overload'],
    ];
    expect(evaluate('leafSpring', packOf(rows)).issues).toMatchObject([
      {key: 'leaves.3.stage', message: 'Leaf 4 is an overload longer than the main leaf'},
    ]);
  });

  test.each([
    ['an added leaf longer than the main one', pickup([[1400, 8, 'added']]), 'leaves.5.stage'],
    ['a pulled main leaf', pickup([], {'leaves.0.stage': 'pulled'}), 'leaves.0.stage'],
    ['no main leaf', packOf([[900, 8, 'added']]), 'leaves.0.stage'],
    [
      'a leaf’s arch of over a third',
      pickup([[900, 8, 'added', 301]], {archMm: 100}),
      'leaves.5.archMm',
    ],
    ['a reversed arch of over a third', {archMm: -401}, 'archMm'],
    ['an arch of over a third of a straight length', {archMm: 401, lengthBy: 'straight'}, 'archMm'],
    [
      'an eye that leaves no leaf',
      {archMm: 0, eyeHeightMm: 900, lengthBy: 'straight'},
      'eyeHeightMm',
    ],
    [
      'an added load that lifts this end',
      {massFrom: 'axle', axle: 'front', addedLoadKg: 2000, addedBehindAxleMm: 1300},
      'addedLoadKg',
    ],
  ])('%s is refused', (_name, inputs, key) => {
    expect(evaluate('leafSpring', inputs).issues).toMatchObject([{key}]);
  });

  test('a quarter-elliptic spring has no arch, so it needs none', () => {
    const rest = {shape: 'quarter', loadKg: 100};
    const arched = pickup([[900, 8, 'added', 90]], {...rest, archMm: 100, archAt: 'loaded'});
    expect(leaf(arched)).toEqual(leaf(pickup([[900, 8, 'added']], rest)));
  });

  test('an added load with no load under it is ignored', () => {
    expect(leaf({addedLoadKg: 100})).toEqual(leaf({}));
  });

  test('a sixth row has no default length', () => {
    const {issues} = evaluate('leafSpring', {method: 'pack', leaves: 6});
    expect(issues).toMatchObject([{key: 'leaves.5.lengthMm'}]);
  });
});
