import {evaluate} from '.';
import computed from './reference/computed.json';
import peer from './reference/peer.json';
import published from './reference/published.json';

describe.each([
  ['a separate numerical model', computed],
  ['a 3D suspension solver', peer],
  ['published worked examples', published],
])('agrees with %s', (_source, {cases}) => {
  test.each(cases)(
    '$calculator: $name',
    ({calculator, inputs, status, results = {}, tolerance}) => {
      const evaluation = evaluate(calculator, inputs);
      expect(evaluation.status).toBe(status);
      for (const [key, expected] of Object.entries(results)) {
        if (expected === null) {
          expect(evaluation.results).not.toHaveProperty(key);
        } else if (expected === 'atInfinity') {
          expect(evaluation.results[key]).toBe('atInfinity');
        } else {
          const size = Math.abs(expected);
          const allowed = tolerance ? tolerance * size : 1e-5 * size + 1e-4;
          expect(evaluation.results).toHaveProperty(
            key,
            expect.closeTo(expected, -Math.log10(2 * allowed)),
          );
        }
      }
    },
  );
});
