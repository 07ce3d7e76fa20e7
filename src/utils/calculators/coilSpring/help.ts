import {topic} from '../../engine/definition';
import {endHelp, shearModulusHelp} from '../commonFields';

const RATE = 'k = G·d⁴ ÷ (8·D³·n)';
const CUT = 'New rate = rate × active coils ÷ (active coils − coils cut off)';
const RATES =
  '20–60 N/mm (115–340 lb/in) on road cars, 50–180 N/mm (285–1,030 lb/in) on track cars, and 6–11 N/mm (35–63 lb/in) in motorcycle forks.';

export const help = {
  about: topic(
    'Finds the rate of a coil spring from three measurements. It suits round wire of one size, wound at one diameter and an even pitch. A progressive, barrel or tapered-wire spring has no single rate.',
    `${RATE}, where G is the shear modulus, d the wire diameter, D the mean coil diameter and n the active coils.`,
    RATES,
  ),
  axle: endHelp,
  wireDiameterMm: topic(
    'd, the thickness of the wire. Use calipers on a middle coil, and allow for paint or powder coat, which can add 0.2 mm (0.008 in) or more.',
    `${RATE}. An error of 1 % in the wire is 4 % in the rate.`,
    '9–18 mm (0.35–0.71 in) on cars and trucks.',
  ),
  diameterAt: topic(
    'Says where you measured the coil. Coilover springs are sold by inside diameter, and the outside is the easiest to reach on the vehicle.',
    'D = outside − d, or D = inside + d.',
    'Common inside diameters are 60 mm, 65 mm, 2.25 in and 2.5 in.',
  ),
  coilDiameterMm: topic(
    'The diameter across one middle coil. Type the one that you have, and the other two follow. Calipers give the outside, and coilover springs are sold by the inside. The mean is from wire center to wire center.',
    `${RATE}, with D = outside − d = inside + d. A coil 10 % larger is 25 % softer.`,
    '70–160 mm (2.75–6.3 in) at the wire center.',
  ),
  activeCoils: topic(
    'n, the turns that are free to move. Count to the nearest quarter turn, and leave out any that touch a seat or another coil at ride height.',
    `${RATE}. Cutting off coils makes a spring stiffer.`,
    '4–10. With closed and ground ends, it is about two fewer than the total.',
  ),
  shearModulusMpa: shearModulusHelp(RATE),
  inactiveCoils: topic(
    'The turns at both ends together that lie against a seat or a neighbor. They add height but do not change the rate.',
    'Solid height = (active + dead coils) × d',
    '1.5–2 for closed ends, and 0–1 for open ones.',
  ),
  freeLengthMm: topic(
    'The length of the spring with no load on it. Leave it empty if you need only the rate.',
    'Travel to solid = free length − solid height',
    '150–450 mm (6–18 in).',
  ),
  knownRateNPerMm: topic(
    'The maker’s rate, or one from a bench test, of the spring before any cut. It takes the place of the formula’s.',
    'The shear modulus is scaled so that the spring has this rate.',
    RATES,
  ),
  cutCoils: topic(
    'How many of the free turns you mean to cut off. A dead coil that goes with them does not count. Cut only an open end, and without heat. Every result is then of the cut spring.',
    CUT,
    '0.5–1.5. The spring must stay captive with the wheel hanging.',
  ),
  rateBeforeNPerMm: topic('The rate of the spring as it is, before the cut.', RATE, RATES),
  rateChangePct: topic('How much stiffer the cut spring is.', CUT, '10–20 % for one coil.'),
  cutLengthMm: topic(
    'The free length of the cut spring. The vehicle drops by less than the spring loses, since it is stiffer.',
    'Each turn takes one pitch with it: (free length − dead coils × d) ÷ active coils.',
    '25–60 mm (1–2.4 in) shorter for each turn.',
  ),
  rateNPerMm: topic(
    'The spring rate: the extra force needed for each unit of compression. The wheel feels less than this, by the square of the motion ratio.',
    `${RATE}. 1 kg/mm is 9.81 N/mm, or 56 lb/in.`,
    RATES,
  ),
  meanDiameterMm: topic(
    'D, the diameter of the coil from wire center to wire center.',
    'D = outside − d = inside + d',
    '70–160 mm (2.75–6.3 in).',
  ),
  outsideDiameterMm: topic(
    'The diameter across the outside of a middle coil. The spring needs at least this much room.',
    'Outside = D + d',
    '80–180 mm (3.1–7 in).',
  ),
  insideDiameterMm: topic(
    'The diameter of the hole, which must clear the damper and fit the seats.',
    'Inside = D − d',
    '57–65 mm (2.25–2.55 in) on coilovers.',
  ),
  springIndex: topic(
    'How open the coil is for its wire. A low index is hard to wind and highly stressed; a high one is floppy.',
    'C = D ÷ d',
    '4–16. A value outside that often means a slip in a diameter or its unit.',
  ),
  solidHeightMm: topic(
    'The length with every coil touching, also called coil bind. It takes the ends to be ground flat; unground ends add about one wire diameter.',
    '(active + dead coils) × d',
    '30–50 % of the free length.',
  ),
  travelToSolidMm: topic(
    'How far the spring can compress from its free length. Preload and static sag use up part of it, and the bump stop should act before the rest is gone.',
    'Free length − solid height',
    '50–70 % of the free length.',
  ),
  loadAtSolidN: topic(
    'The force that closes the spring completely.',
    'F = k × travel to solid',
    'Two to three times the force on the spring at rest.',
  ),
  stressAtSolidMpa: topic(
    'The shear stress at the inside of the wire when the spring is closed. If it is too high for the wire, the spring will lose height.',
    'K·8·F·D ÷ (π·d³), with the Wahl factor K = (4C − 1) ÷ (4C − 4) + 0.615 ÷ C',
    '900–1,250 MPa (130–180 ksi) for good suspension wire. Ask the maker for its limit.',
  ),
};
