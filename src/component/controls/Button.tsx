import {themed} from '../theme';
import {RADIUS, SPACE} from '../theme/tokens';
import type {IconName} from './Icon';
import {Icon} from './Icon';
import type {TapProps} from './Tap';
import {Tap} from './Tap';
import type {Tone} from './Text';
import {Text} from './Text';

const TONES = {primary: 'onAccent', outline: 'ink', danger: 'danger', bare: 'ink'} as const;

interface Props extends TapProps {
  readonly label: string;
}

export function Button({label, kind = 'outline', ...props}: Props & {kind?: keyof typeof TONES}) {
  const styles = useStyles();
  return (
    <Tap {...props} style={[styles.button, styles[kind], props.style]}>
      <Text variant="strong" tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({label, icon, tone, ...props}: Props & {icon: IconName; tone?: Tone}) {
  const styles = useStyles();
  return (
    <Tap aria-label={label} {...props} style={styles.icon}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
}

const useStyles = themed(({colors}) => ({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  primary: {backgroundColor: colors.accent, borderColor: colors.accent},
  outline: {backgroundColor: colors.surface, borderColor: colors.border},
  danger: {borderColor: colors.danger},
  bare: {flexGrow: 0, borderWidth: 0},
  label: {textAlign: 'center'},
  icon: {alignItems: 'center'},
}));
