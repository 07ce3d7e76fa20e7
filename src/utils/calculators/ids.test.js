import {CALCULATORS} from '.';
import {CALCULATOR_IDS} from './ids';

test('the ids are those of the registry', () => {
  expect(CALCULATOR_IDS).toEqual(CALCULATORS.map(({id}) => id));
});
