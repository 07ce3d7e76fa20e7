import {defineCalculator} from '../../engine/defineCalculator';
import {shown, shownAtRear, shownForSquat} from './choices';
import {drawDive, drawRear, drawSquat} from './drawing';
import {driveOf, examplesOf, FRONT_BRAKE_PCT} from './examples';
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
import {chainNotes, forkNote, notesOf, torqueArmNote} from './notes';
import {resultsOf, wordingOf} from './wording';

const group = 'Anti geometry';
const BOLTS = ['upperChassisZMm', 'lowerChassisZMm'] as const;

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
  end: () => 'front',
  examples: (view, vehicleType) => ({
    ...examplesOf(view, 'front', vehicleType),
    frontBrakePct: FRONT_BRAKE_PCT[vehicleType ?? 'car'],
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
  end: () => 'rear',
  examples: (view, vehicleType) => ({
    ...examplesOf(view, 'rear', vehicleType),
    frontBrakePct: FRONT_BRAKE_PCT[vehicleType ?? 'car'],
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
    wheelbaseMm: ({axle}) => (axle === 'chain' ? 1400 : 2600),
    cgHeightMm: ({axle}) => (axle === 'chain' ? 650 : 500),
  },
  adapt: wordingOf('rear'),
  end: () => 'rear',
  examples: (view, vehicleType) => ({
    ...examplesOf(view, 'rear', vehicleType),
    axle: driveOf(view, vehicleType ?? 'car'),
  }),
  notes: view => [...notesOf(view), torqueArmNote(view), ...chainNotes(view)],
  graphs: squatGraphsOf,
  graphReadout: ['antiPct', 'axleRotationDeg'],
  draw: drawSquat,
  help: antiSquatHelp,
});
