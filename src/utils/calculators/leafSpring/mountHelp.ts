import {topic} from '../../engine/definition';

const BENT = 'The leaf’s shape is summed from its free curvature, less the bend from the load.';
const TRIANGLE = 'The two bolts on the frame and the spring’s eye make a triangle of known sides.';
const ARCHES =
  '120–250 mm (5–10 in) free on cars and trucks, and 60–90 mm (2.5–3.5 in) on trailers.';

export const mountHelp = {
  archMm: topic(
    'Stretch a string between the centers of the eyes, and measure from it down to the top of the main leaf at the pin. It is negative if the leaf bows the other way. Type the one that you have. On the vehicle is with the wheels on the ground and without the added load, and it needs the load on the spring. Off it is the spring lying loose. A spring that hangs from a jacked-up frame is neither.',
    'The leaves are given the one free curvature that reproduces this arch.',
    ARCHES,
  ),
  archAt: topic(
    'Says which of the two arches was typed.',
    'For an arch taken on the vehicle, the load is worked backward to find the free arch.',
    'Either gives the same spring.',
  ),
  eyeHeightMm: topic(
    'From the top of the main leaf to the center of its eye: half the eye’s inside diameter, for an eye that is rolled upward. It is negative for reversed eyes.',
    'Each eye’s center is this far from the end of the leaf, square to it.',
    '15–25 mm (0.6–1 in), and about 12 mm (0.5 in) on trailers.',
  ),
  mount: topic(
    'A spring gets longer as it flattens, so one end must move. On a slider or a slipper it moves level. On a shackle it swings, which changes the ride height and can change the rate by a third.',
    'Installed rate = change of load ÷ change of height',
    'Shackles on cars and pickups; either on trailers.',
  ),
  shackleType: topic(
    'On a compression shackle the spring’s eye hangs below the frame bolt, and the vehicle’s weight pushes on the shackle. On a tension shackle the eye stands above the bolt, and the weight hangs from it.',
    'A compression shackle that leans out softens the spring. A tension shackle stiffens it.',
    'Most cars have compression shackles, and many pickups and trailers tension ones.',
  ),
  hangerSpanMm: topic(
    'The level distance from the bolt through the fixed eye to the bolt that holds the shackle to the frame. Type it as it is today. To find where to weld the hanger, give a target shackle angle.',
    TRIANGLE,
    '20–70 mm (0.8–2.8 in) less than the loaded spring measures eye to eye.',
  ),
  hangerRiseMm: topic(
    'How far the shackle’s frame bolt is above the fixed eye’s bolt, with the frame at its ride angle. It is negative if it is lower, as it often is for a tension shackle.',
    TRIANGLE,
    'About the shackle’s length, up or down.',
  ),
  shackleLengthMm: topic(
    'From the center of one of the shackle’s bolts to the center of the other. A longer one swings through a smaller angle, and is less likely to flip.',
    TRIANGLE,
    '75–150 mm (3–6 in), and 55–80 mm (2.25–3.1 in) on trailers.',
  ),
  targetShackleAngleDeg: topic(
    'The lean that you want the shackle to have under the full load. It is from vertical, and positive when the spring’s eye is farther from the fixed eye than the frame bolt is.',
    TRIANGLE,
    '10–35° for a compression shackle.',
  ),
  hangerSpanNeededMm: topic(
    'Where to put the shackle’s frame bolt for the target angle, measured level from the fixed eye’s bolt. The spring, the shackle and the bolt’s height stay as they are. Tack the hanger, and check it under load before you finish the weld.',
    TRIANGLE,
    'About 2 mm (0.08 in) closer for each degree, on a 120 mm (4.7 in) shackle.',
  ),
  hangerLiftMm: topic(
    'How much higher this corner stands on the needed spacing than on today’s. Below 0 it drops.',
    'The ride height on the new hanger, less that on the present one, both under the full load',
    'Within 20 mm (0.8 in).',
  ),
  freeArchMm: topic(
    'The arch of the pack as it will be, with no load. It is the figure to give a spring maker.',
    BENT,
    ARCHES,
  ),
  installedRateNPerMm: topic(
    'The rate that the vehicle feels at the full load, with the arch and the shackle counted. It changes as the spring flattens. It is least sure when the shackle is close to flipping.',
    'Change of load ÷ change of height. The load comes from the work that bends the leaves.',
    'From 30 % under the spring rate to 40 % over it.',
  ),
  loadedArchMm: topic(
    'The arch under the full load, from the line through the eye centers to the top of the main leaf at the pin.',
    BENT,
    '0–150 mm (0–6 in).',
  ),
  eyeSpanMm: topic(
    'The straight distance between the eye centers under the full load.',
    BENT,
    'Up to 5 % less than the length along the leaf.',
  ),
  rideHeightMm: topic(
    'How far the top of the main leaf, at the pin, is below the fixed eye’s bolt under the full load. More is a higher vehicle.',
    'The bent leaf is turned about its fixed eye until its other eye meets the slider or the shackle.',
    '0–200 mm (0–8 in).',
  ),
  shackleAngleDeg: topic(
    'The shackle’s lean from vertical under the full load. It is positive when the spring’s eye is farther from the fixed eye than the frame bolt is.',
    TRIANGLE,
    '10–35° for a compression shackle.',
  ),
  droopShackleAngleDeg: topic(
    'The shackle’s lean with no load on the spring, as when the axle hangs. If it comes near the line of the spring, it can flip and lock against the frame.',
    TRIANGLE,
    'From −30° to upright.',
  ),
};
