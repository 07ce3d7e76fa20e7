import {memo, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {Button} from '../controls/Button';
import {Icon} from '../controls/Icon';
import {Spread} from '../controls/layout';
import {useSight} from '../controls/Page';
import {Tap} from '../controls/Tap';
import {Text} from '../controls/Text';
import {themed} from '../theme';
import {SPACE} from '../theme/tokens';

interface Props {
  readonly id: string;
  readonly title: string;
  readonly testID: string;
  readonly isOpen: boolean;
  /** Its values, while it is closed. */
  readonly line?: string;
  /** What in it needs the user, while it is closed. */
  readonly mark?: string;
  readonly hasError?: boolean;
  readonly onOpen: (id: string) => void;
  readonly onClear?: (id: string) => void;
}

export const SectionHeader = memo(function SectionHeader(props: Props) {
  const {id, title, testID, isOpen, line, mark, hasError, onOpen, onClear} = props;
  const styles = useStyles();
  const {toTop} = useSight();
  const header = useRef<View>(null);
  // The section that closes takes its height with it, so the page goes to the one that was tapped.
  const wasTapped = useRef(false);
  useEffect(() => {
    if (isOpen && wasTapped.current) toTop(header.current);
    wasTapped.current = false;
  }, [isOpen, toTop]);

  const end = !isOpen && (
    <>
      {mark && (
        <Text
          variant="small"
          tone={hasError ? 'danger' : 'muted'}
          testID={`mark-${id}`}
          style={styles.mark}
        >
          {mark}
        </Text>
      )}
      <Icon name="down" />
    </>
  );
  const clear = isOpen && onClear && (
    <Button
      kind="bare"
      label="Clear"
      aria-label={`Clear: ${title}`}
      testID={`clear-${id}`}
      onPress={() => onClear(id)}
    />
  );
  return (
    <View ref={header} collapsable={false} style={[styles.header, isOpen && styles.open]}>
      <Spread end={clear}>
        <Tap
          aria-expanded={isOpen}
          testID={testID}
          onPress={() => {
            wasTapped.current = !isOpen;
            onOpen(id);
          }}
          style={styles.title}
        >
          <Spread end={end}>
            <Text variant="strong">{title}</Text>
            {line && (
              <Text variant="small" tone="muted" numberOfLines={1}>
                {line}
              </Text>
            )}
          </Spread>
        </Tap>
      </Spread>
    </View>
  );
});

const useStyles = themed(({colors}) => ({
  header: {borderTopWidth: 1, borderColor: colors.rule},
  open: {borderTopWidth: 3, borderColor: colors.accent},
  title: {paddingVertical: SPACE.tight + 2},
  mark: {marginHorizontal: SPACE.tight},
}));
