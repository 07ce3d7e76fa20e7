import {topic} from '../../engine/definition';

const PRESENT = 'Sprung mass = this end’s mass ÷ its wheels − unsprung mass';
const END = `This end’s mass = total mass × its share. ${PRESENT}`;
const SHARES =
  'With the load x behind the rear axle, the rear takes 1 + x ÷ wheelbase of it, and the front −x ÷ wheelbase.';

export const CORNER_MASSES =
  '200–500 kg (440–1,100 lb) on a car, 300–900 kg (660–2,000 lb) on a pickup or a trailer, and 80–160 kg (175–350 lb) on a motorcycle.';

export const loadHelp = {
  massFrom: topic(
    'Choose Vehicle to work from total mass and weight split, Axle if you have put one end on a scale, or Corner if you already know the sprung mass on this wheel.',
    PRESENT,
    CORNER_MASSES,
  ),
  axleMassKg: topic(
    'What a scale reads with every wheel of this end on it, on level ground, and without the added load. For a tandem or a triple, weigh its axles together.',
    PRESENT,
    '500–1,100 kg (1,100–2,400 lb) on a car, and 800–2,300 kg (1,800–5,000 lb) on a pickup.',
  ),
  massKg: topic(
    'The whole vehicle with its fuel and usual load. Count the driver or rider here or as the added load, and not in both. A trailer’s includes its boat and its tongue weight.',
    END,
    '900–2,000 kg (2,000–4,400 lb) for cars, and 100–350 kg (220–770 lb) for a motorcycle alone.',
  ),
  frontWeightPct: topic(
    'The share of the total that the front tires carry, or a trailer’s tongue. Weigh that end alone on level ground, and divide by the total. You can type a split, as in 60/40.',
    END,
    '58–65 % with front drive, 50–56 % with a front engine and rear drive, 38–46 % with the engine behind, and 5–15 % on a trailer’s tongue.',
  ),
  axle: topic(
    'Which end of the vehicle this spring is at. The rear carries whatever the front does not. A trailer’s axle is its rear, and its hitch is its front.',
    END,
    'Road cars often have a rear frequency 10–20 % above the front.',
  ),
  wheelsOnAxle: topic(
    'How many wheels share the weight at this end equally. A tandem has four, and a triple six. Dual tires on one hub count as one.',
    PRESENT,
    'Two on cars and trucks, one on motorcycles, and a tandem on most trailers over 1,600 kg (3,500 lb).',
  ),
  unsprungMassKg: topic(
    'What moves with one wheel: wheel, tire, brake and upright, half of the links and damper, and half of a solid axle.',
    PRESENT,
    '30–55 kg (65–120 lb) with independent suspension, 60–120 kg with a driven solid axle, 25–50 kg on a trailer, and 12–25 kg on a motorcycle.',
  ),
  addedLoadKg: topic(
    'A rider, cargo or a trailer’s tongue that is not yet in the mass above. Results are then with it on board.',
    SHARES,
    '60–120 kg (130–265 lb) for a rider in gear, and 100–500 kg (220–1,100 lb) for a trailer’s tongue.',
  ),
  addedBehindAxleMm: topic(
    'x, the level distance from the rear axle back to the middle of the added load, or to the hitch ball. It is negative for a load ahead of that axle, and is from the rear axle even for a front spring.',
    SHARES,
    '1,000–1,500 mm (40–60 in) for a pickup’s hitch.',
  ),
  wheelbaseMm: topic(
    'The distance between the front and rear wheel centers.',
    SHARES,
    '2,300–3,000 mm (90–118 in) for cars, up to 4,000 mm (157 in) for pickups, and 1,350–1,700 mm (53–67 in) for motorcycles.',
  ),
  cornerMassKg: topic(
    'The mass that this wheel’s springs hold up, with its share of any added load.',
    PRESENT,
    CORNER_MASSES,
  ),
};
