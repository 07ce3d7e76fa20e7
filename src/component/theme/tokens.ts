const light = {
  ground: '#EEF0F1',
  surface: '#FFFFFF',
  ink: '#15191C',
  muted: '#4F5961',
  rule: '#CDD3D7',
  border: '#76818A',
  accent: '#FFC400',
  onAccent: '#15191C',
  /** The accent where it must stand out as a thin line. */
  accentLine: '#9A6200',
  danger: '#B3261E',
  panel: '#15191C',
  onPanel: '#F2F4F5',
  scrim: '#000000A0',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  ground: '#14181B',
  surface: '#20262A',
  ink: '#EEF1F3',
  muted: '#A9B3BB',
  rule: '#363F45',
  accentLine: '#FFC400',
  danger: '#FF9A91',
  panel: '#000000',
};

export const COLORS = {light, dark};

/** Each is both the file's name and its PostScript name, so it resolves on Android and iOS. */
export const FONTS = {regular: 'Barlow-Medium', bold: 'Barlow-Bold'};

export const SPACE = {tight: 4, small: 8, medium: 12, edge: 16, large: 24};
export const RADIUS = 4;
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 560;
