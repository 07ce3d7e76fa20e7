import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useWindowDimensions, View} from 'react-native';
import Markdown, {MarkdownIt} from 'react-native-markdown-display';
import {IconButton} from './controls/Button';
import {Spread, useScrolling} from './controls/layout';
import {Backdrop} from './controls/Tap';
import {font, Text} from './controls/Text';
import {themed} from './theme';
import {FONTS, RADIUS, SPACE} from './theme/tokens';

// The typographer would turn "(c)" in a formula into "©".
const markdown = MarkdownIt({typographer: false});

interface Props {
  readonly title: string;
  readonly body: string;
  readonly onClose: () => void;
}

export function HelpSheet({title, body, onClose}: Props) {
  const styles = useStyles();
  const markdownStyles = useMarkdownStyles();
  const scrolling = useScrolling();
  const {height} = useWindowDimensions();
  return (
    <View style={styles.scrim}>
      <Backdrop onPress={onClose} />
      <BottomSheet
        enablePanDownToClose
        maxDynamicContentSize={0.85 * height}
        onClose={onClose}
        // The library's own parts announce themselves as sliders.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        style={styles.sheet}
      >
        <BottomSheetScrollView {...scrolling} testID="help-sheet">
          <Spread
            end={
              <IconButton icon="close" label="Close help" testID="close-help" onPress={onClose} />
            }
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
          </Spread>
          <Markdown markdownit={markdown} style={markdownStyles}>
            {body}
          </Markdown>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = themed(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  sheet: {
    borderTopWidth: 3,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));

const useMarkdownStyles = themed(({colors, fontScale}) => ({
  body: {...font(17 * fontScale), color: colors.ink, lineHeight: 24 * fontScale},
  paragraph: {marginTop: SPACE.tight, marginBottom: SPACE.small},
  heading2: {...font(15 * fontScale, FONTS.bold), color: colors.muted, marginTop: SPACE.small},
}));
