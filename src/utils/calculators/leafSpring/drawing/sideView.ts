import type {VehicleType} from '../../../../types/field';
import {callout, closeUp, diagram, length, lengthAlong, part, view} from '../../../drawing/items';
import {between, dot, minus, plus} from '../../../geometry/plane';
import {loadView} from '../../load/drawing';
import type {LeafValues} from '../fields';
import type {LeafModel} from '../model/formula';
import {leavesFromSide} from './leaves';
import {clampOf, eyesOf, hangersOf} from './mounts';
import type {Outline} from './outline';
import {bentOutline, roundOutline} from './outline';
import {depthOf, sectionOf, stackOf} from './stack';

/** With no arch given, the main leaf is drawn bent through this many radians. */
const NOMINAL_TURN = 0.7;

/** The spring as it stands, as it hangs free, and as its arch was measured. */
function outlinesOf(values: LeafValues, {packs, supports, standing}: LeafModel, eyeMm: number) {
  const [before, after] = [supports?.asItIs.arched, supports?.asItWillBe.arched];
  if (before && after) {
    const free = bentOutline(after.hung, after.free);
    return {
      now: standing?.pose ? bentOutline(after.hung, standing.pose) : free,
      free,
      measured: bentOutline(before.hung, supports?.asMeasured ?? before.free),
    };
  }
  const {lengthMm} = packs;
  const isSemi = values.shape === 'semi';
  const fixedMm = isSemi ? lengthMm / 2 + values.pinOffsetMm : 0;
  const curvature = (isSemi ? NOMINAL_TURN : NOMINAL_TURN / 2) / lengthMm;
  const nominal = roundOutline(fixedMm, lengthMm - fixedMm, curvature, eyeMm);
  return {now: nominal, free: nominal, measured: nominal};
}

/** Where the line through the eyes passes the pin. */
function overPin({at, eyes: [fixed, free]}: Outline) {
  const chord = minus(free, fixed);
  return between(fixed, free, dot(minus(at(0), fixed), chord) / dot(chord, chord) || 0);
}

const ghost = ({run, ends}: Outline) => part('ghost', run(...ends));

function archDimensions(values: LeafValues, measured: Outline, now: Outline) {
  const {at, ends, eyes} = now;
  return [
    part('construction', measured.eyes),
    length('archMm', overPin(measured), measured.at(0), {
      name: 'Arch',
      datum: `below the eyes${values.archMm === '' ? '' : `, ${values.archAt}`}`,
    }),
    values.archMm !== '' && [
      length('eyeHeightMm', at(ends[0]), eyes[0], {name: 'Eye', datum: 'above the leaf'}),
      closeUp(['eyeHeightMm'], [at(ends[0], -3 * values.eyeHeightMm), at(0.7 * ends[0])]),
    ],
  ];
}

function captionOf({archMm}: LeafValues, {standing}: LeafModel) {
  if (archMm === '')
    return 'The leaf spring from the side, to scale but for its arch, and in section.';
  return standing
    ? 'The leaf spring from the side under its load, with its free arch dashed, and in section.'
    : 'The leaf spring from the side with no load, and in section.';
}

export function drawLeafSpring(values: LeafValues, model: LeafModel, vehicleType: VehicleType) {
  const {packs, supports, standing} = model;
  const stack = stackOf(values, model);
  const isArched = values.archMm !== '';
  const eyeMm = Math.max(isArched ? Math.abs(values.eyeHeightMm) : 0, packs.lengthMm / 70);
  const {now, free, measured} = outlinesOf(values, model, eyeMm);

  const untilContactN = (supports?.asItWillBe.contactN ?? 0) - (standing?.bendN ?? 0);
  const gapMm = Math.min(packs.lengthMm / 5, Math.max(0, untilContactN) * packs.gapPerN() || 0);
  const leaves = leavesFromSide(values, now, stack, gapMm);
  const clamp = clampOf(values, now, depthOf(stack));
  const hangers = isArched ? hangersOf(values, model, now, free) : undefined;
  const isMeasuredElsewhere = Math.abs(measured.at(0).y - now.at(0).y) > 1;
  const endMm =
    values.method === 'parabolic' ? values.tipThicknessMm : (stack[0]?.thicknessMm ?? 0);
  const axle = values.shape === 'semi' ? free.at(0, depthOf(stack)) : free.eyes[1];
  const sideKey = (isFixed: boolean) =>
    isFixed === values.pinOffsetMm > 0 ? 'longSideMm' : 'shortSideMm';

  // Three views would crowd the spring, so beside the load's the section moves under it.
  const load = loadView(values, vehicleType);
  const section = sectionOf(values, stack, {x: 0, y: now.at(0).y - packs.lengthMm / 12});

  const side = view('From the side', [
    standing?.pose && ghost(free),
    isMeasuredElsewhere && ghost(measured),
    hangers?.parts,
    leaves.parts,
    eyesOf(values, now, eyeMm, Math.min(eyeMm, endMm)),
    clamp.parts,
    values.method !== 'pack' &&
      (values.lengthBy === 'straight'
        ? length('lengthMm', ...measured.eyes, {side: 'above', datum: 'between the eye centers'})
        : lengthAlong('lengthMm', now.run(...now.ends), {side: 'above', datum: 'along the leaf'})),
    hangers?.dimensions,
    isArched && archDimensions(values, measured, now),
    leaves.dimensions,
    !isArched && values.shape === 'semi' && archDimensions(values, measured, now),
    values.pinOffsetMm !== 0 && [
      lengthAlong(sideKey(true), now.run(now.ends[0], 0), {side: 'above', name: 'To the pin'}),
      lengthAlong(sideKey(false), now.run(0, now.ends[1]), {side: 'above', name: 'To the pin'}),
    ],
    packs.asItIs.overload &&
      values.overloadBy === 'travel' &&
      length('overloadTravelMm', axle, plus(axle, {x: 0, y: values.overloadTravelMm}), {
        axis: 'y',
        name: 'Travel',
        datum: 'from the unloaded spring',
      }),
    values.massFrom === 'corner' &&
      callout('loadKg', values.shape === 'semi' ? now.at(0, depthOf(stack)) : now.eyes[1], {
        name: 'Load',
      }),
    load && [section.items, section.closeUp],
    clamp.dimensions,
  ]);
  const sectionView = !load && view('Section', [section.frame, section.items]);
  return diagram(captionOf(values, model), [side, sectionView, load]);
}
