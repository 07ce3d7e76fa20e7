import {memo, useMemo, useRef, useState} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {View} from 'react-native';
import type {Describe, Diagram} from '../../types/diagram';
import {layOut} from '../../utils/drawing/layout';
import {pick} from '../../utils/drawing/layout/pick';
import {Hint} from '../controls/layout';
import {Tap} from '../controls/Tap';
import {themed} from '../theme';
import {DiagramView} from './DiagramView';
import {useWidth} from './svg';

const WAITING = 'The drawing waits for valid inputs';

interface Props {
  readonly diagram: Diagram | undefined;
  readonly focusedKey?: string;
  readonly describe: Describe;
  readonly onPick: (key: string) => void;
  readonly height: number;
}

/** The live drawing of what is being measured. The last good one stays, dimmed, while there is none. */
export const Sketch = memo(function Sketch(props: Props) {
  const {diagram, focusedKey, describe, onPick, height} = props;
  const styles = useStyles();
  const {width, onLayout} = useWidth();
  const [last, setLast] = useState(diagram);
  const shown = diagram ?? last;
  if (shown !== last) setLast(shown);
  const layout = useMemo(
    () => (shown && width > 0 ? layOut(shown, {width, height, describe, focusedKey}) : undefined),
    [shown, width, height, describe, focusedKey],
  );

  // The choice is made as the finger lands: a browser then blurs the box, and the labels move.
  const touched = useRef<string>(undefined);
  function aim({nativeEvent: {locationX, locationY}}: GestureResponderEvent) {
    touched.current = layout && pick(layout, {x: locationX, y: locationY});
    return false;
  }
  function press() {
    if (touched.current) onPick(touched.current);
    touched.current = undefined;
  }

  return (
    <View
      testID="sketch"
      onLayout={onLayout}
      onStartShouldSetResponderCapture={aim}
      style={styles.paper}
    >
      <Tap
        role="img"
        aria-label={shown?.caption ?? WAITING}
        tabIndex={-1}
        onPress={press}
        style={[styles.picture, {height}]}
      >
        {layout && <DiagramView layout={layout} isStale={!diagram} width={width} height={height} />}
        {!shown && <Hint>{WAITING}</Hint>}
      </Tap>
    </View>
  );
});

const useStyles = themed(({colors}) => ({
  paper: {backgroundColor: colors.surface},
  picture: {alignItems: 'center', overflow: 'hidden'},
}));
