import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../component/controls/Button';
import {Hint, Row} from '../../component/controls/layout';
import {Text} from '../../component/controls/Text';
import {Chart} from '../../component/drawing/Chart';
import {Picture, Readout} from '../../component/drawing/Picture';
import {useNotation} from '../../component/theme';
import type {Calculator} from '../../types/calculator';
import type {Measured} from '../../types/field';
import type {Plot} from '../../utils/graph/plot';
import {nearestPoint} from '../../utils/graph/plot';
import type {GraphReading} from '../../utils/graph/range';
import {formatMeasure} from '../../utils/units/format';
import {resultLine} from '../../utils/units/resultText';
import {useExport} from '../hooks/useExport';
import type {Units} from '../hooks/useUnits';

interface Props {
  readonly calculator: Calculator;
  readonly reading: GraphReading;
  readonly plot: Plot;
  /** The swept input's present value, where the cursor starts. */
  readonly start: number;
  readonly unitOf: Units['unitOf'];
}

function summaryOf({points, hasPole}: Plot, steps: number): string {
  const dropped = steps - points.length;
  return [
    `${points.length} ${points.length === 1 ? 'point' : 'points'}.`,
    dropped > 0 && `${dropped} of ${steps} dropped: invalid or cannot be assembled.`,
    hasPole && 'The line breaks where it passes through infinity, and may leave the chart there.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The chart with its readout. The cursor lives here, so that a drag redraws nothing else. */
export function PlotCard({calculator, reading, plot, start, unitOf}: Props) {
  const {variable, result} = reading;
  const notation = useNotation();
  const {pictureRef, exportButton, exportError} = useExport(
    `${calculator.id}-graph`,
    plot.points.length > 0,
  );
  const [cursor, setCursor] = useState<{plot: Plot; index: number}>();
  const index = cursor?.plot === plot ? cursor.index : nearestPoint(plot.points, start);
  const read = useCallback((at: number) => setCursor({plot, index: at}), [plot]);
  const point = plot.points[index];
  const y = point?.results[result.key];

  const titled = (item: Measured) => {
    const {symbol} = unitOf(item);
    return symbol ? `${item.label} (${symbol})` : item.label;
  };
  const partner = reading.results.find(({key}) => key === result.plotWith);
  const alsoRead = reading.results.filter(({key}) => calculator.graphReadout.includes(key));
  const readings = point && [
    {label: variable.label, text: formatMeasure(point.x, unitOf(variable), notation)},
    ...[...new Set([result, partner ?? result, ...alsoRead])].map(item => ({
      label: item.label,
      text: resultLine(item, point.results[item.key], unitOf(item), notation),
    })),
  ];

  return (
    <>
      <Picture ref={pictureRef}>
        <Text variant="strong">{titled(result)}</Text>
        {partner && <Hint>Dashed: {partner.label}</Hint>}
        <Chart
          plot={plot}
          xUnit={unitOf(variable)}
          yUnit={unitOf(result)}
          label={`${result.label} by ${variable.label}, ${plot.points.length} points`}
          cursor={point && {x: point.x, y: typeof y === 'number' ? y : undefined}}
          onRead={read}
        />
        <Text style={styles.axis}>{titled(variable)}</Text>
        <Readout testID="chart-readout" readings={readings ?? []} />
        <Hint testID="chart-summary">
          {calculator.title}. {summaryOf(plot, reading.graph?.steps ?? 0)}
        </Hint>
      </Picture>
      <Row>
        <IconButton
          icon="left"
          label="Previous point"
          disabled={index <= 0}
          onPress={() => read(index - 1)}
        />
        <IconButton
          icon="right"
          label="Next point"
          disabled={index >= plot.points.length - 1}
          onPress={() => read(index + 1)}
        />
        {exportButton}
      </Row>
      {exportError}
    </>
  );
}

const styles = StyleSheet.create({axis: {textAlign: 'center'}});
