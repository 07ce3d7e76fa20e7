import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Button} from '../component/controls/Button';
import {Hint, Row} from '../component/controls/layout';
import {Page} from '../component/controls/Page';
import {Text} from '../component/controls/Text';
import {DiagramView} from '../component/drawing/DiagramView';
import {Picture, Readout, Vacancy} from '../component/drawing/Picture';
import {useWidth} from '../component/drawing/svg';
import {useZoom} from '../component/drawing/useZoom';
import {FocusChain} from '../component/form/FocusChain';
import {Stepper} from '../component/form/Stepper';
import {useNotation} from '../component/theme';
import {calculatorById} from '../utils/calculators';
import {layOut} from '../utils/drawing/layout';
import {fieldStates} from '../utils/engine/fieldState';
import {FITTED, zoomed} from '../utils/geometry/viewport';
import {formatMeasure} from '../utils/units/format';
import {NO_RESULT, resultLine} from '../utils/units/resultText';
import {useExport} from './hooks/useExport';
import {useLiveInputs} from './hooks/useLiveInputs';
import {useOutcome} from './hooks/useOutcome';
import {useUnits} from './hooks/useUnits';
import type {ScreenProps} from './routing';

const HEIGHT = 220;
const ZOOM_STEP = 1.5;

/** Moving the linkage here only looks: the calculator keeps its own values. */
export function GeometryScreen({route}: ScreenProps<'Geometry'>) {
  const calculator = calculatorById(route.params.calculatorId);
  const {controls = [], readout = []} = calculator.geometry ?? {};
  const {live, settled, edit} = useLiveInputs(route.params.inputs);
  const outcome = useOutcome(calculator, settled, route.params.vehicleType);
  const diagram = useMemo(() => outcome.drawGeometry(), [outcome]);
  const {unitOf, pickUnit, unitDialog} = useUnits(calculator.id);
  const actions = useMemo(() => ({...edit, pickUnit}), [edit, pickUnit]);
  const notation = useNotation();
  const {width, onLayout} = useWidth();
  const {zoom, setZoom, pinch, attach} = useZoom();
  const {pictureRef, exportButton, exportError} = useExport(`${calculator.id}-geometry`, !!diagram);

  const zoomBy = (factor: number) => setZoom(zoomed(zoom, factor, {x: width / 2, y: HEIGHT / 2}));
  const states = fieldStates(calculator.form(live), outcome, unitOf, notation);
  const movers = controls.flatMap(({key, step}) =>
    states.filter(({field}) => field.key === key).map(state => ({state, step})),
  );
  const readings = calculator.results
    .filter(({key}) => readout.includes(key))
    .map(result => ({
      label: result.label,
      text: resultLine(result, outcome.raw[result.key], unitOf(result), notation),
    }));
  const position = movers
    .map(
      ({state: {field, unit}}) =>
        `${field.label} ${formatMeasure(Number(outcome.values[field.key]), unit, notation)}`,
    )
    .join(', ');
  const hasExamples = route.params.exampleKeys.some(
    key => !controls.some(control => control.key === key),
  );
  const [caption, setCaption] = useState(diagram?.caption);
  // The caption stays while the linkage cannot be drawn, so that the controls under it stay put.
  if (diagram && diagram.caption !== caption) setCaption(diagram.caption);

  return (
    <Page>
      <Picture ref={pictureRef}>
        <Text variant="strong" testID="geometry-title">
          {calculator.title}
        </Text>
        <GestureDetector gesture={pinch} touchAction="pan-y">
          <View
            ref={attach}
            collapsable={false}
            testID="diagram"
            onLayout={onLayout}
            style={{minHeight: HEIGHT}}
          >
            {diagram ? (
              <View role="img" accessible aria-label={diagram.caption}>
                {width > 0 && (
                  <DiagramView
                    layout={layOut(diagram, {width, height: HEIGHT, zoom})}
                    width={width}
                    height={HEIGHT}
                  />
                )}
              </View>
            ) : (
              <Vacancy height={HEIGHT}>{outcome.trouble}</Vacancy>
            )}
          </View>
        </GestureDetector>
        <Hint>{diagram ? position : NO_RESULT}</Hint>
        <Readout testID="geometry-readout" readings={readings} />
        <Hint testID="geometry-caption">
          {caption}
          {hasExamples && ' Some of the values are examples.'}
        </Hint>
      </Picture>
      <FocusChain order={controls.map(({key}) => key)}>
        {movers.map(({state, step}) => (
          <Stepper key={state.field.key} state={state} step={step} actions={actions} />
        ))}
      </FocusChain>
      <Row>
        <Button label="Zoom out" testID="zoom-out" repeats onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <Button label="Zoom in" testID="zoom-in" repeats onPress={() => zoomBy(ZOOM_STEP)} />
        <Button
          label="Fit"
          testID="zoom-fit"
          disabled={zoom === FITTED}
          onPress={() => setZoom(FITTED)}
        />
        {exportButton}
      </Row>
      {exportError}
      {unitDialog}
    </Page>
  );
}
