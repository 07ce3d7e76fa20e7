import {useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../component/controls/Button';
import {Hint, Row} from '../../component/controls/layout';
import {Text} from '../../component/controls/Text';
import {Chart, CHART_HEIGHT} from '../../component/drawing/Chart';
import {Picture, Readout, Vacancy} from '../../component/drawing/Picture';
import {useNotation} from '../../component/theme';
import type {Measured} from '../../types/field';
import type {Plot} from '../../utils/graph/plot';
import {isBlank, nearestPoint} from '../../utils/graph/plot';
import type {GraphReading, Subject} from '../../utils/graph/reading';
import {summaryOf, whyBlank} from '../../utils/graph/summary';
import {formatMeasure} from '../../utils/units/format';
import {resultLine} from '../../utils/units/resultText';
import {useExport} from '../hooks/useExport';
import type {Units} from '../hooks/useUnits';

interface Props {
  readonly subject: Subject;
  readonly reading: GraphReading;
  readonly plot: Plot;
  readonly unitOf: Units['unitOf'];
}

/** The chart with its readout. The cursor lives here, so that a drag redraws nothing else. */
export function PlotCard({subject, reading, plot, unitOf}: Props) {
  const {calculator} = subject;
  const {variable, result, partner, present = plot.xRange[0]} = reading;
  const notation = useNotation();
  const {pictureRef, exportButton, exportError} = useExport(
    `${calculator.id}-graph`,
    !isBlank(plot),
  );
  const [cursor, setCursor] = useState<{plot: Plot; index: number}>();
  const index = cursor?.plot === plot ? cursor.index : nearestPoint(plot.points, present);
  const read = useCallback((at: number) => setCursor({plot, index: at}), [plot]);
  const point = plot.points[index];
  const y = point?.results[result.key];

  const titled = (item: Measured) => {
    const {symbol} = unitOf(item);
    return symbol ? `${item.label} (${symbol})` : item.label;
  };
  const summary = useMemo(
    () => summaryOf(subject, reading, plot, {unitOf, notation}),
    [subject, reading, plot, unitOf, notation],
  );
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
        {isBlank(plot) ? (
          <Vacancy height={CHART_HEIGHT}>{`Nothing to plot. ${whyBlank(reading, plot)}`}</Vacancy>
        ) : (
          <Chart
            plot={plot}
            xUnit={unitOf(variable)}
            yUnit={unitOf(result)}
            label={`${result.label} by ${variable.label}. ${summary}`}
            cursor={point && {x: point.x, y: typeof y === 'number' ? y : undefined}}
            onRead={read}
          />
        )}
        <Text style={styles.axis}>{titled(variable)}</Text>
        <Readout testID="chart-readout" readings={readings ?? []} />
        <Hint testID="chart-summary">{summary}</Hint>
      </Picture>
      <Row>
        <IconButton
          icon="left"
          label="Previous point"
          repeats
          disabled={index <= 0}
          onPress={() => read(index - 1)}
        />
        <IconButton
          icon="right"
          label="Next point"
          repeats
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
