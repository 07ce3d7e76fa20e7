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
  pin: 'M9 3.5h6M10 3.5v6l-3.5 5h11L14 9.5v-6M12 14.5V21',
  graph: 'M4 4v16h16M7.5 16c4 0 4-8 11.5-9',
  geometry: 'M4 7l15-2v14L4 16M4 5v13',
  target: 'M12 5a7 7 0 1 0 0 14a7 7 0 1 0 0-14M12 2v6M12 16v6M2 12h6M16 12h6',
  flag: 'M6 21V4h12l-3 4.5l3 4.5H6',
  share: 'M12 15V3M8 7l4-4l4 4M5 12v8h14v-8',
  take: 'M12 3v11M7.5 9.5L12 14l4.5-4.5M5 15v5h14v-5',
  back: 'M9 5L4 10l5 5M4 10h10a5 5 0 0 1 0 10h-3',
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
