import {defineCalculator} from '../../engine/defineCalculator';
import {shown, shownAtRear, shownForSquat} from './choices';
import {drawDive, drawRear, drawSquat} from './drawing';
import {DRIVES, examplesOf, FRONT_BRAKE_PCT} from './examples';
import {diveFields, liftFields, squatFields} from './fields';
import {graphsOf, rearGraphsOf, squatGraphsOf} from './graphs';
import {antiDiveHelp, antiLiftHelp, antiSquatHelp} from './help';
import {
  drivenSuspensionOf,
  frontSuspensionOf,
  rearSuspensionOf,
  solveDive,
  solveLift,
  solveSquat,
} from './model';
import {chainNotes, driveNote, forkNote, notesOf, torqueArmNote} from './notes';
import {pitching} from './picture';
import {describe, sectionsOf} from './sections';
import {resultsOf, wordingOf} from './wording';

const group = 'Anti geometry';
const BOLTS = ['upperChassisZMm', 'lowerChassisZMm'] as const;

const halfTrack = ({trackMm}: {readonly trackMm: number | string}) => Number(trackMm) / 2;
const defaults = {lowerAxleYMm: halfTrack, upperAxleYMm: halfTrack, strutTopYMm: halfTrack};

export const antiDive = defineCalculator(diveFields, {
  id: 'antiDive',
  title: 'Anti-dive',
  summary: 'The front, under braking',
  group,
  varying: ['travelMm'],
  prepare: frontSuspensionOf,
  solve: solveDive,
  results: resultsOf('Anti-dive', 'front', BOLTS),
  shown,
  adapt: wordingOf('front'),
  end: 'front',
  picture: () => pitching(38, -1),
  defaults,
  sections: sectionsOf(diveFields),
  describe,
  examples: (view, vehicleType) => ({
    ...examplesOf(view, 'front', vehicleType),
    frontBrakePct: FRONT_BRAKE_PCT[vehicleType],
  }),
  notes: view => [...notesOf(view), forkNote(view)],
  graphs: graphsOf,
  graphReadout: ['antiPct', 'axleRotationDeg'],
  draw: drawDive,
  help: antiDiveHelp,
});

export const antiLift = defineCalculator(liftFields, {
  id: 'antiLift',
  title: 'Anti-lift',
  summary: 'The rear, under braking',
  group,
  varying: ['travelMm'],
  prepare: rearSuspensionOf,
  solve: solveLift,
  results: resultsOf('Anti-lift', 'rear', BOLTS),
  shown: shownAtRear,
  adapt: wordingOf('rear'),
  end: 'rear',
  picture: () => pitching(-38, 1),
  defaults,
  sections: sectionsOf(liftFields),
  describe,
  examples: (view, vehicleType) => ({
    ...examplesOf(view, 'rear', vehicleType),
    frontBrakePct: FRONT_BRAKE_PCT[vehicleType],
  }),
  notes: view => [...notesOf(view), torqueArmNote(view)],
  graphs: rearGraphsOf,
  graphReadout: ['antiPct', 'axleRotationDeg'],
  draw: drawRear,
  help: antiLiftHelp,
});

export const antiSquat = defineCalculator(squatFields, {
  id: 'antiSquat',
  title: 'Anti-squat',
  summary: 'The rear, under power, with shafts or a chain',
  group,
  varying: ['travelMm'],
  prepare: drivenSuspensionOf,
  solve: solveSquat,
  results: resultsOf('Anti-squat', 'rear', [...BOLTS, 'swingarmPivotZMm']),
  shown: shownForSquat,
  defaults: {
    ...defaults,
    wheelbaseMm: ({axle}) => (axle === 'chain' ? 1400 : 2600),
    cgHeightMm: ({axle}) => (axle === 'chain' ? 650 : 500),
  },
  adapt: wordingOf('rear'),
  end: 'rear',
  picture: () => pitching(-42, -1),
  sections: sectionsOf(squatFields),
  implies: [
    {tap: {geometry: 'links'}, sets: {axle: 'solid'}},
    {tap: {geometry: 'torqueArm'}, sets: {axle: 'solid'}},
    {tap: {geometry: 'wishbones'}, sets: {axle: 'independent'}},
    {tap: {geometry: 'strut'}, sets: {axle: 'independent'}},
  ],
  describe,
  examples: (view, vehicleType) => ({
    ...examplesOf(view, 'rear', vehicleType),
    axle: DRIVES[vehicleType],
  }),
  notes: view => [...notesOf(view), torqueArmNote(view), driveNote(view), ...chainNotes(view)],
  graphs: squatGraphsOf,
  graphReadout: ['antiPct', 'axleRotationDeg'],
  draw: drawSquat,
  help: antiSquatHelp,
});
