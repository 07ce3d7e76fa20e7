import {topic} from '../../engine/definition';
import {trackHelp, wheelbaseHelp} from '../commonFields';

export const ANTI = 'Anti % = tan θ ÷ (CG height ÷ wheelbase) × this axle’s share of the force';
export const SLOPE =
  'tan θ = (instant center height − start height) ÷ its distance from the axle. The line starts at the ground, or at the wheel center for inboard brakes and independent drive.';
const WISHBONE =
  'A wishbone’s line is where the plane through its ball joint and its two pivots cuts the wheel’s plane, at half the track. The instant center is where the upper and lower lines cross.';
const STRUT =
  'A strut’s line is where the plane through its top mount, square to the strut, cuts the wheel’s plane. The instant center is where it crosses the lower arm’s line.';
const TRAVEL =
  'The body drops level by the travel. The links keep their lengths, and everything is measured again from the moved axle.';
const CROSSING =
  'Each link or wishbone gives a line, and so do a strut, a torque arm, a swingarm and a chain’s top run. The instant center is where the two cross.';
const CENTER_DISTANCE = '1,000–5,000 mm (40–200 in). Short distances change quickly with travel.';
const CENTER_HEIGHT = '100–700 mm (4–28 in).';

const boltDistance = (bolt: string, range: string) =>
  topic(
    `How far the center of the ${bolt} is from the axle line, measured level at ride height. It is positive toward the other axle. A plumb line to the floor makes this easy.`,
    CROSSING,
    range,
  );

const boltHeight = (bolt: string, range: string) =>
  topic(
    `The height of the center of the ${bolt} above level ground, with the vehicle at ride height.`,
    CROSSING,
    range,
  );

const pivotHeight = (pivot: string, range: string) =>
  topic(
    `The height above level ground of the center of the ${pivot} on the chassis, at ride height. Front and rear are the vehicle’s. A few millimeters between the arm’s two pivots matter, so measure both with care.`,
    WISHBONE,
    range,
  );

const pivotSpan = (arm: string, range: string) =>
  topic(
    `The level distance, fore and aft, between the ${arm} wishbone’s two chassis pivots. It places the rear pivot behind the front one.`,
    WISHBONE,
    range,
  );

const across = (joint: string, range: string, formula = WISHBONE) =>
  topic(
    `How far the center of the ${joint} is from the vehicle’s centerline. Measure between the left and right ones, and halve it. An arm whose pivots are angled, as seen from above, can have a very different anti.`,
    formula,
    range,
  );

const frontPivotDistance = (arm: string) =>
  topic(
    `How far the ${arm} wishbone’s front pivot is from the axle line, measured level. It is positive toward the other axle, and front is the vehicle’s front.`,
    WISHBONE,
    'Within 300 mm (12 in) of the axle line.',
  );

export function ballJointHelp(arm: string, axis: 'x' | 'z') {
  const joint = `${arm.toLowerCase()} ball joint`;
  const heights = arm === 'Lower' ? '120–240 mm (5–9.5 in).' : '350–750 mm (14–30 in).';
  const entry = axis === 'x' ? boltDistance(joint, AT_AXLE) : boltHeight(joint, heights);
  return {...entry, formula: WISHBONE};
}

const PIVOT_ACROSS = '200–500 mm (8–20 in).';
const BALL_ACROSS = '30–160 mm (1–6 in) less than half the track.';
const LOWER_PIVOT = '130–350 mm (5–14 in), and within 40 mm (1.6 in) of the other pivot.';
const UPPER_PIVOT = '300–700 mm (12–28 in), and within 50 mm (2 in) of the other pivot.';
const AT_AXLE = 'Within 150 mm (6 in) of the axle line, either way.';

export const sideViewHelp = {
  wheelbaseMm: wheelbaseHelp(ANTI),
  cgHeightMm: topic(
    'The height of the center of gravity above the ground, with the driver or rider aboard. Find it by weighing one axle while the other is raised.',
    ANTI,
    '400–600 mm (16–24 in) for cars, 650–900 mm (26–35 in) for trucks, and 600–750 mm (24–30 in) for a motorcycle and rider.',
  ),
  tireRadiusMm: topic(
    'From the ground to the center of the hub, with the weight on the tire. It matters with inboard brakes, independent drive, a chain or travel, and not when you give the angle itself.',
    SLOPE,
    '280–420 mm (11–16.5 in).',
  ),
  geometry: topic(
    'Choose the suspension that you have. Wishbones are A-arms that swing across the vehicle, and Four-link is for links that run fore and aft, three-links and radius rods too. A wishbone typed as a link gives a wrong answer. A trailing arm’s pivot or a ladder bar’s front bolt is the instant center itself; a leaf spring’s front eye is not.',
    `${CROSSING} ${SLOPE}`,
    'A telescopic fork suits Angle, and a motorcycle’s swingarm under braking suits Instant center.',
  ),
  instantCenterXMm: topic(
    'The level distance from this axle to the point about which the wheel swings, seen from the side. It is positive toward the other axle, and negative beyond this one. For a ladder bar it is the front bolt.',
    SLOPE,
    CENTER_DISTANCE,
  ),
  instantCenterZMm: topic(
    'The height above the ground of the point about which the wheel swings, seen from the side.',
    SLOPE,
    CENTER_HEIGHT,
  ),
  armAngleDeg: topic(
    'θ, the slope of the line to the instant center. Take it from the contact patch for outboard brakes or a solid axle, and from the wheel center for inboard brakes or independent drive. Since you measure it from there, that choice changes nothing else. For a telescopic fork it is minus the rake.',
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
  trackMm: trackHelp(WISHBONE),
  lowerAxleYMm: across('lower ball joint', BALL_ACROSS),
  upperAxleYMm: across('upper ball joint', BALL_ACROSS),
  lowerFrontXMm: frontPivotDistance('lower'),
  upperFrontXMm: frontPivotDistance('upper'),
  lowerFrontYMm: across('lower wishbone’s front pivot', PIVOT_ACROSS),
  lowerRearYMm: across('lower wishbone’s rear pivot', PIVOT_ACROSS),
  upperFrontYMm: across('upper wishbone’s front pivot', PIVOT_ACROSS),
  upperRearYMm: across('upper wishbone’s rear pivot', PIVOT_ACROSS),
  strutTopYMm: across('strut’s top mount', '500–620 mm (20–24 in).', STRUT),
  strutInwardDeg: topic(
    'The lean of the strut’s own tube from upright, seen from the front. It is positive when the top leans in, and is usually less than the kingpin inclination.',
    STRUT,
    '3–12°.',
  ),
  lowerFrontZMm: pivotHeight('lower wishbone’s front pivot', LOWER_PIVOT),
  lowerRearZMm: pivotHeight('lower wishbone’s rear pivot', LOWER_PIVOT),
  lowerPivotSpanMm: pivotSpan('lower', '200–500 mm (8–20 in).'),
  upperFrontZMm: pivotHeight('upper wishbone’s front pivot', UPPER_PIVOT),
  upperRearZMm: pivotHeight('upper wishbone’s rear pivot', UPPER_PIVOT),
  upperPivotSpanMm: pivotSpan('upper', '150–350 mm (6–14 in).'),
  strutTopXMm: boltDistance('strut’s top mount', AT_AXLE),
  strutTopZMm: boltHeight('strut’s top mount', '700–1,000 mm (28–39 in).'),
  strutLeanDeg: topic(
    'The lean of the strut’s own tube from upright, seen from the side. It is positive when the top leans toward the vehicle’s rear. It is close to the caster angle, but need not equal it.',
    STRUT,
    '2–8° at the front, and within 10° of upright at the rear.',
  ),
  travelMm: topic(
    'How far the wheel center has risen toward the body from the ride height at which you measured. Lowering the vehicle is positive too, and droop or a lift is negative. The graph shows the whole travel at once.',
    TRAVEL,
    'Within 100 mm (4 in) either way on the road, and 250 mm (10 in) off it.',
  ),
  axleShiftMm: topic(
    'How far the wheel center moves toward the other axle over this travel. The wheelbase loses as much, and a driveshaft must slide to allow it.',
    TRAVEL,
    'Under 15 mm (0.6 in) over 75 mm (3 in) of travel.',
  ),
  axleRotationDeg: topic(
    'How far the axle housing turns over this travel, positive when its top turns toward the other axle. At the front that adds caster, and at the rear it points the pinion down.',
    TRAVEL,
    'Under 3° over 75 mm (3 in) of travel. Equal, parallel links give none.',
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
    CROSSING,
    CENTER_DISTANCE,
  ),
  linkCenterZMm: topic(
    'The height above the ground at which the two lines cross. It can be below the ground.',
    CROSSING,
    CENTER_HEIGHT,
  ),
};

export const rearHelp = {
  ...sideViewHelp,
  torqueArmXMm: topic(
    'The level distance from the axle forward to the torque arm’s front mount. That mount slides fore and aft, so its height does not matter.',
    'The instant center is on the lower link’s line, straight above or below the front mount.',
    '900–1,500 mm (35–59 in).',
  ),
};
