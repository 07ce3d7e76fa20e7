import {memo} from 'react';
import type {PathProps} from 'react-native-svg';
import Svg, {Circle, Path} from 'react-native-svg';
import type {Diagram, Point, StrokeRole} from '../../types/diagram';
import type {Size, Zoom} from '../../utils/geometry/viewport';
import {clipped, FITTED, projection} from '../../utils/geometry/viewport';
import {useTheme} from '../theme';
import type {Colors} from '../theme/tokens';
import {CenterMarks} from './CenterMarks';
import {LABEL_SIZE, pathThrough, SvgLabel} from './svg';

/** Room for the labels, which do not scale. */
const PADDING = {x: 10, y: 22};

const paints = (colors: Colors): Record<StrokeRole, PathProps> => ({
  frame: {},
  ground: {stroke: colors.ink, strokeWidth: 2},
  body: {stroke: colors.border, strokeWidth: 1.5, fill: colors.ground},
  tire: {stroke: colors.border, strokeWidth: 1.5, fill: colors.rule},
  link: {stroke: colors.accentLine, strokeWidth: 3.5},
  upright: {stroke: colors.ink, strokeWidth: 2.5},
  construction: {stroke: colors.muted, strokeWidth: 1, strokeDasharray: [5, 4]},
  dimension: {stroke: colors.muted, strokeWidth: 1},
  leaf: {stroke: colors.surface, strokeWidth: 0.5, fill: colors.ink},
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
  const project = projection(diagram, size, PADDING, zoom);
  // A construction line can run for kilometers, and dashing all of that would stall the renderer.
  const inView = ([from, to]: Point[]) => (from && to && clipped(from, to, size)) || [];

  return (
    <Svg {...size}>
      {diagram.strokes.map(({role, points}, index) => {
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
      {diagram.joints.map(project).map(({x, y}, index) => (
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
      {diagram.labels.map(({text, at, side, align}) => {
        const {x, y} = project(at);
        return (
          <SvgLabel
            key={text}
            x={x}
            y={side === 'above' ? y - 4 : y + LABEL_SIZE}
            textAnchor={align ?? 'middle'}
          >
            {text}
          </SvgLabel>
        );
      })}
      <CenterMarks
        marks={diagram.centers.map(mark => ({...mark, at: project(mark.at)}))}
        size={size}
      />
    </Svg>
  );
});
