import {topic} from '../../engine/definition';
import {elasticModulusHelp} from '../commonFields';
import {loadHelp} from '../load/help';
import {mountHelp} from './mountHelp';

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
const FULL_LENGTH = 'The same working, with k = 4·E·N·b·t³ ÷ L³';
const STIFFEST =
  'at the upper bound of the rate, with every leaf full length. Quick reads low for most real packs, so expect something between the two.';
const SIDE = 'From the center pin to one eye, along the main leaf. Check it against the spring.';

export const help = {
  ...loadHelp,
  ...mountHelp,
  about: topic(
    'Finds the rate of one leaf spring, and from its load, arch and hangers, how it stands on the vehicle. Quick suits equal leaves in even steps; Leaf by leaf suits a real, mixed pack.\n\nOn four real springs, Quick was from 37 % low to 7 % high, and Leaf by leaf from 30 % low to 32 % high. The last was the only measured one, and its leaves are grooved and tapered. If you have the maker’s rate or a bench test, enter it under “I know its rate”: that gets closer than any formula can. Friction, bushings and tapered tips are not modelled.',
    `${QUICK}, where E is the elastic modulus, N the leaves, b their width, t their thickness and L the length.`,
    RATES,
  ),
  method: topic(
    'Quick takes every leaf to have one thickness and evenly stepped lengths. Leaf by leaf takes each leaf’s own size, so use it for mixed packs, add-a-leafs, pulled leaves and overloads. Until you type in a row, it starts from the spring that you typed, in even steps. Parabolic is for full-length leaves that thin toward their ends.',
    `${QUICK}. Leaf by leaf: ${CURVE}`,
    'Most real packs are stiffer than Quick says.',
  ),
  shape: topic(
    'A semi-elliptic spring has an eye at each end and the axle near the middle. A quarter-elliptic one is clamped at its thick end and loaded at its one eye; give the whole length of its leaves.',
    'A semi-elliptic spring is two cantilevers that share the load. A quarter-elliptic one is a single cantilever.',
    'Nearly all are semi-elliptic.',
  ),
  leaves: topic(
    'N, the leaves in one spring, counting the main leaf. Leave out an overload that is not touching. Leaf by leaf keeps its own count.',
    QUICK,
    '3–9, or 1–3 for parabolic springs.',
  ),
  lengthMm: topic(
    'Type the length that you have. Along the leaf is L, from the center of one eye to the center of the other with the tape following the main leaf’s curve. Straight across is the shorter distance between them, which catalogs give for trailer springs. That needs the arch, measured at the same time.',
    `${QUICK}. A spring 10 % longer is 25 % softer. From a straight length c, L = 2·(ρ + e)·asin(c ÷ 2ρ), with e the eye height, r = arch − e and ρ = (c² ÷ 4 + r²) ÷ 2r.`,
    LENGTHS,
  ),
  lengthBy: topic(
    'Says which of the two lengths was typed.',
    'L is always along the leaf.',
    'On a trailer spring, along the leaf is about 25 mm (1 in) the longer.',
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
    'The length of this leaf, with the tape following its curve: eye center to eye center for the main leaf, and tip to tip for the others. Start with the top leaf.',
    CURVE,
    LENGTHS,
  ),
  'leaves.thicknessMm': topic(
    'The thickness of this leaf beside the clamp. Measure each one, as packs often mix sizes.',
    'A leaf’s stiffness goes with its thickness cubed.',
    THICKNESSES,
  ),
  'leaves.stage': topic(
    'A main leaf works all the time. An overload is the thick, flat leaf that stands clear at its tips until the spring has sagged onto it.\n\nThe rows are the pack as it is today. To try a change, open “What will an added or pulled leaf do?”. Every result is then of the pack as it will be.',
    'The pack as it is has the main and pulled leaves. As it will be, it has the main and added ones. Both have the overloads.',
    'Pickups often have one or two overloads; trailers seldom have any.',
  ),
  'leaves.archMm': topic(
    'The arch of the new leaf before it goes in: from a straight edge across its tips down to its middle. An add-a-leaf with more curve than the pack lifts more than its stiffness alone would. It needs the pack’s arch too.',
    'Its curvature is 8h ÷ (l² − 4h² ÷ 3). The pack takes the mean of its leaves’ curvatures, weighted by their stiffness.',
    '100–220 mm (4–9 in) for a long add-a-leaf.',
  ),
  overloadBy: topic(
    'The gap is what you can see and measure on the vehicle, and needs the load that is on the spring. The travel is the figure on a spring drawing. They are not the same number.',
    'The tip of an overload moves less than the axle, so a gap of 20 mm (0.8 in) can be 60 mm (2.4 in) of travel.',
    'Use the gap, unless you have the drawing.',
  ),
  overloadGapMm: topic(
    'The gap between the tip of the longest overload and the leaf above it, with the vehicle on its wheels and without the added load. If the pin is off center, measure on the longer side.',
    'Each newton closes it by the sum, from the clamp to the tip, of the bend at each place × its distance from the tip.',
    '10–50 mm (0.4–2 in) on an empty pickup.',
  ),
  overloadTravelMm: topic(
    'How far the axle rises, starting from the unloaded spring, before the overload touches. It is not the gap that you can see: for that, choose the gap.',
    CONTACT,
    '75–175 mm (3–7 in).',
  ),
  clampLengthMm: topic(
    'The length that the axle clamp holds straight, which cannot flex. The leaves still bend a little between the U-bolts, so about half their spacing is usual.',
    'Half of it comes off each side of every leaf, or all of it for a quarter-elliptic spring.',
    '40–80 mm (1.5–3 in). Leave 0 to compare with an unclamped spring.',
  ),
  pinOffsetMm: topic(
    'How far the center pin is from the middle of the main leaf: half the difference between its distances to the two eyes. It is positive when the pin is farther from the fixed eye. The direction does not change the rate, but it does change the ride height on a shackle.',
    'The sides take s = ½ + offset ÷ L and 1 − s of every leaf’s length, and carry 1 − s and s of the load.',
    'Up to 125 mm (5 in), most often toward the fixed eye.',
  ),
  knownRateNPerMm: topic(
    'The maker’s rate, or one from a bench test, of the pack as it is and before any overload touches. Sag, ride height and the effect of a new leaf are all scaled to it. To test a spring, lay it on its eyes so that they can slide, put a known weight on the pin, and divide the weight by the drop.',
    'The elastic modulus is scaled so that the pack as it is has this rate.',
    RATES,
  ),
  elasticModulusMpa: elasticModulusHelp(QUICK),
  loadKg: topic(
    'The sprung mass on this one spring, before any added load. If you have a scale reading for the axle or the whole vehicle, choose that above, and it is worked out for you.',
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
    'The rate if the leaves touch only at their tips instead of along their length. The two models give a range, and neither counts friction. A real pack can lie outside it.',
    TIPS,
    '3–10 % under the headline rate.',
  ),
  rateBeforeNPerMm: topic(
    'The rate of the pack as it is: with the pulled leaves, and without the added ones.',
    CURVE,
    RATES,
  ),
  rateChangePct: topic(
    'How much stiffer the pack will be with the added leaves in and the pulled ones out.',
    'Rate ÷ rate before − 1',
    'A long add-a-leaf adds 20–40 %.',
  ),
  rideHeightChangeMm: topic(
    'How much higher this corner will stand once the leaves are changed. Below 0 it drops. Without arches it counts only the change of rate. It leaves out the thickness of the leaf itself, which adds to the lift if the spring sits on top of the axle.',
    'The height of the pack as it will be, less that of the pack as it is, both under the full load',
    '25–60 mm (1–2.5 in) for an add-a-leaf.',
  ),
  unloadedLiftMm: topic(
    'How much higher this corner will stand with the leaves changed, without the added load. Below 0 it drops.',
    'The height of the pack as it will be, less that of the pack as it is, both under the present load',
    '25–60 mm (1–2.5 in) for an add-a-leaf.',
  ),
  netLiftMm: topic(
    'Where this corner will stand with the leaves changed and the added load on, against where it stands today without that load. At 0 the change just levels the load, and below 0 the vehicle still sits lower than today.',
    'The lift without the added load, less the squat of the new pack',
    'Within 25 mm (1 in) of 0 for a truck that tows level.',
  ),
  springRatingKg: topic(
    'The least capacity to order for each spring. Trailer springs are rated by all that their wheel carries. It has no margin, so go to the next size up, and do not exceed what the axle is rated for.',
    'Full load on this spring + unsprung mass',
    '225–1,400 kg (500–3,000 lb) for trailer springs.',
  ),
  overloadAddedLoadKg: topic(
    'How much of the added load, in the place that you gave, brings the overload into contact. For a trailer it is a tongue weight.',
    '(Load on the spring at contact − present load) ÷ this wheel’s share of the added load',
    '100–400 kg (220–880 lb) on a pickup’s hitch.',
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
    'The whole sprung mass on this one spring when the overload begins to work, with the vehicle’s own weight in it. It is not a tongue weight or a payload.',
    `${CONTACT}. With an arch, it is the load that the mounted spring carries there.`,
    'Somewhat above the unladen load, so that the empty vehicle rides on the soft stage.',
  ),
  sagMm: topic(
    'How far the vehicle settles on the spring under the full load, through both stages if it reaches the overload.',
    'Load × g ÷ rate, for each stage in turn. With an arch, it is the change of ride height from the free spring.',
    '75–175 mm (3–7 in) on cars and trucks, and 15–40 mm (0.6–1.6 in) on trailers.',
  ),
  sagLowMm: topic(`The sag ${STIFFEST}`, FULL_LENGTH, 'Two thirds of the sag.'),
  addedSagMm: topic(
    'How much lower this corner stands with the added load on. It is negative where that load lifts this end.',
    'The sag under the full load, less the sag without the added load',
    '25–60 mm (1–2.5 in) for a pickup under a heavy tongue.',
  ),
  addedSagLowMm: topic(`The squat ${STIFFEST}`, FULL_LENGTH, 'Two thirds of the squat.'),
  frequencyHz: topic(
    'How fast the full load would bounce on the spring, at the installed rate if there is one, and else at the rate of the stage that it reaches. Friction between the leaves makes small bumps feel stiffer.',
    'f = √(rate ÷ load) ÷ 2π, with the rate in N/m and the load in kg',
    '1.3–2.2 Hz on cars and trucks, and 2.5–4 Hz on trailers.',
  ),
  frequencyHighHz: topic(`The frequency ${STIFFEST}`, FULL_LENGTH, '1.22 times the frequency.'),
  stressMpa: topic(
    'The highest nominal bending stress in any leaf, at rest under the load. Bumps, axle wrap, the pin hole and assembly stresses add to it, so it is not a load rating.',
    'M·t ÷ (2·ΣI), at the clamp and, leaf by leaf, just beyond each tip. Quick takes full-length leaves to be nipped so that all share the stress equally.',
    '350–600 MPa (50–87 ksi) at rest. Over 700 MPa (102 ksi) leaves little for bumps.',
  ),
  longSideMm: topic(SIDE, 'L ÷ 2 + offset', '50–60 % of the length.'),
  shortSideMm: topic(SIDE, 'L ÷ 2 − offset', '40–50 % of the length.'),
};
