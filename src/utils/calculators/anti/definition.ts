import type {Inputs} from '../../../types/field';
import type {ResultSpec} from '../../engine/unconverted/definition';
import {defineCalculator} from '../../engine/unconverted/definition';
import {broken, NO_ISSUES} from '../../engine/unconverted/definition';
import {areOneLine, magnitude, SAME_POINT_MM} from '../../geometry/plane';
import {brakeFields, chainFields, driveFields, isChain, knows, sideViewFields} from './fields';
import type {Driven, SideView} from './formula';
import {antiDiveResults, antiLiftResults, antiSquatResults, chainDrive, linkLines} from './formula';
import {antiDiveHelp, antiLiftHelp, antiSquatHelp} from './help';

function resultsOf(label: string, ahead: string) {
  const missing = 'The instant center is straight above or below the axle';
  const center: Omit<ResultSpec, 'label'> = {
    quantity: 'length',
    signed: true,
    infinity: 'IC at infinity',
    shown: (values: Inputs) => isChain(values) || knows('links')(values),
  };
  return {
    antiPct: {label, quantity: 'percent', missing},
    sideViewAngleDeg: {label: 'Side-view angle', quantity: 'angle', missing},
    fullAntiAngleDeg: {
      label: 'Angle for 100 %',
      quantity: 'angle',
      missing: 'This axle has no share of the force',
    },
    linkCenterXMm: {...center, label: `Instant center, ${ahead} the axle`},
    linkCenterZMm: {...center, label: 'Instant center height'},
  } as const;
}

function checkLinks(view: SideView) {
  if (view.geometry !== 'links') return NO_ISSUES;
  const [lower, upper] = linkLines(view);
  if (magnitude(lower.direction) < SAME_POINT_MM) {
    return broken('lowerChassisZMm', 'The lower link’s two bolts are at the same point');
  }
  if (magnitude(upper.direction) < SAME_POINT_MM) {
    return broken('upperChassisZMm', 'The upper link’s two bolts are at the same point');
  }
  return areOneLine(lower, upper)
    ? broken('upperChassisZMm', 'The two links lie on one line, so they have no instant center')
    : NO_ISSUES;
}

function checkChain(bike: Driven) {
  const {swingarm, toFrontSprocket, frontRadius, rearRadius} = chainDrive(bike);
  if (magnitude(swingarm.direction) < SAME_POINT_MM) {
    return broken('swingarmPivotZMm', 'The swingarm pivot is at the axle itself');
  }
  const span = magnitude(toFrontSprocket);
  const largestPitch = (bike.chainPitchMm * span) / (frontRadius + rearRadius);
  return span < frontRadius + rearRadius
    ? broken(
        'chainPitchMm',
        'The sprockets overlap. Check where the front one is, or use a pitch under {0}',
        largestPitch,
      )
    : NO_ISSUES;
}

/** Anti % against the input that sets the instant center's height, either side of its value. */
const graphBy = (label: string, variable: string, now: number, reach: number) => [
  {label, result: 'antiPct', variable, min: now - reach, max: now + reach},
];

function sideViewGraphs(view: SideView) {
  if (view.geometry === 'angle')
    return graphBy('By arm angle', 'armAngleDeg', view.armAngleDeg, 10);
  return view.geometry === 'links'
    ? graphBy('By upper bolt height', 'upperChassisZMm', view.upperChassisZMm, 50)
    : graphBy('By instant center height', 'instantCenterZMm', view.instantCenterZMm, 250);
}

export const antiDive = defineCalculator({
  id: 'antiDive',
  title: 'Anti-dive',
  summary: 'The front, under braking',
  group: 'Anti geometry',
  fields: {...brakeFields, ...sideViewFields('behind', 250)},
  results: resultsOf('Anti-dive', 'behind'),
  check: checkLinks,
  formula: antiDiveResults,
  graphs: sideViewGraphs,
  help: antiDiveHelp,
});

export const antiLift = defineCalculator({
  id: 'antiLift',
  title: 'Anti-lift',
  summary: 'The rear, under braking',
  group: 'Anti geometry',
  fields: {...brakeFields, ...sideViewFields('ahead of', 400)},
  results: resultsOf('Anti-lift', 'ahead of'),
  check: checkLinks,
  formula: antiLiftResults,
  graphs: sideViewGraphs,
  help: antiLiftHelp,
});

export const antiSquat = defineCalculator({
  id: 'antiSquat',
  title: 'Anti-squat',
  summary: 'The rear, under power, with shafts or a chain',
  group: 'Anti geometry',
  fields: {...driveFields, ...sideViewFields('ahead of', 400), ...chainFields},
  results: resultsOf('Anti-squat', 'ahead of'),
  check: view => (isChain(view) ? checkChain(view) : checkLinks(view)),
  formula: antiSquatResults,
  graphs: view =>
    isChain(view)
      ? graphBy('By pivot height', 'swingarmPivotZMm', view.swingarmPivotZMm, 20)
      : sideViewGraphs(view),
  startsWith: {motorcycle: {axle: 'chain'}},
  help: antiSquatHelp,
});
