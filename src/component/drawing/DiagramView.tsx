import {memo} from 'react';
import type {PathProps} from 'react-native-svg';
import Svg, {Circle, Path} from 'react-native-svg';
import type {Diagram, Point, Role} from '../../types/diagram';
import type {Size, Zoom} from '../../utils/geometry/viewport';
import {clipped, FITTED, projection} from '../../utils/geometry/viewport';
import {useTheme} from '../theme';
import type {Colors} from '../theme/tokens';
import {CenterMarks} from './CenterMarks';
import {pathThrough} from './svg';

/** Room for the labels, which do not scale. */
const PADDING = {x: 10, y: 22};

const paints = (colors: Colors): Partial<Record<Role, PathProps>> => ({
  frame: {},
  ground: {stroke: colors.ink, strokeWidth: 2},
  body: {stroke: colors.border, strokeWidth: 1.5, fill: colors.ground},
  tire: {stroke: colors.border, strokeWidth: 1.5, fill: colors.rule},
  link: {stroke: colors.accentLine, strokeWidth: 3.5},
  upright: {stroke: colors.ink, strokeWidth: 2.5},
  construction: {stroke: colors.muted, strokeWidth: 1, strokeDasharray: [5, 4]},
  centerline: {stroke: colors.muted, strokeWidth: 1},
  steel: {stroke: colors.surface, strokeWidth: 0.5, fill: colors.ink},
  overloadLeaf: {stroke: colors.surface, strokeWidth: 0.5, fill: colors.accentLine},
  clamp: {stroke: colors.accentLine, strokeWidth: 1.5},
});

interface Props extends Size {
  readonly diagram: Diagram;
  readonly zoom?: Zoom;
}

/** Draws any diagram to scale. */
export const DiagramView = memo(function DiagramView({diagram, zoom = FITTED, ...size}: Props) {
  const {colors} = useTheme();
  const paint = paints(colors);
  const items = diagram.views[0]?.items ?? [];
  const parts = items.filter(item => item.kind === 'part');
  const project = projection(parts, size, PADDING, zoom);
  // A construction line can run for kilometers, and dashing all of that would stall the renderer.
  const inView = ([from, to]: Point[]) => (from && to && clipped(from, to, size)) || [];

  return (
    <Svg {...size}>
      {parts.map(({role, points}, index) => {
        const onScreen = points.map(project);
        const d = pathThrough(role === 'construction' ? inView(onScreen) : onScreen);
        return (
          <Path
            key={index}
            testID={`stroke-${role}`}
            d={d}
            fill="none"
            strokeLinejoin="round"
            {...paint[role]}
          />
        );
      })}
      {items
        .flatMap(item => (item.kind === 'joint' ? project(item.at) : []))
        .map(({x, y}, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3.5}
            fill={colors.surface}
            stroke={colors.ink}
            strokeWidth={1.5}
          />
        ))}
      <CenterMarks
        marks={items.flatMap(item =>
          item.kind === 'center' ? {...item, at: project(item.at)} : [],
        )}
        size={size}
      />
    </Svg>
  );
});
