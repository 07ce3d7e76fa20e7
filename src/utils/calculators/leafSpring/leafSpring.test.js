import fc from 'fast-check';
import {calculatorById, evaluate} from '..';
import {between, holds, near, packOf, resultsOf} from '../../testing/support';

const leaf = inputs => resultsOf('leafSpring', inputs);
const INCH = 25.4;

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
    expect(leaf({...twoLeaves, loadKg: 2000 / 9.80665}).stressMpa).toEqual(near(250));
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
    expect(evaluate('leafSpring', packOf(rows)).issues).toEqual([
      {key: 'leaves.3.stage', message: 'Leaf 4 is an overload longer than the main leaf'},
    ]);
  });

  test('a sixth row has no default length', () => {
    const {issues} = evaluate('leafSpring', {method: 'pack', leaves: 6});
    expect(issues).toMatchObject([{key: 'leaves.5.lengthMm'}]);
  });

  test('one leaf in Quick points to the upper bound', () => {
    const [note] = calculatorById('leafSpring').outcome({leaves: 1}).notes;
    expect(note.message).toMatch(/upper bound/);
  });
});

test('the sketch draws each leaf at its own length', () => {
  const rows = [
    [1300, 8],
    [900, 7],
    [500, 15, 'overload'],
  ];
  const {views} = calculatorById('leafSpring')
    .outcome(packOf(rows, {pinOffsetMm: 70}))
    .draw();
  const topEdges = views[0].items
    .filter(({role}) => /steel|leaf/i.test(role))
    .map(({points}) => points.slice(0, points.length / 2))
    .map(edge =>
      edge
        .slice(1)
        .reduce((sum, {x, y}, at) => sum + Math.hypot(x - edge[at].x, y - edge[at].y), 0),
    );
  expect(topEdges).toEqual(rows.map(([length]) => near(length, 1e-3)));
});
