import {evaluate} from '.';
import computed from './reference/computed.json';
import depth from './reference/depth.json';
import outside from './reference/outside.json';
import peer from './reference/peer.json';
import published from './reference/published.json';
import questions from './reference/questions.json';

// Each file's "about" gives its allowance: a share of the size, plus an amount.
describe.each([
  ['a separate numerical model', computed, 1e-4],
  ['the same model in depth, and an exact beam', depth, 1e-4],
  ['the same model on each question', questions, 1e-4],
  ['a 3D suspension solver', peer, 1e-4],
  ['published worked examples', published, 0],
  ['other solvers and published figures', outside, 1e-4],
])('agrees with %s', (_source, {cases}, amount) => {
  test.each(cases)(
    '$calculator: $name',
    ({calculator, inputs, status, results = {}, tolerance = 1e-5, absolute = amount, blames}) => {
      const evaluation = evaluate(calculator, inputs);
      expect(evaluation.status).toBe(status);
      if (blames) expect(evaluation.issues[0].key).toBe(blames);
      for (const [key, expected] of Object.entries(results)) {
        if (expected === null) {
          expect(evaluation.results).not.toHaveProperty(key);
        } else if (expected === 'atInfinity') {
          expect(evaluation.results[key]).toBe('atInfinity');
        } else {
          const allowed = tolerance * Math.abs(expected) + absolute;
          expect(evaluation.results).toHaveProperty(
            key,
            expect.closeTo(expected, -Math.log10(2 * allowed)),
          );
        }
      }
    },
  );
});
