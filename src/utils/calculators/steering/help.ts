import {topic} from '../../engine/definition';
import {trackHelp, wheelbaseHelp} from '../commonFields';

const IDEAL = 'cot(outer) − cot(ideal inner) = distance between steering axes ÷ wheelbase';
const CIRCLE = 'Turning circle = 2 × (wheelbase ÷ sin(outer) + scrub radius)';
const SPACING = 'Distance between steering axes = track − 2 × scrub radius';
const LINKAGE = 'The inner angle is the one at which the arms and tie rods keep their lengths.';
const INNER_ANGLES = '33–45° at full lock.';

export const help = {
  about: topic(
    'Compares the angle that your linkage gives the inner wheel with the ideal one, at which both front tires roll around one center. The linkage is taken to be flat, so caster, tire slip and the arms’ rise and fall are left out. Beyond the angle at which it locks there is no inner angle, and only the ideal angle and the turning circle remain.',
    `${IDEAL}. ${CIRCLE}.`,
    'Road cars have 40–80 % Ackermann by toe-out.',
  ),
  wheelbaseMm: wheelbaseHelp(IDEAL),
  trackMm: trackHelp(SPACING),
  scrubRadiusMm: topic(
    'From where the steering axis meets the ground to the center of the tire. It is positive when the tire is outboard of the axis.',
    SPACING,
    '−20 to 50 mm (−0.8 to 2 in), and more with wide, offset wheels.',
  ),
  outerAngleDeg: topic(
    'How far the wheel on the outside of the turn is steered from straight ahead. Read it from a turn plate. The sign is ignored.',
    IDEAL,
    '28–36° at full lock.',
  ),
  linkage: topic(
    'Choose Rack for a rack with two tie rods, One tie rod where a single bar joins both arms as on a beam axle, or Measured to type an inner angle read from turn plates.',
    LINKAGE,
    'Most cars have a rack, and most solid axles one tie rod.',
  ),
  innerAngleDeg: topic(
    'The angle of the wheel on the inside of the turn, read while the outer wheel is at the angle above. The sign is ignored. It holds at that outer angle only, so a graph shows it as one point.',
    'Ackermann = inner ÷ ideal inner × 100',
    INNER_ANGLES,
  ),
  armPosition: topic(
    'Whether the tie rods run behind the axle line (rear steer) or ahead of it (front steer).',
    LINKAGE,
    'Front-drive cars mostly have them behind.',
  ),
  armLengthMm: topic(
    'From the steering axis to the center of the tie rod end, seen from above.',
    LINKAGE,
    '100–180 mm (4–7 in).',
  ),
  armAngleDeg: topic(
    'The angle between straight fore-aft and the line from the steering axis to the tie rod end, with the wheels straight. Positive adds Ackermann: tips inboard on arms that point behind, and outboard on arms that point ahead.',
    'The old rule aims the arms at the middle of the rear axle: tan(angle) = half the distance between steering axes ÷ wheelbase.',
    '5–20°.',
  ),
  rackLengthMm: topic(
    'Between the centers of the two inner tie rod joints, which are inside the boots.',
    LINKAGE,
    '550–800 mm (22–31 in).',
  ),
  rackOffsetMm: topic(
    'The fore-aft distance from the line between the steering axes to the rack. It is positive on the side that the arms point to. Moving the rack changes Ackermann as arm angle does.',
    LINKAGE,
    'Within 75 mm (3 in) of the arm length.',
  ),
  armPivotSpacingMm: topic(
    'The distance between the two steering axes at the height of the tie rod ends. The axes lean inward, so they are closer here than at the ground. Sight along each kingpin, or between its ball joints, and measure across. The linkage uses this; left empty, it uses the spacing at the ground, and no tie rod length is shown.',
    'Spacing at the ground − 2 × height of the tie rod ends × tan(kingpin inclination)',
    '40–200 mm (1.5–8 in) less than the spacing at the ground.',
  ),
  ackermannPct: topic(
    'The actual inner angle as a share of the ideal one. On this scale parallel steering scores about 73 % at 30°, not 0 %. Most shops and books mean the toe-out figure instead.',
    'inner ÷ ideal inner × 100',
    '80–100 % near full lock.',
  ),
  ackermannToeOutPct: topic(
    'Ackermann as the trade quotes it: 0 % is parallel steering, 100 % is ideal, and below 0 the outer wheel turns more than the inner. Within 5 points of 0 it is called parallel, and within 5 of 100 true; the rest are reverse, partial and over.',
    '(inner − outer) ÷ (ideal inner − outer) × 100',
    '40–80 % on road cars. Race cars run from below 0 to above 100 %.',
  ),
  idealInnerAngleDeg: topic(
    'The inner angle at which both front tires would roll around one center without scrubbing.',
    IDEAL,
    '8–14° more than the outer angle at full lock.',
  ),
  actualInnerAngleDeg: topic(
    'The angle that the wheel on the inside of the turn really takes.',
    LINKAGE,
    INNER_ANGLES,
  ),
  toeOutOnTurnsDeg: topic(
    'How much more the inner wheel turns than the outer.',
    'inner − outer',
    '1–3° with the outer wheel near 20°.',
  ),
  turningCircleMm: topic(
    'The diameter of the path of the outer front tire’s center at low speed, if the outer wheel alone sets the turn. Curb to curb is about a tire’s width more, and the body needs more again.',
    CIRCLE,
    '9.5–12 m (31–39 ft) for cars, and 12–16 m (39–52 ft) for pickups.',
  ),
  turningCircleBothMm: topic(
    'The same circle, with the two wheels sharing the say. Unless Ackermann is true they aim at different centers, and the vehicle turns between the two.',
    'The mean of the circle from the outer angle and of 2 × (√((wheelbase ÷ tan(inner) + distance between steering axes)² + wheelbase²) + scrub radius)',
    'Up to a tenth more than the circle from the outer wheel, on most cars.',
  ),
  pivotSpacingMm: topic(
    'The distance between the points at which the two steering axes meet the ground. The wheels turn about these.',
    SPACING,
    'Within 100 mm (4 in) of the track.',
  ),
  tieRodLengthMm: topic(
    'The length between joint centers, seen from above, that gives zero toe with the wheels straight. With a rack it is the length of each of the two. It needs the kingpin spacing at the arms, since the axes’ lean can shorten it by a fifth. A rod that slopes is a little longer, and any rod needs thread left for setting toe.',
    'The distance from the tie rod end to the rack’s joint, or to the other tie rod end.',
    '280–450 mm (11–18 in) with a rack.',
  ),
  rackTravelMm: topic(
    'How far the rack moves from center to give this outer angle. Lock to lock is twice the figure at full lock.',
    'Roughly arm length × sin(outer), and solved exactly here.',
    '60–85 mm (2.4–3.3 in) at full lock.',
  ),
};
