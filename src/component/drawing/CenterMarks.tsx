import {Circle, G, Path} from 'react-native-svg';
import type {Mark} from '../../types/diagram';
import {DEGREES_PER_RADIAN} from '../../utils/geometry/plane';
import type {Size} from '../../utils/geometry/viewport';
import {clipped} from '../../utils/geometry/viewport';
import {useTheme} from '../theme';
import {LABEL_SIZE, SvgLabel} from './svg';

const INSET = 10;
const LINE = LABEL_SIZE + 3;

/** Centers in screen coordinates. One that is out of view becomes an arrow at the edge. */
export function CenterMarks({marks, size}: {marks: readonly Mark[]; size: Size}) {
  const {colors} = useTheme();
  const middle = {x: size.width / 2, y: size.height / 2};
  const paint = {fill: colors.accent, stroke: colors.ink, strokeWidth: 1.5};
  const placed = marks.map(mark => {
    const shown = clipped(middle, mark.at, size, INSET)?.[1] ?? middle;
    const isInView = Math.hypot(shown.x - mark.at.x, shown.y - mark.at.y) < 0.5;
    const third = Math.floor((3 * shown.x) / size.width);
    const labelY = shown.y + (shown.y > size.height - 2 * LINE ? -LINE : LINE + 6);
    return {...mark, shown, isInView, third, labelY};
  });

  return placed.map(({text, at, shown: {x, y}, isInView, third, labelY}, index) => {
    const crowding = placed
      .slice(0, index)
      .filter(other => other.third === third && Math.abs(other.labelY - labelY) < LINE).length;
    const bearing = Math.atan2(at.y - middle.y, at.x - middle.x) * DEGREES_PER_RADIAN;
    const label = {
      x: x + 6 * (third - 1),
      y: labelY + Math.sign(labelY - y) * crowding * 2 * LINE,
      textAnchor: third === 0 ? 'start' : third === 1 ? 'middle' : 'end',
    } as const;
    return (
      <G key={text}>
        {isInView ? (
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
