// What the forms of the strut and the wishbone share.
import type {Say} from '../../../types/calculator';
import {on} from '../../engine/definition';

type Typed = Readonly<Record<'travelMm' | 'rollDeg', number | string>>;

const isLevel = ({rollDeg}: Typed) => rollDeg === 0;
const isAtRest = (position: Typed) => isLevel(position) && position.travelMm === 0;

const LOWER_ARM = ['lowerInnerYMm', 'lowerInnerZMm', 'lowerOuterYMm', 'lowerOuterZMm'] as const;

export const sectionsWith = <const Key extends string>(upperJoints: readonly Key[]) =>
  ({
    part: {
      title: 'The corner, at ride height',
      keys: ['trackMm', 'staticCamberDeg', ...LOWER_ARM, ...upperJoints],
      readout: () => ['rollCenterHeightMm'] as const,
    },
    move: {
      title: 'What happens lowered, in bump or in roll?',
      keys: ['travelMm', 'rollDeg'],
      readout: () => ['rollCenterHeightMm', 'camberDeg'] as const,
      isAnswered: (position: Typed) => !isAtRest(position),
    },
  }) as const;

/** Without roll, the left mirrors the right, and each side's line meets the roll center. */
const QUIET_WHEN_LEVEL = [{when: isLevel, isQuiet: true}];

export const adapt = {
  trackMm: [{when: on('motorcycle'), hint: 'Between the paired tires of a trike or a quad'}],
  // A balance wants the height with no roll.
  rollCenterHeightMm: [{when: (position: Typed) => !isLevel(position), offers: undefined}],
  rollCenterOffsetMm: QUIET_WHEN_LEVEL,
  centerlineHeightMm: QUIET_WHEN_LEVEL,
  centerlineHeightLeftMm: QUIET_WHEN_LEVEL,
  camberLeftDeg: QUIET_WHEN_LEVEL,
  trackChangeMm: [{when: isAtRest, isQuiet: true}],
};

export const describe = (position: Typed, say: Say<'trackMm' | 'travelMm' | 'rollDeg'>) =>
  [
    `${say('trackMm')} track`,
    position.travelMm !== 0 && `at ${say('travelMm')} of travel`,
    !isLevel(position) && `at ${say('rollDeg')} of roll`,
  ]
    .filter(Boolean)
    .join(', ');
