import type {Say} from '../../../types/calculator';
import {needs} from '../../engine/definition';
import type {Choices} from './choices';
import {canTravel, layoutOf, needsWheelCenter} from './choices';

type Typed = Choices & {readonly travelMm: number | string};

/** Every field is in the first section, but for the travel and what only the drawing needs. */
export function sectionsOf<Key extends string>(fields: Readonly<Record<Key, unknown>>) {
  const keys = Object.keys(fields).filter((key): key is Key => key in fields);
  return {
    part: {
      title: 'The suspension',
      keys: (view: Typed) =>
        keys.filter(
          key =>
            key !== 'travelMm' &&
            key !== 'rearDrivePct' &&
            (key !== 'tireRadiusMm' || needsWheelCenter(view)),
        ),
      readout: () => ['antiPct'] as const,
    },
    travel: {
      title: 'How does it change in travel?',
      keys: ['travelMm'],
      readout: (view: Typed) =>
        ['antiPct', layoutOf(view) === 'links' && 'axleRotationDeg'] as const,
      needs: (view: Typed) =>
        !canTravel(view) &&
        needs('geometry', view.axle ? 'a four-link or a chain drive' : 'a four-link'),
      isAnswered: ({travelMm}: Typed) => travelMm !== 0,
    },
  } as const;
}

export const describe = (view: Typed, say: Say<'geometry' | 'travelMm'>) =>
  (view.axle === 'chain' ? 'Chain' : say('geometry')) +
  (view.travelMm === 0 ? '' : `, at ${say('travelMm')} of travel`);
