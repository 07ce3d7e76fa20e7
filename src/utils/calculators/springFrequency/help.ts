import {topic} from '../../engine/definition';
import {trackHelp} from '../commonFields';
import {CORNER_MASSES, loadHelp} from '../load/help';

const WHEEL_RATE = 'Wheel rate = springs × spring rate × R², with R = motion ratio × cos(lean)';
const FREQUENCY = 'f = √(wheel rate ÷ sprung mass) ÷ 2π, with the rate in N/m and the mass in kg';
const LEVERS = 'R = pivot to spring ÷ pivot to wheel × cos(lean)';
const SAG =
  'Sag = (load on one spring ÷ its rate − preload) ÷ R, and never below 0. A fork’s is along its legs, so it is not divided by R.';
const NEEDED =
  'Rate = the force that the added load adds to one spring ÷ ((target sag − target free sag) × R). For a fork, leave out R.';
const PRELOAD =
  'Preload = load on one spring ÷ its rate − target sag × R. For a fork, leave out R.';
const WEIGHED = 'Load on one spring = its rate × (preload + sag × R). For a fork, leave out R.';
const TRAVEL = 'Travel = compression at ride height + bump travel × R. For a fork, leave out R.';
const STACKED = '1 ÷ combined rate = 1 ÷ first + 1 ÷ second';
const ROLL =
  'Roll stiffness = wheels × wheel rate × (track ÷ 2)², per radian, shown per degree. On a solid axle the spring spacing takes the place of the track.';
const SAGS =
  'A quarter to a third of the wheel’s travel: 30–40 mm (1.2–1.6 in) on a road motorcycle, and 95–110 mm (3.7–4.3 in) at the rear of a motocross bike.';
const FREE_SAGS =
  '5–15 mm (0.2–0.6 in) at the rear of a road motorcycle, 20–30 mm (0.8–1.2 in) at its fork, and 30–40 mm (1.2–1.6 in) at the rear of a motocross bike.';
const PRELOADS =
  '5–20 mm (0.2–0.8 in) on a motorcycle, 0–25 mm (0–1 in) on a coilover, and 50–150 mm (2–6 in) on a factory strut.';
const RATIOS = '0.9–1 for struts, 0.5–0.8 for wishbones, and 0.3–0.5 for a motorcycle monoshock.';
const RIDE_RATE = '1 ÷ ride rate = 1 ÷ wheel rate + 1 ÷ tire rate';
const FREQUENCIES =
  'OptimumG gives ride frequencies of 0.5–1.5 Hz for passenger cars, 1.5–2.0 Hz for sedan racers, and 3–5 Hz or more with high downforce.';

export const help = {
  ...loadHelp,
  massFrom: {
    ...loadHelp.massFrom,
    meaning: `${loadHelp.massFrom.meaning} With a tape and no scale, choose Sag: a spring of known rate weighs what it carries.`,
  },
  measuredSagMm: topic(
    'The sag that you read with everything on board, on the spring and preload that you typed. Measure from the axle to a point above it with the wheel hanging, then loaded, and take the difference. On a fork, measure along a leg.',
    WEIGHED,
    SAGS,
  ),
  measuredFreeSagMm: topic(
    'The sag that you read without the rider or the load. It must be above 0, since a topped-out spring weighs nothing: back off the preload until it sags.',
    WEIGHED,
    FREE_SAGS,
  ),
  bumpTravelMm: topic(
    'How far the wheel can rise from ride height before the bump stop ends its travel, measured as the sag is.',
    TRAVEL,
    '60–100 mm (2.4–4 in) on the road, and up to 200 mm (8 in) off it.',
  ),
  freeSagAfterMm: topic(
    'The sag without the added load, once the needed preload is set. At 0 the suspension is topped out, and the spring is too soft for that load.',
    SAG,
    FREE_SAGS,
  ),
  springTravelNeededMm: topic(
    'How far the spring must be able to compress before it binds: the needed spring where there is one, and else the one that you typed. Order one whose usable travel is more than this.',
    TRAVEL,
    '100–180 mm (4–7 in) on a coilover, and 55–90 mm (2.2–3.5 in) on a motorcycle’s shock.',
  ),
  about: topic(
    'Turns a spring rate into what the body feels: a wheel rate, a natural frequency and a sag. To choose a spring for a frequency, use Solve. To choose one for a rider or cargo, give that load and both target sags. Dampers, bushings and bump stops are left out.',
    `${WHEEL_RATE}. ${FREQUENCY}.`,
    FREQUENCIES,
  ),
  springRateNPerMm: topic(
    'The spring rate: the force that compresses one spring by one unit. It is often printed on the spring, or you can take it from the coil, leaf or torsion bar calculator. Type it as it is sold, as in 450 lb or 8k.',
    WHEEL_RATE,
    '20–60 N/mm (115–340 lb/in) on road cars, and 50–180 N/mm (285–1,030 lb/in) on track cars.',
  ),
  motionRatio: topic(
    'How far the spring compresses for each unit that the wheel rises. Take the spring out, jack the wheel near ride height and measure both. Bike makers quote the reverse, as in 2:1, which is 2 in the second box. You can type the two travels, as in 18/25.',
    WHEEL_RATE,
    RATIOS,
  ),
  ratioFrom: topic(
    'Choose Known if you have measured the ratio or have it from elsewhere, Arms to work it out from a tape, Solid axle where the springs sit on a beam, or Fork for a telescopic fork. A shock that works through a rocker or a linkage needs a known ratio.',
    `${LEVERS}. On a solid axle R = cos(lean), and on a fork R = 1 ÷ cos(rake).`,
    RATIOS,
  ),
  springArmMm: topic(
    'From the line through the arm’s chassis pivots to where the spring pushes on the arm, at right angles to that line.',
    LEVERS,
    '200–350 mm (8–14 in) on a car’s lower arm.',
  ),
  wheelArmMm: topic(
    'From the same line to the ball joint of a wishbone, or to the wheel’s axle on a swingarm or a trailing arm.',
    LEVERS,
    '300–450 mm (12–18 in) on a car’s lower arm, and 500–620 mm (20–24 in) on a swingarm.',
  ),
  springSpacingMm: topic(
    'From the center of the left spring’s seat on the axle to the center of the right one’s. It changes the roll stiffness, and not the frequency.',
    ROLL,
    '900–1,250 mm (35–49 in) on cars and pickups, and 1,100–1,900 mm (43–75 in) on trailers.',
  ),
  rakeDeg: topic(
    'How far the fork’s legs lean back from vertical, as makers quote it. The legs slide farther than the wheel rises, so a fork feels stiffer than its springs.',
    'R = 1 ÷ cos(rake)',
    '23–28° on most motorcycles, and 29–35° on cruisers.',
  ),
  preloadMm: topic(
    'How much shorter than its free length the spring is with the wheel hanging. Count all of it, and not only the turns of the adjuster. Leave 0 if the spring is just loose.',
    SAG,
    PRELOADS,
  ),
  targetSagMm: topic(
    'The sag that you want with everything on board. Measure from the axle to a point above it with the wheel hanging, then loaded, and take the difference. On a fork, measure along a leg.',
    PRELOAD,
    SAGS,
  ),
  targetFreeSagMm: topic(
    'The sag that you want under the vehicle’s own weight, without the added load. Only one spring rate gives both sags.',
    NEEDED,
    FREE_SAGS,
  ),
  trackMm: trackHelp(ROLL),
  secondSpringNPerMm: topic(
    'The rate of a spring that is stacked on the first, as on a dual-rate coilover. The pair is softer than either, until one of them closes up or meets its stop.',
    STACKED,
    'From half of the first spring’s rate to twice it.',
  ),
  sprungCornerMassKg: topic(
    'The mass that this corner’s springs hold up. Weigh the corner, then take off the wheel, tire, brake and upright, and half of the links and damper.',
    FREQUENCY,
    CORNER_MASSES,
  ),
  springsPerWheel: topic(
    'How many equal springs work side by side on this wheel. Springs stacked end to end count as one: give the upper one as the second spring.',
    WHEEL_RATE,
    '1 on most cars, and 2 for forks and twin shocks.',
  ),
  springAngleDeg: topic(
    'The angle between the spring and the direction in which its mount travels. That is from square to the arm, or from upright on a solid axle. A measured ratio already includes it, and so does one taken from the wishbone or strut calculator.',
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
  sagMm: topic(
    'How far the suspension settles from the wheel hanging to carrying the vehicle, with any added load. Riders call it race sag. Preload lessens it, and does not change the rate.',
    SAG,
    'With no preload, 250 mm (9.8 in) at 1 Hz, 110 mm (4.3 in) at 1.5 Hz, and 62 mm (2.4 in) at 2 Hz.',
  ),
  freeSagMm: topic(
    'The sag without the added load. Riders also call it static sag. If it is too small once the loaded sag is right, the spring is too soft.',
    SAG,
    FREE_SAGS,
  ),
  addedSagMm: topic(
    'How much lower this end sits because of the added load. It is negative where the load lifts this end.',
    'Sag − free sag',
    '10–30 mm (0.4–1.2 in) for a rider on a road motorcycle.',
  ),
  springNeededNPerMm: topic(
    'The rate of one spring that gives both target sags. Buy the nearest that is sold, type it as the spring rate and empty the target free sag, to read the preload for it.',
    NEEDED,
    '7–11 N/mm (40–63 lb/in) in a road motorcycle’s fork, and 70–130 N/mm (400–740 lb/in) on its shock.',
  ),
  preloadNeededMm: topic(
    'The preload that gives the target sag: on the spring needed if you gave both targets, and otherwise on the one you typed. Below 0 the spring is too stiff to sag that far.',
    PRELOAD,
    PRELOADS,
  ),
  effectiveRatio: topic(
    'R, how far the spring compresses for each unit that the wheel rises, with its lean or rake counted.',
    WHEEL_RATE,
    RATIOS,
  ),
  combinedRateNPerMm: topic(
    'The rate of the two stacked springs together. Every other result uses it.',
    STACKED,
    'Two equal springs give half the rate of one.',
  ),
  springRollNmPerDeg: topic(
    'The moment with which this end’s springs resist each degree of body roll. The anti-roll bar calculator can take it, to find the balance.',
    ROLL,
    '250–1,200 N·m/deg (185–885 lb·ft/deg) at one end of a car.',
  ),
  springLoadN: topic(
    'The force in one spring with the vehicle at rest. It is never less than the preload gives.',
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
