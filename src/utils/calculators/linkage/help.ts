import {topic} from '../../engine/definition';
import {endHelp, trackHelp} from '../commonFields';

const CENTER =
  'The instant center is where the lower arm’s line meets the upper arm’s or, for a strut, a line through the top mount at right angles to the strut.';
const ROLL_CENTER =
  'Each side has a line from its contact patch to its instant center. The roll center is where the two cross.';
const CROSSING = 'Patch’s distance from the centerline × instant center height ÷ swing arm length';
const CAMBER = 'Static camber − the upright’s inward turn + body roll toward this wheel';
const HEIGHTS = '0–120 mm (0–5 in) at the front, and 50–200 mm (2–8 in) at the rear.';
const SWING_ARMS = '1,500–4,500 mm (60–180 in) inboard of the tire.';
const LOADED = 'Near 0 or slightly negative on the loaded wheel in a corner.';

const PIVOT =
  'Use the point where the line through the arm’s two bushings passes the wheel center’s fore-aft position.';
const BALL = 'Use the center of the ball, not the stud or the housing.';
const MOUNT = 'Use the center of the bearing or bushing on which the strut pivots.';
const BASE =
  'Use any point on the center of the strut tube, as low as you can reach. The strut need not point at the ball joint.';
const ARM_MOUNT =
  'Use the center of the coilover’s lower bolt, or of a separate spring’s seat. A spring on the upper arm, or worked by a pushrod, is not covered.';
const TOP_MOUNT =
  'Use the center of the coilover’s upper bolt, or of a separate spring’s top seat.';
const RATIO = 'Motion ratio = spring shortening ÷ contact patch rise, at this position';
const USE_RATIO =
  'It includes the spring’s lean, so give none in Rates and frequency, whose Motion ratio box can take this number.';

const across = (joint: string, how: string, range: string, formula = CENTER) =>
  topic(
    `How far the ${joint} is from the vehicle’s centerline, at ride height. Measure between the left and right ones, and halve it. ${how}`,
    formula,
    range,
  );

const above = (joint: string, how: string, range: string, formula = CENTER) =>
  topic(
    `The height of the ${joint} above level ground, with the vehicle at ride height on its own tires. ${how}`,
    formula,
    range,
  );

const crossing = (side: string) =>
  topic(
    `The height at which the line from the ${side} contact patch to its instant center crosses the centerline. It stays steady where the roll center itself runs far off to one side.`,
    CROSSING,
    HEIGHTS,
  );

const camber = (side: string) =>
  topic(
    `The lean of the ${side} wheel, measured to the ground. Negative means that the top leans in.`,
    CAMBER,
    LOADED,
  );

const linkageHelp = {
  about: topic(
    'Finds the roll center, instant centers and camber from the joints of the right-hand corner; the left mirrors it. The model is flat and rigid, so caster, steering, bushing flex and tire squash are left out. A position that the links cannot reach from ride height cannot be assembled.',
    `${CENTER} ${ROLL_CENTER}`,
    `Roll centers are at ${HEIGHTS}`,
  ),
  axle: endHelp,
  trackMm: trackHelp(
    'The contact patch is half the track from the centerline, and moves with the upright.',
  ),
  staticCamberDeg: topic(
    'The lean of the wheel at ride height, read with a gauge on the rim. Negative means that the top leans in. It shifts the camber results and moves no joint.',
    CAMBER,
    '0 to −1.5° on the road, and −2 to −4° on track.',
  ),
  lowerInnerYMm: across('lower arm’s inner pivot', PIVOT, '200–420 mm (8–16.5 in).'),
  lowerInnerZMm: above('lower arm’s inner pivot', PIVOT, '120–280 mm (5–11 in).'),
  lowerOuterYMm: across('lower ball joint', BALL, '30–110 mm (1–4 in) less than half the track.'),
  lowerOuterZMm: above('lower ball joint', BALL, '120–240 mm (5–9.5 in).'),
  travelMm: topic(
    'How far both wheels have moved from ride height, toward the body. Bump is positive, so a car lowered by 30 mm is at +30 mm.',
    'Seen from the body, the ground is the line z = travel + y·tan(roll).',
    '60–100 mm (2.5–4 in) each way on a road car.',
  ),
  rollDeg: topic(
    'How far the body leans, with both tires on the ground. Positive leans it to the right, so the right wheel is the outer, loaded one.',
    'Seen from the body, the ground is the line z = travel + y·tan(roll).',
    '1–2° at the limit for a track car, and 3–6° for a road car.',
  ),
  rollCenterHeightMm: topic(
    'The height above the ground at which cornering force passes from the links to the body. Higher gives less roll but more jacking. In roll the two lines can become parallel, and it then passes through infinity.',
    ROLL_CENTER,
    HEIGHTS,
  ),
  rollCenterOffsetMm: topic(
    'How far the roll center has moved sideways, positive to the right. It is 0 without roll, and grows large when the roll center is near the ground.',
    ROLL_CENTER,
    'Up to 200 mm (8 in) for wishbones at full roll, and often beyond the wheels for struts.',
  ),
  centerlineHeightMm: crossing('right'),
  centerlineHeightLeftMm: crossing('left'),
  camberDeg: camber('right'),
  camberLeftDeg: camber('left'),
  instantCenterYMm: topic(
    'Where the point about which the right wheel swings lies across the vehicle. Negative is left of the centerline, which is usual. Parallel links put it at infinity.',
    CENTER,
    SWING_ARMS,
  ),
  instantCenterZMm: topic(
    'The height above the ground of the point about which the right wheel swings.',
    CENTER,
    '100–600 mm (4–24 in).',
  ),
  swingArmLengthMm: topic(
    'The level distance from the right contact patch to its instant center. Shorter gives more camber change. Negative means that the center is outboard of the wheel.',
    'Patch position − instant center position',
    SWING_ARMS,
  ),
  camberGainDegPerMm: topic(
    'How fast the right wheel’s camber changes with bump at this position. Negative leans the top in as the wheel rises, which helps the loaded tire.',
    '−57.3° ÷ swing arm length',
    '−0.1 to −0.4 deg/cm (−0.25 to −1 deg/in).',
  ),
  trackChangeMm: topic(
    'How much farther apart the contact patches are than at ride height. The tires must scrub sideways by this much between them.',
    'Distance between the patches − track',
    'Within 20 mm (0.8 in) over normal travel.',
  ),
  kingpinInclinationDeg: topic(
    'The lean of the right steering axis from upright, positive with its top inward.',
    'The axis runs from the lower ball joint to the upper one, or to the strut’s top mount.',
    '6–12° for wishbones, and 11–16° for struts.',
  ),
  scrubRadiusMm: topic(
    'From where the right steering axis meets the ground to the center of the tire. It is positive when the tire is outboard of the axis.',
    'Patch position − the axis’s position at the ground',
    '−20 to 50 mm (−0.8 to 2 in).',
  ),
};

export const wishboneHelp = {
  ...linkageHelp,
  upperInnerYMm: across('upper arm’s inner pivot', PIVOT, '330–500 mm (13–20 in).'),
  upperInnerZMm: above('upper arm’s inner pivot', PIVOT, '320–700 mm (13–28 in).'),
  upperOuterYMm: across('upper ball joint', BALL, '30–90 mm (1–3.5 in) less than the lower one.'),
  upperOuterZMm: above('upper ball joint', BALL, '350–750 mm (14–30 in).'),
  springMount: topic(
    'A spring or coilover on the lower arm gets its motion ratio and length from its two mounts. A spring on the upper arm, or worked by a pushrod, is not covered.',
    RATIO,
    'Most double wishbones carry the spring on the lower arm.',
  ),
  springArmYMm: across(
    'spring’s mount on the lower arm',
    ARM_MOUNT,
    '50–200 mm (2–8 in) less than the ball joint.',
    RATIO,
  ),
  springArmZMm: above(
    'spring’s mount on the lower arm',
    ARM_MOUNT,
    'Within 60 mm (2.4 in) of the arm’s own height.',
    RATIO,
  ),
  springTopYMm: across('spring’s mount on the body', TOP_MOUNT, '350–600 mm (14–24 in).', RATIO),
  springTopZMm: above('spring’s mount on the body', TOP_MOUNT, '400–850 mm (16–33 in).', RATIO),
  motionRatio: topic(
    `How much the right spring shortens for each unit that its tire rises. ${USE_RATIO}`,
    RATIO,
    '0.5–0.85.',
  ),
  springLengthMm: topic(
    'The distance between the right spring’s two mounts at this position. Read it at full bump and full droop for the closed and open lengths that a coilover must cover.',
    'The straight distance between the mounts, with the lower one swung by the arm.',
    '280–550 mm (11–22 in) at ride height.',
  ),
};

export const strutHelp = {
  ...linkageHelp,
  strutTopYMm: across('strut’s top mount', MOUNT, '500–620 mm (20–24 in).'),
  strutTopZMm: above('strut’s top mount', MOUNT, '700–950 mm (28–37 in).'),
  strutBottomYMm: across('base of the strut', BASE, '560–680 mm (22–27 in).'),
  strutBottomZMm: above('base of the strut', BASE, '300–480 mm (12–19 in).'),
  motionRatio: topic(
    `How much the right strut, and so its spring, shortens for each unit that its tire rises. ${USE_RATIO}`,
    RATIO,
    '0.9–1.',
  ),
};
