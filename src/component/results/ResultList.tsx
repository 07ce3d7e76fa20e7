import {Fragment, memo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {FieldActions, FieldState, ShownResult} from '../../types/form';
import {NO_CHANGE} from '../../utils/units/resultText';
import {IconButton} from '../controls/Button';
import {HelpButton} from '../controls/HelpButton';
import {Hint, Row} from '../controls/layout';
import {Text} from '../controls/Text';
import {Advice} from '../form/Advice';
import {themed} from '../theme';
import {RADIUS, SPACE, TOUCH_SIZE} from '../theme/tokens';
import {Figure} from './Figure';

interface RowProps extends ShownResult {
  /** Its number is then in the readout. */
  readonly isPinned: boolean;
  readonly actions: FieldActions;
  readonly onPin: (key: string, isPinned: boolean) => void;
}

const ResultRow = memo(
  function ResultRow({result, text, difference, isExample, isPinned, actions, onPin}: RowProps) {
    const styles = useStyles();
    const aside = (words: string | undefined, testID: string) =>
      !isPinned &&
      !!words && (
        <Text variant="small" testID={`${testID}-${result.key}`} style={styles.aside}>
          {words}
        </Text>
      );
    return (
      <View style={styles.row}>
        <View style={styles.words}>
          <Row style={styles.line}>
            <Text style={styles.label}>{result.label}</Text>
            <View style={styles.value}>
              {isExample && <Hint testID={`rests-${result.key}`}>e.g.</Hint>}
              {!isPinned && <Figure result={result} text={text} onPickUnit={actions.pickUnit} />}
            </View>
          </Row>
          <Hint>{text.why}</Hint>
          {aside(text.word, 'word')}
          {difference !== NO_CHANGE && aside(difference, 'difference')}
        </View>
        <IconButton
          icon="pin"
          tone={isPinned ? 'onAccent' : 'muted'}
          label={`${isPinned ? 'Unpin' : 'Pin'} ${result.label}`}
          testID={`pin-${result.key}`}
          onPress={() => onPin(result.key, !isPinned)}
          style={isPinned && styles.pinned}
        />
        <HelpButton about={result} onHelp={actions.help} />
      </View>
    );
  },
  ({text: before, ...a}, {text: after, ...b}) => shallowEqual(a, b) && shallowEqual(before, after),
);

interface Props extends Pick<RowProps, 'actions' | 'onPin'> {
  /** In their order. Each heading stands over the first of its group. */
  readonly rows: readonly ShownResult[];
  readonly pinned: readonly string[];
  /** By result. Those about the readout's come first. */
  readonly advice: readonly (Pick<FieldState, 'note' | 'fixes'> & {readonly about: string})[];
}

export function ResultList({rows, pinned, advice, actions, onPin}: Props) {
  const styles = useStyles();
  const adviceOn = (isIt: (key: string) => boolean) =>
    advice
      .filter(({about}) => isIt(about))
      .map(it => <Advice key={it.about} {...it} actions={actions} />);
  return (
    <View>
      {adviceOn(key => !rows.some(({result}) => result.key === key))}
      {rows.map((shown, index) => {
        const {key, group} = shown.result;
        const heading = group !== rows[index - 1]?.result.group && (group ?? 'The part');
        return (
          <Fragment key={key}>
            {heading && (
              <Text
                role="heading"
                aria-level={3}
                variant="strong"
                tone="muted"
                style={styles.group}
              >
                {heading}
              </Text>
            )}
            <ResultRow {...shown} {...{actions, onPin}} isPinned={pinned.includes(key)} />
            {adviceOn(other => other === key)}
          </Fragment>
        );
      })}
    </View>
  );
}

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
  label: {flexGrow: 1, flexShrink: 1, flexBasis: 80 * layoutScale},
  value: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACE.tight},
  aside: {textAlign: 'right', paddingBottom: SPACE.tight},
  pinned: {borderRadius: RADIUS, backgroundColor: colors.accent, marginLeft: SPACE.tight},
}));
