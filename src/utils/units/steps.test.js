import {stepped} from './steps';
import {UNITS} from './units';

test.each([
  [6, 10, 0],
  [4, 10, 0],
  [10, 20, 0],
  [0, 10, -10],
  [-6, 0, -10],
  [-10, 0, -20],
  [19.9, 20, 10],
])('from %d mm, a step of 10 goes up to %d and down to %d', (value, up, down) => {
  expect([1, -1].map(way => stepped(value, way, 10, UNITS.mm))).toEqual([up, down]);
});

test('in inches the step is half an inch, and many steps skip none', () => {
  let value = 0;
  for (let count = 1; count <= 40; count++) {
    value = stepped(value, 1, 10, UNITS.in);
    expect(value / 25.4).toBeCloseTo(count / 2, 9);
  }
});
