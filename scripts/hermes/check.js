// Assertions for inside Hermes, which has no test library. Each outcome is printed as a line of JSON.
import {complaints} from './phone/runtime';

const show = JSON.stringify;

export function ok(holds, message) {
  if (!holds) throw new Error(message);
}

export const equal = (actual, expected, what = '') =>
  ok(show(actual) === show(expected), `${what} ${show(actual)} is not ${show(expected)}`);

export const match = (actual, pattern) =>
  ok(pattern.test(actual), `${show(actual)} does not match ${pattern}`);

export const near = (actual, expected, allowed, what = '') =>
  ok(Math.abs(actual - expected) <= allowed, `${what} ${actual} is not ${expected} ± ${allowed}`);

export const report = line => print(show(line));

/** It also fails if the app logged a warning or an error, or threw. */
export function check(name, run) {
  try {
    run();
  } catch (error) {
    complaints.push(error.stack);
  }
  report({name, failures: [...new Set(complaints.splice(0))]});
}
