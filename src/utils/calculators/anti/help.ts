import {topic} from '../../engine/definition';
import {wheelbaseHelp} from '../commonFields';

const ANTI = 'Anti % = tan θ ÷ (CG height ÷ wheelbase) × this axle’s share of the force';
const SLOPE =
  'tan θ = (instant center height − start height) ÷ its distance from the axle. The line starts at the ground, or at the wheel center for inboard brakes and independent drive.';
const LINKS = 'The instant center is where the lines through the two links cross.';
const CHAIN = 'The instant center is where the swingarm’s line meets the top run of the chain.';
const PITCH_RADIUS = 'Sprocket radius = pitch ÷ (2·sin(180° ÷ teeth))';
const CENTER_DISTANCE = '1,000–5,000 mm (40–200 in). Short distances change quickly with travel.';
const CENTER_HEIGHT = '100–700 mm (4–28 in).';

const boltDistance = (bolt: string, range: string) =>
  topic(
    `How far the center of the ${bolt} is from the axle line, measured level at ride height. It is positive toward the other axle. A plumb line to the floor makes this easy.`,
    LINKS,
    range,
  );

const boltHeight = (bolt: string, range: string) =>
  topic(
    `The height of the center of the ${bolt} above level ground, with the vehicle at ride height.`,
    LINKS,
    range,
  );

const AT_AXLE = 'Within 150 mm (6 in) of the axle line, either way.';

const sideViewHelp = {
  wheelbaseMm: wheelbaseHelp(ANTI),
  cgHeightMm: topic(
    'The height of the center of gravity above the ground, with the driver or rider aboard. Find it by weighing one axle while the other is raised.',
    ANTI,
    '400–600 mm (16–24 in) for cars, 650–900 mm (26–35 in) for trucks, and 600–750 mm (24–30 in) for a motorcycle and rider.',
  ),
  tireRadiusMm: topic(
    'From the ground to the center of the hub, with the weight on the tire. It matters with inboard brakes, independent drive or a chain, and not when you give the angle itself.',
    SLOPE,
    '280–420 mm (11–16.5 in).',
  ),
  geometry: topic(
    'Choose Link bolts if you can measure two links from the side, Instant center if you know that point (for a trailing arm or ladder bar, its pivot), or Angle if you already have θ.',
    `${LINKS} ${SLOPE}`,
    'Four-links suit Link bolts, and a telescopic fork suits Angle.',
  ),
  instantCenterXMm: topic(
    'The level distance from this axle to the point about which the wheel swings, seen from the side. It is positive toward the other axle, and negative beyond this one.',
    SLOPE,
    CENTER_DISTANCE,
  ),
  instantCenterZMm: topic(
    'The height above the ground of the point about which the wheel swings, seen from the side.',
    SLOPE,
    CENTER_HEIGHT,
  ),
  armAngleDeg: topic(
    'θ, the slope of the line to the instant center. Take it from the contact patch for outboard brakes or a solid axle, and from the wheel center for inboard brakes or independent drive. For a telescopic fork it is minus the rake.',
    ANTI,
    '2–12° on cars, and −23 to −32° for forks.',
  ),
  lowerAxleXMm: boltDistance('lower link’s bolt on the axle', AT_AXLE),
  lowerAxleZMm: boltHeight('lower link’s bolt on the axle', '150–450 mm (6–18 in).'),
  lowerChassisXMm: boltDistance('lower link’s bolt on the chassis', '400–1,100 mm (16–43 in).'),
  lowerChassisZMm: boltHeight('lower link’s bolt on the chassis', '170–600 mm (7–24 in).'),
  upperAxleXMm: boltDistance('upper link’s bolt on the axle', AT_AXLE),
  upperAxleZMm: boltHeight(
    'upper link’s bolt on the axle',
    '150–280 mm (6–11 in) above the lower.',
  ),
  upperChassisXMm: boltDistance('upper link’s bolt on the chassis', '250–900 mm (10–35 in).'),
  upperChassisZMm: boltHeight(
    'upper link’s bolt on the chassis',
    '80–220 mm (3–9 in) above the lower.',
  ),
  sideViewAngleDeg: topic(
    'θ, the slope of the line along which the suspension passes braking or driving force to the body. It is positive when it rises toward the other axle.',
    SLOPE,
    '2–12° on cars, and 25–32° on chain-driven motorcycles.',
  ),
  fullAntiAngleDeg: topic(
    'The side-view angle at which the links would carry all of the weight transfer, and the springs at this end none.',
    'tan θ = (CG height ÷ wheelbase) ÷ this axle’s share',
    '10–35°.',
  ),
  linkCenterXMm: topic(
    'How far toward the other axle the two lines cross. Parallel lines never do, so the center is at infinity and their own slope is used.',
    `${LINKS} With a chain, the lines are the swingarm and the chain’s top run.`,
    CENTER_DISTANCE,
  ),
  linkCenterZMm: topic(
    'The height above the ground at which the two lines cross. It can be below the ground.',
    `${LINKS} With a chain, the lines are the swingarm and the chain’s top run.`,
    CENTER_HEIGHT,
  ),
};

const brakeHelp = {
  brakes: topic(
    'Outboard brakes are at the wheel, so their torque goes through the suspension. Inboard brakes are on the chassis or a chassis-mounted differential, and act through a shaft.',
    SLOPE,
    'Nearly every vehicle has outboard brakes.',
  ),
  frontBrakePct: topic(
    'The share of all braking force that the front tires provide. Anti-dive uses it, and anti-lift uses what is left for the rear.',
    ANTI,
    '60–75 % on cars, and up to 100 % on a motorcycle.',
  ),
};

/** The calculator's own topic and its headline's. */
const percentHelp = (name: string, movement: string, range: string) => ({
  about: topic(
    `Finds how much of the ${movement} the links resist by their angle alone. It holds at the ride height that you measured; the figure changes as the suspension moves.`,
    `${ANTI}. ${SLOPE}`,
    range,
  ),
  antiPct: topic(
    `${name} of 100 % cancels the ${movement}, and 0 % leaves it all to the springs. Below 0 the links add to it, and above 100 they reverse it.`,
    ANTI,
    range,
  ),
});

export const antiDiveHelp = {
  ...sideViewHelp,
  ...brakeHelp,
  ...percentHelp(
    'Anti-dive',
    'front’s dive under braking',
    'Often 20–25 %, and seldom above 50 %.',
  ),
};

export const antiLiftHelp = {
  ...sideViewHelp,
  ...brakeHelp,
  ...percentHelp(
    'Anti-lift',
    'rear’s lift under braking',
    '20–70 %. Much more can cause wheel hop.',
  ),
};

export const antiSquatHelp = {
  ...sideViewHelp,
  ...percentHelp(
    'Anti-squat',
    'rear’s squat under power',
    '10–50 % for independent suspension, 50–120 % for solid axles, and 90–120 % for chain-driven motorcycles.',
  ),
  axle: topic(
    'Choose Independent where the differential is on the chassis, De Dion included. Choose Solid axle for a live axle, a shaft-driven motorcycle or a hub motor, and Chain for a chain or belt.',
    SLOPE,
    'With the same links, a solid axle gives much more anti-squat than independent drive.',
  ),
  rearDrivePct: topic(
    'The share of all driving force that the rear tires provide.',
    ANTI,
    '100 % with rear drive, and 50–70 % with four-wheel drive.',
  ),
  swingarmPivotXMm: topic(
    'The level distance from the rear axle forward to the swingarm pivot, with the rider aboard. It is a little less than the swingarm’s length.',
    CHAIN,
    '500–650 mm (20–26 in).',
  ),
  swingarmPivotZMm: topic(
    'The height of the swingarm pivot above the ground, with the bike upright and the rider aboard.',
    CHAIN,
    '380–520 mm (15–20 in).',
  ),
  frontSprocketXMm: topic(
    'The level distance from the rear axle forward to the center of the gearbox sprocket.',
    CHAIN,
    '60–110 mm (2.4–4.3 in) ahead of the swingarm pivot.',
  ),
  frontSprocketZMm: topic(
    'The height of the center of the gearbox sprocket above the ground, with the rider aboard.',
    CHAIN,
    'Within 30 mm (1.2 in) of the swingarm pivot’s height.',
  ),
  frontSprocketTeeth: topic(
    'The teeth on the gearbox sprocket. A smaller one gives more anti-squat.',
    PITCH_RADIUS,
    '13–18.',
  ),
  rearSprocketTeeth: topic(
    'The teeth on the wheel sprocket. A larger one gives more anti-squat.',
    PITCH_RADIUS,
    '38–52.',
  ),
  chainPitchMm: topic(
    'The distance from one chain pin to the next. The first digit of a chain’s size is its pitch in eighths of an inch.',
    PITCH_RADIUS,
    '15.875 mm (5/8 in) for 520, 525 and 530 chain, and 12.7 mm (1/2 in) for 420 and 428.',
  ),
};
