import fc from 'fast-check';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {between} from './support';

const FOLDER = join(__dirname, '../calculators');

/** The model-written parts that each calculator's folder lists, from a kart's to a 20-ton truck's. */
const SAMPLES = readdirSync(FOLDER)
  .map(name => join(FOLDER, name, 'samples.js'))
  .filter(existsSync)
  .flatMap(path => require(path).default);

export const samplesOf = ({id}) => SAMPLES.filter(({calculator}) => calculator === id);

/** One of a calculator's samples, with each measurement moved by up to `share` of itself. */
export const nearSamples = (calculator, share = 0.1) =>
  fc.constantFrom(...samplesOf(calculator)).chain(({inputs}) => {
    const {fields, values} = calculator.form(inputs);
    const measured = fields.filter(
      ({key, kind, whole}) => kind === 'number' && !whole && typeof values[key] === 'number',
    );
    const moved = measured.map(({key}) => [
      key,
      between(1 - share, 1 + share).map(by => by * values[key]),
    ]);
    return fc.record(Object.fromEntries(moved)).map(changes => ({...inputs, ...changes}));
  });
