// Shares the width among a diagram's views, and fits each into its share.
import type {Dimension, Item, Measure, Point, View} from '../../../types/diagram';
import type {Box, Outline} from '../../../types/layout';
import type {Size} from '../../geometry/box';
import {boundsOf, boxAbout, cornersOf, grown, middleOf, sizeOf} from '../../geometry/box';
import type {Projection, Zoom} from '../../geometry/viewport';
import {projection} from '../../geometry/viewport';

/** No part enters this strip along the top. It holds titles, and labels with no other place. */
export const STRIP = 19;
/** Room for dimension lines around the parts. */
const MARGIN = {x: 16, detail: 11, top: 9, bottom: 25};
/** A lower drawing gives up its margins first. */
const FULL_HEIGHT = 160;
const LEAST_WIDTH = 104;
/** Of three views, the last two get this much. */
const THIRD_WIDTH = 88;
/** A view after the first takes at most this share of the height. */
const DETAIL_HEIGHT = 0.8;
const FAVORED_SHARE = 0.5;
const MOST_MAGNIFIED = 12;

export interface Pane extends Projection {
  readonly view: View;
  readonly box: Box;
  readonly isCloseUp?: boolean;
}

export const footOf = ({at, axis, zero}: Extract<Measure, {type: 'coordinate'}>): Point => ({
  ...at,
  [axis]: zero,
});

/** The points that must be in view for a dimension to be drawn. */
export function pointsOf(measure: Measure): Outline {
  switch (measure.type) {
    case 'length':
      return [measure.from, measure.to];
    case 'coordinate':
      return [footOf(measure), measure.at];
    case 'curve':
      return measure.points;
    case 'diameter':
      return cornersOf(
        boxAbout(measure.at, {width: measure.diameterMm, height: measure.diameterMm}),
      );
    default:
      return [measure.at];
  }
}

export const dimensionsOf = ({items}: View) => items.filter(item => item.kind === 'dimension');

const isEndless = (item: Item) =>
  item.kind === 'part' && (item.role === 'construction' || item.role === 'sightline');

function extentOf(item: Item, focused?: Dimension): Outline {
  if (item.kind === 'part') return isEndless(item) ? [] : item.points;
  if (item.kind === 'dimension') return item === focused ? pointsOf(item.measure) : [];
  return item.kind === 'center' || item.kind === 'closeUp' ? [] : [item.at];
}

const boundsOfView = ({items}: View, focused?: Dimension) =>
  boundsOf(items.map(item => extentOf(item, focused)));

function roomIn(box: Box): Box {
  const squeeze = Math.min(1, box.bottom / FULL_HEIGHT) ** 2;
  const {top, bottom} = box;
  return {
    ...grown(box, -MARGIN.x),
    top: top + MARGIN.top * squeeze,
    bottom: bottom - MARGIN.bottom * squeeze,
  };
}

function closeUpPane(view: View, focused: Dimension, box: Box): Pane | undefined {
  const closeUp = view.items
    .filter(item => item.kind === 'closeUp')
    .find(({keys}) => keys.includes(focused.key));
  if (!closeUp) return undefined;
  const framed = boundsOf([closeUp.points, pointsOf(focused.measure)]);
  const least = sizeOf(boundsOfView(view)).width / MOST_MAGNIFIED;
  const floor = boxAbout(middleOf(framed), {width: least, height: 0});
  const bounds = boundsOf([cornersOf(framed), cornersOf(floor)]);
  return {view, box, isCloseUp: true, ...projection(bounds, roomIn(box))};
}

const sum = (values: readonly number[]) => values.reduce((total, each) => total + each, 0);

/** The views after the first are squeezed in proportion, but never to a sliver. */
function widthsFor(wanted: readonly number[], width: number) {
  const total = sum(wanted);
  if (total <= width) return wanted.map(each => each + (width - total) / wanted.length);
  const even = width / wanted.length;
  const rest = wanted.slice(1).map(each => {
    const share = wanted.length > 2 ? THIRD_WIDTH : Math.max(LEAST_WIDTH, (each * width) / total);
    return Math.min(even, share);
  });
  return [width - sum(rest), ...rest];
}

/** A later view that holds the highlighted dimension grows at the others' cost. */
function favoring(favorite: number, widths: readonly number[], wanted: readonly number[]) {
  const [whole, present] = [sum(widths), widths[favorite] ?? 0];
  const favored = Math.min(wanted[favorite] ?? 0, FAVORED_SHARE * whole);
  if (favorite === 0 || favored <= present) return widths;
  return widths.map((each, index) =>
    index === favorite ? favored : (each * (whole - favored)) / (whole - present),
  );
}

export function panesOf(
  all: readonly View[],
  size: Size,
  focused?: Dimension,
  zoom?: Zoom,
): Pane[] {
  const whole = {left: 0, top: STRIP, right: size.width, bottom: size.height};
  const home = focused && all.find(({items}) => items.includes(focused));
  const closeUp = home && closeUpPane(home, focused, whole);
  if (closeUp) return [closeUp];
  // With a dimension highlighted, a third view gives up its room.
  const second = all[0] === home ? all[1] : home;
  const views = home ? all.filter(view => view === all[0] || view === second) : all;

  const height = sizeOf(roomIn(whole)).height;
  const heightOf = (index: number) => (index === 0 ? height : DETAIL_HEIGHT * height);
  const wanted = views.map((view, index) => {
    const shape = sizeOf(boundsOfView(view));
    const width = (heightOf(index) * shape.width) / shape.height || 0;
    return Math.min(size.width, width + (index === 0 ? 2 : 4) * MARGIN.x);
  });
  const widths = favoring(home ? views.indexOf(home) : 0, widthsFor(wanted, size.width), wanted);

  let left = 0;
  return views.map((view, index) => {
    const width = widths[index] ?? 0;
    const box = {...whole, left, right: left + width};
    left += width;
    const room = boxAbout(middleOf(roomIn(box)), {
      width: width - 2 * (index === 0 ? MARGIN.x : MARGIN.detail),
      height: heightOf(index),
    });
    return {view, box, ...projection(boundsOfView(view, focused), room, zoom)};
  });
}

/** A view alone, with no room for labels. */
export function barePane(view: View, size: Size): Pane {
  const box = {left: 0, top: 0, right: size.width, bottom: size.height};
  return {view, box, ...projection(boundsOfView(view), grown(box, -2))};
}
