import {Banner} from '../../component/controls/Banner';
import {Page} from '../../component/controls/layout';
import {Segments} from '../../component/controls/Segments';
import {Select} from '../../component/controls/Select';
import {Vacancy} from '../../component/drawing/Picture';
import {Fields, keysOf} from '../../component/form/Fields';
import {FocusChain} from '../../component/form/FocusChain';
import {useNotation} from '../../component/theme';
import type {NumberField} from '../../types/field';
import {calculatorById} from '../../utils/calculators';
import {fieldStates} from '../../utils/engine/fieldState';
import {rangeAround, rangeForm} from '../../utils/graph/range';
import {useUnits} from '../hooks/useUnits';
import type {ScreenProps} from '../routing';
import {PlotCard} from './PlotCard';
import {useGraph} from './useGraph';

export function GraphScreen({route}: ScreenProps<'Graph'>) {
  const {calculatorId, configurationId, inputs} = route.params;
  const calculator = calculatorById(calculatorId);
  const {presets, live, edit, reading, plot} = useGraph(calculator, inputs, configurationId);
  const {unitOf, pickUnit, unitDialog} = useUnits(calculatorId);
  const notation = useNotation();
  if (!reading) return <Banner>Go back and mend the marked inputs first.</Banner>;

  const {values} = calculator.form(inputs);
  const states = fieldStates(rangeForm(reading.variable, live), reading, unitOf, notation);
  const chooseVariable = (field: NumberField) => {
    const range =
      presets.find(({variable}) => variable === field.key) ?? rangeAround(field, values[field.key]);
    edit.replace(({result}) => ({...range, variable: field.key, result}));
  };

  return (
    <Page>
      {presets.length > 1 && (
        <Segments
          label="Preset"
          options={presets.map(({variable, label}) => ({value: variable, label}))}
          value={reading.variable.key}
          testID="graph-by"
          onChoose={key =>
            chooseVariable(reading.variables.find(field => field.key === key) ?? reading.variable)
          }
        />
      )}
      {plot ? (
        <PlotCard
          calculator={calculator}
          reading={reading}
          plot={plot}
          start={Number(values[reading.variable.key])}
          unitOf={unitOf}
        />
      ) : (
        <Vacancy height={480}>The graph waits for a valid From, To and Points.</Vacancy>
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
        onChoose={chooseVariable}
      />
      <FocusChain order={keysOf(states)}>
        <Fields states={states} actions={{...edit, pickUnit}} />
      </FocusChain>
      {unitDialog}
    </Page>
  );
}
