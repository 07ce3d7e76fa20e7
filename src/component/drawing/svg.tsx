import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {Platform} from 'react-native';
import type {TextProps} from 'react-native-svg';
import {Text} from 'react-native-svg';
import {useTheme} from '../theme';
import {FONTS} from '../theme/tokens';

const LABEL_SIZE = 13;

// A browser draws an exported SVG without the page's fonts, so it needs a second choice.
const FAMILY = Platform.select({web: `${FONTS.regular}, sans-serif`, default: FONTS.regular});

export const SvgLabel = (props: TextProps) => (
  <Text fontFamily={FAMILY} fontSize={LABEL_SIZE} fill={useTheme().colors.ink} {...props} />
);

/** The width of the view that is given `onLayout`. It is 0 until that view is first laid out. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A screen that is covered by another reports no width.
    if (layout.width > 0) setWidth(layout.width);
  };
  return {width, onLayout};
}
