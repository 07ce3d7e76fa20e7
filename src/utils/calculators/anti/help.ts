import {topic} from '../../engine/definition';
import {ANTI, rearHelp, sideViewHelp, SLOPE} from './sideViewHelp';

const CHAIN = 'The instant center is where the swingarm’s line meets the top run of the chain.';
const PITCH_RADIUS = 'Sprocket radius = pitch ÷ (2·sin(180° ÷ teeth))';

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
    `Finds how much of the ${movement} the links resist by their angle alone. It holds at the ride height that you measured. The figure changes as the suspension moves, which a four-link or a chain can show.`,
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
  ...rearHelp,
  ...brakeHelp,
  ...percentHelp(
    'Anti-lift',
    'rear’s lift under braking',
    '20–70 %. Much more can cause wheel hop.',
  ),
};

export const antiSquatHelp = {
  ...rearHelp,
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
