import type {Lettering, TextLine} from '../../../types/layout';
import type {Size} from '../../geometry/box';

export const LETTERING: Record<Lettering, {fontSize: number; lineHeight: number}> = {
  title: {fontSize: 11, lineHeight: 13},
  name: {fontSize: 11, lineHeight: 12},
  value: {fontSize: 12, lineHeight: 13},
  focus: {fontSize: 15, lineHeight: 17},
};

/** The widest advance in each class of Barlow's characters, in ems. Nothing is measured on screen. */
const ADVANCES = new Map(
  Object.entries({
    " il.,'’·jI": 0.28,
    'frt()1°-': 0.42,
    'ABCDEFGHJKLNOPQRSTUVXYZ4#': 0.68,
    'mwMW%&': 0.88,
  }).flatMap(([characters, advance]) => [...characters].map(each => [each, advance] as const)),
);
const USUAL_ADVANCE = 0.58;

function widthOf({lettering, text}: TextLine) {
  let ems = 0;
  for (const character of text) ems += ADVANCES.get(character) ?? USUAL_ADVANCE;
  return ems * LETTERING[lettering].fontSize;
}

export const sizeOfText = (lines: readonly TextLine[], padding = 1): Size => ({
  width: Math.ceil(Math.max(...lines.map(widthOf))) + 2 * padding,
  height: lines.reduce((sum, {lettering}) => sum + LETTERING[lettering].lineHeight, 0),
});

export const lettered = (lettering: Lettering, text = ''): TextLine[] =>
  text ? [{lettering, text}] : [];
