import {useMemo} from 'react';
import {Banner} from '../../component/controls/Banner';
import {Page} from '../../component/controls/Page';
import {Select} from '../../component/controls/Select';
import {Vacancy} from '../../component/drawing/Picture';
import {Fields} from '../../component/form/Fields';
import {FocusChain} from '../../component/form/FocusChain';
import {focusOrder} from '../../utils/form/boxStates';
import {fieldStates} from '../../utils/form/fieldState';
import {worksheetOf} from '../../utils/form/worksheet';
import {rangeForm} from '../../utils/graph/reading';
import {useSurroundings} from '../hooks/useForm';
import {useRereading} from '../hooks/useRereading';
import {useUnits} from '../hooks/useUnits';
import type {ScreenProps} from '../routing';
import {UnitSwitch} from '../UnitSwitch';
import {PlotCard} from './PlotCard';
import {Presets} from './Presets';
import {useGraph} from './useGraph';

export function GraphScreen({route: {params}}: ScreenProps<'Graph'>) {
  const {surroundings, name} = useSurroundings(params);
  const graphed = useMemo(
    () => ({surroundings, sheet: worksheetOf(surroundings, params.entries)}),
    [surroundings, params.entries],
  );
  const {reader, pickUnit, unitDialog} = useUnits(params.calculatorId);
  const {presets, live, dispatch, reading, plot, show} = useGraph(
    graphed,
    reader,
    params.configurationId,
  );
  const range = reading ? rangeForm(reading.variable, live) : {fields: [], values: {}};
  useRereading(range, reader, dispatch);
  if (!reading) return <Banner>Go back and mend the marked inputs first.</Banner>;

  // A range may rightly run past what is usual, so its ends get no note.
  const states = fieldStates(range, reading, reader).map(state =>
    state.error ? state : {...state, note: undefined, fixes: undefined},
  );

  return (
    <Page>
      <Presets presets={presets} reading={reading} show={show} />
      {plot ? (
        <PlotCard {...{name, reading, plot, reader}} />
      ) : (
        <Vacancy height={480}>The graph waits for a valid range.</Vacancy>
      )}
      <UnitSwitch />
      <Select
        label="Result"
        items={reading.results}
        chosen={reading.result}
        testID="graph-result"
        onChoose={({key}) => show(reading.variable.key, key)}
      />
      <Select
        label="Against"
        items={reading.variables}
        chosen={reading.variable}
        testID="graph-input"
        onChoose={({key}) => show(key, reading.result.key)}
      />
      <FocusChain order={focusOrder(states)}>
        <Fields states={states} actions={{dispatch, pickUnit}} />
      </FocusChain>
      {unitDialog}
    </Page>
  );
}
