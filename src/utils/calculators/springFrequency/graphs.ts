import type {GraphSpec} from '../../../types/definition';
import type {SprungCorner} from './formula';

type Graph = GraphSpec<
  keyof SprungCorner,
  'frequencyHz' | 'sagMm' | 'springNeededNPerMm' | 'preloadNeededMm'
>;

function byTarget({targetSagMm, targetFreeSagMm, measuredSagMm}: SprungCorner): Graph {
  const sagMm = targetSagMm || measuredSagMm;
  const freeMm = targetFreeSagMm || 0;
  return {
    label: 'By target sag',
    result: targetFreeSagMm === '' ? 'preloadNeededMm' : 'springNeededNPerMm',
    variable: 'targetSagMm',
    min: (sagMm + freeMm) / 2,
    max: 1.5 * sagMm,
  };
}

export function graphs(corner: SprungCorner, question: string): Graph[] {
  const {springRateNPerMm: rate, preloadMm, addedLoadKg, targetSagMm, measuredSagMm} = corner;
  if (corner.massFrom === 'sag') {
    const sags = {
      min: (measuredSagMm + (corner.measuredFreeSagMm || 0)) / 2,
      max: 1.5 * measuredSagMm,
    };
    return question === 'sag'
      ? [byTarget(corner)]
      : [{label: 'By measured sag', result: 'frequencyHz', variable: 'measuredSagMm', ...sags}];
  }
  const rates = {variable: 'springRateNPerMm', min: rate / 2, max: 2 * rate} as const;
  if (question !== 'sag') return [{label: 'By spring rate', result: 'frequencyHz', ...rates}];

  const sags: Graph[] = [
    {
      label: 'Sag by preload',
      result: 'sagMm',
      variable: 'preloadMm',
      min: 0,
      max: Math.max(30, 2 * preloadMm),
    },
  ];
  if (addedLoadKg !== '') {
    const loads = {min: addedLoadKg / 10, max: 1.5 * addedLoadKg};
    sags.push({label: 'Sag by added load', result: 'sagMm', variable: 'addedLoadKg', ...loads});
  }
  return targetSagMm === '' ? sags : [byTarget(corner), ...sags];
}
