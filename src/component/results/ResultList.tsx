import {Fragment, memo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {ResultField} from '../../types/calculator';
import type {FieldActions, Note} from '../../types/field';
import {wordedNote} from '../../utils/engine/fieldState';
import type {ResultText} from '../../utils/units/resultText';
import {IconButton} from '../controls/Button';
import {HelpButton} from '../controls/HelpButton';
import {Hint, Row} from '../controls/layout';
import {Text} from '../controls/Text';
import {Advice} from '../form/Advice';
import {themed, useNotation} from '../theme';
import {RADIUS, SPACE, TOUCH_SIZE} from '../theme/tokens';
import {Figure} from './Figure';
import type {ResultView} from './resultView';
import {describe} from './resultView';

type OnPin = (key: string, isPinned: boolean) => void;

interface RowProps extends Pick<ResultView, 'onHelp' | 'onPickUnit'> {
  readonly result: ResultField;
  readonly text: ResultText;
  readonly range?: string;
  readonly difference?: string;
  readonly isPinned: boolean;
  readonly onPin: OnPin;
}

const ResultRow = memo(
  function ResultRow({result, text, range, difference, isPinned, onPin, ...view}: RowProps) {
    const styles = useStyles();
    const buttons = (
      <>
        <IconButton
          icon="pin"
          tone={isPinned ? 'onAccent' : 'muted'}
          label={`${isPinned ? 'Unpin' : 'Pin'} ${result.label}`}
          testID={`pin-${result.key}`}
          onPress={() => onPin(result.key, !isPinned)}
          style={isPinned && styles.pinned}
        />
        <HelpButton about={result} onHelp={view.onHelp} />
      </>
    );
    const aside = (words: string | undefined, testID: string) =>
      words && (
        <Text variant="small" testID={`${testID}-${result.key}`} style={styles.aside}>
          {words}
        </Text>
      );
    return (
      <View style={styles.row}>
        <View style={styles.words}>
          <Row style={styles.line}>
            <Text style={styles.label}>{result.label}</Text>
            <Figure result={result} text={text} onPickUnit={view.onPickUnit} />
          </Row>
          <Hint>{text.why}</Hint>
          {aside(text.word, 'word')}
          {aside(range, 'range')}
          {aside(difference, 'difference')}
        </View>
        {buttons}
      </View>
    );
  },
  ({text: before, ...a}, {text: after, ...b}) => shallowEqual(a, b) && shallowEqual(before, after),
);

interface Props {
  readonly headline: ResultField;
  readonly view: ResultView;
  readonly pinned: readonly ResultField[];
  readonly notes: readonly Note[];
  readonly onPin: OnPin;
  readonly onFix: FieldActions['fix'];
}

/** Every result but the headline, in its group, each with any note that it has. */
export const ResultList = memo(function ResultList(props: Props) {
  const {headline, view, pinned, notes, onPin, onFix} = props;
  const styles = useStyles();
  const notation = useNotation();
  const others = view.listed.filter(({key}) => key !== headline.key);
  const groups = [...new Set([undefined, ...others.map(({group}) => group)])];

  function adviceOn(result: ResultField) {
    const note = notes.find(({key}) => key === result.key);
    const words = note && wordedNote(note, view.unitOf(result), {unitOf: view.unitOf, notation});
    return words && <Advice about={result.key} {...words} onFix={onFix} />;
  }

  function row(result: ResultField) {
    const {text, range, difference} = describe(result, view, notation);
    return (
      <Fragment key={result.key}>
        <ResultRow
          {...{result, text, range, difference, onPin}}
          isPinned={pinned.includes(result)}
          onHelp={view.onHelp}
          onPickUnit={view.onPickUnit}
        />
        {adviceOn(result)}
      </Fragment>
    );
  }

  return (
    <View>
      {adviceOn(headline)}
      {groups.map(group => (
        <Fragment key={group ?? ''}>
          {group && (
            <Text role="heading" aria-level={3} variant="strong" tone="muted" style={styles.group}>
              {group}
            </Text>
          )}
          {others.filter(result => result.group === group).map(row)}
        </Fragment>
      ))}
    </View>
  );
});

const useStyles = themed(({colors, layoutScale}) => ({
  group: {marginTop: SPACE.medium},
  words: {flex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  line: {minHeight: TOUCH_SIZE, rowGap: 0, alignContent: 'center', justifyContent: 'flex-end'},
  label: {flexGrow: 1, flexShrink: 1, flexBasis: 100 * layoutScale},
  aside: {textAlign: 'right', paddingBottom: SPACE.tight},
  pinned: {borderRadius: RADIUS, backgroundColor: colors.accent, marginLeft: SPACE.tight},
}));
