import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Banner} from '../component/controls/Banner';
import {Button} from '../component/controls/Button';
import {Hint, Row} from '../component/controls/layout';
import {Page} from '../component/controls/Page';
import {Text} from '../component/controls/Text';
import {DiagramView} from '../component/drawing/DiagramView';
import {Picture, Readings, Vacancy} from '../component/drawing/Picture';
import {useWidth} from '../component/drawing/svg';
import {useZoom} from '../component/drawing/useZoom';
import {FocusChain} from '../component/form/FocusChain';
import {Stepper} from '../component/form/Stepper';
import type {Layout} from '../types/layout';
import {layOut} from '../utils/drawing/layout';
import {fieldStates} from '../utils/form/fieldState';
import {examplesBehind} from '../utils/form/reliance';
import {noteLines} from '../utils/form/shownResults';
import {valueText} from '../utils/form/valueText';
import {FITTED, zoomed} from '../utils/geometry/viewport';
import {counted} from '../utils/units/counted';
import {formatMessage} from '../utils/units/messages';
import {NO_RESULT, resultReading} from '../utils/units/resultText';
import {UNITS} from '../utils/units/units';
import {useExport} from './hooks/useExport';
import {useForm, useSurroundings} from './hooks/useForm';
import {useRereading} from './hooks/useRereading';
import {useUnits} from './hooks/useUnits';
import type {ScreenProps} from './routing';

const HEIGHT = 220;
const ZOOM_STEP = 1.5;

/** The middle of the view is empty body, so the buttons zoom toward the outermost link's end. */
const outerJoint = ({strokes}: Layout) =>
  (strokes.link ?? []).flat().reduce((a, b) => (b.x > a.x ? b : a), {x: 0, y: HEIGHT / 2});

/** Moving the linkage here only looks: the calculator keeps its own values. */
export function GeometryScreen({route: {params}}: ScreenProps<'Geometry'>) {
  const {surroundings, name} = useSurroundings(params);
  const {sheet, answer, dispatch} = useForm(surroundings, () => params.entries);
  const {calculator} = sheet;
  const {controls = [], readout = []} = calculator.geometry ?? {};
  const diagram = useMemo(() => answer.drawGeometry(), [answer]);
  const {reader, pickUnit, unitDialog} = useUnits(calculator.id);
  const actions = useMemo(() => ({dispatch, pickUnit}), [dispatch, pickUnit]);
  useRereading(sheet, reader, dispatch);
  const {width, onLayout} = useWidth();
  const {zoom, setZoom, pinch, attach} = useZoom();
  const {pictureRef, exportButton, exportError} = useExport(`${calculator.id}-geometry`, !!diagram);

  const layout = diagram && width > 0 ? layOut(diagram, {width, height: HEIGHT, zoom}) : undefined;
  function zoomBy(factor: number) {
    const joint = layout && outerJoint(layout);
    const isInSight = joint && joint.x > 0 && joint.x < width;
    setZoom(zoomed(zoom, factor, isInSight ? joint : {x: width / 2, y: HEIGHT / 2}));
  }
  const states = fieldStates(sheet, {...answer, notes: []}, reader);
  const movers = controls.flatMap(({key, step}) =>
    states
      .filter(({field}) => field.key === key)
      .map(state => ({state: {...state, origin: sheet.origins[key]}, step})),
  );
  const readings = readout
    .flatMap(key => answer.specs.filter(result => result.key === key))
    .map(result => resultReading(result, answer.raw[result.key], reader));
  const position = movers
    .map(
      ({state: {field}}) => `${field.label} ${valueText(field, answer.values[field.key], reader)}`,
    )
    .join(', ');
  const examples = diagram ? examplesBehind(answer.sheet, readout).length : 0;
  const why = answer.why && formatMessage(answer.why, UNITS.none, reader);
  const notes = noteLines(answer, reader);
  const [caption, setCaption] = useState(diagram?.caption);
  // The caption stays while the linkage cannot be drawn, so that the controls under it stay put.
  if (diagram && diagram.caption !== caption) setCaption(diagram.caption);

  return (
    <Page>
      <Picture ref={pictureRef}>
        <Text variant="strong" testID="geometry-title">
          {[calculator.title, name].filter(Boolean).join(' · ')}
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
                {layout && <DiagramView layout={layout} width={width} height={HEIGHT} />}
              </View>
            ) : (
              <Vacancy height={HEIGHT}>
                {[answer.trouble?.message, why].filter(Boolean).join('. ')}
              </Vacancy>
            )}
          </View>
        </GestureDetector>
        <Hint>{diagram ? position : NO_RESULT}</Hint>
        <Readings testID="geometry-readout" readings={readings} />
        <Hint testID="geometry-caption">
          {caption}
          {examples > 0 && ` It rests on ${counted(examples, 'example value')}.`}
        </Hint>
      </Picture>
      <FocusChain order={controls.map(({key}) => [key])}>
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
      {notes.length > 0 && <Banner testID="geometry-notes">{notes.join('\n')}</Banner>}
      {unitDialog}
    </Page>
  );
}
