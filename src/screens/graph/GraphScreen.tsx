import {useMemo} from 'react';
import {Banner} from '../../component/controls/Banner';
import {Page} from '../../component/controls/Page';
import {Select} from '../../component/controls/Select';
import {Vacancy} from '../../component/drawing/Picture';
import {Fields, keysOf} from '../../component/form/Fields';
import {FocusChain} from '../../component/form/FocusChain';
import {useNotation} from '../../component/theme';
import {calculatorById} from '../../utils/calculators';
import {fieldStates} from '../../utils/engine/fieldState';
import {rangeForm} from '../../utils/graph/reading';
import {useUnits} from '../hooks/useUnits';
import type {ScreenProps} from '../routing';
import {PlotCard} from './PlotCard';
import {Presets} from './Presets';
import {useGraph} from './useGraph';

export function GraphScreen({route}: ScreenProps<'Graph'>) {
  const {calculatorId, configurationId, inputs, vehicleType, exampleKeys} = route.params;
  const subject = useMemo(
    () => ({calculator: calculatorById(calculatorId), inputs, vehicleType, exampleKeys}),
    [calculatorId, inputs, vehicleType, exampleKeys],
  );
  const {unitOf, pickUnit, unitDialog} = useUnits(calculatorId);
  const {presets, live, edit, reading, plot, show} = useGraph(subject, unitOf, configurationId);
  const notation = useNotation();
  if (!reading) return <Banner>Go back and mend the marked inputs first.</Banner>;

  // A range may rightly run past what is usual, so its ends get no note.
  const states = fieldStates(rangeForm(reading.variable, live), reading, unitOf, notation).map(
    state => (state.error ? state : {...state, note: undefined, fixes: undefined}),
  );

  return (
    <Page>
      <Presets presets={presets} reading={reading} show={show} />
      {plot ? (
        <PlotCard subject={subject} reading={reading} plot={plot} unitOf={unitOf} />
      ) : (
        <Vacancy height={480}>The graph waits for a valid range.</Vacancy>
      )}
      <Select
        label="Result"
        items={reading.results}
        chosen={reading.result}
        testID="graph-result"
        onChoose={({key}) => edit.choose('result', key)}
      />
      <Select
        label="Against"
        items={reading.variables}
        chosen={reading.variable}
        testID="graph-input"
        onChoose={({key}) => show(key, reading.result.key)}
      />
      <FocusChain order={keysOf(states)}>
        <Fields states={states} actions={{...edit, pickUnit}} />
      </FocusChain>
      {unitDialog}
    </Page>
  );
}
