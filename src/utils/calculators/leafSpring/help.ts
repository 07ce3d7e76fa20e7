import {topic} from '../../engine/definition';
import {elasticModulusHelp} from '../commonFields';

const QUICK = 'Quick: k = 8·E·N·b·t³ ÷ (3·L³)';
const CURVE =
  'Each stretch of the pack bends as one beam, with the sum of b·t³ ÷ 12 of the leaves there.';
const TIPS = 'Each leaf is a cantilever, propped at one point by the tip of the next.';
const CONTACT = 'Load at contact = first-stage rate × travel ÷ g';
const RATES =
  '18–45 N/mm (100–250 lb/in) on cars, 30–90 N/mm (170–500 lb/in) on pickups, and 90–350 N/mm (500–2,000 lb/in) on trailers.';
const LENGTHS =
  '1,100–1,650 mm (43–65 in) for a car or truck’s main leaf, and 500–700 mm (20–27 in) for a trailer’s.';
const THICKNESSES =
  '6–10 mm (0.24–0.39 in), and 12–20 mm (0.5–0.8 in) for overloads and parabolic leaves.';
const SECOND_STAGE = '1.5 to 3 times the first-stage rate.';

export const help = {
  about: topic(
    'Finds the rate of one leaf spring. Quick suits equal leaves in even steps; Leaf by leaf suits a real, mixed pack.\n\nAgainst three makers’ first-stage rates, the quick formula was 13–33 % low, and leaf by leaf, with assumed equal length steps, was 2–6 % low. No measured rate with full leaf dimensions has been found. Friction, shackles, arch and tapered tips are not modelled.',
    `${QUICK}, where E is the elastic modulus, N the leaves, b their width, t their thickness and L the length.`,
    RATES,
  ),
  method: topic(
    'Quick takes every leaf to have one thickness and evenly stepped lengths. Leaf by leaf takes each leaf’s own size, so use it for mixed packs, add-a-leafs, pulled leaves and overloads. Parabolic is for full-length leaves that thin toward their ends.',
    `${QUICK}. Leaf by leaf: ${CURVE}`,
    'Most real packs are stiffer than Quick says.',
  ),
  shape: topic(
    'A semi-elliptic spring has an eye at each end and the axle near the middle. A quarter-elliptic one is clamped at its thick end and loaded at its one eye; give the whole length of its leaves.',
    'A semi-elliptic spring is two cantilevers that share the load. A quarter-elliptic one is a single cantilever.',
    'Nearly all are semi-elliptic.',
  ),
  leaves: topic(
    'N, the leaves in one spring, counting the main leaf. In Quick, leave out an overload that is not touching. In Leaf by leaf, this is the number of rows.',
    QUICK,
    '3–9, or 1–3 for parabolic springs.',
  ),
  lengthMm: topic(
    'L, from the center of one eye to the center of the other, with the tape following the curve of the main leaf. The straight distance is shorter, and makes the rate read high.',
    `${QUICK}. A spring 10 % longer is 25 % softer.`,
    LENGTHS,
  ),
  widthMm: topic(
    'b, measured across one leaf. All leaves are taken to have this width.',
    QUICK,
    '45–76 mm (1.75–3 in).',
  ),
  thicknessMm: topic(
    't, the thickness of one leaf and not of the pack. Use calipers on clean metal beside the clamp. If the leaves differ, use Leaf by leaf: an average gives a wrong rate.',
    `${QUICK}. A leaf 10 % thicker is 33 % stiffer.`,
    THICKNESSES,
  ),
  extraFullLengthLeaves: topic(
    'F, how many leaves besides the main one run right out to the eyes, such as a military wrap. They are also counted in the number of leaves.',
    'The quick rate × (1 + F ÷ 2N)',
    '0–2.',
  ),
  tipThicknessMm: topic(
    'The thickness of a parabolic leaf near its eye, where it stops thinning.',
    'k = 4·E·N·b·t³ ÷ (L³·(2 − β³)), with β = tip ÷ center thickness',
    '45–70 % of the center thickness.',
  ),
  'leaves.lengthMm': topic(
    'The length of this leaf, with the tape following its curve: eye center to eye center for the main leaf, and tip to tip for the others. Rows can be in any order, but put equal lengths top first.',
    CURVE,
    LENGTHS,
  ),
  'leaves.thicknessMm': topic(
    'The thickness of this leaf beside the clamp. Measure each one, as packs often mix sizes.',
    'A leaf’s stiffness goes with its thickness cubed.',
    THICKNESSES,
  ),
  'leaves.stage': topic(
    'A main leaf works all the time. An overload is the thick, flat leaf that stands clear at its tips until the spring has sagged onto it.',
    'The first stage uses the main leaves, and the second uses all of them.',
    'Pickups often have one or two overloads; trailers seldom have any.',
  ),
  overloadTravelMm: topic(
    'How far the axle rises, starting from the unloaded spring, before the overload touches. Add the sag that the spring has now to the travel that is left before contact.',
    CONTACT,
    '75–175 mm (3–7 in).',
  ),
  clampLengthMm: topic(
    'The length that the axle clamp holds straight, which cannot flex. The leaves still bend a little between the U-bolts, so about half their spacing is usual.',
    'Half of it comes off each side of every leaf, or all of it for a quarter-elliptic spring.',
    '40–80 mm (1.5–3 in). Leave 0 to compare with an unclamped spring.',
  ),
  pinOffsetMm: topic(
    'How far the center pin is from the middle of the main leaf: half the difference between its distances to the two eyes. The direction does not change the rate.',
    'The sides take s = ½ + offset ÷ L and 1 − s of every leaf’s length, and carry 1 − s and s of the load.',
    '0–125 mm (0–5 in).',
  ),
  elasticModulusMpa: elasticModulusHelp(QUICK),
  loadKg: topic(
    'The sprung mass on this one spring. Weigh the axle, take off the axle itself with its wheels, and halve what is left.',
    'Sag = load × g ÷ rate',
    '200–900 kg (440–2,000 lb).',
  ),
  rateNPerMm: topic(
    'The spring rate: the extra force at the axle for each unit of sag, for one spring before any overload touches. It says nothing of how much the spring can safely carry.',
    `${QUICK}. Leaf by leaf: ${CURVE}`,
    RATES,
  ),
  rateHighNPerMm: topic(
    'The rate if every leaf ran the full length, which is the stiffest that these leaves can be. Most packs lie between the quick rate and this, though short lower leaves can be softer than both. For one leaf of constant thickness, this is the rate.',
    'k = 4·E·N·b·t³ ÷ L³',
    '1.5 times the plain quick rate.',
  ),
  rateLowNPerMm: topic(
    'The rate if the leaves touch only at their tips instead of along their length. The two models give a range, and neither counts friction.',
    TIPS,
    '3–10 % under the headline rate.',
  ),
  overloadRateNPerMm: topic(
    'The rate of the whole pack once the overload is working. A real overload comes in gradually; here it comes in at once.',
    CURVE,
    SECOND_STAGE,
  ),
  overloadRateLowNPerMm: topic(
    'The second-stage rate if the leaves touch only at their tips. It is never less than the first stage’s low end.',
    TIPS,
    SECOND_STAGE,
  ),
  overloadLoadKg: topic(
    'The load on this one spring at which the overload begins to work.',
    CONTACT,
    'Somewhat above the unladen load, so that the empty vehicle rides on the soft stage.',
  ),
  sagMm: topic(
    'How far the spring flattens from its free arch under the load, through both stages if it reaches the overload.',
    'Load × g ÷ rate, for each stage in turn',
    '75–175 mm (3–7 in) on cars and trucks, and 15–40 mm (0.6–1.6 in) on trailers.',
  ),
  frequencyHz: topic(
    'How fast this load would bounce on the spring, at the rate of the stage that it reaches. Friction between the leaves makes small bumps feel stiffer.',
    'f = √(rate ÷ load) ÷ 2π, with the rate in N/m and the load in kg',
    '1.3–2.2 Hz on cars and trucks, and 2.5–4 Hz on trailers.',
  ),
  stressMpa: topic(
    'The highest nominal bending stress in any leaf, at rest under the load. Bumps, axle wrap, the pin hole and assembly stresses add to it, so it is not a load rating.',
    'M·t ÷ (2·ΣI), at the clamp and, leaf by leaf, just beyond each tip. Quick takes full-length leaves to be nipped so that all share the stress equally.',
    '350–600 MPa (50–87 ksi) at rest.',
  ),
};
