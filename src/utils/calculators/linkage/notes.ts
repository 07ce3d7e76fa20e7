// Joints that the solver can work with, but that no vehicle has.
import {note, withFix} from '../../engine/definition';
import {RADIANS_PER_DEGREE} from '../../geometry/plane';
import type {LowerArm, Position, Strut, Wishbone} from './corner';
import type {LinkageModel} from './formula';

/** Shares of half the track. With negative scrub, a lower ball joint is close to the tire's center. */
const MOST_OUTBOARD = 1.02;
const LEAST_OUTBOARD = 0.5;
/** How far from the pivot a spring may stand, as a share of the lower arm's length. */
const MOST_ALONG_ARM = 1.25;

type Numbers<Key extends string> = Readonly<Record<Key, number>>;

const belowGround = <const Key extends string>(values: Numbers<NoInfer<Key>>, keys: Key[]) =>
  keys.map(
    key =>
      values[key] <= 0 &&
      note(key, 'This is at or below the ground. Measure up from the floor, at ride height'),
  );

/** The usual slip is to give the whole distance between the left and right joints. */
function beyondTire<const Key extends string>(
  values: Numbers<NoInfer<Key> | 'trackMm'>,
  keys: Key[],
) {
  const halfTrack = values.trackMm / 2;
  return keys.map(key => {
    if (values[key] <= MOST_OUTBOARD * halfTrack) return undefined;
    const half = values[key] / 2;
    const message = 'This is outboard of the tire’s center, which is {0} from the centerline';
    const plain = note(key, message, halfTrack, half);
    const isWholeWidth = half > 0.7 * halfTrack && half <= MOST_OUTBOARD * halfTrack;
    return isWholeWidth ? {...plain, fix: {label: 'Use half, {1}', sets: {[key]: half}}} : plain;
  });
}

const farFromTire = <const Key extends string>(key: Key, y: number, trackMm: number) =>
  y < (LEAST_OUTBOARD * trackMm) / 2 &&
  note(key, 'This is far inboard of the tire, which is {0} from the centerline', trackMm / 2);

const PIVOT_OUTBOARD = 'The pivot is outboard of its ball joint. Measure both from the centerline';

function lowerArmNotes(values: LowerArm & Position) {
  const {lowerInnerYMm: y, lowerInnerZMm: z, travelMm, rollDeg} = values;
  const drop = Math.abs(y * Math.tan(rollDeg * RADIANS_PER_DEGREE));
  return [
    ...belowGround(values, ['lowerInnerZMm', 'lowerOuterZMm']),
    ...beyondTire(values, ['lowerOuterYMm']),
    y >= values.lowerOuterYMm &&
      withFix(note('lowerInnerYMm', PIVOT_OUTBOARD), 'Swap them', {
        lowerInnerYMm: values.lowerOuterYMm,
        lowerOuterYMm: y,
      }),
    farFromTire('lowerOuterYMm', values.lowerOuterYMm, values.trackMm),
    z > 0 &&
      travelMm + drop > z &&
      note(travelMm > z ? 'travelMm' : 'rollDeg', 'This puts the lower pivot below the ground'),
  ];
}

function springNotes(values: Wishbone, model: LinkageModel | undefined) {
  const fromPivot = (y: number, z: number) =>
    Math.hypot(y - values.lowerInnerYMm, z - values.lowerInnerZMm);
  const armMm = fromPivot(values.lowerOuterYMm, values.lowerOuterZMm);
  const ratio = model?.results.motionRatio;
  return [
    ...belowGround(values, ['springArmZMm', 'springTopZMm']),
    ...beyondTire(values, ['springArmYMm', 'springTopYMm']),
    fromPivot(values.springArmYMm, values.springArmZMm) > MOST_ALONG_ARM * armMm &&
      note('springArmYMm', 'This mount is off the end of the lower arm, which is {0} long', armMm),
    typeof ratio === 'number' &&
      ratio <= 0 &&
      note('motionRatio', 'Bump does not shorten this spring. Check its two mounts'),
  ];
}

export const wishboneNotes = (values: Wishbone & Position, model: LinkageModel | undefined) => [
  ...lowerArmNotes(values),
  ...belowGround(values, ['upperInnerZMm', 'upperOuterZMm']),
  ...beyondTire(values, ['upperOuterYMm']),
  values.upperInnerYMm >= values.upperOuterYMm &&
    withFix(note('upperInnerYMm', PIVOT_OUTBOARD), 'Swap them', {
      upperInnerYMm: values.upperOuterYMm,
      upperOuterYMm: values.upperInnerYMm,
    }),
  farFromTire('upperOuterYMm', values.upperOuterYMm, values.trackMm),
  values.upperInnerZMm < values.lowerInnerZMm &&
    note('upperInnerZMm', 'This is below the lower pivot, which is at {0}', values.lowerInnerZMm),
  values.upperOuterZMm <= values.lowerOuterZMm &&
    note(
      'upperOuterZMm',
      'This is not above the lower ball joint, which is at {0}',
      values.lowerOuterZMm,
    ),
  ...(values.springMount === 'lower' ? springNotes(values, model) : []),
];

export const strutNotes = (values: Strut & Position) => [
  ...lowerArmNotes(values),
  ...belowGround(values, ['strutTopZMm', 'strutBottomZMm']),
  ...beyondTire(values, ['strutTopYMm', 'strutBottomYMm']),
  farFromTire('strutBottomYMm', values.strutBottomYMm, values.trackMm),
  values.strutTopZMm <= Math.max(values.strutBottomZMm, values.lowerOuterZMm) &&
    note('strutTopZMm', 'The top mount is not above the strut’s base and the ball joint'),
];
