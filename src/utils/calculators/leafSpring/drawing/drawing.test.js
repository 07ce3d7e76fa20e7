import {calculatorById} from '../..';
import {near} from '../../../testing/support';
import {OVERLOAD, pickup, shackle} from '../testing/springs';

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const along = points =>
  points.slice(1).reduce((sum, at, index) => sum + apart(at, points[index]), 0);

function drawn(inputs) {
  const outcome = calculatorById('leafSpring').outcome(inputs);
  const items = outcome.draw().views.flatMap(view => view.items);
  return {
    items,
    results: outcome.results,
    measure: key => items.find(at => at.key === key).measure,
  };
}

const MOUNTED = {
  ...shackle(1255, 110, 120),
  loadKg: 380,
  pinOffsetMm: -60,
  overloadBy: 'gap',
  overloadGapMm: 25,
};

test.each(['free', 'loaded'])('a spring measured %s is drawn at its own sizes', archAt => {
  const archMm = archAt === 'free' ? 200 : 100;
  const inputs = pickup([[1200, 8, 'added', 170], OVERLOAD], {...MOUNTED, archMm, archAt});
  const {measure} = drawn(inputs);
  for (const key of ['archMm', 'shackleLengthMm', 'overloadGapMm', 'leaves.5.archMm']) {
    expect([key, apart(measure(key).from, measure(key).to)]).toEqual([
      key,
      near(inputs[key], 0.002),
    ]);
  }
  expect(along(measure('leaves.0.lengthMm').points)).toEqual(near(1320, 0.002));
});

test('the leaf is drawn loaded, at the ride height, with its free arch dashed', () => {
  const {items, results, measure} = drawn(pickup([], {...MOUNTED, archMm: 200}));
  expect(-measure('pinOffsetMm').to.y).toEqual(near(results.rideHeightMm, 1e-6));
  const free = items.find(({role, points}) => role === 'ghost' && points.length > 2);
  const lowest = Math.min(...free.points.map(({y}) => y));
  expect(-lowest).toEqual(near(results.rideHeightMm + results.sagMm, 0.03));
});

test('each leaf is drawn in its role, in the side view and in section', () => {
  const {items} = drawn(pickup([[1200, 8, 'added'], [500, 8, 'pulled'], OVERLOAD]));
  for (const role of ['addedLeaf', 'pulledLeaf', 'overloadLeaf']) {
    expect(items.filter(item => item.role === role)).toHaveLength(2);
  }
});
