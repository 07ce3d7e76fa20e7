import {memo, useDeferredValue} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import type {Calculator} from '../../types/calculator';
import {thumbnail} from '../../utils/drawing/layout/thumbnail';
import {themed, useTheme} from '../theme';
import {RADIUS, SPACE} from '../theme/tokens';
import {Paths} from './Paths';
import type {Pen} from './pens';
import {pensOf} from './pens';

const SIZE = {width: 72, height: 48};
const THINNING = 0.65;

const thinned = ([ink, paint]: Pen): Pen => [
  ink,
  {...paint, strokeWidth: THINNING * (paint.strokeWidth ?? 0)},
];

/** A small picture of a calculator's part. */
export const PartPicture = memo(function PartPicture({calculator}: {calculator: Calculator}) {
  const styles = useStyles();
  const pens = pensOf(useTheme()).map(thinned);
  // The list is shown first, and takes taps while its pictures are worked out.
  const isDue = useDeferredValue(true, false);
  const view = isDue && (calculator.picture?.() ?? calculator.outcome({}).draw()?.views[0]);
  return (
    <View aria-hidden testID="part-picture" style={styles.tile}>
      <Svg {...SIZE}>{view && <Paths strokes={thumbnail(view, SIZE)} pens={pens} />}</Svg>
    </View>
  );
});

const useStyles = themed(({colors}) => ({
  tile: {padding: SPACE.tight / 2, borderRadius: RADIUS, backgroundColor: colors.surface},
}));
