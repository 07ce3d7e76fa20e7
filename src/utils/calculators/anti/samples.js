// Model-written vehicles, of the sizes that real ones have.
const body = (wheelbaseMm, cgHeightMm, tireRadiusMm) => ({wheelbaseMm, cgHeightMm, tireRadiusMm});
const link = (arm, axleX, axleZ, chassisX, chassisZ) => ({
  [`${arm}AxleXMm`]: axleX,
  [`${arm}AxleZMm`]: axleZ,
  [`${arm}ChassisXMm`]: chassisX,
  [`${arm}ChassisZMm`]: chassisZ,
});
const wishbone = (arm, ballX, ballZ, frontZ, rearZ, span) => ({
  [`${arm}AxleXMm`]: ballX,
  [`${arm}AxleZMm`]: ballZ,
  [`${arm}FrontZMm`]: frontZ,
  [`${arm}RearZMm`]: rearZ,
  [`${arm}PivotSpanMm`]: span,
});
const sample = (calculator, name, ...parts) => ({
  calculator,
  name,
  inputs: Object.assign({}, ...parts),
});

const KART = body(1350, 330, 200);
const CAR = body(2450, 470, 300);
const PICKUP = body(3400, 780, 440);
const TRUCK = body(5600, 1700, 520);
const BIKE = body(1440, 680, 320);
const center = (instantCenterXMm, instantCenterZMm) => ({instantCenterXMm, instantCenterZMm});

export default [
  sample(
    'antiDive',
    'off-road kart',
    {...KART, geometry: 'wishbones'},
    wishbone('lower', -5, 140, 160, 160, 200),
    wishbone('upper', 15, 265, 285, 275, 150),
  ),
  sample(
    'antiDive',
    'hatchback',
    {...CAR, geometry: 'strut', strutTopXMm: 40, strutTopZMm: 820, strutLeanDeg: 3.5},
    wishbone('lower', -12, 175, 185, 198, 310),
  ),
  sample(
    'antiDive',
    'four-wheel drive in droop',
    {...PICKUP, geometry: 'links', travelMm: -150},
    link('lower', 40, 380, 880, 500),
    link('upper', 0, 600, 760, 650),
  ),
  sample('antiDive', 'inboard brakes', CAR, center(2400, 420), {brakes: 'inboard'}),
  sample('antiDive', 'fork', BIKE, {geometry: 'angle', armAngleDeg: -27, frontBrakePct: 100}),
  sample('antiLift', 'swingarm', BIKE, center(590, 450), {frontBrakePct: 70}),
  sample(
    'antiLift',
    'pickup in bump',
    {...PICKUP, geometry: 'links', travelMm: 80},
    link('lower', 60, 360, 900, 450),
    link('upper', 0, 620, 640, 610),
  ),
  sample('antiLift', 'torsion-axle trailer', body(4800, 1000, 330), center(150, 360), {
    frontBrakePct: 50,
  }),
  sample(
    'antiLift',
    'coupe',
    {...CAR, geometry: 'torqueArm', torqueArmXMm: 1100},
    link('lower', 30, 210, 520, 225),
  ),
  sample(
    'antiLift',
    'rear strut',
    {...CAR, geometry: 'strut', strutTopXMm: -20, strutTopZMm: 760, strutLeanDeg: 2},
    wishbone('lower', 0, 190, 230, 200, 420),
  ),
  sample(
    'antiSquat',
    '20-ton truck',
    {...TRUCK, axle: 'solid', geometry: 'links', travelMm: 60},
    link('lower', 90, 380, 740, 420),
    link('upper', 0, 850, 620, 830),
  ),
  sample(
    'antiSquat',
    'sports car',
    {...CAR, geometry: 'wishbones'},
    wishbone('lower', 0, 160, 195, 170, 380),
    wishbone('upper', -20, 430, 405, 410, 260),
  ),
  sample('antiSquat', 'ladder bars', CAR, center(810, 210), {axle: 'solid'}),
  sample('antiSquat', 'all-wheel drive', CAR, {
    geometry: 'angle',
    armAngleDeg: 7,
    rearDrivePct: 60,
  }),
  sample('antiSquat', 'chain-driven kart', KART, {
    axle: 'chain',
    swingarmPivotXMm: 380,
    swingarmPivotZMm: 230,
    frontSprocketXMm: 310,
    frontSprocketZMm: 270,
    frontSprocketTeeth: 10,
    rearSprocketTeeth: 60,
    chainPitchMm: 9.525,
  }),
  sample('antiSquat', 'dirt bike in bump', body(1480, 850, 340), {
    axle: 'chain',
    swingarmPivotXMm: 590,
    swingarmPivotZMm: 490,
    frontSprocketXMm: 665,
    frontSprocketZMm: 505,
    frontSprocketTeeth: 13,
    rearSprocketTeeth: 50,
    travelMm: 180,
  }),
];
