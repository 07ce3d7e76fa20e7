import fc from 'fast-check';
import {calculatorById} from '..';
import {between, holds, near, RADIANS, resultsOf} from '../../testing/support';

const sway = inputs => resultsOf('antiRollBar', inputs);
const notesOn = (id, inputs) => calculatorById(id).outcome(inputs).notes;

const anyBar = fc
  .record({
    outerDiameterMm: between(12, 50),
    lengthMm: between(400, 1200),
    armLengthMm: between(120, 450),
    splay: between(1, 1.7),
  })
  .map(({splay, ...bar}) => ({
    ...bar,
    construction: 'bent',
    bendingArmLengthMm: splay * bar.armLengthMm,
  }));

test('a tube is the solid bar less the bar that would fill its bore', () => {
  holds(between(1, 24), bore => {
    const rate = inputs => resultsOf('torsionBar', inputs).rateNPerMm;
    const tube = rate({section: 'tubular', innerDiameterMm: bore});
    expect(tube).toEqual(near(rate({}) - rate({outerDiameterMm: bore})));
  });
});

test('a wall of half the diameter is a solid bar', () => {
  expect(sway({section: 'tubular', boreBy: 'wall', wallThicknessMm: 11})).toEqual(sway({}));
});

test('bushes moved inward never stiffen a bar', () => {
  holds(
    fc.tuple(anyBar, fc.boolean(), between(0.05, 1), between(0.05, 1)),
    ([bar, isRigid, outer, inner]) => {
      const rate = share =>
        sway({
          ...bar,
          ...(isRigid && {construction: 'separate'}),
          bushSpacingMm: share * bar.lengthMm,
        }).rateNPerMm;
      expect(rate(outer * inner)).toBeLessThanOrEqual(rate(outer) * (1 + 1e-12));
    },
  );
});

test('a bent bar is softer than one with rigid arms, and that than by twist alone', () => {
  holds(fc.tuple(anyBar, between(0.3, 0.99)), ([bar, share]) => {
    const bushed = {...bar, bushSpacingMm: share * bar.lengthMm};
    const rigid = sway({...bushed, construction: 'separate'});
    expect(sway(bushed).rateNPerMm).toBeLessThan(rigid.rateNPerMm);
    expect(rigid.rateNPerMm).toBeLessThan(sway(bushed).rateTwistNPerMm);
  });
});

test.each(['antiRollBar', 'torsionBar'])('a %s swapped for itself changes nothing', id => {
  const anyTube = fc.option(between(0.1, 0.4), {nil: undefined});
  holds(fc.tuple(anyBar, anyTube, fc.constantFrom('', 40)), ([bar, wall, knownRateNPerMm]) => {
    const wallThicknessMm = wall * bar.outerDiameterMm || '';
    const tube = wall && {section: 'tubular', boreBy: 'wall', wallThicknessMm};
    const inputs = {...bar, ...tube, knownRateNPerMm, balance: 'on', loadKg: 300};
    const same = {newOuterDiameterMm: bar.outerDiameterMm, newWallThicknessMm: wallThicknessMm};
    const before = Object.entries(resultsOf(id, inputs)).map(([key, value]) => [key, near(value)]);
    expect(resultsOf(id, {...inputs, ...same})).toMatchObject({
      ...Object.fromEntries(before),
      rateChangePct: near(0),
    });
  });
});

test('a bent bar’s rate is its strain energy, summed in small steps along it', () => {
  holds(
    fc.tuple(anyBar, between(0.3, 1)),
    ([bar, share]) => {
      const {outerDiameterMm: d, armLengthMm: r, bendingArmLengthMm: arm} = bar;
      const [h, inertia] = [bar.lengthMm / 2, (Math.PI * d ** 4) / 64];
      const [link, bush] = [h + Math.sqrt(arm ** 2 - r ** 2), share * h];
      const sum = (span, moment) =>
        Array.from({length: 2000}, (_, step) => moment(((step + 0.5) * span) / 2000) ** 2).reduce(
          (a, b) => a + b,
        ) *
        (span / 2000);
      // A unit force up at one link and down at the other leaves link/bush at each bush.
      const middle = sum(h, y => link - y - Math.max(0, bush - y) * (link / bush));
      const bending = (sum(arm, s => s) + middle) / (206_000 * inertia);
      const twisting = (r ** 2 * h) / (79_300 * 2 * inertia);
      expect(sway({...bar, bushSpacingMm: 2 * bush}).rateNPerMm).toEqual(
        near(1 / (2 * (bending + twisting)), 1e-5),
      );
    },
    20,
  );
});

describe('balance', () => {
  const car = {
    balance: 'on',
    frontSpringRollNmPerDeg: 500,
    rearSpringRollNmPerDeg: 500,
    otherBarNmPerDeg: 100,
    massKg: 1160,
    unsprungMassKg: 40,
    cgHeightMm: 500,
    frontRollCenterMm: 100,
    rearRollCenterMm: 100,
  };

  test('the same bars at the other ends give the rest of the share', () => {
    expect(sway(car).frontRollSharePct).toBeGreaterThan(50);
    expect(sway(car).frontRollSharePct + sway({...car, axle: 'rear'}).frontRollSharePct).toEqual(
      near(100),
    );
  });

  test('at 1 g the springs and bars hold the cornering moment and the leaning weight', () => {
    const {totalRollNmPerDeg, rollGradientDegPerG: roll} = sway(car);
    expect(totalRollNmPerDeg * roll).toEqual(near(9806.65 * 0.4 * (1 + roll * RADIANS)));
  });

  test('stiffer tires never add roll, and rigid ones give the least', () => {
    holds(fc.tuple(anyBar, between(80, 400), between(1, 3)), ([bar, tire, stiffer]) => {
      const roll = tireRateNPerMm => sway({...car, ...bar, tireRateNPerMm}).rollGradientDegPerG;
      expect(roll(tire * stiffer)).toBeLessThanOrEqual(roll(tire));
      expect(roll('')).toBeLessThan(roll(tire * stiffer));
    });
  });

  test('a car with no bar rolls on its springs', () => {
    expect(sway({...car, knownRateNPerMm: 0, otherBarNmPerDeg: 0})).toMatchObject({
      frontRollSharePct: near(50),
      totalRollNmPerDeg: near(1000),
    });
  });

  test('a body that would fall over has no roll per g', () => {
    expect(
      calculatorById('antiRollBar').outcome({...car, massKg: 30_000}).raw.rollGradientDegPerG,
    ).toBeNull();
  });
});

test('a torsion bar’s twist is its arm’s deflection, and sets its stress', () => {
  holds(fc.record({loadKg: between(50, 900), motionRatio: between(0.5, 1.2)}), inputs => {
    const {twistDeg, stressMpa, rateNPerMm} = resultsOf('torsionBar', inputs);
    const forceN = (inputs.loadKg * 9.80665) / inputs.motionRatio;
    expect(350 * twistDeg * RADIANS).toEqual(near(forceN / rateNPerMm));
    expect(stressMpa).toEqual(near((79_300 * 12.5 * twistDeg * RADIANS) / 900));
  });
});

test('a bore under a third of the bar is offered as a wall', () => {
  const tube = innerDiameterMm => ({section: 'tubular', outerDiameterMm: 30, innerDiameterMm});
  expect(notesOn('antiRollBar', tube(4.8))).toMatchObject([
    {key: 'innerDiameterMm', fix: {sets: {boreBy: 'wall', wallThicknessMm: 4.8}}},
  ]);
  expect(notesOn('antiRollBar', tube(10))).toEqual([]);
});

test.each([
  ['torsionBar', {outerDiameterMm: 60, lengthMm: 200}, 'lengthMm'],
  ['torsionBar', {armLengthMm: 14}, 'armLengthMm'],
  ['antiRollBar', {lengthMm: 1600}, 'lengthMm'],
  ['antiRollBar', {construction: 'bent', bendingArmLengthMm: 500}, 'bendingArmLengthMm'],
  ['antiRollBar', {balance: 'on', frontRollCenterMm: 600, rearRollCenterMm: 600}, 'cgHeightMm'],
  ['torsionBar', {loadKg: 1900}, 'stressMpa'],
])('%s with %j is an impossible part', (id, inputs, key) => {
  expect(notesOn(id, inputs)).toMatchObject([{key}]);
});
