import fc from 'fast-check';
import {calculatorById, evaluate} from '..';
import {around, between, holds, near, RADIANS, resultsOf} from '../../testing/support';
import {pathOf} from './path';
import {seriesAt} from './series';

const turned = ([y, z], angle) => [
  y * Math.cos(angle) - z * Math.sin(angle),
  y * Math.sin(angle) + z * Math.cos(angle),
];
const less = (a, b) => [a[0] - b[0], a[1] - b[1]];
const more = (a, b) => [a[0] + b[0], a[1] + b[1]];

/** The mechanism by its two angles, the lower arm's and the upright's, with no shared code. */
function mechanism(id, inputs) {
  const joint = name => [inputs[`${name}YMm`], inputs[`${name}ZMm`]];
  const [pivot, ball] = [joint('lowerInner'), joint('lowerOuter')];
  const [mount, held] = (
    id === 'strut' ? ['strutTop', 'strutBottom'] : ['upperInner', 'upperOuter']
  ).map(joint);
  const carried = (point, [arm, upright]) =>
    more(more(pivot, turned(less(ball, pivot), arm)), turned(less(point, ball), upright));
  const error = angles => {
    const toMount = less(mount, carried(held, angles));
    if (id === 'wishbone') return Math.hypot(...toMount) - Math.hypot(...less(mount, held));
    const axis = turned(less(mount, held), angles[1]);
    return (axis[0] * toMount[1] - axis[1] * toMount[0]) / Math.hypot(...axis);
  };
  return {error, patch: angles => carried([inputs.trackMm / 2, 0], angles)};
}

/** Creeps along the closed-linkage curve until the patch meets the ground; the upright's turn then. */
function creep({error, patch}, travel, roll) {
  const STEP = 0.002;
  const slopeAt = ([a, b]) => [
    (error([a + 1e-6, b]) - error([a - 1e-6, b])) / 2e-6,
    (error([a, b + 1e-6]) - error([a, b - 1e-6])) / 2e-6,
  ];
  const stepFrom = (angles, by) => {
    const slope = slopeAt(angles);
    const size = Math.hypot(...slope);
    let next = more(angles, [(-slope[1] * by) / size, (slope[0] * by) / size]);
    for (let fix = 0; fix < 4; fix++) {
      const off = error(next) / size ** 2;
      next = less(next, [slope[0] * off, slope[1] * off]);
    }
    return next;
  };
  const gap = angles => travel + patch(angles)[0] * Math.tan(roll * RADIANS) - patch(angles)[1];

  let angles = [0, 0];
  const way = Math.sign(gap(angles));
  const by = STEP * way * Math.sign(patch(stepFrom(angles, 1e-6))[1]);
  for (let steps = 0; steps < 4000 && way !== 0; steps++) {
    const next = stepFrom(angles, by);
    const turnsBack =
      way * (patch(next)[1] - patch(angles)[1]) <= 0 || way * (gap(angles) - gap(next)) <= 0;
    if (turnsBack || Math.abs(next[1]) >= 45 * RADIANS) return undefined;
    if (way * gap(next) <= 0) {
      return stepFrom(angles, (by * gap(angles)) / (gap(angles) - gap(next)))[1] / RADIANS;
    }
    angles = next;
  }
  return way === 0 ? 0 : undefined;
}

const anyCorner = (id, reach) => {
  const {fields, values} = calculatorById(id).form({});
  const joints = fields.map(({key}) => key).filter(key => /[YZ]Mm$/.test(key));
  return fc.record({
    ...Object.fromEntries(joints.map(key => [key, around(values[key], reach)])),
    trackMm: between(1300, 1800),
    staticCamberDeg: fc.constant(0),
    travelMm: around(0, 1.5 * reach),
    rollDeg: fc.oneof(fc.constant(0), around(0, reach / 25)),
  });
};

describe.each(['wishbone', 'strut'])('%s', id => {
  test('stays on the branch that many small steps from ride height follow', () => {
    const seen = {ok: 0, cannotAssemble: 0};
    holds(
      anyCorner(id, 190),
      inputs => {
        const bothSides = travel =>
          [1, -1].map(hand => creep(mechanism(id, inputs), travel, hand * inputs.rollDeg));
        const assembles = turns => !turns.includes(undefined);
        const turns = bothSides(inputs.travelMm);
        const {status, results} = evaluate(id, inputs);
        seen[status]++;
        if (assembles(turns) !== (status === 'ok')) {
          // Small steps find the end of travel only to within a step.
          expect([-2, 2].map(by => assembles(bothSides(inputs.travelMm + by)))).toContain(
            status === 'ok',
          );
        } else if (results) {
          expect(results.camberDeg).toBeCloseTo(inputs.rollDeg - turns[0], 1);
          expect(results.camberLeftDeg).toBeCloseTo(-inputs.rollDeg - turns[1], 1);
        }
      },
      300,
    );
    expect(Math.min(seen.ok, seen.cannotAssemble)).toBeGreaterThan(15);
  });

  test('left mirrors right', () => {
    holds(anyCorner(id, 30), inputs => {
      const right = resultsOf(id, inputs);
      expect(resultsOf(id, {...inputs, rollDeg: -inputs.rollDeg})).toMatchObject({
        camberDeg: near(right.camberLeftDeg),
        centerlineHeightMm: near(right.centerlineHeightLeftMm),
        rollCenterHeightMm: near(right.rollCenterHeightMm, 1e-6),
        rollCenterOffsetMm: near(-right.rollCenterOffsetMm, 1e-6),
        trackChangeMm: expect.closeTo(right.trackChangeMm, 8),
      });
    });
  });

  test('the drawn links keep their lengths, and the drawn centers are the results', () => {
    const draw = inputs => calculatorById(id).outcome(inputs).drawGeometry().views[0].items;
    const lengths = items =>
      items
        .filter(({role}) => role === 'link' || role === 'upright')
        .map(({points: [a, b]}) => Math.hypot(a.x - b.x, a.y - b.y));
    holds(anyCorner(id, 30), inputs => {
      const moved = draw(inputs);
      const atRest = lengths(draw({...inputs, travelMm: 0, rollDeg: 0}));
      expect(atRest[2]).toEqual(
        near(
          Math.hypot(
            inputs.lowerOuterYMm - inputs.lowerInnerYMm,
            inputs.lowerOuterZMm - inputs.lowerInnerZMm,
          ),
        ),
      );
      expect(lengths(moved)).toEqual(atRest.map(length => near(length, 1e-7)));
      const {instantCenterYMm, instantCenterZMm} = resultsOf(id, inputs);
      expect(moved.find(({text}) => text === 'Right IC').at).toEqual({
        x: near(instantCenterYMm, 1e-6),
        y: near(instantCenterZMm, 1e-6),
      });
    });
  });

  test('camber gain is the slope of the camber curve', () => {
    holds(anyCorner(id, 30), corner => {
      const at = by => resultsOf(id, {...corner, rollDeg: 0, travelMm: corner.travelMm + by});
      const slope = (at(0.01).camberDeg - at(-0.01).camberDeg) / 0.02;
      expect(at(0).camberGainDegPerMm).toBeCloseTo(slope, 6);
    });
  });
});

test('a swing axle has its instant center at the pivot', () => {
  const pivots = {lowerInnerYMm: 150, lowerInnerZMm: 280, upperInnerYMm: 150, upperInnerZMm: 280};
  expect(resultsOf('wishbone', {...pivots, travelMm: 40})).toMatchObject({
    instantCenterYMm: near(150, 1e-7),
    instantCenterZMm: near(240, 1e-7),
  });
});

test('a linkage whose center is straight above the patch cannot rise, and is invalid', () => {
  const pivots = {lowerInnerYMm: 750, lowerInnerZMm: 600, upperInnerYMm: 750, upperInnerZMm: 600};
  expect(evaluate('wishbone', pivots)).toMatchObject({
    status: 'invalid',
    issues: [{key: 'upperOuterZMm'}],
  });
});

test('an upright that turns past 45° and back does not assemble beyond', () => {
  const corner = {
    lowerInnerYMm: -94,
    lowerInnerZMm: 551.6,
    lowerOuterYMm: 971.3,
    lowerOuterZMm: -71.7,
    upperInnerYMm: 477.2,
    upperInnerZMm: 93,
    upperOuterYMm: 1031.6,
    upperOuterZMm: 151.3,
  };
  expect(creep(mechanism('wishbone', {...corner, trackMm: 1500}), -464, 0)).toBeUndefined();
  expect(evaluate('wishbone', {...corner, travelMm: -464}).status).toBe('cannotAssemble');
});

test.each([false, true])(
  'the series has the right terms to the fourth power (strut: %p)',
  isStrut => {
    const joints = {
      isStrut,
      lowerInner: {x: -420, y: 230},
      lowerOuter: {x: -60, y: 150},
      upperInner: {x: -330, y: 470},
      upperOuter: {x: -140, y: 390},
    };
    const path = pathOf(joints, 1);
    const from = path(20, 0);
    const series = seriesAt(joints, from);
    const error = (name, t) =>
      [from[name], from[`${name}Rate`], ...[2, 3, 4].map(power => series[name + power])].reduce(
        (left, term, power) => left - term * t ** power,
        path(20 + t, 0)[name],
      );
    // What is left is of the fifth power, or of the sixth where that is small.
    for (const name of ['slide', 'turn']) {
      expect(Math.abs(error(name, 4) / error(name, 2))).toBeGreaterThan(28);
    }
  },
);

describe('a spring on the lower arm', () => {
  test('on a swing axle, upright over the arm, moves by the ratio of the two levers', () => {
    const axle = {lowerInnerYMm: 150, lowerInnerZMm: 280, upperInnerYMm: 150, upperInnerZMm: 280};
    const spring = {springArmYMm: 450, springArmZMm: 250, springTopYMm: 450, springTopZMm: 600};
    expect(resultsOf('wishbone', {...axle, ...spring, springMount: 'lower'})).toMatchObject({
      motionRatio: near(300 / 600),
      springLengthMm: near(350),
    });
  });

  test('has the slope of its length for its motion ratio', () => {
    holds(anyCorner('wishbone', 30), corner => {
      const inputs = {...corner, springMount: 'lower'};
      const at = by => resultsOf('wishbone', {...inputs, travelMm: corner.travelMm + by});
      // Travel is along the body's centerline, and the ratio is normal to the ground.
      const rise = 0.2 * Math.cos(corner.rollDeg * RADIANS);
      const slope = (at(-0.1).springLengthMm - at(0.1).springLengthMm) / rise;
      expect(at(0).motionRatio).toBeCloseTo(slope, 4);
    });
  });

  test('of no length has no ratio', () => {
    const inputs = {springMount: 'lower', springTopYMm: 600, springTopZMm: 180};
    expect(resultsOf('wishbone', inputs)).not.toHaveProperty('motionRatio');
  });
});

test('a level steering axis has no scrub radius', () => {
  expect(resultsOf('wishbone', {upperOuterZMm: 150})).not.toHaveProperty('scrubRadiusMm');
});
