import {readFileSync} from 'node:fs';
import {calculatorById} from '..';
import {resultsOf} from '../../testing/support';
import {parts} from '../reference/real-parts.json';

const manual = readFileSync('docs/leaf-springs.md', 'utf8');
const springs = parts.filter(({calculator}) => calculator === 'leafSpring');

const errorPct = ({inputs, theirs}) =>
  100 * (resultsOf('leafSpring', inputs)[theirs.key] / theirs.value - 1);
const signed = pct => `${pct < 0 ? '−' : '+'}${Math.abs(pct).toFixed(0)} %`;

test.each(springs)('$part, by $method, is as the manual’s table says', spring => {
  expect(errorPct(spring)).toBeCloseTo(spring.errorPct, 1);
  const row = manual.split('\n').find(line => line.startsWith(`| ${spring.part} `));
  const [, , theirs, , quick, pack] = row.split('|').map(cell => cell.trim());
  expect(theirs).toBe(spring.theirs.value.toFixed(1));
  expect(spring.method === 'quick' ? quick : pack).toBe(signed(errorPct(spring)));
  for (const source of [spring.source].flat()) expect(manual).toContain(source);
});

test.each([
  ['quick', 'Quick was'],
  ['pack', 'Leaf by leaf'],
])('help gives the whole spread of the %s method', (method, name) => {
  const errors = springs.filter(({inputs}) => inputs.method === method).map(errorPct);
  const [low, high] = [-Math.min(...errors), Math.max(...errors)].map(Math.round);
  expect(calculatorById('leafSpring').help.about.meaning).toContain(
    `${name} from ${low} % low to ${high} % high`,
  );
});
