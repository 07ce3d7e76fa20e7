import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../component/controls/Button';
import {Heading, Hint, Row} from '../../component/controls/layout';
import {Page} from '../../component/controls/Page';
import {SaveError} from '../../component/controls/SaveError';
import {Text} from '../../component/controls/Text';
import type {FocusRequest} from '../../component/form/FocusChain';
import {Headline} from '../../component/results/Headline';
import {ResultList} from '../../component/results/ResultList';
import {useNotation} from '../../component/theme';
import {localizeFigures} from '../../utils/units/grouping';
import type {ScreenProps} from '../routing';
import {UnitSwitch} from '../UnitSwitch';
import {Drawing} from './Drawing';
import {InputSection} from './InputSection';
import {RestoreOffer} from './RestoreOffer';
import {SolvePanel} from './SolvePanel';
import {Tools} from './Tools';
import {UndoBar} from './UndoBar';
import {useResults} from './useResults';
import {useSaving} from './useSaving';
import {useWorkbench} from './useWorkbench';

function Calculation({navigation, route}: ScreenProps<'Calculator'>) {
  const bench = useWorkbench(route.params);
  const {session, outcome, headline, exampleKeys} = bench;
  const {configuration, vehicle, edits} = session;
  const {view, pinned, onPin, hasBaseline, toggleBaseline, ...comparing} = useResults(bench);
  const saving = useSaving(navigation, bench);
  const notation = useNotation();

  const [focusedKey, setFocusedKey] = useState<string>();
  const [request, setRequest] = useState<FocusRequest>();
  const focus = useCallback((key: string) => setRequest({key}), []);
  const [firstExample] = exampleKeys;
  const findExample = useCallback(() => firstExample && focus(firstExample), [firstExample, focus]);
  const [room, setRoom] = useState(Infinity);
  const [isSolving, setSolving] = useState(false);

  return (
    <>
      <Headline
        result={headline}
        pinned={pinned}
        view={view}
        trouble={outcome.trouble}
        examplesLeft={exampleKeys.length}
        onFindExample={findExample}
        {...comparing}
      />
      <SaveError>{saving.error}</SaveError>
      <View
        style={styles.rest}
        // A screen that is covered by another reports no height.
        onLayout={({nativeEvent: {layout}}) => layout.height > 0 && setRoom(layout.height)}
      >
        <Drawing bench={bench} room={room} focusedKey={focusedKey} onPick={focus} />
        <Page>
          {configuration ? (
            <Text variant="strong" testID="configuration-name">
              {configuration.name} <Text tone="muted">· {vehicle?.name}</Text>
            </Text>
          ) : (
            <RestoreOffer bench={bench} />
          )}
          <Tools
            {...{bench, navigation, isSolving, hasBaseline}}
            onSolve={() => setSolving(!isSolving)}
            onBaseline={toggleBaseline}
          />
          {isSolving && <SolvePanel bench={bench} />}
          <Row>
            <UnitSwitch />
            <Button
              label="Accept examples"
              testID="accept-examples"
              disabled={exampleKeys.length === 0}
              onPress={() => edits.acceptAll(exampleKeys)}
            />
          </Row>
          <InputSection
            bench={bench}
            focusedKey={focusedKey}
            request={request}
            onFocus={setFocusedKey}
          />

          <Heading>Results</Heading>
          <ResultList
            {...{headline, view, pinned, onPin}}
            notes={outcome.notes}
            onFix={edits.fix}
          />
          {outcome.cautions.map(caution => (
            <Hint key={caution}>{localizeFigures(caution, notation)}</Hint>
          ))}
          <Row>
            <Button label="Save as configuration" testID="save-as" onPress={saving.saveAs} />
            {configuration && (
              <Button
                label="Revert"
                testID="revert"
                disabled={!session.isDirty}
                onPress={() => edits.replace('Changes dropped', configuration)}
              />
            )}
          </Row>
        </Page>
      </View>
      <UndoBar undoable={session.undoable} />
      {bench.units.unitDialog}
    </>
  );
}

/** One screen for every calculator. Saving as a new configuration starts it afresh on that one. */
export const CalculatorScreen = (props: ScreenProps<'Calculator'>) => (
  <Calculation key={props.route.params.configurationId} {...props} />
);

const styles = StyleSheet.create({rest: {flex: 1}});
