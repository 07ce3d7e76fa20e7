import {Circle, G, Line, Path} from 'react-native-svg';
import type {Name} from '../../types/diagram';
import {DEGREES_PER_RADIAN} from '../../utils/geometry/plane';
import type {Size} from '../../utils/geometry/viewport';
import {clipped} from '../../utils/geometry/viewport';
import {useTheme} from '../theme';
import {LABEL_SIZE, SvgLabel} from './svg';

const INSET = 10;
const LINE = LABEL_SIZE + 3;
const ANCHORS = ['start', 'middle', 'end'] as const;

function place(mark: Name, size: Size) {
  const middle = {x: size.width / 2, y: size.height / 2};
  const {x, y} = clipped(middle, mark.at, size, INSET)?.[1] ?? middle;
  const isInView = Math.hypot(x - mark.at.x, y - mark.at.y) < 0.5;
  const third = Math.floor((3 * x) / size.width);
  const isLow = y > size.height - 2 * LINE;
  // At either side the tires are in the way, so the label goes up to the corner on a leader.
  const hasLeader = third !== 1 && !isLow && y > 3 * LINE;
  return {
    text: mark.text,
    x,
    y,
    third,
    hasLeader,
    labelY: hasLeader ? LINE : y + (isLow ? -LINE : LINE + 6),
    bearing: isInView ? undefined : Math.atan2(y - middle.y, x - middle.x) * DEGREES_PER_RADIAN,
  };
}

/** Centers in screen coordinates. One that is out of view becomes an arrow at the edge. */
export function CenterMarks({marks, size}: {marks: readonly Name[]; size: Size}) {
  const {colors} = useTheme();
  const paint = {fill: colors.accent, stroke: colors.ink, strokeWidth: 1.5};
  const placed = marks.map(mark => place(mark, size));

  return placed.map(({text, x, y, third, hasLeader, labelY, bearing}, index) => {
    const crowding = placed
      .slice(0, index)
      .filter(other => other.third === third && Math.abs(other.labelY - labelY) < LINE).length;
    const label = {
      x: x + 6 * (third - 1),
      y: labelY + (labelY < size.height / 2 ? LINE : -2 * LINE) * crowding,
      textAnchor: ANCHORS[third],
    };
    return (
      <G key={text}>
        {hasLeader && <Line x1={x} x2={x} y1={label.y + 4} y2={y} stroke={colors.border} />}
        {bearing === undefined ? (
          <Circle cx={x} cy={y} r={5.5} {...paint} />
        ) : (
          <Path
            d="M8 0L-6 7L-6 -7Z"
            transform={`translate(${x} ${y}) rotate(${bearing})`}
            {...paint}
          />
        )}
        <SvgLabel {...label} stroke={colors.surface} strokeWidth={4} aria-hidden>
          {text}
        </SvgLabel>
        <SvgLabel {...label}>{text}</SvgLabel>
      </G>
    );
  });
}
