// What a graph says of itself. It is part of the exported picture.
import type {Field} from '../../types/field';
import {examplesBehind, worksheetWith} from '../form/reliance';
import {saysSomething, valueText} from '../form/valueText';
import {counted} from '../units/counted';
import {formatMeasure} from '../units/format';
import type {Reader} from '../units/messages';
import type {Plot} from './plot';
import type {GraphReading} from './reading';

/** The position of the linkage, and whatever else differs from what a reader would assume. */
function heldFields({sheet, variable, results, brought}: GraphReading) {
  // A measured angle is not held through the sweep: it belongs to its one point.
  const hasMeasured = results.some(({measuredAt}) => measuredAt?.includes(variable.key));
  const isControl = (key: string) =>
    !hasMeasured && sheet.calculator.geometry?.controls.some(it => it.key === key);
  const isStated = (field: Field) =>
    isControl(field.key) ||
    (brought.includes(field) && saysSomething(sheet, field)) ||
    (field.kind === 'number' && field.standard && sheet.values[field.key] !== field.default);
  return sheet.boxes.filter(field => field.key !== variable.key && isStated(field));
}

function countsOf({points, dropped, curves, isMeasured}: Plot) {
  const plotted = curves[0]?.flat().length ?? 0;
  const lacking = points.length - plotted;
  return [
    !isMeasured && `${counted(plotted, 'point')}.`,
    !isMeasured && lacking > 0 && `${counted(lacking, 'other')} gave no value.`,
    dropped > 0 &&
      `${dropped} of ${points.length + dropped} dropped: invalid or cannot be assembled.`,
  ];
}

export function summaryOf(reading: GraphReading, plot: Plot, reader: Reader) {
  const {sheet, variable, result, present} = reading;
  const now =
    present !== undefined && formatMeasure(present, reader.unitOf(variable), reader.notation);
  const isOutside = present !== undefined && (present < plot.xRange[0] || present > plot.xRange[1]);
  const held = heldFields(reading).map(field => {
    const mark = sheet.origins[field.key] === 'example' ? ' (example)' : '';
    return `${field.label} ${valueText(field, sheet.values[field.key], reader)}${mark}`;
  });
  // At the line's far end, where the most of a part is at work.
  const x = plot.curves[0]?.flat().at(-1)?.x;
  const shown = [result.key, result.plotWith ?? [], sheet.calculator.graphReadout].flat();
  const examples =
    x === undefined ? 0 : examplesBehind(worksheetWith(sheet, variable.key, x), shown).length;
  return [
    held.length > 0 && `Held at: ${held.join('; ')}.`,
    plot.isMeasured && `“${result.label}” rests on a measurement at ${now}, so it is one point.`,
    ...countsOf(plot),
    isOutside && `The present value, ${now}, is outside this range.`,
    plot.hasPole &&
      'The line breaks where it passes through infinity, and may leave the chart there.',
    examples > 0 && `It uses ${counted(examples, 'example value')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Why a plot has no line. */
export function whyBlank({result}: GraphReading, {points, isMeasured}: Plot): string {
  const again = 'Try another range';
  if (points.length === 0) return `Every point is invalid or cannot be assembled. ${again}.`;
  if (isMeasured) return `The one measured point is not in this range. ${again}.`;
  const isInfinite = points.some(({results}) => results[result.key] === 'atInfinity');
  const reason = isInfinite ? 'is at infinity' : 'has no value';
  return `“${result.label}” ${reason} all through this range. ${again} or result.`;
}
