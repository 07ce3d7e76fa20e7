import {useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../component/controls/Button';
import {Hint, Row} from '../../component/controls/layout';
import {Text} from '../../component/controls/Text';
import {Chart, CHART_HEIGHT} from '../../component/drawing/Chart';
import {Picture, Readings, Vacancy} from '../../component/drawing/Picture';
import type {Measured} from '../../types/field';
import type {Plot} from '../../utils/graph/plot';
import {isBlank, nearestPoint} from '../../utils/graph/plot';
import type {GraphReading} from '../../utils/graph/reading';
import {summaryOf, whyBlank} from '../../utils/graph/summary';
import {formatMeasure} from '../../utils/units/format';
import type {Reader} from '../../utils/units/messages';
import {resultReading} from '../../utils/units/resultText';
import {useExport} from '../hooks/useExport';

interface Props {
  /** The configuration and its vehicle. */
  readonly name: string | undefined;
  readonly reading: GraphReading;
  readonly plot: Plot;
  readonly reader: Reader;
}

/** The chart with its readout. The cursor lives here, so that a drag redraws nothing else. */
export function PlotCard({name, reading, plot, reader}: Props) {
  const {calculator} = reading.sheet;
  const {unitOf, notation} = reader;
  const {variable, result, partner, present = plot.xRange[0]} = reading;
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
  const title = [calculator.title, name].filter(Boolean).join(' · ');
  const summary = useMemo(
    () => `${title}. ${summaryOf(reading, plot, reader)}`,
    [title, reading, plot, reader],
  );
  const alsoRead = reading.results.filter(({key}) => calculator.graphReadout.includes(key));
  const readings = point && [
    {label: variable.label, text: formatMeasure(point.x, unitOf(variable), notation)},
    ...[...new Set([result, partner ?? result, ...alsoRead])].map(item =>
      resultReading(item, point.results[item.key], reader),
    ),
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
        <Readings testID="chart-readout" readings={readings ?? []} />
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
