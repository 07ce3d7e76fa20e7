import {Path} from 'react-native-svg';
import type {Outline, Strokes} from '../../types/layout';
import type {Pen} from './pens';

const tenths = (value: number) => Math.round(10 * value) / 10;

function pathOf(outlines: readonly Outline[]) {
  let path = '';
  for (const outline of outlines) {
    let command = 'M';
    for (const {x, y} of outline) {
      path += `${command}${tenths(x)} ${tenths(y)}`;
      command = 'L';
    }
  }
  return path;
}

/** One path for each pen that has something to draw. */
export const Paths = ({strokes, pens}: {strokes: Strokes; pens: readonly Pen[]}) =>
  pens.map(([ink, paint]) => {
    const outlines = strokes[ink];
    return (
      outlines && (
        <Path
          key={ink}
          testID={`stroke-${ink}`}
          d={pathOf(outlines)}
          fill="none"
          strokeLinejoin="round"
          {...paint}
        />
      )
    );
  });
