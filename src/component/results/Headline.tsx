import {memo} from 'react';
import {View} from 'react-native';
import type {ResultField} from '../../types/calculator';
import {farSide} from '../../utils/engine/usual';
import {counted} from '../../utils/units/counted';
import {equivalents} from '../../utils/units/resultText';
import {HelpButton} from '../controls/HelpButton';
import {Spread} from '../controls/layout';
import {Live} from '../controls/Live';
import {Tap} from '../controls/Tap';
import {Text} from '../controls/Text';
import {themed, useNotation, useTheme} from '../theme';
import {RADIUS, SPACE, TOUCH_SIZE} from '../theme/tokens';
import {HeadlineFigure} from './Figure';
import type {ResultView} from './resultView';
import {describe} from './resultView';

/** Holds a line's height, so that the form does not jump under the user's thumb. */
const BLANK = '\u00a0';

/** At the usual text size it never wraps, since a half-typed number can give a very long result. */
const Line = ({children, testID}: {children: string | undefined; testID?: string}) => (
  <Text
    variant="small"
    tone="onPanel"
    numberOfLines={useTheme().layoutScale > 1 ? undefined : 1}
    testID={testID}
  >
    {children ?? BLANK}
  </Text>
);

function Pinned({result, view}: {result: ResultField; view: ResultView}) {
  const styles = useStyles();
  const {text, isBounded, range, difference} = describe(result, view, useNotation());
  return (
    <View testID={`pinned-${result.key}`} style={styles.pinned}>
      <Text variant="small" tone="onPanel" style={styles.pinnedLabel}>
        {result.label}
      </Text>
      {difference && <Line>{difference.replace(/ \(.*/, '')}</Line>}
      <Text variant="strong" tone="accent">
        {text.figure + text.suffix}
        {text.word && <Text variant="strong" tone="onPanel">{` ${text.word}`}</Text>}
      </Text>
      {isBounded && (
        <View style={styles.range}>
          <Line>{range}</Line>
        </View>
      )}
    </View>
  );
}

function ExamplesLeft({count, onPress}: {count: number; onPress: () => void}) {
  const styles = useStyles();
  return (
    <Tap
      testID="examples-left"
      accessibilityHint="Goes to the first box that is not yet your number"
      onPress={onPress}
      style={styles.examples}
    >
      <Text variant="small" tone="onPanel" style={styles.centered}>
        {`${counted(count, 'example')}\nleft`}
      </Text>
    </Tap>
  );
}

interface Props {
  readonly result: ResultField;
  readonly pinned: readonly ResultField[];
  readonly view: ResultView;
  /** Why there is no result. It takes the label's place. */
  readonly trouble?: string;
  /** Leads the line that has the difference from the baseline. */
  readonly comparison?: string;
  /** Whether the work is saved, where the comparison does not say. */
  readonly savedState?: string;
  readonly examplesLeft: number;
  readonly onFindExample: () => void;
}

/** The readout: the first result and any that are pinned, in sight with the keyboard up. */
export const Headline = memo(function Headline(props: Props) {
  const {result, pinned, view, trouble, comparison, savedState, examplesLeft} = props;
  const styles = useStyles();
  const notation = useNotation();
  const {unit, value, text, isBounded, range, difference} = describe(result, view, notation);
  const side = typeof value === 'number' && farSide(result.usual, value);
  const remark = side ? `far ${side} the usual` : text.word;
  const caption = trouble ?? text.why ?? (remark ? `${result.label}: ${remark}` : result.label);

  return (
    <View style={styles.panel} testID="headline">
      <Live speech={trouble ?? `${caption} ${text.figure}${text.suffix}`}>
        <Line testID="headline-caption">{caption}</Line>
        <Spread end={<HelpButton about={result} onHelp={view.onHelp} tone="onPanel" />}>
          <View style={styles.figure}>
            <HeadlineFigure result={result} text={text} onPickUnit={view.onPickUnit} />
            {examplesLeft > 0 && (
              <ExamplesLeft count={examplesLeft} onPress={props.onFindExample} />
            )}
          </View>
        </Spread>
      </Live>
      {result.quantity === 'rate' && (
        <Line testID="equivalents">{equivalents(result, value, unit, notation)}</Line>
      )}
      {isBounded && <Line testID="headline-range">{range}</Line>}
      {comparison && (
        <Line testID={`difference-${result.key}`}>
          {difference ? `${comparison}: ${difference}` : comparison}
        </Line>
      )}
      {savedState && <Line testID="saved-state">{savedState}</Line>}
      {pinned.map(item => (
        <Pinned key={item.key} result={item} view={view} />
      ))}
    </View>
  );
});

const useStyles = themed(({colors}) => ({
  panel: {
    paddingVertical: SPACE.tight + 2,
    paddingLeft: SPACE.edge,
    paddingRight: SPACE.tight,
    borderBottomWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
  },
  figure: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  examples: {
    paddingHorizontal: SPACE.tight,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS,
    borderColor: colors.border,
  },
  centered: {textAlign: 'center'},
  pinned: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.small,
    paddingRight: SPACE.medium,
  },
  range: {width: '100%', alignItems: 'flex-end'},
  pinnedLabel: {flexGrow: 1, flexShrink: 1},
}));
