import {topic} from '../../engine/definition';

const WHEEL_RATE = 'Wheel rate = springs × spring rate × R², with R = motion ratio × cos(lean)';
const FREQUENCY = 'f = √(wheel rate ÷ sprung mass) ÷ 2π, with the rate in N/m and the mass in kg';
const CORNER = 'Sprung mass = total mass × this end’s share ÷ its wheels − unsprung mass';
const RIDE_RATE = '1 ÷ ride rate = 1 ÷ wheel rate + 1 ÷ tire rate';
const FREQUENCIES =
  'OptimumG gives ride frequencies of 0.5–1.5 Hz for passenger cars, 1.5–2.0 Hz for sedan racers, and 3–5 Hz or more with high downforce.';
const CORNER_MASSES = '200–500 kg (440–1,100 lb) on a car.';

export const help = {
  about: topic(
    'Turns a spring rate into what the body feels: a wheel rate, a natural frequency and a sag. To choose a spring for a frequency, use Solve for a target. Dampers, bushings and bump stops are left out.',
    `${WHEEL_RATE}. ${FREQUENCY}.`,
    FREQUENCIES,
  ),
  springRateNPerMm: topic(
    'The spring rate: the force that compresses one spring by one unit. It is often printed on the spring, or the coil and leaf calculators can find it. You can type it in any unit, as in 8 kg/mm.',
    WHEEL_RATE,
    '20–60 N/mm (115–340 lb/in) on road cars, and 50–180 N/mm (285–1,030 lb/in) on track cars.',
  ),
  motionRatio: topic(
    'How far the spring compresses for each unit that the wheel rises. Take the spring out, jack the wheel near ride height and measure both. Bike makers quote the reverse, so their “2:1” is 0.5 here.',
    WHEEL_RATE,
    '0.9–1 for struts, 0.5–0.8 for wishbones, and 0.3–0.5 for a motorcycle monoshock.',
  ),
  massFrom: topic(
    'Choose Whole vehicle to work from total mass and weight split, or This corner if you already know the sprung mass on this wheel.',
    CORNER,
    CORNER_MASSES,
  ),
  sprungCornerMassKg: topic(
    'The mass that this corner’s springs hold up. Weigh the corner, then take off the wheel, tire, brake and upright, and half of the links and damper.',
    FREQUENCY,
    CORNER_MASSES,
  ),
  massKg: topic(
    'The whole vehicle as driven, with its driver or rider, fuel and usual load.',
    CORNER,
    '900–2,000 kg (2,000–4,400 lb) for cars, and 200–400 kg (440–880 lb) for a motorcycle and rider.',
  ),
  frontWeightPct: topic(
    'The share of the total that the front tires carry. Weigh the front axle alone on level ground, and divide by the total.',
    CORNER,
    '58–65 % with front drive, 50–56 % with a front engine and rear drive, and 38–46 % with the engine behind.',
  ),
  axle: topic(
    'Which end of the vehicle this spring is at. The rear carries whatever the front does not.',
    CORNER,
    'Road cars often have a rear frequency 10–20 % above the front.',
  ),
  wheelsOnAxle: topic(
    'How many wheels share the weight at this end. Dual tires on one hub count as one.',
    CORNER,
    'Two on cars and trucks, and one on motorcycles.',
  ),
  unsprungMassKg: topic(
    'What moves with one wheel: wheel, tire, brake and upright, half of the links and damper, and half of a solid axle.',
    CORNER,
    '30–55 kg (65–120 lb) with independent suspension, 60–120 kg with a solid axle, and 12–25 kg on a motorcycle.',
  ),
  springsPerWheel: topic(
    'How many equal springs work side by side on this wheel. Springs stacked end to end count as one, at their combined rate.',
    WHEEL_RATE,
    '1 on most cars, and 2 for forks and twin shocks.',
  ),
  springAngleDeg: topic(
    'The angle between the spring and the direction in which its mount travels. Use it only if you worked the ratio out from lever lengths: a measured ratio already includes it.',
    'R = motion ratio × cos(lean)',
    '0–30°. A lean of 20° takes 12 % off the wheel rate.',
  ),
  tireRateNPerMm: topic(
    'The vertical rate of the tire at its running pressure. Ask its maker, or divide an added load by the drop of the wheel center.',
    RIDE_RATE,
    '180–350 N/mm (1,000–2,000 lb/in) for car tires.',
  ),
  frequencyHz: topic(
    'How fast this corner would bounce on its springs with no damper and a rigid tire. It lets you compare firmness between vehicles of any weight.',
    FREQUENCY,
    FREQUENCIES,
  ),
  wheelRateNPerMm: topic(
    'The spring rate as felt at the wheel, after the leverage of the suspension.',
    WHEEL_RATE,
    '15–40 N/mm (85–230 lb/in) on road cars.',
  ),
  cornerMassKg: topic('The mass that this corner’s springs hold up.', CORNER, CORNER_MASSES),
  sagMm: topic(
    'How far the wheel moves from where the spring is just free to where it carries the vehicle. Preload lessens the sag that you can see.',
    'Sprung mass × g ÷ wheel rate',
    '250 mm (9.8 in) at 1 Hz, 110 mm (4.3 in) at 1.5 Hz, and 62 mm (2.4 in) at 2 Hz.',
  ),
  springLoadN: topic(
    'The force in one spring with the vehicle at rest.',
    'Sprung mass × g ÷ (springs × R)',
    '2,500–8,000 N (560–1,800 lbf) on a car.',
  ),
  springCompressionMm: topic(
    'How much shorter than its free length the spring is with the vehicle at rest.',
    'Load on one spring ÷ spring rate',
    'A quarter to a half of the spring’s travel to solid.',
  ),
  rideRateNPerMm: topic(
    'The rate between the body and the road, with the suspension and the tire in series.',
    RIDE_RATE,
    '5–20 % below the wheel rate.',
  ),
  rideFrequencyHz: topic(
    'The bounce frequency once the give of the tire is counted.',
    'f = √(ride rate ÷ sprung mass) ÷ 2π',
    FREQUENCIES,
  ),
};
