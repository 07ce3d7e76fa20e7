import {formatMeasure} from '../units/format';
import {displayUnit} from '../units/units';

const NOTATION = {decimalSeparator: '.', decimals: 2};

/** What a form would say of each key on its screen. */
export const describerOf =
  ({fields, values, listed, results}, system = 'metric') =>
  key => {
    const item = [...fields, ...listed].find(each => each.key === key);
    if (!item) return undefined;
    const value = fields.includes(item) ? values[key] : results[key];
    const unit = displayUnit(item.quantity ?? 'number', system);
    const text = typeof value === 'number' ? formatMeasure(value, unit, NOTATION) : '';
    return {label: item.label, text};
  };

export const dimensionsOf = ({views}) =>
  views.flatMap(({items}) => items.filter(({kind}) => kind === 'dimension'));

const FILLED = ['tire', 'farSteel', 'steel', 'overloadLeaf', 'addedLeaf', 'pulledLeaf', 'clamp'];
const OUTLINED = ['body', 'ground', 'hatch', 'ghost', 'hole', 'spring', 'upright', 'link'];
const SYMBOLS = ['joint', 'solid', 'center'];

const segmentsOf = line => line.slice(1).map((to, index) => [line[index], to]);
const meet = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Whether a box has corners on both sides of a segment's line, within the segment's own bounds. */
function crosses([a, b], box) {
  const [left, right] = [Math.min(a.x, b.x), Math.max(a.x, b.x)];
  if (!meet({left, right, top: Math.min(a.y, b.y), bottom: Math.max(a.y, b.y)}, box)) return false;
  const sides = [box.left, box.right].flatMap(x =>
    [box.top, box.bottom].map(y => (b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x)),
  );
  return Math.min(...sides) <= 0 && Math.max(...sides) >= 0;
}

const encloses = (outline, {x, y}) =>
  segmentsOf(outline).filter(
    ([a, b]) => a.y > y !== b.y > y && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y),
  ).length %
    2 ===
  1;

/** The inks of the parts that show under a box. It uses exact geometry, not the layout's own map. */
function partsUnder(strokes, label) {
  const box = {...label, top: Math.max(label.top, strokes.strip[0][2].y)};
  if (box.top >= box.bottom) return [];
  const corner = {x: box.left, y: box.top};
  const isOver = ink => strokes[ink]?.some(outline => encloses(outline, corner));
  return [...FILLED, ...OUTLINED, ...SYMBOLS].filter(
    ink =>
      strokes[ink]?.some(outline => segmentsOf(outline).some(segment => crosses(segment, box))) ||
      (FILLED.includes(ink) && isOver(ink) && !isOver('hole')),
  );
}

/** Each label that leaves the view, or covers another label or a part, in words. */
export function clashesOf({strokes, labels, focus}, {width, height}) {
  const all = focus ? [focus, ...labels] : labels;
  const named = ({lines}) => `"${lines.map(({text}) => text).join(' ')}"`;
  return all.flatMap((label, index) => {
    const {box} = label;
    const isInView = box.left >= 0 && box.top >= 0 && box.right <= width && box.bottom <= height;
    return [
      ...(isInView ? [] : ['the edge']),
      ...all
        .slice(0, index)
        .filter(other => meet(other.box, box))
        .map(named),
      ...partsUnder(strokes, box),
    ].map(other => `${named(label)} overlaps ${other}`);
  });
}

/** The paths to the numbers in some data that are NaN or infinite. */
export function notFinite(data, path = []) {
  if (typeof data === 'number') return Number.isFinite(data) ? [] : [path.join('.')];
  if (typeof data !== 'object' || data === null) return [];
  const found = [];
  for (const key in data) {
    path.push(data.key ?? data.role ?? key);
    found.push(...notFinite(data[key], path));
    path.pop();
  }
  return found;
}

const distance = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);

/** The length or angle that a dimension is drawn across. NaN for a callout. */
export function spanOf({type, from, to, axis, at, zero, points, sweepDeg, diameterMm}) {
  if (type === 'length') return axis ? Math.abs(to[axis] - from[axis]) : distance(from, to);
  if (type === 'coordinate') return Math.abs(at[axis] - zero);
  if (type === 'curve') return segmentsOf(points).reduce((sum, ends) => sum + distance(...ends), 0);
  return Math.abs(sweepDeg ?? diameterMm);
}
