import {layOut} from '.';
import {boundsOf, contains, middleOf, sizeOf} from '../../geometry/box';
import {bearingDeg} from '../../geometry/plane';
import {lengthOf, pointAlong} from '../../geometry/polyline';
import {clashesOf} from '../../testing/drawings';
import {angle, center, closeUp, coordinate, diagram, diameter, length, part, view} from '../items';
import {ground} from '../parts';
import {pick} from './pick';

const SIZE = {width: 360, height: 160};
const at = (x, y) => ({x, y});
const describe = key =>
  key === 'hidden' ? undefined : {label: key, text: key === 'empty' ? '' : '15 mm'};
const BEAM = [ground(0, 2000), part('link', [at(0, 300), at(2000, 300)])];
const laidOut = (items, focusedKey) =>
  layOut(diagram('', [view('Side', [BEAM, items])]), {...SIZE, describe, focusedKey});
const textsOf = ({lines}) => lines.map(({text}) => text);
const scaleOf = ({strokes}) => lengthOf(strokes.link[0]) / 2000;

test('a dimension line is as long as what it measures, to the scale of the parts', () => {
  for (const [dimension, sizeMm] of [
    [length('a', at(0, 0), at(400, 300)), 500],
    [length('a', at(0, 0), at(400, 300), {axis: 'x'}), 400],
    [coordinate('a', at(700, 300), 'y'), 300],
    [coordinate('a', at(700, 300), 'x', {zero: 1000}), 300],
    [diameter('a', at(700, 150), 250), 250],
  ]) {
    const layout = laidOut(dimension, 'a');
    expect(lengthOf(layout.targets[0].line) / scaleOf(layout)).toBeCloseTo(sizeMm, 6);
  }
});

test.each([30, -30])('an angle of %d° turns from its datum the way of its sign', sweepDeg => {
  const {targets, strokes} = laidOut(angle('a', at(0, 300), 0, sweepDeg), 'a');
  const corner = strokes.link[0][0];
  const [start, end] = [targets[0].line[0], targets[0].line.at(-1)];
  expect(bearingDeg(corner, start)).toBeCloseTo(0);
  // The screen's y points down.
  expect(bearingDeg(corner, end)).toBeCloseTo(-sweepDeg);
});

test('a length of 0 shows as two arrows that meet', () => {
  const {strokes} = laidOut(coordinate('a', at(1000, 300), 'x', {zero: 1000}), 'a');
  const [one, other] = strokes.focusArrowhead;
  expect(one[0]).toEqual(other[0]);
  expect(sizeOf(boundsOf(strokes.focusArrowhead)).width).toBeGreaterThan(12);
});

test('a close-up magnifies only while one of its keys has focus', () => {
  const items = [
    coordinate('near', at(15, 300), 'x'),
    length('far', at(0, 300), at(2000, 300)),
    closeUp(['near'], [at(-50, 250), at(50, 350)]),
  ];
  const gapOf = ({strokes}) =>
    Math.abs(strokes.focusArrowhead[0][0].x - strokes.focusArrowhead[1][0].x);
  expect(gapOf(laidOut(items.slice(0, 2), 'near'))).toBeLessThan(3);
  expect(gapOf(laidOut(items, 'near'))).toBeGreaterThan(12);
  expect(scaleOf(laidOut(items, 'far'))).toBe(scaleOf(laidOut(items)));
});

test('the view widens to a highlighted point beyond the parts', () => {
  const {targets} = laidOut(coordinate('a', at(9000, 300), 'x'), 'a');
  expect(sizeOf(boundsOf([targets[0].line])).width).toBeCloseTo(328, 6);
});

test('the tag gives the value and the datum, or the name for an empty box', () => {
  const tagOf = key =>
    laidOut(coordinate(key, at(900, 300), 'y', {datum: 'from the ground'}), key).focus;
  expect(textsOf(tagOf('a'))).toEqual(['15 mm', 'from the ground']);
  expect(textsOf(tagOf('empty'))).toEqual(['empty', 'from the ground']);
});

test('a key that is not on screen is not drawn, and cannot be tapped', () => {
  const layout = laidOut(coordinate('hidden', at(900, 300), 'y'), 'hidden');
  expect(layout).toMatchObject({focus: undefined, targets: []});
  expect(layout.strokes.dimension).toBeUndefined();
  expect(pick(layout, at(150, 80))).toBeUndefined();
});

test('a tap picks the nearest dimension, by its line or its label', () => {
  const layout = laidOut([300, 1700].map(x => coordinate(`x${x}`, at(x, 300), 'y')));
  for (const {key, line, label} of layout.targets) {
    expect(pick(layout, pointAlong(line, 0.1))).toBe(key);
    expect(pick(layout, middleOf(label))).toBe(key);
  }
  expect([at(0, 0), at(360, 160)].map(tap => pick(layout, tap))).toEqual(['x300', 'x1700']);
});

test('centers beyond one edge each get a pointer of their own, next to their name', () => {
  const centers = [
    center('Left', at(-9e4, 0)),
    center('Right', at(-5e4, 900)),
    center('Roll', at(-1e8, 0)),
  ];
  const layout = laidOut(centers);
  expect(clashesOf(layout, SIZE)).toEqual([]);
  const owners = layout.strokes.center.map(([tip, base]) => {
    expect(tip.x).toBeLessThan(base.x);
    const beside = layout.labels.filter(({box}) => contains(box, at(tip.x + 18, tip.y)));
    return beside.flatMap(textsOf);
  });
  expect(owners).toEqual([['Left'], ['Right'], ['Roll']]);
});

test('a label stays off a solid part, but may lie in its hole', () => {
  const plate = part('steel', [at(0, 0), at(2000, 0), at(2000, 700), at(0, 700)]);
  const across = length('a', at(700, 500), at(1300, 500));
  const hole = part('hole', [at(600, 350), at(1400, 350), at(1400, 650), at(600, 650)]);
  const [solid, bored] = [laidOut([plate, across], 'a'), laidOut([plate, hole, across], 'a')];
  expect([solid, bored].flatMap(layout => clashesOf(layout, SIZE))).toEqual([]);
  expect(contains(boundsOf(bored.strokes.hole), middleOf(bored.focus.box))).toBe(true);
});

test('an example is muted, and its tag says that it is one', () => {
  const drawing = diagram('', [view('', [BEAM, coordinate('a', at(900, 300), 'y')])]);
  const options = {...SIZE, describe: () => ({label: 'Height', text: '15 mm', isExample: true})};
  expect(layOut(drawing, options).labels[0].lines).toContainEqual({
    lettering: 'example',
    text: '15 mm',
  });
  expect(textsOf(layOut(drawing, {...options, focusedKey: 'a'}).focus)).toEqual([
    'e.g. 15 mm',
    'Height',
  ]);
});
