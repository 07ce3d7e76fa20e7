import type {PathProps} from 'react-native-svg';
import type {Ink} from '../../types/layout';
import type {Theme} from '../theme';

export type Pen = readonly [Ink, PathProps & {strokeWidth?: number}];

/** In the order in which they are painted. Yellow is kept for the highlight, and for what is new. */
export const pensOf = ({colors, isDark}: Theme): Pen[] => [
  ['body', {stroke: colors.border, strokeWidth: 1, fill: colors.rule, fillOpacity: 0.3}],
  ['hatch', {stroke: colors.border, strokeWidth: 1}],
  ['ground', {stroke: colors.ink, strokeWidth: 1.5}],
  ['tire', {stroke: colors.border, strokeWidth: 1.2, fill: colors.rule, fillOpacity: 0.6}],
  [
    'farSteel',
    {stroke: colors.muted, strokeWidth: 0.8, fill: isDark ? colors.ground : colors.border},
  ],
  ['ghost', {stroke: colors.border, strokeWidth: 1.2, strokeDasharray: [4, 3]}],
  ['steel', {stroke: colors.ink, strokeWidth: 0.9, fill: colors.rule}],
  ['overloadLeaf', {stroke: colors.muted, strokeWidth: 0.9, fill: colors.border}],
  ['addedLeaf', {stroke: colors.accentLine, strokeWidth: 0.9, fill: colors.accent}],
  [
    'pulledLeaf',
    {stroke: colors.border, strokeWidth: 0.9, strokeDasharray: [2, 2], fill: colors.surface},
  ],
  ['clamp', {stroke: colors.ink, strokeWidth: 0.9, fill: colors.border}],
  ['hole', {stroke: colors.ink, strokeWidth: 0.9, fill: colors.surface}],
  ['centerline', {stroke: colors.border, strokeWidth: 0.8, strokeDasharray: [9, 2.5, 2, 2.5]}],
  ['construction', {stroke: colors.border, strokeWidth: 0.9, strokeDasharray: [4, 3]}],
  ['sightline', {stroke: colors.ink, strokeWidth: 1.4, strokeDasharray: [7, 3]}],
  ['spring', {stroke: colors.ink, strokeWidth: 1.5}],
  ['upright', {stroke: colors.border, strokeWidth: 3.5, strokeLinecap: 'round'}],
  ['link', {stroke: colors.ink, strokeWidth: 2.6, strokeLinecap: 'round'}],
  ['strip', {fill: colors.surface}],
  ['witness', {stroke: colors.border, strokeWidth: 0.7}],
  ['dimension', {stroke: colors.muted, strokeWidth: 0.9}],
  ['arrowhead', {fill: colors.muted}],
  ['paper', {fill: colors.surface}],
  ['joint', {stroke: colors.ink, strokeWidth: 1.3, fill: colors.surface}],
  ['solid', {stroke: colors.ink, strokeWidth: 1.2, fill: colors.ink}],
  ['center', {stroke: colors.ink, strokeWidth: 1.2, fill: colors.accent}],
];

export const focusPensOf = ({colors, isDark}: Theme): Pen[] => [
  [
    'focusGlow',
    {
      stroke: colors.accent,
      strokeWidth: 6,
      strokeOpacity: isDark ? 0.22 : 0.55,
      strokeLinecap: 'round',
    },
  ],
  ['focusWitness', {stroke: colors.accentLine, strokeWidth: 1}],
  ['focus', {stroke: colors.accentLine, strokeWidth: 1.3}],
  ['focusArrowhead', {stroke: colors.accentLine, strokeWidth: 1.2, fill: colors.accentLine}],
];
