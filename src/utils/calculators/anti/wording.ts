// Labels and hints that follow the choices.
import type {Adaptations} from '../../../types/definition';
import type {End} from '../../../types/field';
import {on} from '../../engine/definition';
import {hitchToAxle} from '../load/fields';
import type {Choices, Layout} from './choices';
import {hasLowerArm, isAtHub, layoutOf, needsWheelCenter} from './choices';
import type {diveFields} from './fields';
import {pointAtEnd, WAYS} from './fields';
import {ballJointHelp} from './sideViewHelp';

const ABOUT: Partial<Record<Layout, string>> = {
  instantCenter: 'The point that the wheel swings about, such as a trailing arm’s pivot',
  wishbones: 'Two A-arms, each with a ball joint and two chassis pivots',
  strut: 'A MacPherson strut over an A-arm',
  links: 'Links that run fore and aft. For A-arms choose Wishbones',
  torqueArm: 'A long arm bolted to the axle, and two lower links',
};

const RISING = 'rising toward the other axle';
const isAtRest = ({travelMm}: {readonly travelMm: number | string}) => travelMm === 0;

export function wordingOf(end: End) {
  const named = pointAtEnd(end);
  /** The same two boxes hold a link's bolt or a wishbone's ball joint. */
  const joint = (arm: 'Lower' | 'Upper', axis: 'x' | 'z') => [
    {when: () => true, meaning: 'bolt'},
    {
      when: hasLowerArm,
      ...named[axis](`${arm} ball joint`),
      meaning: 'ball joint',
      help: ballJointHelp(arm, axis),
    },
  ];
  return {
    wheelbaseMm: [hitchToAxle],
    tireRadiusMm: [
      {
        when: (choices: Choices) => !needsWheelCenter(choices),
        hint: 'Here it only sizes the drawing',
      },
    ],
    geometry: Object.entries(ABOUT).map(([layout, hint]) => ({
      when: (choices: Choices) => layoutOf(choices) === layout,
      hint,
    })),
    armAngleDeg: [
      {when: () => true, meaning: 'patch', hint: `From the contact patch, ${RISING}`},
      {when: isAtHub, meaning: 'hub', hint: `From the wheel center, ${RISING}`},
      ...(end === 'front'
        ? [{when: on('motorcycle'), hint: 'A fork’s is minus its rake: −25° for 25°'}]
        : []),
    ],
    lowerAxleXMm: joint('Lower', 'x'),
    lowerAxleZMm: joint('Lower', 'z'),
    upperAxleXMm: joint('Upper', 'x'),
    upperAxleZMm: joint('Upper', 'z'),
    axleShiftMm: [{when: isAtRest, isQuiet: true}],
    axleRotationDeg: [
      {when: isAtRest, isQuiet: true},
      {
        when: ({axle}: Choices) => axle === 'independent',
        label: 'Hub rotation',
        help: {
          meaning:
            'How far the hub carrier turns over this travel, positive when its top turns forward.',
        },
      },
    ],
  } satisfies Adaptations<typeof diveFields, 'axleShiftMm' | 'axleRotationDeg'>;
}

/** `solveBy` names the brackets to move for a target, where the graph would suggest the travel. */
export function resultsOf<const Key extends string>(
  label: string,
  end: End,
  solveBy: readonly Key[],
) {
  const isFront = end === 'front';
  const missing = 'The instant center is straight above or below the axle';
  const angle = {quantity: 'angle', usual: [-50, 85]} as const;
  const center = {
    quantity: 'length',
    signed: true,
    infinity: 'IC at infinity',
    group: 'Instant center',
  } as const;
  const group = 'Change from ride height';
  return {
    antiPct: {label, quantity: 'percent', usual: [-300, 700], missing, solveBy},
    sideViewAngleDeg: {...angle, label: 'Side-view angle', missing, plotWith: 'fullAntiAngleDeg'},
    fullAntiAngleDeg: {
      ...angle,
      label: 'Angle for 100 %',
      missing: 'This axle has no share of the force',
    },
    linkCenterXMm: {
      ...center,
      label: `Instant center, ${WAYS[end].toward} the axle`,
      usual: [-50_000, 50_000],
    },
    linkCenterZMm: {...center, label: 'Instant center height', usual: [-5000, 8000]},
    axleShiftMm: {
      label: `Axle shift, ${isFront ? 'rearward' : 'forward'}`,
      quantity: 'length',
      usual: [-150, 150],
      signed: true,
      group,
    },
    axleRotationDeg: {
      ...angle,
      label: isFront ? 'Caster change' : 'Pinion change, nose down',
      group,
    },
  } as const;
}
