import {topic} from '../../engine/definition';
import {elasticModulusHelp, shearModulusHelp, trackAxleHelp, trackHelp} from '../commonFields';

const RATE = 'k = G·J ÷ (L·r²)';
const POLAR = 'J = π·(Do⁴ − Di⁴) ÷ 32';
const BENDING = 'Bent arms add 2·C³ ÷ (3·E·I) to 1/k, with I = J ÷ 2.';
const ROLL = 'Roll stiffness = one-wheel rate × track², per radian, shown per degree.';
const RATES = '15–120 N/mm (85–685 lb/in) at the arm end.';

const barHelp = {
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
    'Di, the diameter of the hole. It must be smaller than the outside diameter. If you know the wall instead, choose Wall.',
    POLAR,
    '55–85 % of the outside diameter.',
  ),
  wallThicknessMm: topic(
    'The thickness of the metal on one side of the tube. Measure at an open end that has not been flattened.',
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
    'How far the end of the arm moves for each unit that the wheel moves. Jack the wheel a known amount near ride height, and measure both.',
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
};

export const antiRollBarHelp = {
  ...barHelp,
  about: topic(
    'Finds the rate of an anti-roll (sway) bar, and how much it resists body roll. The arms are rigid unless you give their bent length under More. Bushings and links are taken as rigid.',
    `${RATE}, with ${POLAR}. ${BENDING}`,
    RATES,
  ),
  axle: trackAxleHelp,
  trackMm: trackHelp(ROLL),
  bendingArmLengthMm: topic(
    'C, measured along one arm from the bend to the link, where the arms are bent from the bar itself. Leave it empty for stiff, separate arms.',
    BENDING,
    'One to one and a half times the arm length. Bending often takes 15–30 % off the rate.',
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
    '150–1,500 N·m/deg (110–1,100 lb·ft/deg).',
  ),
};
