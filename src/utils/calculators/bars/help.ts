import {topic} from '../../engine/definition';
import {elasticModulusHelp, endHelp, shearModulusHelp, trackHelp} from '../commonFields';
import {CORNER_MASSES, loadHelp} from '../load/help';

const RATE = 'k = G·J ÷ (L·r²)';
const POLAR = 'J = π·(Do⁴ − Di⁴) ÷ 32';
const BENDING = 'Bent arms add 2·C³ ÷ (3·E·I) to 1/k, with I = J ÷ 2.';
const ROLL = 'Roll stiffness = one-wheel rate × track², per radian, shown per degree.';
const BUSHES =
  'Bushes add 2·((e − b)³ − (e − h)³ + (e − b)²·b) ÷ (3·E·I) to 1/k. From the middle of the bar, b is the distance to a bush, h to a bend and e to a link.';
const TORQUE = 'T = load × g × r ÷ motion ratio';
const TIRES =
  'Each end’s springs and bar are in series with its tires, whose roll stiffness is tire rate × track² ÷ 2.';
const TOTAL = `K is the sum of the two ends. ${TIRES}`;
const SWAP = 'Every rate goes with J = π·(Do⁴ − Di⁴) ÷ 32, whatever the bar’s shape.';
const AXIS =
  'The roll axis is the mean of the two roll centers, weighted by each end’s sprung mass.';
const SHARE = `Front share = the front’s roll stiffness ÷ K. ${TOTAL}`;
const GRADIENT =
  'Roll per g = M ÷ (K − M·π ÷ 180), with M = sprung mass × g × (center of gravity height − roll axis height), in N·m.';
const SHARES = '55–70 % on most rear-drive cars, and 45–60 % with front drive.';
const SPRING_ROLL = '250–1,200 N·m/deg (185–885 lb·ft/deg) on a car.';
const BAR_ROLL = '150–1,500 N·m/deg (110–1,100 lb·ft/deg).';
const RATES = '15–120 N/mm (85–685 lb/in) at the arm end.';

const barHelp = {
  axle: endHelp,
  knownRateNPerMm: topic(
    'The maker’s rate, or one from a bench test, at the end of one arm with the other end held. It is for the bar that you have now, and takes the place of the formula’s.',
    'The moduli are scaled so that the bar has this rate.',
    RATES,
  ),
  newOuterDiameterMm: topic(
    'The outside diameter of another bar of the same shape. The change of rate needs only the two bars’ sections. Every result is then of the new bar.',
    SWAP,
    '2–6 mm (0.08–0.24 in) more than the present bar.',
  ),
  newWallThicknessMm: topic(
    'The new bar’s wall, if it is a tube. Leave it empty for a solid bar.',
    SWAP,
    '2.4–6.4 mm (0.095–0.250 in).',
  ),
  rateBeforeNPerMm: topic('The rate at the arm end of the bar that you have now.', RATE, RATES),
  rateChangePct: topic(
    'How much stiffer the new bar is than the present one.',
    SWAP,
    'From 19 to 22 mm is 80 % stiffer.',
  ),
  section: topic(
    'Whether the bar is solid or a tube. The middle of a bar does little work, so a tube gives most of the rate for much less weight.',
    `${POLAR}, with Di = 0 for a solid bar.`,
    'A bore of 70 % of the diameter loses 24 % of the rate and 49 % of the weight.',
  ),
  outerDiameterMm: topic(
    'Do, across the part that twists. Use calipers on bare metal, away from bends and splines.',
    `${POLAR}. A solid bar 10 % thicker is 46 % stiffer.`,
    '16–38 mm (0.63–1.5 in).',
  ),
  boreBy: topic(
    'Says how you know the hole in the tube. Tubular bars are mostly sold by outside diameter and wall.',
    'Di = Do − 2 × wall',
    'Common walls are 0.095, 0.120, 0.188 and 0.250 in (2.4–6.4 mm).',
  ),
  innerDiameterMm: topic(
    'Di, the diameter of the hole. It must be smaller than the outside diameter. Type this or the wall, and the other follows.',
    POLAR,
    '55–85 % of the outside diameter.',
  ),
  wallThicknessMm: topic(
    'The thickness of the metal on one side of the tube. Tubular bars are mostly sold by it. Measure at an open end that has not been flattened.',
    'Di = Do − 2 × wall',
    '2.4–6.4 mm (0.095–0.250 in).',
  ),
  lengthMm: topic(
    'L, the straight length between the arms or anchors. Leave out splines and hexes, which do not twist.',
    `${RATE}. Twice the length gives half the rate.`,
    '600–1,300 mm (24–51 in).',
  ),
  armLengthMm: topic(
    'r, from the axis of the bar to the point where the load acts, measured at right angles to the bar and not along a slanted arm.',
    `${RATE}. An arm 10 % shorter is 23 % stiffer.`,
    '150–450 mm (6–18 in).',
  ),
  motionRatio: topic(
    'How far the end of the arm moves for each unit that the wheel moves. Jack the wheel a known amount near ride height, and measure both. Type it either way up, in the box that says so.',
    'Wheel rate = k × ratio²',
    '0.4–0.8 for a link on a control arm, and close to 1 for one on a strut or for an arm that carries the wheel.',
  ),
  shearModulusMpa: shearModulusHelp(RATE),
  rateNPerMm: topic(
    'The spring rate at the end of one arm while the other end of the bar is held still. Makers rate bars in several ways, so compare like with like.',
    `${RATE}, with ${POLAR}.`,
    RATES,
  ),
  wheelRateNPerMm: topic(
    'The rate that the bar gives at the tire when only that wheel moves. Soft bushings and links make the real figure lower.',
    'k × motion ratio²',
    '5–60 N/mm (30–340 lb/in).',
  ),
  torsionalRateNmPerDeg: topic(
    'The torque that twists the bar by one degree, whatever arm is on it.',
    'G·J ÷ L, per radian, shown per degree.',
    '15–200 N·m/deg (11–150 lb·ft/deg).',
  ),
};

export const torsionBarHelp = {
  ...barHelp,
  about: topic(
    'Finds the rate of a straight round bar that is anchored at one end and twisted by a rigid arm at the other. It holds while the arm stays near right angles to the load.',
    `${RATE}, with ${POLAR}. G is the shear modulus, L the length that twists and r the arm length.`,
    RATES,
  ),
  loadKg: topic(
    'The sprung mass on this bar’s wheel: what a scale under the wheel reads, less the wheel, tire, brake and upright.',
    TORQUE,
    CORNER_MASSES,
  ),
  twistDeg: topic(
    'How far the bar twists under the load. With no load on it, index the arm this far below its angle at ride height.',
    `Twist = T ÷ torsional rate, with ${TORQUE}.`,
    '10–35°.',
  ),
  stressMpa: topic(
    'The shear stress at the bar’s surface with the vehicle at rest. It rises in step with the twist, so bump travel adds to it.',
    `T·Do ÷ (2·J), with ${TORQUE}.`,
    '300–700 MPa (44–100 ksi) at rest. Ask the maker for its limit.',
  ),
  frequencyHz: topic(
    'How fast this corner would bounce on the bar, with no damper and a rigid tire.',
    'f = √(wheel rate ÷ sprung mass) ÷ 2π, with the rate in N/m and the mass in kg',
    '1–2 Hz on road cars, and 2.5–4 Hz on trailers.',
  ),
};

const springRollHelp = (end: string) =>
  topic(
    `The roll stiffness of the ${end} springs alone. Rates and frequency works it out, and this box can take it from there.`,
    SHARE,
    SPRING_ROLL,
  );

const rollCenterHelp = (end: string) =>
  topic(
    `The height of the ${end} roll center above the ground. Strut and Wishbone work it out, and this box can take it from there. On a solid axle it is at the middle of the Panhard bar, or at about the height of the leaf springs’ eyes.`,
    `${AXIS} ${GRADIENT}`,
    '0–150 mm (0–6 in) with independent suspension, and up to 500 mm (20 in) on a solid axle.',
  );

export const antiRollBarHelp = {
  ...barHelp,
  knownRateNPerMm: {
    ...barHelp.knownRateNPerMm,
    meaning: `${barHelp.knownRateNPerMm.meaning} Type 0 if this end has no bar.`,
  },
  construction: topic(
    'Most bars are bent from one piece, and their arms bend as the bar twists. Choose Separate only for a straight bar with stiff arms splined or bolted to its ends.',
    BENDING,
    'Against finite elements on six bent bars, rigid arms read 11 to 89 % high.',
  ),
  massKg: loadHelp.massKg,
  frontWeightPct: loadHelp.frontWeightPct,
  unsprungMassKg: {
    ...loadHelp.unsprungMassKg,
    formula: 'Sprung mass = total mass − 4 × unsprung mass',
  },
  frontRollCenterMm: rollCenterHelp('front'),
  rearRollCenterMm: rollCenterHelp('rear'),
  tireRateNPerMm: topic(
    'The vertical rate of one tire at its running pressure. The body rolls on its tires too, which matters most on stiff springs. Leave it empty to take them as rigid.',
    TIRES,
    '180–350 N/mm (1,000–2,000 lb/in) for car tires.',
  ),
  otherTrackMm: trackHelp(TIRES),
  about: topic(
    'Finds the rate of an anti-roll (sway) bar, and how much it resists body roll. Most bars are bent from one piece, and are much softer than the same bar with rigid arms, so a new form starts bent. The rubber in bushes and links is left out.',
    `${RATE}, with ${POLAR}. ${BENDING}`,
    RATES,
  ),
  axle: topic(
    'Says whether this bar is at the front or the rear. It picks the vehicle’s track, and the end that the bar stiffens in the balance.',
    SHARE,
    'Most cars have their stiffer bar at the front.',
  ),
  bushSpacingMm: topic(
    'From the center of one chassis bush to the center of the other. Bushes inboard of the links let the middle of the bar bend, which softens it.',
    BUSHES,
    '60–95 % of the length that twists.',
  ),
  trackMm: trackHelp(ROLL),
  bendingArmLengthMm: topic(
    'C, measured along one arm from the bend to the link. An arm that splays outward is longer than its arm length, which is square to the bar.',
    BENDING,
    'One to one and a half times the arm length. Long, splayed arms can take more than half off the rate.',
  ),
  elasticModulusMpa: elasticModulusHelp(BENDING),
  rollWheelRateNPerMm: topic(
    'The rate that the bar adds at each wheel when the body rolls. One wheel rises as the other falls, so the bar twists twice as far.',
    '2 × the one-wheel rate',
    '10–120 N/mm (60–685 lb/in).',
  ),
  rollStiffnessNmPerDeg: topic(
    'The moment with which this bar resists each degree of body roll. The springs add their own.',
    ROLL,
    BAR_ROLL,
  ),
  rateTwistNPerMm: topic(
    'The rate if the bar only twisted, with rigid arms and no bushes. Many tables and makers quote this figure, and a bent bar is softer.',
    RATE,
    '10–90 % above the rate at the arm end.',
  ),
  balance: topic(
    'Adds this bar to the springs and the other bar, to show how the roll stiffness is shared between the ends and how far the body rolls. Solve then finds the bar for a share.',
    SHARE,
    SHARES,
  ),
  frontSpringRollNmPerDeg: springRollHelp('front'),
  rearSpringRollNmPerDeg: springRollHelp('rear'),
  otherBarNmPerDeg: topic(
    'The roll stiffness of the bar at the other end, or 0 if it has none. Work that bar out here and save it, and this box offers to take its figure.',
    SHARE,
    BAR_ROLL,
  ),
  sprungMassKg: topic(
    'All that the springs hold up. It changes the roll per g, and not the share.',
    'Total mass − 4 × unsprung mass',
    '85–90 % of the total mass.',
  ),
  cgHeightMm: topic(
    'The height of the center of gravity above the ground. That of the sprung mass alone is a little higher than the whole vehicle’s.',
    GRADIENT,
    '400–600 mm (16–24 in) for cars, and 650–850 mm (26–33 in) for pickups.',
  ),
  rollAxisHeightMm: topic(
    'The height, under the center of gravity, of the line from the front roll center to the rear one. It is negative below the ground.',
    AXIS,
    '30–150 mm (1.2–6 in) with independent suspension, and up to 500 mm (20 in) with solid axles.',
  ),
  frontRollSharePct: topic(
    'The front’s share of the roll stiffness. More at the front gives more understeer. It is not the share of load transfer, which the roll centers’ heights change too.',
    SHARE,
    SHARES,
  ),
  rollGradientDegPerG: topic(
    'How far the body rolls for each g of cornering, on its suspension and, with a tire rate, on its tires. The give of the chassis and the bushings adds to it.',
    GRADIENT,
    '4–7 deg/g on road cars, and 1–3 deg/g on track cars.',
  ),
  totalRollNmPerDeg: topic(
    'K, the moment with which the whole vehicle resists each degree of roll.',
    TOTAL,
    '900–3,500 N·m/deg (660–2,600 lb·ft/deg) on a car.',
  ),
};
