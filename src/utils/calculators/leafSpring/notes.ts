// What the form says in words: why a spring cannot stand, and what is likely wrong with one that can.
import type {Message} from '../../../types/field';
import {note, roughly, withFix} from '../../engine/definition';
import {RADIANS_PER_DEGREE, SAME_POINT_MM} from '../../geometry/plane';
import {GRAVITY} from '../../units/units';
import {loadNotes} from '../load/checks';
import {wheelLoad} from '../load/formula';
import type {LeafValues} from './fields';
import {leafKey, leavesOf} from './leafRows';
import type {LeafModel} from './model/formula';
import type {Failure} from './model/packs';
import type {Pose} from './model/pose';
import {fits} from './model/pose';

const FAILURES: Record<Failure, string> = {
  tooShort:
    'The spring does not fit its hangers: it is too short to reach the shackle. Bring the hangers closer, or give a target angle to find the spacing',
  tooLong:
    'The spring does not fit its hangers: it is too long for the shackle to reach its eye. Move the hangers apart, or give a target angle to find the spacing',
  flips:
    'The shackle would flip or pull straight, so the spring does not fit its hangers under this load. Move the shackle’s hanger, or use a longer shackle',
  bentOver: 'This load would bend the spring far past flat. Check the load and the leaves',
  arch: 'No leaf of this length has that arch. Check the arch, the eye height and the pin offset',
  loadedArch:
    'The spring does not fit its hangers at that arch, or its shackle would flip. Check the arch, the hangers and the load',
};

export const whyNot = (failure: Failure): Message => ({message: FAILURES[failure]});

const HIGH_STRESS_MPA = 700;
/** A shackle within this angle of the spring's eye line can pass through it. */
const FLIP_DEG = 20;

function thicknessNote<const Key extends string>(
  key: Key,
  {thicknessMm, lengthMm}: {thicknessMm: number; lengthMm: number},
  widthMm: number,
) {
  if (thicknessMm <= Math.min(lengthMm, widthMm)) return undefined;
  const other = thicknessMm > lengthMm ? 'long' : 'wide';
  return note(
    key,
    `This leaf is thicker than it is ${other}. Measure one leaf, and check the unit`,
  );
}

const oneLeafNote = withFix(
  note('leaves', 'Quick takes one leaf to be tapered. A plain one is half again as stiff'),
  'Use Leaf by leaf',
  {method: 'pack'},
);

function rowNotes(values: LeafValues) {
  const rows = leavesOf(values);
  const topMm = rows[0]?.lengthMm ?? 0;
  const longer = 'This is longer than leaf 1, {0}, and so is taken for the main leaf. Check both';
  const untapered = 'Every leaf is full length, and here none tapers. If they do, choose Parabolic';
  return [
    ...rows.flatMap((leaf, index) => [
      thicknessNote(leafKey(index, 'thicknessMm'), leaf, values.widthMm),
      leaf.stage === 'main' &&
        leaf.lengthMm > topMm + SAME_POINT_MM &&
        note(leafKey(index, 'lengthMm'), longer, topMm),
    ]),
    rows.length > 1 && rows.every(({lengthMm}) => lengthMm === topMm) && note('method', untapered),
  ];
}

function shackleNote(values: LeafValues, {supports, standing, packs}: LeafModel) {
  const free = supports?.asItWillBe.arched?.free;
  if (!free || values.mount !== 'shackle') return undefined;
  const apartMm = Math.hypot(values.hangerSpanMm, values.hangerRiseMm);
  // By the sine rule, in the triangle of the two bolts and the spring's eye.
  const isNearFlip = ({slack}: Pose) =>
    apartMm * Math.sqrt(slack) < values.shackleLengthMm * Math.sin(FLIP_DEG * RADIANS_PER_DEGREE);
  const say = (message: string) => note('hangerSpanMm', message);
  if (standing?.pose && isNearFlip(standing.pose)) {
    return say('Under this load the shackle is nearly in line with the spring, and could flip');
  }
  if (!fits(free)) {
    return say(
      'The free spring does not fit these hangers. It must be loaded to go in, and the shackle could flip when the axle hangs',
    );
  }
  if (isNearFlip(free)) {
    return say(
      'When the axle hangs, the shackle is nearly in line with the spring, and could flip',
    );
  }
  const isPastFlat = (standing?.pose ?? free).archMm < 0;
  return !isPastFlat && packs.lengthMm > apartMm + values.shackleLengthMm
    ? say('As the spring flattens over a bump it will pull the shackle straight, which could flip')
    : undefined;
}

function overloadNote(values: LeafValues, {packs, supports}: LeafModel) {
  if (!packs.asItIs.overload) return undefined;
  if (packs.gapPerN() === 0) {
    return note('overloadBy', 'The overload ends inside the clamp, so it never touches');
  }
  const presentN = (wheelLoad(values, values.loadKg)?.presentKg ?? 0) * GRAVITY;
  const travelMm = values.overloadTravelMm;
  const isEarly = travelMm > 0 && (supports?.asItIs.contactN ?? Infinity) < presentN / 2;
  const message = 'The vehicle would already sit well down on its overload. Is {0} the gap?';
  return (
    values.overloadBy === 'travel' &&
    isEarly &&
    withFix(note('overloadTravelMm', message, travelMm), 'Use it as the gap', {
      overloadBy: 'gap',
      overloadGapMm: travelMm,
    })
  );
}

export const leafNotes = (values: LeafValues, model: LeafModel | undefined) => [
  ...loadNotes(values),
  ...rowNotes(values),
  values.method !== 'pack' && thicknessNote('thicknessMm', values, values.widthMm),
  values.method === 'quick' && values.leaves === 1 && values.knownRateNPerMm === '' && oneLeafNote,
  model && shackleNote(values, model),
  model && overloadNote(values, model),
  (model?.results.stressMpa ?? 0) > HIGH_STRESS_MPA &&
    note(
      'stressMpa',
      'As a rule of thumb, over {0} at rest leaves too little for bumps, and the spring may sag or break',
      roughly(HIGH_STRESS_MPA),
    ),
];
