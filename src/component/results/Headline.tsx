import {memo} from 'react';
import {View} from 'react-native';
import type {ResultField} from '../../types/calculator';
import {equivalents, NO_RESULT, resultLine} from '../../utils/units/resultText';
import {HelpButton} from '../controls/HelpButton';
import {Spread} from '../controls/layout';
import {Text} from '../controls/Text';
import {useAnnouncement} from '../controls/useAnnouncement';
import {themed, useNotation} from '../theme';
import {SPACE} from '../theme/tokens';
import {Figure} from './Figure';
import type {ResultView} from './resultView';
import {describe} from './resultView';

/** Holds a line's height, so that the form does not jump under the user's thumb. */
const BLANK = '\u00a0';

interface Props {
  readonly result: ResultField;
  readonly bound?: ResultField;
  readonly view: ResultView;
  /** Why there is no result. It takes the label's place. */
  readonly status?: string;
  /** Leads the line that has the difference from the baseline. */
  readonly comparison?: string;
}

/** The first result, pinned above the form so that it stays in sight with the keyboard up. */
export const Headline = memo(function Headline({result, bound, view, status, comparison}: Props) {
  const styles = useStyles();
  const notation = useNotation();
  const {unit, value, text, difference} = describe(result, view, notation);
  const caption = status ?? text.why ?? result.label;
  useAnnouncement(view.results ? `${caption} ${text.figure}${text.suffix}` : status);

  const limit = bound ? resultLine(bound, view.results?.[bound.key], unit, notation) : NO_RESULT;
  const range = !bound?.bound?.name
    ? `Range ${limit.replace(text.suffix, '')} to ${text.figure}${text.suffix}`
    : `Upper bound ${limit}`;
  const line = (words: string | undefined, testID: string) => (
    <Text variant="small" tone="onPanel" testID={testID}>
      {words ?? BLANK}
    </Text>
  );

  return (
    <View style={styles.panel} testID="headline">
      <View aria-live="polite">
        {line(caption, 'headline-caption')}
        <Spread end={<HelpButton about={result} onHelp={view.onHelp} tone="onPanel" />}>
          <Figure result={result} text={text} isHeadline onPickUnit={view.onPickUnit} />
        </Spread>
      </View>
      {result.quantity === 'rate' &&
        line(equivalents(result, value, unit, notation), 'equivalents')}
      {bound && line(view.results && range, 'headline-range')}
      {comparison &&
        line(difference ? `${comparison}: ${difference}` : comparison, `difference-${result.key}`)}
    </View>
  );
});

const useStyles = themed(({colors}) => ({
  panel: {
    paddingVertical: SPACE.small,
    paddingLeft: SPACE.edge,
    paddingRight: SPACE.tight,
    borderBottomWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
  },
}));
