import {CALCULATORS} from '.';
import {CALCULATOR_IDS} from './ids';

test('the ids are those of the registry', () => {
  expect(new Set(CALCULATOR_IDS)).toEqual(new Set(CALCULATORS.map(({id}) => id)));
});
