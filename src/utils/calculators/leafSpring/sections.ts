import type {Sections} from '../../../types/definition';
import {needs} from '../../engine/definition';
import {knownSection} from '../commonFields';
import {ADDED_LOAD_KEYS, PRESENT_LOAD_KEYS} from '../load/fields';
import type {fields, TypedLeaf} from './fields';
import {hasArch, hasLoad, isSemi, isStraight, onShackle} from './fields';
import {hasChange} from './leafRows';
import type {results} from './results';

const needsLoad = (values: TypedLeaf) =>
  !hasLoad(values) && needs('loadKg', 'the load on this spring');

export const sections: Sections<typeof fields, keyof typeof results> = {
  part: {
    title: 'The spring',
    keys: values =>
      values.method === 'pack'
        ? ['method', 'widthMm', 'leaves', 'elasticModulusMpa']
        : [
            'method',
            'leaves',
            'lengthMm',
            // A length straight across means nothing without them.
            isStraight(values) && 'archMm',
            isStraight(values) && 'eyeHeightMm',
            'widthMm',
            'thicknessMm',
            'tipThicknessMm',
            'elasticModulusMpa',
          ],
    readout: () => ['rateNPerMm'],
  },
  load: {
    title: 'How far does it sag or squat?',
    keys: [
      'massFrom',
      'loadKg',
      ...PRESENT_LOAD_KEYS,
      ...ADDED_LOAD_KEYS,
      'overloadBy',
      'overloadGapMm',
      'overloadTravelMm',
    ],
    readout: ({addedLoadKg, massFrom}, vehicleType) => [
      addedLoadKg === '' ? 'sagMm' : 'addedSagMm',
      vehicleType === 'boat' && massFrom !== 'corner' ? 'springRatingKg' : 'stressMpa',
    ],
    needs: needsLoad,
  },
  mount: {
    title: 'How does it sit, and where does the hanger go?',
    keys: [
      'archMm',
      'eyeHeightMm',
      'mount',
      'shackleType',
      'hangerSpanMm',
      'hangerRiseMm',
      'shackleLengthMm',
      'targetShackleAngleDeg',
    ],
    readout(values) {
      const hanger = values.targetShackleAngleDeg === '' ? 'shackleAngleDeg' : 'hangerSpanNeededMm';
      return ['rideHeightMm', onShackle(values) && hanger];
    },
    needs: values =>
      (!isSemi(values) && needs('shape', 'a semi-elliptic spring')) ||
      (!hasArch(values) && needs('archMm', 'the arch')) ||
      needsLoad(values),
    isAnswered: values =>
      hasLoad(values) && hasArch(values) && (onShackle(values) || !isStraight(values)),
  },
  change: {
    title: 'What will an added or pulled leaf do?',
    keys: [],
    readout: ({addedLoadKg}) =>
      addedLoadKg === '' ? ['rideHeightChangeMm', 'rateNPerMm'] : ['unloadedLiftMm', 'netLiftMm'],
    needs: values =>
      (values.method !== 'pack' && needs('method', 'the Leaf by leaf method')) ||
      needsLoad(values) ||
      (!hasChange(values) && {message: 'Add a leaf, or pull one'}),
    isAnswered: hasChange,
  },
  known: knownSection,
};
