import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../component/controls/Banner';
import {Button} from '../../component/controls/Button';
import {EndSwitch, WHICH_END} from '../../component/controls/EndSwitch';
import {Row, Stack} from '../../component/controls/layout';
import {Page} from '../../component/controls/Page';
import {SaveError} from '../../component/controls/SaveError';
import {useLatest} from '../../component/controls/useLatest';
import {Readout} from '../../component/results/Readout';
import {SPACE} from '../../component/theme/tokens';
import type {ScreenProps} from '../routing';
import {Drawing} from './Drawing';
import {FormTop} from './FormTop';
import {RestoreOffer} from './RestoreOffer';
import {ResultsPanel} from './ResultsPanel';
import {Sections} from './Sections';
import {SolvePanel} from './SolvePanel';
import {TakeDialog} from './TakeDialog';
import {Tools} from './Tools';
import {UndoBar} from './UndoBar';
import {useLenders} from './useLenders';
import {useResults} from './useResults';
import {useSaving} from './useSaving';
import {useWorkbench} from './useWorkbench';

function Calculation({navigation, route}: ScreenProps<'Calculator'>) {
  const bench = useWorkbench(route.params);
  const {answer, reader, actions, configuration, focused, goTo, taking} = bench;
  const {figures, line, pinned, examples, listed, baseline, onPin, ...comparing} =
    useResults(bench);
  const saving = useSaving(navigation, bench);
  const {canTake, loansOf} = useLenders(bench);
  const [room, setRoom] = useState(Infinity);
  const [isSolving, setSolving] = useState(false);

  const findExample = useLatest(() => goTo(examples[0]));
  const mend = useLatest(() => goTo(answer.trouble?.key));
  const canMend = answer.trouble !== undefined && answer.status !== 'cannotAssemble';
  return (
    <>
      <Readout
        {...{figures, line, pinned, actions}}
        examplesLeft={examples.length}
        onFindExample={findExample}
        onMend={canMend ? mend : undefined}
      />
      <SaveError>{saving.error}</SaveError>
      {saving.giveEnd && (
        <Banner testID="ask-end" action={<EndSwitch end={undefined} onChoose={saving.giveEnd} />}>
          {`Saved. ${WHICH_END}`}
        </Banner>
      )}
      <View
        style={styles.rest}
        // A screen that is covered by another reports no height.
        onLayout={({nativeEvent: {layout}}) => layout.height > 0 && setRoom(layout.height)}
      >
        <Drawing {...{answer, reader, focused, goTo, room}} />
        <Page>
          <Stack style={styles.top}>
            {!configuration && <RestoreOffer bench={bench} />}
            <FormTop bench={bench} isOtherEnd={saving.isOtherEnd} />
            <Tools
              {...{bench, navigation, isSolving}}
              hasBaseline={comparing.hasBaseline}
              onSolve={() => setSolving(!isSolving)}
              onBaseline={comparing.toggleBaseline}
            />
            {isSolving && <SolvePanel bench={bench} listed={listed} />}
          </Stack>
          <Sections bench={bench} canTake={canTake} isInsisting={saving.isRefused} />
          <ResultsPanel {...{answer, reader, actions, listed, line, pinned, baseline, onPin}} />
          <Row>
            <Button label="Save as configuration" testID="save-as" onPress={saving.openSaveAs} />
            {configuration && (
              <Button
                label="Revert"
                testID="revert"
                disabled={!bench.isDirty}
                onPress={() =>
                  actions.dispatch({
                    type: 'replace',
                    entries: configuration,
                    message: 'Changes dropped',
                  })
                }
              />
            )}
          </Row>
        </Page>
      </View>
      <UndoBar undo={bench.undo} actions={actions} />
      {taking && <TakeDialog bench={bench} field={taking} loansOf={loansOf} />}
      {bench.unitDialog}
    </>
  );
}

/** One screen for every calculator. Saving as a new configuration starts it afresh on that one. */
export const CalculatorScreen = (props: ScreenProps<'Calculator'>) => (
  <Calculation key={props.route.params.configurationId} {...props} />
);

const styles = StyleSheet.create({
  rest: {flex: 1},
  top: {gap: SPACE.small, marginTop: -SPACE.small},
});
