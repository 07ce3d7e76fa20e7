import fc from 'fast-check';
import {calculatorById, evaluate} from '..';
import {around, between, holds, near, RADIANS, resultsOf} from '../../testing/support';

/** Steers in small steps, each solved from the last; the inner angle, or undefined at a lock. */
function creep(car, outerDeg) {
  const aft = car.armPosition === 'behind' ? 1 : -1;
  const tip = (side, steer) => {
    const [x, y] = [
      -side * aft * Math.sin(car.armAngleDeg * RADIANS),
      -aft * Math.cos(car.armAngleDeg * RADIANS),
    ];
    return [
      (side * car.trackMm) / 2 + car.armLengthMm * (x * Math.cos(steer) - y * Math.sin(steer)),
      car.armLengthMm * (x * Math.sin(steer) + y * Math.cos(steer)),
    ];
  };
  const apart = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);
  const rackEnd = (side, shift) => [(side * car.rackLengthMm) / 2 + shift, -aft * car.rackOffsetMm];
  const isRack = car.linkage === 'rack';
  const rod = apart(tip(1, 0), isRack ? rackEnd(1, 0) : tip(-1, 0));
  const root = (error, from) => {
    let x = from;
    for (let fix = 0; fix < 8; fix++) x -= (error(x) * 2e-7) / (error(x + 1e-7) - error(x - 1e-7));
    return Math.abs(error(x)) < 1e-6 ? x : NaN;
  };

  const elbow = (at, end) =>
    Math.sign((at[0] - car.trackMm / 2) * (end[1] - at[1]) - at[1] * (end[0] - at[0]));
  const restElbow = elbow(tip(1, 0), isRack ? rackEnd(1, 0) : tip(-1, 0));

  let [shift, inner] = [0, 0];
  for (let step = 1; step <= 400; step++) {
    const outerTip = tip(1, (outerDeg * RADIANS * step) / 400);
    if (isRack) shift = root(by => apart(outerTip, rackEnd(1, by)) - rod, shift);
    const end = isRack ? rackEnd(-1, shift) : outerTip;
    const next = root(angle => apart(tip(-1, angle), end) - rod, inner);
    const outerEnd = isRack ? rackEnd(1, shift) : tip(-1, next);
    if (!(Math.abs(next - inner) < 0.3) || elbow(outerTip, outerEnd) !== restElbow)
      return undefined;
    inner = next;
  }
  return inner / RADIANS;
}

const anyCar = fc.record({
  linkage: fc.constantFrom('rack', 'tieRod'),
  armPosition: fc.constantFrom('behind', 'ahead'),
  trackMm: between(900, 1800),
  armLengthMm: between(60, 320),
  armAngleDeg: around(0, 60),
  rackLengthMm: between(200, 1300),
  rackOffsetMm: around(100, 300),
  outerAngleDeg: between(1, 88),
});

test('stays on the branch that many small steps from straight ahead follow, up to its lock', () => {
  const seen = {ok: 0, cannotAssemble: 0, invalid: 0};
  holds(
    anyCar,
    car => {
      const {status, results} = evaluate('steering', car);
      seen[status]++;
      if (status === 'invalid') return;
      const inner = creep(car, car.outerAngleDeg);
      if ((inner !== undefined) !== (status === 'ok')) {
        // Small steps find the lock only to within a step.
        const nearby = [0.99, 1.01].map(
          share => creep(car, share * car.outerAngleDeg) !== undefined,
        );
        expect(nearby).toContain(status === 'ok');
      } else if (results) {
        expect(results.actualInnerAngleDeg).toBeCloseTo(inner, 4);
      }
    },
    300,
  );
  expect(Math.min(seen.ok, seen.cannotAssemble)).toBeGreaterThan(50);
});

test('an inner arm that swings past half a turn keeps counting', () => {
  const arms = {armPosition: 'ahead', armLengthMm: 231.3, armAngleDeg: -10.24};
  const car = {
    ...arms,
    linkage: 'rack',
    trackMm: 1303.5,
    rackLengthMm: 1194.4,
    rackOffsetMm: -42.9,
  };
  const inner = creep(car, 71.7);
  expect(inner).toBeLessThan(-180);
  expect(resultsOf('steering', {...car, outerAngleDeg: 71.7}).actualInnerAngleDeg).toBeCloseTo(
    inner,
    4,
  );
});

test('the drawn tie rods and rack keep their lengths', () => {
  holds(anyCar, car => {
    const diagram = calculatorById('steering').outcome(car).drawGeometry();
    if (!diagram) return;
    const {points} = diagram.views[0].items.find(({role}) => role === 'link');
    const lengths = points
      .slice(1)
      .map(({x, y}, at) => Math.hypot(x - points[at].x, y - points[at].y));
    const rod = near(resultsOf('steering', car).tieRodLengthMm);
    expect(lengths).toEqual(car.linkage === 'rack' ? [rod, near(car.rackLengthMm), rod] : [rod]);
  });
});

// To second order, toe-out is tan(arm angle)·θ², and the ideal is (track / wheelbase)·θ².
test('at the smallest angles, tan(arm angle) = track / wheelbase gives 100 % by toe-out', () => {
  const armAngleDeg = Math.atan(1500 / 2600) / RADIANS;
  const results = resultsOf('steering', {
    linkage: 'tieRod',
    armAngleDeg,
    armLengthMm: 0.01,
    outerAngleDeg: 1e-5,
  });
  expect(results.ackermannToeOutPct).toBeCloseTo(100, 1);
});

test('a rack longer than the gap between the arms is reported with that gap', () => {
  expect(evaluate('steering', {armAngleDeg: 30, rackLengthMm: 1400}).issues).toMatchObject([
    {key: 'rackLengthMm', limits: [near(1360)]},
  ]);
});

describe('past the lock', () => {
  const outcomeAt = (car, outerAngleDeg) =>
    calculatorById('steering').outcome({...car, outerAngleDeg});

  test('the ideal angle and the circle remain, and nothing that needs the linkage', () => {
    expect(outcomeAt({}, 60).results).toEqual({
      idealInnerAngleDeg: near(90 - Math.atan(1 / Math.sqrt(3) - 1500 / 2600) / RADIANS),
      turningCircleMm: near((4 * 2600) / Math.sqrt(3)),
      pivotSpacingMm: 1500,
    });
  });

  test('the angle given is where small steps stop', () => {
    let locks = 0;
    holds(anyCar, car => {
      const lock = outcomeAt(car, car.outerAngleDeg).why?.limits[0].value;
      if (!(lock > 1)) return;
      locks++;
      expect(lock).toBeLessThanOrEqual(car.outerAngleDeg);
      expect(outcomeAt(car, 0.9999 * lock).status).toBe('ok');
      expect(creep(car, 0.98 * lock)).toBeDefined();
      expect(creep(car, 1.02 * lock)).toBeUndefined();
    });
    expect(locks).toBeGreaterThan(30);
  });
});

const listed = (inputs, key) =>
  calculatorById('steering')
    .outcome(inputs)
    .listed.find(result => result.key === key);

test('the tie rod’s length shows only from the spacing at the arms, which the ideal ignores', () => {
  const square = {armAngleDeg: 0, rackOffsetMm: 140};
  const {outcome} = calculatorById('steering');
  expect(outcome(square).results).not.toHaveProperty('tieRodLengthMm');
  expect(listed(square, 'tieRodLengthMm').withheld).toMatch(/spacing/);
  expect(outcome({...square, armPivotSpacingMm: 1366}).results).toMatchObject({
    tieRodLengthMm: near((1366 - 700) / 2),
    idealInnerAngleDeg: resultsOf('steering', square).idealInnerAngleDeg,
  });
});

test('with true Ackermann, both wheels give the outer wheel’s circle', () => {
  holds(fc.record({outerAngleDeg: between(1, 50), scrubRadiusMm: around(0, 60)}), car => {
    const innerAngleDeg = resultsOf('steering', {...car, linkage: 'measured'}).idealInnerAngleDeg;
    const results = resultsOf('steering', {...car, linkage: 'measured', innerAngleDeg});
    expect(results.turningCircleBothMm).toEqual(near(results.turningCircleMm));
  });
});

// The ideal inner angle is 40.88° here.
test.each([
  [27, 'reverse'],
  [30.2, 'parallel'],
  [36, 'partial'],
  [41, 'true'],
  [44, 'over'],
])('an inner angle of %p° at 30° is %s', (innerAngleDeg, word) => {
  const inputs = {linkage: 'measured', innerAngleDeg};
  const {ackermannToeOutPct} = resultsOf('steering', inputs);
  expect(listed(inputs, 'ackermannToeOutPct').word(ackermannToeOutPct)).toBe(word);
});

test('exactly the results that rest on a measured inner angle hold only at its outer angle', () => {
  const inputs = {linkage: 'measured'};
  const [before, after] = [36, 38].map(innerAngleDeg =>
    resultsOf('steering', {...inputs, innerAngleDeg}),
  );
  for (const key of Object.keys(before)) {
    const expected = before[key] === after[key] ? undefined : ['outerAngleDeg'];
    expect([key, listed(inputs, key).measuredAt]).toEqual([key, expected]);
    expect(listed({}, key).measuredAt).toBeUndefined();
  }
});

test.each([
  [{wheelbaseMm: 1500, trackMm: 2600}, 'trackMm'],
  [{armPivotSpacingMm: 1560}, 'armPivotSpacingMm'],
  [{linkage: 'tieRod', armPivotSpacingMm: 690}, 'armPivotSpacingMm'],
  [{rackOffsetMm: -150}, 'rackOffsetMm'],
])('%j gets a note at %s', (inputs, key) => {
  expect(calculatorById('steering').outcome(inputs).notes).toMatchObject([{key}]);
});
