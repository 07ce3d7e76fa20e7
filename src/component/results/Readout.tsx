import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {FieldActions, ShownResult, SmallLine} from '../../types/form';
import {counted} from '../../utils/units/counted';
import {HelpButton} from '../controls/HelpButton';
import {HelpLabel} from '../controls/HelpLabel';
import {Spread} from '../controls/layout';
import {Live} from '../controls/Live';
import {Tap} from '../controls/Tap';
import {headlineSizeAt, Text} from '../controls/Text';
import {themed, useTheme} from '../theme';
import {COLUMN_WIDTH, RADIUS, SPACE, TOUCH_SIZE} from '../theme/tokens';
import {Figure} from './Figure';

/** Holds a line's height, so that the form does not jump under the user's thumb. */
const BLANK = '\u00a0';
/** What the margins, the unit, the buttons and a pair's labels take of the width. */
const OTHER_WIDTH = {single: 220, pair: 262};
const PAIR_SCALE = 0.75;
const DIGIT_EMS = 0.53;
const LEAST_SCALE = 0.3;

type Actions = Pick<FieldActions, 'pickUnit' | 'help'>;

/** At the usual text size a long number is set smaller rather than wrapped, so nothing under it moves. */
function useFigureSize(figures: readonly ShownResult[]) {
  const {fontScale, layoutScale} = useTheme();
  const isPair = figures.length > 1;
  const width = Math.min(COLUMN_WIDTH, useWindowDimensions().width);
  const room = width - OTHER_WIDTH[isPair ? 'pair' : 'single'];
  const size = headlineSizeAt(fontScale) * (isPair ? PAIR_SCALE : 1);
  const digits = Math.max(...figures.map(({text}) => (text.suffix ? 1 : 0.6) * text.figure.length));
  const needed = layoutScale === 1 ? digits * DIGIT_EMS * size : 0;
  return needed > room ? Math.max(LEAST_SCALE, room / needed) * size : size;
}

const captionOf = ({result, text}: ShownResult) =>
  text.word ? `${result.label}: ${text.word}` : result.label;

/** At the usual text size it never wraps, since a half-typed number can give a very long result. */
function Line({testID, words, bound}: SmallLine) {
  const isLarge = useTheme().layoutScale > 1;
  return (
    <Text variant="small" tone="onPanel" numberOfLines={isLarge ? undefined : 1} testID={testID}>
      {words || BLANK}
      {bound && (
        <Text variant="small" tone="onPanel" testID={`result-${bound.result.key}`}>
          {bound.text.figure + bound.text.suffix}
        </Text>
      )}
    </Text>
  );
}

function ExamplesLeft({count, onPress}: {count: number; onPress: () => void}) {
  const styles = useStyles();
  return (
    <Tap
      testID="examples-left"
      aria-label={`${counted(count, 'example')} left`}
      accessibilityHint="Goes to the first box that is not yet your number"
      onPress={onPress}
      style={styles.examples}
    >
      <Text variant="small" tone="onPanel" style={styles.centered}>
        {counted(count, 'example').replace(' ', '\n')}
      </Text>
    </Tap>
  );
}

interface FiguresProps {
  readonly figures: readonly ShownResult[];
  /** Without them nothing in it takes a tap, since all of it does. */
  readonly actions?: Actions;
  readonly examples: React.ReactNode;
}

function Figures({figures, actions, examples}: FiguresProps) {
  const styles = useStyles();
  const fontSize = useFigureSize(figures);
  // The count marks them all, unless it is away or one of a pair rests on no example.
  const isCounted = examples && figures.every(({isExample}) => isExample);
  const figureOf = ({result, text, isExample}: ShownResult) => (
    <View style={styles.figure}>
      {isExample && !isCounted && (
        <Text variant="small" tone="onPanel">
          e.g.
        </Text>
      )}
      <Figure {...{result, text, fontSize}} onPickUnit={actions?.pickUnit} />
    </View>
  );
  const [only] = figures;
  if (only && figures.length === 1) {
    return (
      <View style={styles.single}>
        <Line testID="headline-caption" words={captionOf(only)} />
        <Spread end={<HelpButton about={only.result} onHelp={actions?.help} tone="onPanel" />}>
          <View style={styles.line}>
            {figureOf(only)}
            {examples}
          </View>
        </Spread>
      </View>
    );
  }
  return (
    <Spread end={<View style={styles.beside}>{examples}</View>}>
      {figures.map(shown => (
        <View key={shown.result.key} style={styles.line}>
          {actions ? (
            <HelpLabel
              label={captionOf(shown)}
              tone="onPanel"
              lines={2}
              testID={`help-${shown.result.key}`}
              onPress={() => actions.help?.([shown.result])}
              style={styles.label}
            />
          ) : (
            <Text variant="small" tone="onPanel" numberOfLines={2} style={styles.label}>
              {shown.result.label}
            </Text>
          )}
          {figureOf(shown)}
        </View>
      ))}
    </Spread>
  );
}

function Pinned({result, text, difference}: ShownResult) {
  const styles = useStyles();
  return (
    <View testID={`pinned-${result.key}`} style={styles.pinned}>
      <Text variant="small" tone="onPanel" style={styles.label}>
        {captionOf({result, text})}
      </Text>
      {difference && (
        <Line testID={`difference-${result.key}`} words={difference.replace(/ \(.*/, '')} />
      )}
      <Text variant="strong" tone="accent" testID={`result-${result.key}`}>
        {text.figure + text.suffix}
      </Text>
    </View>
  );
}

interface Props {
  readonly figures: readonly ShownResult[];
  readonly line: SmallLine;
  readonly pinned: readonly ShownResult[];
  readonly examplesLeft: number;
  readonly actions: Actions;
  readonly onFindExample: () => void;
  /** Goes to what the answer lacks. With it, a tap anywhere does that. */
  readonly onMend?: () => void;
}

/** The answer to the question asked, and any result that is pinned, in sight with the keyboard up. */
export const Readout = memo(function Readout(props: Props) {
  const {figures, line, pinned, examplesLeft, actions, onFindExample, onMend} = props;
  const styles = useStyles();
  const speech = onMend
    ? line.words
    : figures
        .map(shown => `${captionOf(shown)} ${shown.text.figure}${shown.text.suffix}`)
        .join(', ');
  const examples = examplesLeft > 0 && (
    <ExamplesLeft count={examplesLeft} onPress={onFindExample} />
  );
  return (
    <View style={styles.panel} testID="headline">
      <Live speech={speech}>
        {onMend ? (
          <Tap testID="mend" accessibilityHint="Goes to that box" onPress={onMend}>
            <Figures figures={figures} examples={undefined} />
            <Line {...line} />
          </Tap>
        ) : (
          <>
            <Figures {...{figures, actions, examples}} />
            <Line {...line} />
          </>
        )}
      </Live>
      {pinned.map(shown => (
        <Pinned key={shown.result.key} {...shown} />
      ))}
    </View>
  );
});

const useStyles = themed(({colors, layoutScale}) => ({
  panel: {
    paddingBottom: 3,
    paddingLeft: SPACE.edge,
    paddingRight: SPACE.tight,
    borderBottomWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
  },
  single: {paddingTop: SPACE.tight + 2},
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: layoutScale > 1 ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.tight,
  },
  label: {flexGrow: 1, flexShrink: 100, flexBasis: 90 * layoutScale},
  figure: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACE.tight},
  beside: {marginLeft: SPACE.small, marginRight: SPACE.tight},
  examples: {
    paddingHorizontal: 3,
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
}));
