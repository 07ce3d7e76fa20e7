import {useDeferredValue, useMemo, useState} from 'react';
import {Button} from '../../component/controls/Button';
import {Heading, Hint, Page, Row} from '../../component/controls/layout';
import {SaveError} from '../../component/controls/SaveError';
import {Text} from '../../component/controls/Text';
import {Sketch} from '../../component/drawing/Sketch';
import {Headline} from '../../component/results/Headline';
import {ResultList} from '../../component/results/ResultList';
import type {Results} from '../../types/calculator';
import {calculatorById} from '../../utils/calculators';
import {useHelp} from '../hooks/useHelp';
import {useOutcome} from '../hooks/useOutcome';
import {useUnits} from '../hooks/useUnits';
import type {ScreenProps} from '../routing';
import {UnitSwitch} from '../UnitSwitch';
import {InputSection} from './InputSection';
import {RestoreOffer} from './RestoreOffer';
import {SolvePanel} from './SolvePanel';
import {useSaving} from './useSaving';
import {useSession} from './useSession';

function Workbench(props: ScreenProps<'Calculator'>) {
  const {navigation, route} = props;
  const calculator = calculatorById(route.params.calculatorId);
  const session = useSession(route.params);
  const {configuration, vehicle, inputs, settledInputs, isDirty, resolve, edit} = session;
  const outcome = useOutcome(calculator, settledInputs);
  // The sketch is drawn after the numbers, so that a large pack does not hold them up.
  const drawn = useDeferredValue(outcome);
  const sketch = useMemo(() => drawn.draw(), [drawn]);
  const saving = useSaving(props, calculator, session);
  const units = useUnits(calculator.id);
  const onHelp = useHelp(calculator.id);
  const [isSolving, setSolving] = useState(false);

  // A baseline that the user set comes first; failing that, a draft is compared with what is saved.
  const [kept, setKept] = useState<Results>();
  const saved = useMemo(
    () => configuration && calculator.outcome(resolve(configuration.inputs)).results,
    [calculator, configuration, resolve],
  );
  const baseline = kept ?? (isDirty ? saved : undefined);
  const savedState = configuration && (isDirty ? 'Unsaved changes' : 'Saved');

  const {results} = outcome;
  const {unitOf, pickUnit: onPickUnit} = units;
  const view = useMemo(
    () => ({results, baseline, unitOf, onPickUnit, onHelp}),
    [results, baseline, unitOf, onPickUnit, onHelp],
  );
  const parts = {calculator, session, outcome, units};
  const viewButton = (label: 'Graph' | 'Geometry') => (
    <Button
      label={label}
      testID={`open-${label.toLowerCase()}`}
      disabled={outcome.issues.length > 0}
      onPress={() => navigation.navigate(label, {...route.params, inputs})}
    />
  );

  return (
    <>
      <Headline
        result={calculator.results[0]}
        bound={outcome.listed.find(({bound}) => bound)}
        view={view}
        status={outcome.trouble}
        comparison={kept ? 'From baseline' : savedState}
      />
      <SaveError>{saving.error}</SaveError>
      <Page>
        {configuration && (
          <Text variant="strong" testID="configuration-name">
            {configuration.name} <Text tone="muted">· {vehicle?.name}</Text>
          </Text>
        )}
        <Row>
          <UnitSwitch />
          {viewButton('Graph')}
          {calculator.geometry && viewButton('Geometry')}
        </Row>
        <RestoreOffer session={session} />
        {sketch && <Sketch diagram={sketch} />}
        <InputSection {...parts} />

        <Heading>Results</Heading>
        <ResultList list={outcome.listed.slice(1)} view={view} />
        {outcome.cautions.map(caution => (
          <Hint key={caution}>{caution}</Hint>
        ))}
        <Row>
          {kept ? (
            <Button
              label="Clear baseline"
              testID="clear-baseline"
              onPress={() => setKept(undefined)}
            />
          ) : (
            <Button
              label="Set baseline"
              testID="set-baseline"
              disabled={!results}
              onPress={() => setKept(calculator.outcome(inputs).results)}
            />
          )}
          <Button
            label="Solve for a target"
            testID="open-solve"
            aria-expanded={isSolving}
            onPress={() => setSolving(!isSolving)}
          />
        </Row>
        {isSolving && <SolvePanel {...parts} />}
        <Row>
          <Button label="Save as configuration" testID="save-as" onPress={saving.saveAs} />
          {configuration && (
            <Button
              label="Revert"
              testID="revert"
              disabled={!isDirty}
              onPress={() => edit.replace(() => configuration.inputs)}
            />
          )}
        </Row>
      </Page>
      {units.unitDialog}
    </>
  );
}

/** One screen for every calculator. Saving as a new configuration starts it afresh on that one. */
export const CalculatorScreen = (props: ScreenProps<'Calculator'>) => (
  <Workbench key={props.route.params.configurationId} {...props} />
);
