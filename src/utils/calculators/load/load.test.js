import fc from 'fast-check';
import {between, holds, near} from '../../testing/support';
import {wheelLoad} from './formula';

const PICKUP = {
  massFrom: 'axle',
  axleMassKg: 950,
  axle: 'rear',
  wheelsOnAxle: 2,
  unsprungMassKg: 75,
  addedLoadKg: '',
  addedBehindAxleMm: 1000,
  wheelbaseMm: 4000,
};

test('a scale reading is shared by the wheels, less what is unsprung', () => {
  expect(wheelLoad(PICKUP, '')).toEqual({presentKg: 400, fullKg: 400, hasAdded: false});
});

test('a tongue load weighs more than itself on the rear, and lifts the front', () => {
  const towing = {...PICKUP, addedLoadKg: 200};
  expect(wheelLoad(towing, '').fullKg).toBe(400 + 125);
  expect(wheelLoad({...towing, axle: 'front'}, '').fullKg).toBe(400 - 25);
});

test('a tandem trailer’s four wheels share all but the tongue weight', () => {
  const trailer = {massFrom: 'vehicle', massKg: 2000, frontWeightPct: 10, wheelsOnAxle: 4};
  expect(wheelLoad({...PICKUP, ...trailer}, '').presentKg).toEqual(near(450 - 75));
});

test('a corner takes all of an added load, unless it has no load of its own', () => {
  const corner = {...PICKUP, massFrom: 'corner', addedLoadKg: 60};
  expect(wheelLoad(corner, 300)).toEqual({presentKg: 300, fullKg: 360, hasAdded: true});
  expect(wheelLoad(corner, '')).toBeUndefined();
});

test('the two ends’ shares of an added load add up to it, and balance about its place', () => {
  const wheels = fc.constantFrom(1, 2, 4, 6);
  holds(
    fc.tuple(between(1, 3000), between(-6000, 3000), between(1000, 7000), wheels, wheels),
    ([addedLoadKg, addedBehindAxleMm, wheelbaseMm, frontWheels, rearWheels]) => {
      const onEnd = (axle, wheelsOnAxle) => {
        const load = {...PICKUP, addedLoadKg, addedBehindAxleMm, wheelbaseMm, axle, wheelsOnAxle};
        const {fullKg, presentKg} = wheelLoad(load, '');
        return (fullKg - presentKg) * wheelsOnAxle;
      };
      const [front, rear] = [onEnd('front', frontWheels), onEnd('rear', rearWheels)];
      expect(front + rear).toEqual(near(addedLoadKg));
      expect(front * (wheelbaseMm + addedBehindAxleMm) + rear * addedBehindAxleMm).toBeCloseTo(
        0,
        4,
      );
    },
  );
});
