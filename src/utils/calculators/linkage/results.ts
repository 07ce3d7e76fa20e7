import type {ResultSpec} from '../../../types/calculator';
import type {Usual} from '../../../types/field';

const HEIGHTS: Usual = [-200, 700];
const FAR: Usual = [-20_000, 20_000];
const CAMBERS: Usual = [-15, 15];

const signed = (quantity: 'length' | 'angle') => (group: string, label: string, usual: Usual) =>
  ({label, quantity, usual, group, signed: true}) as const;
const place = signed('length');
const lean = signed('angle');

const ROLL = 'Roll center';
const WHEEL = 'Camber and track';
const INSTANT = 'Instant center';
const STEERING = 'Steering axis';
const rollCenter = {infinity: 'RC at infinity'};
const instantCenter = {infinity: 'IC at infinity'};

const headline = {
  ...place(ROLL, 'Roll center height', HEIGHTS),
  ...rollCenter,
  offers: 'rollCenter',
  solveBy: ['lowerInnerZMm', 'lowerOuterZMm'],
} as const;

export const linkageResults = {
  rollCenterHeightMm: headline,
  rollCenterOffsetMm: {...place(ROLL, 'Roll center, right of centerline', FAR), ...rollCenter},
  centerlineHeightMm: place(ROLL, 'Right line’s height at centerline', HEIGHTS),
  centerlineHeightLeftMm: place(ROLL, 'Left line’s height at centerline', HEIGHTS),
  camberDeg: {...lean(WHEEL, 'Camber, right', CAMBERS), solveBy: ['staticCamberDeg']},
  camberLeftDeg: {...lean(WHEEL, 'Camber, left', CAMBERS), solveBy: ['staticCamberDeg']},
  camberGainDegPerMm: {
    label: 'Camber gain',
    quantity: 'camberGain',
    usual: [-0.15, 0.05],
    group: WHEEL,
  },
  trackChangeMm: place(WHEEL, 'Track change', [-300, 100]),
  instantCenterYMm: {
    ...place(INSTANT, 'Instant center, right of centerline', FAR),
    ...instantCenter,
  },
  instantCenterZMm: {...place(INSTANT, 'Instant center height', [-2000, 4000]), ...instantCenter},
  swingArmLengthMm: {...place(INSTANT, 'Swing arm length', [400, 20_000]), ...instantCenter},
  kingpinInclinationDeg: lean(STEERING, 'Kingpin inclination', [0, 22]),
  scrubRadiusMm: {
    ...place(STEERING, 'Scrub radius', [-50, 200]),
    missing: 'The steering axis is level with the ground',
    offers: 'scrubRadius',
    solveBy: ['lowerOuterYMm'],
  },
} as const satisfies Record<string, ResultSpec>;

export const motionRatio = {
  label: 'Motion ratio',
  quantity: 'ratio',
  usual: [0.2, 1.3],
  group: 'Spring',
  offers: 'motionRatio',
} as const satisfies ResultSpec;

export const springResults = {
  motionRatio: {
    ...motionRatio,
    missing: 'The spring’s two mounts are at one point',
    solveBy: ['springArmYMm', 'springTopYMm'],
  },
  springLengthMm: {
    label: 'Spring’s length',
    quantity: 'length',
    usual: [120, 1200],
    group: 'Spring',
    solveBy: ['springTopZMm'],
  },
} as const satisfies Record<string, ResultSpec>;
