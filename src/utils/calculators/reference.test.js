import {evaluate} from '.';
import computed from './reference/computed.json';
import depth from './reference/depth.json';
import peer from './reference/peer.json';
import published from './reference/published.json';

describe.each([
  ['a separate numerical model', computed],
  ['the same model in depth, and an exact beam', depth],
  ['a 3D suspension solver', peer],
  ['published worked examples', published],
])('agrees with %s', (_source, {cases}) => {
  test.each(cases)(
    '$calculator: $name',
    ({calculator, inputs, status, results = {}, tolerance, absolute, blames}) => {
      const evaluation = evaluate(calculator, inputs);
      expect(evaluation.status).toBe(status);
      if (blames) expect(evaluation.issues[0].key).toBe(blames);
      for (const [key, expected] of Object.entries(results)) {
        if (expected === null) {
          expect(evaluation.results).not.toHaveProperty(key);
        } else if (expected === 'atInfinity') {
          expect(evaluation.results[key]).toBe('atInfinity');
        } else {
          const size = Math.abs(expected);
          const allowed = (tolerance ?? 1e-5) * size + (absolute ?? (tolerance ? 0 : 1e-4));
          expect(evaluation.results).toHaveProperty(
            key,
            expect.closeTo(expected, -Math.log10(2 * allowed)),
          );
        }
      }
    },
  );
});
