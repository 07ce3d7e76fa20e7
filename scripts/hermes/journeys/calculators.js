// Each calculator is given a reference case key by key, then drawn, solved, graphed and shared.
import {check, equal, match, near, ok} from '../check';
import {perform} from '../gesture';
import {asked, PNG} from '../phone/modules';
import {shipped} from '../phone/runtime';
import {within} from '../phone/views';
import {back, boxText, figure, has, launch, pathsIn, quickCalc, tap, text, type} from '../user';

/** Results show two decimals. */
const ROUNDING = 0.0051;
const BACKSPACE = '';

/** A new form's starting choices may differ from the defaults, so every choice is made. */
function enter(calculator, inputs) {
  const form = calculator.form(inputs);
  for (const {id, fields, opens = {}} of calculator.sections(form, 'car')) {
    const isWanted = Object.entries(opens).every(([key, value]) => form.values[key] === value);
    if (!isWanted) continue;
    tap(id === 'more' ? id : `section-${id}`);
    for (const {key, kind} of fields) {
      const keys = String(form.values[key]);
      if (kind === 'choice') {
        if (has(`option-${key}-${keys}`)) tap(`option-${key}-${keys}`);
      } else if (has(`input-${key}`) && (keys !== '' || boxText(key) !== '')) {
        type(key, keys || [BACKSPACE]);
        equal(boxText(key), keys, key);
      }
    }
  }
  tap('section-part');
}

function exportsPicture(name, drawingId) {
  tap('export');
  const captured = within(asked.captures.pop());
  ok(
    captured.some(({props}) => props.testID === drawingId),
    'The picture lacks the drawing',
  );
  const {url, urls, filename} = asked.shares.pop();
  if (SETUP.platform === 'ios') equal([urls, filename], [[PNG], `${name}.png`]);
  else equal([url, filename], [PNG, name]);
}

function use(calculator) {
  const {
    id,
    title,
    results: [headline],
  } = calculator;
  const firstLength = ({inputs}) => {
    const form = calculator.form(inputs);
    const [{fields}] = calculator.sections(form, 'car');
    return fields.find(({key, quantity}) => quantity === 'length' && form.values[key] > 0);
  };
  const reference = SETUP.cases.find(
    it => it.calculator === id && Math.abs(it.results?.[headline.key]) > 1 && firstLength(it),
  );
  const expected = reference.results[headline.key];

  check(`${id}: typing a reference case shows its answer`, () => {
    quickCalc(id);
    enter(calculator, reference.inputs);
    near(figure(headline.key), expected, ROUNDING + 1e-4 * Math.abs(expected));
  });

  check(`${id}: Share sends the answer`, () => {
    tap('share');
    const {message} = asked.shares.pop();
    ok(message.includes(title) && message.includes(text(`result-${headline.key}`)), message);
  });

  check(`${id}: the drawing shows a length as it is typed`, () => {
    const {key} = firstLength(reference);
    const before = boxText(key);
    type(key, before);
    const paths = pathsIn('sketch');
    const after = String(Math.ceil(1.02 * before));
    type(key, after);
    match(text(`focused-${key}`).replace(/,/g, ''), new RegExp(`${after} mm`));
    ok(pathsIn('sketch').join() !== paths.join(), `The drawing did not follow ${key}`);
    type(key, before);
  });

  check(`${id}: Solve reaches a target`, () => {
    const target = (1.05 * expected).toFixed(2);
    tap('open-solve', 'solve-result', `choose-${headline.key}`);
    type('target', target);
    tap('apply');
    near(figure(headline.key), Number(target), ROUNDING);
  });

  check(`${id}: the graph is drawn, read by a drag, and exported`, () => {
    tap('open-graph');
    match(pathsIn('chart-line').join(), /^M(.+L){2}/);
    const readings = [100, 300].map(x => {
      perform('Pan', [
        {x: 200, y: 100},
        {x, y: 100},
      ]);
      return text('chart-readout');
    });
    ok(readings[0] !== readings[1], `The readout stays at ${readings[0]}`);
    exportsPicture(`${id}-graph`, 'chart');
  });

  if (!calculator.geometry) return;
  check(`${id}: a pinch zooms about the fingers, and the view is exported`, () => {
    back();
    tap('open-geometry');
    const corner = () =>
      pathsIn('stroke-link')[0]
        .match(/-?[\d.]+/g)
        .slice(0, 2)
        .map(Number);
    const [x, y] = corner();
    const fingers = {focalX: 150, focalY: 90, numberOfPointers: 2};
    for (const scale of [1, 2]) {
      perform('Pinch', [
        {...fingers, scale: 1},
        {...fingers, scale: 1},
        {...fingers, scale},
      ]);
      near(corner()[0], fingers.focalX + scale * (x - fingers.focalX), 0.5, 'x');
      near(corner()[1], fingers.focalY + scale * (y - fingers.focalY), 0.5, 'y');
    }
    exportsPicture(`${id}-geometry`, 'diagram');
  });
}

export function calculators() {
  check('the app launches', launch);
  shipped('src/utils/calculators/index.ts').CALCULATORS.forEach(use);
}
