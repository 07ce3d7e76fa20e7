import {memo, useState} from 'react';
import {View} from 'react-native';
import type {Diagram} from '../../types/diagram';
import {Hint} from '../controls/layout';
import {themed} from '../theme';
import {RADIUS, SPACE} from '../theme/tokens';
import {DiagramView} from './DiagramView';
import {useWidth} from './svg';

const HEIGHT = 112;

/** A small live drawing of what is being measured. It fades while the inputs are invalid. */
export const Sketch = memo(function Sketch({diagram}: {diagram: Diagram | undefined}) {
  const styles = useStyles();
  const {width, onLayout} = useWidth();
  const [last, setLast] = useState(diagram);
  if (diagram && diagram !== last) setLast(diagram);
  return (
    <View style={styles.card}>
      <View
        role="img"
        accessible
        aria-label={last?.caption ?? 'No sketch'}
        testID="sketch"
        onLayout={onLayout}
        style={[styles.picture, !diagram && styles.stale]}
      >
        {last && width > 0 && <DiagramView diagram={last} width={width} height={HEIGHT} />}
      </View>
      <Hint>{diagram?.caption ?? 'The sketch waits for valid inputs'}</Hint>
    </View>
  );
});

const useStyles = themed(({colors}) => ({
  card: {padding: SPACE.small, borderRadius: RADIUS, backgroundColor: colors.surface},
  picture: {height: HEIGHT},
  stale: {opacity: 0.25},
}));
