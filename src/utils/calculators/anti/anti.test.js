import fc from 'fast-check';
import {calculatorById, evaluate} from '..';
import {formOf} from '../../testing/forms';
import {around, between, holds, near, RADIANS, resultsOf} from '../../testing/support';

const IDS = ['antiDive', 'antiLift', 'antiSquat'];
const outcome = (id, inputs, type) => calculatorById(id).outcome(inputs, type);
const fieldOf = (key, ...given) => outcome(...given).fields.find(field => field.key === key);

test('a wishbone pair with a level lower axis has its center at the lower ball joint’s height', () => {
  // The upper line falls 12 in 240, so it takes 5,000 mm to lose the 250 between the ball joints.
  const results = resultsOf('antiDive', {
    geometry: 'wishbones',
    lowerFrontZMm: 190,
    lowerRearZMm: 190,
    upperFrontZMm: 420,
    upperRearZMm: 408,
  });
  expect(results).toMatchObject({
    linkCenterXMm: near(5000),
    linkCenterZMm: near(200),
    antiPct: near((200 / 5000) * (2600 / 500) * 65),
  });
});

test.each(IDS)('%s: wishbones equal the same lines typed as links', id => {
  const arm = height =>
    fc.tuple(around(0, 60), around(height, 60), around(0, 40), between(150, 500));
  holds(fc.tuple(arm(170), arm(450)), arms => {
    const [asArms, asLinks] = [{geometry: 'wishbones'}, {geometry: 'links'}];
    ['lower', 'upper'].forEach((name, at) => {
      const [x, z, rise, span] = arms[at];
      const ball = {[`${name}AxleXMm`]: x, [`${name}AxleZMm`]: z};
      Object.assign(asArms, ball, {
        [`${name}FrontZMm`]: 300,
        [`${name}RearZMm`]: 300 + rise,
        [`${name}PivotSpanMm`]: span,
      });
      // The other axle is to the rear only for the front.
      Object.assign(asLinks, ball, {
        [`${name}ChassisXMm`]: x + span,
        [`${name}ChassisZMm`]: z + (id === 'antiDive' ? rise : -rise),
      });
    });
    expect(resultsOf(id, asArms).antiPct).toEqual(near(resultsOf(id, asLinks).antiPct, 1e-7));
  });
});

test('an upright strut over a level arm gives no anti-dive, with its center at infinity', () => {
  expect(
    resultsOf('antiDive', {geometry: 'strut', strutLeanDeg: 0, lowerRearZMm: 180}),
  ).toMatchObject({antiPct: near(0), linkCenterXMm: 'atInfinity'});
});

test('a torque arm belongs only to a rear solid axle', () => {
  for (const id of ['antiDive', 'antiSquat']) {
    expect(evaluate(id, {geometry: 'torqueArm'})).toMatchObject({issues: [{key: 'geometry'}]});
  }
});

test('a hub above the center of gravity gets a note', () => {
  expect(outcome('antiSquat', {tireRadiusMm: 620}).notes).toMatchObject([{key: 'tireRadiusMm'}]);
});

describe('through its travel', () => {
  const FOUR_LINK = {axle: 'solid', geometry: 'links'};

  /** Follows the housing in small steps, each put right by Newton's method on the two lengths. */
  function stepped(links, travel) {
    let [shift, turn] = [0, 0];
    for (let step = 1; step <= 200; step++) {
      for (let round = 0; round < 4; round++) {
        const [a, b] = links.map(([ax, az, cx, cz]) => {
          const x = ax * Math.cos(turn) + (az - 310) * Math.sin(turn);
          const z = (az - 310) * Math.cos(turn) - ax * Math.sin(turn);
          const [dx, dz] = [x + shift - cx, z + 310 + (travel * step) / 200 - cz];
          const error = (dx * dx + dz * dz - (cx - ax) ** 2 - (cz - az) ** 2) / 2;
          return {error, byShift: dx, byTurn: dx * z - dz * x};
        });
        const determinant = a.byShift * b.byTurn - a.byTurn * b.byShift;
        shift -= (a.error * b.byTurn - a.byTurn * b.error) / determinant;
        turn -= (a.byShift * b.error - a.error * b.byShift) / determinant;
      }
    }
    return {
      axleShiftMm: expect.closeTo(shift, 5),
      axleRotationDeg: expect.closeTo(turn / RADIANS, 5),
    };
  }

  test('a four-link keeps its lengths and its branch, against many small steps', () => {
    const link = (height, reach) =>
      fc.tuple(around(0, 80), around(height, 40), reach, around(height, 50));
    const eitherWay = fc.oneof(between(400, 900), between(-900, -500));
    holds(
      fc.tuple(link(190, between(500, 1100)), link(490, eitherWay), around(0, 130)),
      ([lower, upper, travelMm]) => {
        const inputs = {...FOUR_LINK, travelMm};
        ['AxleX', 'AxleZ', 'ChassisX', 'ChassisZ'].forEach((name, at) => {
          inputs[`lower${name}Mm`] = lower[at];
          inputs[`upper${name}Mm`] = upper[at];
        });
        expect(resultsOf('antiSquat', inputs)).toMatchObject(stepped([lower, upper], travelMm));
      },
    );
  });

  test('equal, level links swing the axle on a circle without turning it', () => {
    const links = {lowerChassisXMm: 500, lowerChassisZMm: 200, upperChassisXMm: 500};
    // A 3-4-5 triangle: the links fall 300 in 400, the wheelbase is 2,500 and the CG is at 200.
    expect(
      resultsOf('antiSquat', {...FOUR_LINK, ...links, upperChassisZMm: 450, travelMm: 300}),
    ).toMatchObject({
      axleShiftMm: near(100),
      axleRotationDeg: near(0),
      antiPct: near(-0.75 * (2500 / 200) * 100, 1e-6),
    });
  });

  test('a swingarm is longest when it is level', () => {
    expect(resultsOf('antiSquat', {axle: 'chain', travelMm: 120}).axleShiftMm).toEqual(
      near(570 - Math.hypot(570, 120)),
    );
  });

  test.each([
    [{axle: 'chain', travelMm: -470}, /cannot reach/],
    [{...FOUR_LINK, travelMm: -800}, /cannot reach/],
    [{...FOUR_LINK, cgHeightMm: 90, travelMm: 90}, /center of gravity/],
  ])('%j cannot be assembled, and says why', (inputs, why) => {
    expect(outcome('antiSquat', inputs)).toMatchObject({
      status: 'cannotAssemble',
      why: {message: expect.stringMatching(why)},
    });
  });

  test.each([FOUR_LINK, {axle: 'chain'}])('the graph of %j opens on anti %% by travel', inputs => {
    expect(outcome('antiSquat', inputs).graphs('travel')[0]).toMatchObject({
      result: 'antiPct',
      variable: 'travelMm',
    });
  });
});

describe('a new form', () => {
  const MOTORCYCLE = {wheelbaseMm: 1400, cgHeightMm: 650};

  test.each([
    ['antiDive', {geometry: 'angle', armAngleDeg: -25}],
    ['antiLift', {instantCenterXMm: 570}],
    ['antiSquat', {axle: 'chain'}],
  ])('%s starts a motorcycle on a motorcycle’s numbers', (id, own) => {
    expect(formOf(id, {vehicleType: 'motorcycle'}).values).toMatchObject({...MOTORCYCLE, ...own});
  });

  test('the angle’s hint says where it starts', () => {
    const hint = brakes => fieldOf('armAngleDeg', 'antiDive', {geometry: 'angle', brakes}).hint;
    expect(hint('outboard')).toMatch(/contact patch/);
    expect(hint('inboard')).toMatch(/wheel center/);
  });
});

test.each([
  [
    'antiDive',
    {geometry: 'links', lowerChassisXMm: 220, upperChassisXMm: 110},
    {key: 'lowerChassisXMm', fix: {sets: {geometry: 'wishbones'}}},
  ],
  ['antiDive', {geometry: 'angle', armAngleDeg: 26}, {fix: {sets: {armAngleDeg: -26}}}],
  ['antiDive', {geometry: 'wishbones', lowerRearZMm: -20}, {key: 'lowerRearZMm'}],
  ['antiDive', {geometry: 'strut', strutTopZMm: 150}, {key: 'strutTopZMm'}],
  ['antiLift', {geometry: 'links', upperAxleZMm: 150}, {key: 'upperAxleZMm'}],
  ['antiLift', {geometry: 'torqueArm', torqueArmXMm: 2700}, {key: 'torqueArmXMm'}],
  ['antiSquat', {axle: 'chain', swingarmPivotXMm: 250}, {key: 'swingarmPivotXMm'}],
  ['antiSquat', {axle: 'chain', rearSprocketTeeth: 15}, {key: 'rearSprocketTeeth'}],
])('%s notes %j', (id, inputs, note) => {
  expect(outcome(id, inputs).notes).toMatchObject([note]);
});
