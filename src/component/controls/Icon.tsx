import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../theme';
import type {Tone} from './Text';

const PATHS = {
  help: 'M12 2.5a9.5 9.5 0 1 0 0 19a9.5 9.5 0 1 0 0-19M9.2 9.4a2.8 2.8 0 1 1 4.2 2.4c-.9.5-1.4 1-1.4 2M12 17v.1',
  down: 'M6 9l6 6l6-6',
  up: 'M6 15l6-6l6 6',
  left: 'M15 6l-6 6l6 6',
  right: 'M9 6l6 6l-6 6',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 12.5l5 5L19 7',
  dots: 'M12 4.5v1M12 11.5v1M12 18.5v1',
};

export type IconName = keyof typeof PATHS;

interface Props {
  readonly name: IconName;
  readonly tone?: Tone;
  readonly size?: number;
}

export const Icon = memo(function Icon({name, tone = 'muted', size = 22}: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{flexShrink: 0}}>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={useTheme().colors[tone]}
        strokeWidth={name === 'dots' ? 3 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
