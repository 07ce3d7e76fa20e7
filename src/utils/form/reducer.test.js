import {formOf, formWith} from '../testing/forms';
import {near, packOf} from '../testing/support';
import {examplesBehind} from './reliance';

const UNDO = {type: 'undo'};

describe('a choice', () => {
  test('that a tap implies is the user’s own, and is never taken back', () => {
    const back = formOf('antiSquat')
      .choose({geometry: 'links'})
      .choose({geometry: 'instantCenter'});
    expect(back.values.axle).toBe('solid');
    expect(back.choose({geometry: 'torqueArm'}).status).toBe('ok');
  });

  test('that the user made is not changed by a tap that implies another', () => {
    const squat = formOf('antiSquat').choose({axle: 'independent'});
    expect(squat.choose({geometry: 'links'}).values.axle).toBe('independent');
  });

  test('moves no example that is in sight', () => {
    const car = formOf('antiSquat');
    expect(car.choose({axle: 'chain'}).values).toMatchObject({wheelbaseMm: 2600, cgHeightMm: 500});
  });
});

test.each([
  [
    'a rear bar, once it would be the front one',
    formOf('antiRollBar').open('balance'),
    {otherBarNmPerDeg: 200},
    [{axle: 'rear'}, {axle: 'front'}],
  ],
  [
    'a tongue load, once it would be one wheel’s',
    formOf('leafSpring').choose({massFrom: 'axle'}),
    {addedLoadKg: 272},
    [{massFrom: 'corner'}, {massFrom: 'axle'}],
  ],
  [
    'a link’s bolt, once it would be a ball joint',
    formOf('antiDive').choose({geometry: 'links'}),
    {lowerAxleZMm: 260},
    [{geometry: 'wishbones'}, {geometry: 'links'}],
  ],
])('%s is an example until its meaning is back', (_, start, typed, [away, back]) => {
  const [key] = Object.keys(typed);
  const moved = start.type({loadKg: 400, ...typed}).choose(away);
  expect([moved.values[key], moved.origins[key]]).toEqual([typed[key], 'example']);
  expect(moved.choose(back).origins[key]).toBe('typed');
});

describe('an example', () => {
  test('that is a share of another box follows it, until it is typed over', () => {
    const tube = formOf('torsionBar').choose({section: 'tubular'});
    expect(tube.type({outerDiameterMm: 50}).values.innerDiameterMm).toBe(36);
    expect(tube.type({innerDiameterMm: 18, outerDiameterMm: 50}).values.innerDiameterMm).toBe(18);
  });

  test('is accepted by Next', () => {
    const {origins} = formOf('coilSpring').after({type: 'accept', key: 'activeCoils'});
    expect(origins).toMatchObject({activeCoils: 'typed', wireDiameterMm: 'example'});
  });

  test('does not mark a result that it does not enter', () => {
    const {sheet} = formOf('antiRollBar').type({
      outerDiameterMm: 24,
      lengthMm: 950,
      armLengthMm: 240,
      bendingArmLengthMm: 270,
      bushSpacingMm: 700,
    });
    expect(examplesBehind(sheet, ['rateNPerMm'])).toEqual([]);
    expect(examplesBehind(sheet, ['rollStiffnessNmPerDeg'])).toEqual(['motionRatio', 'trackMm']);
  });

  test('makes an example of what Solve works out from it', () => {
    const apply = {type: 'apply', key: 'wireDiameterMm', value: 13, result: 'rateNPerMm'};
    const coil = formOf('coilSpring').type({coilDiameterMm: 90});
    expect(coil.after(apply).origins.wireDiameterMm).toBe('example');
    expect(coil.type({activeCoils: 7}).after(apply).origins.wireDiameterMm).toBe('typed');
  });

  test('is still one after "Swap them"', () => {
    const crossed = formOf('wishbone').type({lowerInnerYMm: 720});
    const {key, fix} = crossed.notes.find(note => note.fix);
    expect(crossed.after({type: 'correct', key, sets: fix.sets})).toMatchObject({
      values: {lowerInnerYMm: 690, lowerOuterYMm: 720},
      origins: {lowerInnerYMm: 'example', lowerOuterYMm: 'typed'},
    });
  });

  test.each([
    [true, 'example'],
    [false, 'typed'],
  ])('in another form (%p) makes a number taken from that %p', (isExample, origin) => {
    const loan = {name: 'Quick calc: Coil spring', value: 35, isExample};
    const taken = formOf('springFrequency').after({type: 'take', key: 'springRateNPerMm', loan});
    const later = taken.choose({ratioFrom: 'arm'});
    expect([later.values.springRateNPerMm, later.origins.springRateNPerMm]).toEqual([35, origin]);
  });
});

describe('a question', () => {
  const bar = formOf('antiRollBar');
  const asked = form => form.sheet.question.id;

  test('sets its choice as it opens, and Clear unsets it', () => {
    const balance = bar.open('balance').type({cgHeightMm: 430});
    expect([balance.values.balance, asked(balance)]).toEqual(['on', 'balance']);
    const cleared = balance.after({type: 'clear', section: 'balance'});
    expect([cleared.values, asked(cleared)]).toEqual([bar.values, 'part']);
  });

  test('stays while the first section is reopened', () => {
    expect(asked(bar.open('balance').open('part').open('more'))).toBe('balance');
  });

  test('stays under a known rate, unless it was left unanswered', () => {
    const bind = formOf('coilSpring').open('bind');
    expect(asked(bind.open('known'))).toBe('part');
    expect(asked(bind.type({freeLengthMm: 300}).open('known'))).toBe('bind');
  });

  test.each([
    ['coilSpring', {}, 'part'],
    ['coilSpring', {freeLengthMm: 300}, 'bind'],
    ['leafSpring', {loadKg: 380}, 'load'],
    ['leafSpring', {loadKg: 380, archMm: 150}, 'mount'],
    [
      'leafSpring',
      packOf(
        [
          [1200, 8],
          [900, 8, 'added'],
        ],
        {loadKg: 200, archMm: 150},
      ),
      'change',
    ],
    ['antiRollBar', {balance: 'on'}, 'balance'],
    ['springFrequency', {targetSagMm: 80}, 'sag'],
    ['antiSquat', {axle: 'chain', travelMm: 30}, 'travel'],
    ['wishbone', {rollDeg: 2}, 'move'],
    ['wishbone', {springMount: 'lower'}, 'spring'],
  ])('of saved work that names none is the one that it answers: %s %j', (id, inputs, question) => {
    expect(asked(formWith(id, inputs))).toBe(question);
  });

  test('says what it needs, and where that is', () => {
    const change = formOf('leafSpring').open('change');
    expect(change.trouble).toMatchObject({key: 'method'});
    expect(change.choose({method: 'pack'}).trouble).toMatchObject({key: 'loadKg'});
  });
});

describe('Undo', () => {
  const slip = formOf('coilSpring').type({wireDiameterMm: 0.5});
  const mended = slip.after({type: 'correct', key: 'wireDiameterMm', sets: {wireDiameterMm: 12.7}});

  test('names its box', () => {
    expect(mended.undo).toMatchObject([{message: '“Wire diameter” corrected'}]);
    expect(mended.after(UNDO).values.wireDiameterMm).toEqual(near(0.5));
  });

  test('leaves at the next edit, and at Save', () => {
    expect(mended.type({activeCoils: 6}).after(UNDO).values.wireDiameterMm).toBe(12.7);
    expect(mended.after({type: 'dropUndo'}, UNDO).values.wireDiameterMm).toBe(12.7);
  });

  test('takes back Restore and Revert', () => {
    const other = formOf('coilSpring').type({activeCoils: 3}).entries;
    const replaced = slip.after({type: 'replace', entries: other, message: 'Restored'});
    expect([replaced.entries, replaced.after(UNDO).entries]).toEqual([other, slip.entries]);
  });
});
