import Svg, {Circle, Path} from 'react-native-svg';
import {Spread} from './controls/layout';
import {Tap} from './controls/Tap';
import {Text} from './controls/Text';
import {themed, useTheme} from './theme';
import {RADIUS, SPACE} from './theme/tokens';

/** The app's mark: a coil-over. */
function Coilover() {
  const {colors} = useTheme();
  return (
    <Svg
      width={64}
      height={84}
      viewBox="30 16 48 76"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Path d="M54 31v46M41 37h26M41 71h26" stroke={colors.onPanel} strokeWidth={3} />
      <Circle cx={54} cy={27} r={4} stroke={colors.onPanel} strokeWidth={3} />
      <Circle cx={54} cy={81} r={4} stroke={colors.onPanel} strokeWidth={3} />
      <Path d="M41 42l26 4M41 52l26 4M41 62l26 4" stroke={colors.accent} strokeWidth={5.5} />
    </Svg>
  );
}

export function QuickCalcCard({onPress}: {onPress: () => void}) {
  const styles = useStyles();
  return (
    <Tap testID="quick-calc" onPress={onPress} style={styles.card}>
      <Spread end={<Coilover />}>
        <Text variant="headline" tone="accent">
          Quick calc
        </Text>
        <Text tone="onPanel">Springs, bars, anti geometry, steering and roll centers</Text>
      </Spread>
    </Tap>
  );
}

const useStyles = themed(({colors}) => ({
  card: {
    padding: SPACE.edge,
    borderRadius: RADIUS,
    borderBottomWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
  },
}));
