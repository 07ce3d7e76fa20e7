// What a graph says of itself. It is part of the exported picture.
import type {NumberField} from '../../types/field';
import type {Reader} from '../engine/messages';
import {counted} from '../units/counted';
import {formatMeasure} from '../units/format';
import type {Plot} from './plot';
import type {GraphReading, Subject} from './reading';

/** The position of the linkage, and whatever else differs from what a reader would assume. */
function heldFields({calculator, inputs}: Subject, {variables, variable, results}: GraphReading) {
  const {values} = calculator.form(inputs);
  // A measured angle is not held through the sweep: it belongs to its one point.
  const hasMeasured = results.some(({measuredAt}) => measuredAt?.includes(variable.key));
  const isControl = (key: string) =>
    !hasMeasured && calculator.geometry?.controls.some(it => it.key === key);
  return variables.flatMap(field => {
    const value = values[field.key];
    const isStated = isControl(field.key) || (field.standard && value !== field.default);
    return isStated && field !== variable && typeof value === 'number' ? {field, value} : [];
  });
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

export function summaryOf(subject: Subject, reading: GraphReading, plot: Plot, reader: Reader) {
  const {variable, result, present} = reading;
  const measure = (field: NumberField, value: number) =>
    formatMeasure(value, reader.unitOf(field), reader.notation);
  const now = present === undefined ? undefined : measure(variable, present);
  const isOutside = present !== undefined && (present < plot.xRange[0] || present > plot.xRange[1]);
  const held = heldFields(subject, reading).map(
    ({field, value}) => `${field.label} ${measure(field, value)}`,
  );
  const examples = subject.exampleKeys.filter(key => key !== variable.key).length;
  return [
    `${subject.calculator.title}.`,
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
