import {Text, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import type {Box, Focus, Label, Layout} from '../../types/layout';
import {LETTERING, TAG_SPACE} from '../../utils/drawing/layout/lettering';
import type {Size} from '../../utils/geometry/box';
import {sizeOf} from '../../utils/geometry/box';
import {themed, useTheme} from '../theme';
import {FONTS, RADIUS} from '../theme/tokens';
import {Paths} from './Paths';
import {focusPensOf, pensOf} from './pens';

const STALE_OPACITY = 0.3;

const placed = (box: Box) =>
  ({position: 'absolute', left: box.left, top: box.top, ...sizeOf(box)}) as const;

/** The layout has made room for these sizes, so they do not follow the phone's text size. */
function Words({label, focus}: {label: Label; focus?: Focus}) {
  const styles = useStyles();
  return (
    <View
      testID={focus && `focused-${focus.key}`}
      style={[placed(label.box), styles.label, focus && styles.tag, focus?.isRow && styles.row]}
    >
      {label.lines.map(({lettering, text}) => (
        <Text
          key={lettering}
          allowFontScaling={false}
          style={[styles[lettering], focus && styles.onTag]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

interface Props extends Size {
  readonly layout: Layout;
  /** Dims all but the highlighted dimension. */
  readonly isStale?: boolean;
}

/** Paints a diagram that has been laid out. It takes no touches. */
export function DiagramView({layout: {strokes, labels, focus}, isStale, ...size}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const opacity = isStale ? STALE_OPACITY : 1;
  return (
    <View style={[styles.paper, size]}>
      <Svg {...size}>
        <G opacity={opacity}>
          <Paths strokes={strokes} pens={pensOf(theme)} />
        </G>
        <Paths strokes={strokes} pens={focusPensOf(theme)} />
      </Svg>
      <View style={[styles.labels, {opacity}]}>
        {labels.map((label, index) => (
          <Words key={index} label={label} />
        ))}
      </View>
      {focus && <Words label={focus} focus={focus} />}
    </View>
  );
}

const useStyles = themed(({colors}) => ({
  paper: {pointerEvents: 'none', userSelect: 'none'},
  labels: {position: 'absolute', inset: 0},
  label: {alignItems: 'center', justifyContent: 'center'},
  tag: {borderRadius: RADIUS, backgroundColor: colors.accent},
  row: {flexDirection: 'row', gap: TAG_SPACE},
  title: {...LETTERING.title, fontFamily: FONTS.bold, color: colors.muted},
  center: {...LETTERING.center, fontFamily: FONTS.bold, color: colors.ink},
  name: {...LETTERING.name, fontFamily: FONTS.regular, color: colors.muted},
  value: {...LETTERING.value, fontFamily: FONTS.regular, color: colors.ink},
  example: {...LETTERING.example, fontFamily: FONTS.regular, color: colors.muted},
  focus: {...LETTERING.focus, fontFamily: FONTS.bold},
  onTag: {color: colors.onAccent},
}));
