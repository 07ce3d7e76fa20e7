import {themed} from '../theme';
import {RADIUS, SPACE} from '../theme/tokens';
import type {IconName} from './Icon';
import {Icon} from './Icon';
import type {TapProps} from './Tap';
import {steady, Tap} from './Tap';
import type {Tone} from './Text';
import {Text} from './Text';

const TONES = {primary: 'onAccent', outline: 'ink', danger: 'danger', bare: 'ink'} as const;

interface Props extends TapProps {
  readonly label: string;
}

export const Button = steady(function Button({
  label,
  kind = 'outline',
  ...props
}: Props & {kind?: keyof typeof TONES}) {
  const styles = useStyles();
  return (
    <Tap {...props} style={[styles.button, styles[kind], props.style]}>
      <Text variant="strong" tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
});

interface IconProps extends Props {
  readonly icon: IconName;
}

export const IconButton = steady(function IconButton({
  label,
  icon,
  tone,
  ...props
}: IconProps & {tone?: Tone}) {
  const styles = useStyles();
  return (
    <Tap aria-label={label} {...props} style={[styles.icon, props.style]}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
});

/** One of a row of tools: an icon over its name. */
export const ToolButton = steady(function ToolButton({
  label,
  icon,
  isOn,
  isBare,
  ...props
}: IconProps & {isOn?: boolean; isBare?: boolean}) {
  const styles = useStyles();
  const tone = isOn ? 'onAccent' : 'ink';
  return (
    <Tap
      {...props}
      style={[
        styles.button,
        isOn ? styles.primary : isBare ? styles.bare : styles.outline,
        styles.tool,
      ]}
    >
      <Icon name={icon} tone={tone} size={20} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Tap>
  );
});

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
  tool: {alignItems: 'center', paddingHorizontal: SPACE.tight, paddingVertical: 3},
  icon: {alignItems: 'center'},
}));
