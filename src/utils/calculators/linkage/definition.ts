import {track, trackAxle} from '../../engine/unconverted/commonFields';
import type {ResultSpec} from '../../engine/unconverted/definition';
import {defineCalculator} from '../../engine/unconverted/definition';
import {angle, coordinate} from '../../engine/unconverted/fields';
import {prepareCorner, strutCorner, wishboneCorner} from './corner';
import {drawLinkage} from './diagram';
import type {Position} from './formula';
import {strutHelp, wishboneHelp} from './help';
import type {Corner} from './upright';

const lowerArmFields = (inner: {y: number; z: number}, outer: {y: number; z: number}) => ({
  axle: trackAxle,
  trackMm: track,
  staticCamberDeg: angle('Static camber', -1, {hint: 'Negative: the top leans in'}),
  lowerInnerYMm: coordinate('Lower pivot, from centerline', inner.y, {
    heading: 'Lower arm, at ride height',
  }),
  lowerInnerZMm: coordinate('Lower pivot, above ground', inner.z),
  lowerOuterYMm: coordinate('Lower ball joint, from centerline', outer.y),
  lowerOuterZMm: coordinate('Lower ball joint, above ground', outer.z),
});

const positionFields = {
  travelMm: coordinate('Wheel travel', 0, {heading: 'Position', hint: 'Bump is positive'}),
  rollDeg: angle('Body roll', 0, {hint: 'Positive leans right, loading the right wheel'}),
};

const place = (label: string, extras?: Partial<ResultSpec>): ResultSpec => ({
  label,
  quantity: 'length',
  signed: true,
  ...extras,
});
const rollCenter = {infinity: 'RC at infinity'};
const instantCenter = {infinity: 'IC at infinity'};

const linkageResults = {
  rollCenterHeightMm: place('Roll center height', rollCenter),
  rollCenterOffsetMm: place('Roll center, right of centerline', rollCenter),
  centerlineHeightMm: place('Right line’s height at centerline'),
  centerlineHeightLeftMm: place('Left line’s height at centerline'),
  camberDeg: {label: 'Camber, right', quantity: 'angle'},
  camberLeftDeg: {label: 'Camber, left', quantity: 'angle'},
  instantCenterYMm: place('Instant center, right of centerline', instantCenter),
  instantCenterZMm: place('Instant center height', instantCenter),
  swingArmLengthMm: place('Swing arm length', instantCenter),
  camberGainDegPerMm: {label: 'Camber gain', quantity: 'camberGain'},
  trackChangeMm: place('Track change'),
  kingpinInclinationDeg: {label: 'Kingpin inclination', quantity: 'angle'},
  scrubRadiusMm: place('Scrub radius', {missing: 'The steering axis is level with the ground'}),
} satisfies Record<string, ResultSpec>;

/** All that a strut and a wishbone share, once their inputs have become a corner. */
const linkage = <Input extends Position>(cornerOf: (input: Input) => Corner) =>
  ({
    group: 'Linkage geometry',
    varying: ['travelMm', 'rollDeg'],
    prepare: (input: Input) => prepareCorner(cornerOf(input)),
    graphs: () => [
      {label: 'By travel', result: 'camberDeg', variable: 'travelMm', min: -100, max: 100},
      {label: 'By roll', result: 'camberDeg', variable: 'rollDeg', min: -5, max: 5},
    ],
    graphReadout: ['camberDeg', 'rollCenterHeightMm'],
    geometry: {
      controls: [
        {key: 'travelMm', step: 10},
        {key: 'rollDeg', step: 0.5},
      ],
      readout: ['rollCenterHeightMm', 'rollCenterOffsetMm', 'camberDeg', 'swingArmLengthMm'],
      draw: (input: Input) => drawLinkage(cornerOf(input), input),
    },
  }) as const;

export const strut = defineCalculator({
  id: 'strut',
  title: 'Strut',
  summary: 'Roll center, instant centers and camber',
  fields: {
    ...lowerArmFields({y: 330, z: 200}, {y: 700, z: 180}),
    strutTopYMm: coordinate('Top mount, from centerline', 560, {heading: 'Strut, at ride height'}),
    strutTopZMm: coordinate('Top mount, above ground', 780),
    strutBottomYMm: coordinate('Strut base, from centerline', 620, {
      hint: 'Any point low on the strut’s own axis',
    }),
    strutBottomZMm: coordinate('Strut base, above ground', 380),
    ...positionFields,
  },
  results: {
    ...linkageResults,
    motionRatio: {label: 'Strut travel ÷ wheel travel', quantity: 'number'},
  },
  ...linkage(strutCorner),
  help: strutHelp,
});

export const wishbone = defineCalculator({
  id: 'wishbone',
  title: 'Wishbone',
  summary: 'Double A-arm roll center, instant centers and camber',
  fields: {
    ...lowerArmFields({y: 300, z: 160}, {y: 690, z: 150}),
    upperInnerYMm: coordinate('Upper pivot, from centerline', 400, {
      heading: 'Upper arm, at ride height',
    }),
    upperInnerZMm: coordinate('Upper pivot, above ground', 400),
    upperOuterYMm: coordinate('Upper ball joint, from centerline', 650),
    upperOuterZMm: coordinate('Upper ball joint, above ground', 430),
    ...positionFields,
  },
  results: linkageResults,
  ...linkage(wishboneCorner),
  help: wishboneHelp,
});
