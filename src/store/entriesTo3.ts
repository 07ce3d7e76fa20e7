// A form's entries, from version 2 to 3. The keys and defaults here are version 2's, and never change.
import type {Stored} from './recordRules';

type Values = Record<string, unknown>;

interface Maps {
  readonly inputs: Values;
  readonly examples: Values;
  readonly marks: Values;
}

const isMap = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const valueOf = ({inputs, examples}: Maps, key: string) => inputs[key] ?? examples[key];

/** The boxes that could take a number. One that rested on examples was flagged by a second key. */
const TAKERS: Readonly<Record<string, readonly string[]>> = {
  springFrequency: ['springRateNPerMm', 'secondSpringNPerMm', 'motionRatio'],
  antiRollBar: ['frontSpringRollNmPerDeg', 'rearSpringRollNmPerDeg', 'otherBarNmPerDeg'],
  steering: ['scrubRadiusMm'],
};

function markTaken({inputs, examples, marks}: Maps, key: string) {
  if (examples[`taken.${key}`] === undefined) return;
  delete examples[`taken.${key}`];
  if (inputs[key] !== undefined || examples[key] === undefined) return;
  inputs[key] = examples[key];
  marks[key] = 'example';
}

/** Gives a box's number to others, as inputs, so that they do not follow the vehicle. */
function handOver(maps: Maps, key: string, usual: number, heirs: readonly string[]) {
  const {inputs, examples, marks} = maps;
  for (const heir of heirs) {
    inputs[heir] = valueOf(maps, key) ?? usual;
    if (inputs[key] === undefined) marks[heir] = 'example';
  }
  delete inputs[key];
  delete examples[key];
}

/** A balance's sprung mass and roll axis become a vehicle that has just those. */
function upgradeBar(maps: Maps) {
  const {inputs, examples} = maps;
  const isBent = (valueOf(maps, 'bendingArmLengthMm') ?? '') !== '';
  examples.construction = isBent ? 'bent' : 'separate';
  // An empty box meant rigid arms. It is now needed, and appears with an example.
  if (!isBent) delete inputs.bendingArmLengthMm;
  const isBalanced = valueOf(maps, 'balance') === 'on';
  if (isBalanced || inputs.sprungMassKg !== undefined) {
    handOver(maps, 'sprungMassKg', 1140, ['massKg']);
    Object.assign(inputs, {frontWeightPct: 50, unsprungMassKg: 0});
  }
  if (isBalanced || inputs.rollAxisHeightMm !== undefined) {
    handOver(maps, 'rollAxisHeightMm', 90, ['frontRollCenterMm', 'rearRollCenterMm']);
  }
}

/** The count that was not in use. Beside the rows, only a typed one is worth keeping. */
function takeParkedCount(maps: Maps) {
  const {inputs, examples} = maps;
  const isPack = valueOf(maps, 'method') === 'pack';
  const count = isPack ? inputs.parkedLeaves : valueOf(maps, 'parkedLeaves');
  delete inputs.parkedLeaves;
  delete examples.parkedLeaves;
  return count === '' ? undefined : count;
}

/** The end that the form showed, if it showed one. A configuration's is now the user's own. */
function settleEnd(maps: Maps, calculator: unknown, isSaved: boolean) {
  const massFrom = valueOf(maps, 'massFrom');
  const shownEnds: Values = {
    strut: isSaved && 'front',
    wishbone: isSaved && 'front',
    antiRollBar: (isSaved || valueOf(maps, 'balance') === 'on') && 'front',
    springFrequency: massFrom !== 'corner' && 'front',
    leafSpring: (massFrom ?? 'corner') !== 'corner' && 'rear',
  };
  const usual = shownEnds[String(calculator)];
  if (usual === false) delete maps.examples.axle;
  else if (usual && isSaved) maps.inputs.axle = valueOf(maps, 'axle') ?? usual;
}

export function entriesTo3(record: Stored, calculator: unknown, isSaved: boolean): Stored {
  if (!isMap(record) || !isMap(record.inputs) || !isMap(record.examples)) return record;
  const maps = {inputs: {...record.inputs}, examples: {...record.examples}, marks: {}};
  for (const key of TAKERS[String(calculator)] ?? []) markTaken(maps, key);
  if (calculator === 'antiRollBar') upgradeBar(maps);
  const otherCount = calculator === 'leafSpring' ? takeParkedCount(maps) : undefined;
  settleEnd(maps, calculator, isSaved);
  const marks = Object.keys(maps.marks).length > 0 ? maps.marks : undefined;
  return Object.assign({}, record, maps, {marks, otherCount});
}
