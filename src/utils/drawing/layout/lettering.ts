import type {Lettering, TextLine} from '../../../types/layout';
import type {Size} from '../../geometry/box';

export const LETTERING: Record<Lettering, {fontSize: number; lineHeight: number}> = {
  title: {fontSize: 11, lineHeight: 13},
  center: {fontSize: 12, lineHeight: 13},
  name: {fontSize: 11, lineHeight: 12},
  value: {fontSize: 12, lineHeight: 13},
  example: {fontSize: 12, lineHeight: 13},
  focus: {fontSize: 15, lineHeight: 17},
};

/** About the widest advance in each class of Barlow's characters, in ems. Nothing is measured on screen. */
const ADVANCES = new Map(
  Object.entries({
    " '’": 0.21,
    'il.,·jI': 0.275,
    'frt()1°': 0.39,
    'aksvyz7-': 0.535,
    'ABCDEGHKNOPQRSUVXY4#': 0.68,
    'mwMW%&': 0.86,
  }).flatMap(([characters, advance]) => [...characters].map(each => [each, advance] as const)),
);
const USUAL_ADVANCE = 0.57;

function widthOf({lettering, text}: TextLine) {
  let ems = 0;
  for (const character of text) ems += ADVANCES.get(character) ?? USUAL_ADVANCE;
  return ems * LETTERING[lettering].fontSize;
}

export const sizeOfText = (lines: readonly TextLine[]): Size => ({
  width: Math.ceil(Math.max(...lines.map(widthOf))) + 2,
  height: lines.reduce((sum, {lettering}) => sum + LETTERING[lettering].lineHeight, 0),
});

/** The space beside a tag's words, and between them when they are in a row. */
export const TAG_SPACE = 4;

export function sizeOfTag(lines: readonly TextLine[], isRow: boolean): Size {
  const {width, height} = sizeOfText(lines);
  return isRow
    ? {
        width: lines.reduce((sum, line) => sum + widthOf(line) + TAG_SPACE, TAG_SPACE),
        height: LETTERING.focus.lineHeight,
      }
    : {width: width + TAG_SPACE, height: height + 2};
}

export const lettered = (lettering: Lettering, text = ''): TextLine[] =>
  text ? [{lettering, text}] : [];
