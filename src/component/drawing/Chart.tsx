import {scaleLinear} from 'd3-scale';
import {line} from 'd3-shape';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Circle, ClipPath, Defs, G, Line, Path, Rect} from 'react-native-svg';
import type {Point} from '../../types/diagram';
import type {Notation, Unit} from '../../types/units';
import type {Plot} from '../../utils/graph/plot';
import {nearestPoint} from '../../utils/graph/plot';
import {formatInput} from '../../utils/units/format';
import {useNotation, useTheme} from '../theme';
import {SvgLabel, useWidth} from './svg';

export const CHART_HEIGHT = 260;
const [TOP, BOTTOM] = [10, CHART_HEIGHT - 24];
const DIGIT_WIDTH = 7.5;
/** Keeps a stroke toward a pole within what a renderer can handle. */
const FARTHEST = 100 * CHART_HEIGHT;

interface Props {
  readonly plot: Plot;
  readonly xUnit: Unit;
  readonly yUnit: Unit;
  readonly label: string;
  /** The point being read, and its value if it has one. */
  readonly cursor?: {x: number; y?: number};
  readonly onRead: (index: number) => void;
}

/** Scales take base units, but their ticks are round in the user's. */
function layOut(
  {plot, xUnit, yUnit}: Pick<Props, 'plot' | 'xUnit' | 'yUnit'>,
  width: number,
  notation: Notation,
) {
  const shown = (range: readonly number[], {factor}: Unit) =>
    // 76.2 mm is a hair under 3 in, which would lose its tick.
    scaleLinear().domain(range.map(end => Number((end / factor).toPrecision(12))));
  const ticks = (values: number[], unit: Unit) =>
    values.map(value => ({
      at: value * unit.factor,
      text: formatInput(value * unit.factor, unit, notation),
    }));
  const widest = (list: {text: string}[]) =>
    DIGIT_WIDTH * Math.max(1, ...list.map(({text}) => text.length));

  const yShown = shown(plot.yRange, yUnit).nice(5);
  const yTicks = ticks(yShown.ticks(5), yUnit);
  const left = widest(yTicks) + 8;
  const xShown = shown(plot.xRange, xUnit);
  const xValues = xShown.ticks(widest(ticks(xShown.ticks(5), xUnit)) > 35 ? 3 : 5);
  const xTicks = ticks(plot.isWhole ? xValues.filter(Number.isInteger) : xValues, xUnit);
  const right = width - widest(xTicks) / 2 - 4;
  const yDomain = yShown.domain().map(end => end * yUnit.factor);
  const y = scaleLinear(yDomain, [BOTTOM, TOP]);
  return {
    x: scaleLinear(plot.xRange, [left, right]),
    y: (value: number) => Math.min(FARTHEST, Math.max(-FARTHEST, y(value))),
    xTicks,
    yTicks,
    left,
    right,
  };
}

const Curves = memo(function Curves({
  plot,
  layout,
}: {
  plot: Plot;
  layout: ReturnType<typeof layOut>;
}) {
  const {colors} = useTheme();
  const {x, y, xTicks, yTicks, left, right} = layout;
  const trace = line<Point>(
    point => x(point.x),
    point => y(point.y),
  );
  const grid = (at: number) => (at === 0 ? colors.border : colors.rule);
  const [own = [], partner = []] = plot.curves;
  return (
    <>
      <Defs>
        <ClipPath id="plot">
          <Rect x={left - 4} y={TOP - 4} width={right - left + 8} height={BOTTOM - TOP + 8} />
        </ClipPath>
      </Defs>
      {xTicks.map(({at, text}) => (
        <G key={at}>
          <Line x1={x(at)} x2={x(at)} y1={TOP} y2={BOTTOM} stroke={grid(at)} />
          <SvgLabel x={x(at)} y={BOTTOM + 18} textAnchor="middle">
            {text}
          </SvgLabel>
        </G>
      ))}
      {yTicks.map(({at, text}) => (
        <G key={at}>
          <Line x1={left} x2={right} y1={y(at)} y2={y(at)} stroke={grid(at)} />
          <SvgLabel x={left - 6} y={y(at) + 4} textAnchor="end">
            {text}
          </SvgLabel>
        </G>
      ))}
      <G clipPath="url(#plot)" fill="none">
        <Path
          testID="chart-partner"
          d={partner.map(run => trace(run)).join('')}
          stroke={colors.ink}
          strokeWidth={1.5}
          strokeDasharray={[6, 4]}
        />
        <Path
          testID="chart-line"
          d={own.map(run => trace(run)).join('')}
          stroke={colors.accentLine}
          strokeWidth={2}
        />
        {own.flat().map(point => (
          <Circle
            key={point.x}
            testID="chart-point"
            cx={x(point.x)}
            cy={y(point.y)}
            r={plot.isMeasured ? 5 : 2.2}
            fill={colors.accentLine}
          />
        ))}
      </G>
    </>
  );
});

/** A line chart. Dragging only moves the cursor: nothing is computed or laid out again. */
export function Chart({plot, xUnit, yUnit, label, cursor, onRead}: Props) {
  const {colors} = useTheme();
  const notation = useNotation();
  const {width, onLayout} = useWidth();
  const layout = useMemo(
    () => layOut({plot, xUnit, yUnit}, width, notation),
    [plot, xUnit, yUnit, width, notation],
  );
  const drag = useMemo(() => {
    const read = ({x}: {x: number}) => onRead(nearestPoint(plot.points, layout.x.invert(x)));
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onBegin(read)
      .onStart(read)
      .onUpdate(read);
  }, [plot, layout, onRead]);
  const cursorX = cursor && layout.x(cursor.x);
  const cursorY = layout.y(cursor?.y ?? NaN);

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        role="img"
        accessible
        aria-label={label}
        testID="chart"
        collapsable={false}
        onLayout={onLayout}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <Curves plot={plot} layout={layout} />
            {cursor && <Line x1={cursorX} x2={cursorX} y1={TOP} y2={BOTTOM} stroke={colors.ink} />}
            {cursorY >= TOP - 1 && cursorY <= BOTTOM + 1 && (
              <Circle
                cx={cursorX}
                cy={cursorY}
                r={5.5}
                fill={colors.accent}
                stroke={colors.ink}
                strokeWidth={1.5}
              />
            )}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({chart: {height: CHART_HEIGHT}});
