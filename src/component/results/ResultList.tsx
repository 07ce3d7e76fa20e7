import {memo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {ResultField} from '../../types/calculator';
import type {ResultText} from '../../utils/units/resultText';
import {HelpButton} from '../controls/HelpButton';
import {Hint, Row, Spread} from '../controls/layout';
import {Text} from '../controls/Text';
import {themed, useNotation} from '../theme';
import {SPACE, TOUCH_SIZE} from '../theme/tokens';
import {Figure} from './Figure';
import type {ResultView} from './resultView';
import {describe} from './resultView';

interface RowProps extends Pick<ResultView, 'onHelp' | 'onPickUnit'> {
  readonly result: ResultField;
  readonly text: ResultText;
  readonly difference?: string;
}

const ResultRow = memo(
  function ResultRow({result, text, difference, onHelp, onPickUnit}: RowProps) {
    const styles = useStyles();
    return (
      <View style={styles.row}>
        <Spread end={<HelpButton about={result} onHelp={onHelp} />}>
          <Row style={styles.line}>
            <Text style={styles.label}>{result.label}</Text>
            <Figure result={result} text={text} onPickUnit={onPickUnit} />
          </Row>
          <Hint>{text.why}</Hint>
          {difference && (
            <Text testID={`difference-${result.key}`} style={styles.difference}>
              {difference}
            </Text>
          )}
        </Spread>
      </View>
    );
  },
  ({text: before, ...a}, {text: after, ...b}) => shallowEqual(a, b) && shallowEqual(before, after),
);

export const ResultList = memo(function ResultList({
  list,
  view,
}: {
  list: readonly ResultField[];
  view: ResultView;
}) {
  const notation = useNotation();
  return (
    <View>
      {list.map(result => {
        const {text, difference} = describe(result, view, notation);
        return (
          <ResultRow
            key={result.key}
            result={result}
            text={text}
            difference={difference}
            onHelp={view.onHelp}
            onPickUnit={view.onPickUnit}
          />
        );
      })}
    </View>
  );
});

const useStyles = themed(({colors, layoutScale}) => ({
  row: {paddingVertical: 2, borderBottomWidth: 1, borderColor: colors.rule},
  line: {minHeight: TOUCH_SIZE, rowGap: 0, alignContent: 'center'},
  label: {flexGrow: 1, flexShrink: 1, flexBasis: 100 * layoutScale},
  difference: {textAlign: 'right', paddingBottom: SPACE.tight},
}));
