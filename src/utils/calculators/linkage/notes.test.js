import {calculatorById} from '..';
import {formOf} from '../../testing/forms';

const notesOf = (id, inputs) => calculatorById(id).outcome(inputs).notes;
const SPRING = {springMount: 'lower'};

test.each([
  ['wishbone', {lowerInnerZMm: -160}, 'lowerInnerZMm', /below the ground/],
  ['wishbone', {upperInnerZMm: 0}, 'upperInnerZMm', /below the ground/],
  ['strut', {lowerOuterZMm: -5}, 'lowerOuterZMm', /below the ground/],
  ['wishbone', {lowerOuterYMm: 800}, 'lowerOuterYMm', /outboard of the tire/],
  ['wishbone', {upperOuterYMm: 790}, 'upperOuterYMm', /outboard of the tire/],
  ['strut', {strutTopYMm: 900}, 'strutTopYMm', /outboard of the tire/],
  ['wishbone', {trackMm: 1300}, 'lowerOuterYMm', /outboard of the tire/],
  ['strut', {lowerInnerYMm: 50, lowerOuterYMm: 370}, 'lowerOuterYMm', /far inboard/],
  ['wishbone', {upperInnerYMm: 700}, 'upperInnerYMm', /outboard of its ball joint/],
  ['wishbone', {upperInnerZMm: 120}, 'upperInnerZMm', /below the lower pivot/],
  ['wishbone', {upperOuterZMm: 120}, 'upperOuterZMm', /not above the lower ball joint/],
  ['strut', {strutTopZMm: 300}, 'strutTopZMm', /not above/],
  ['strut', {travelMm: 210}, 'travelMm', /below the ground/],
  ['wishbone', {...SPRING, springArmZMm: -20}, 'springArmZMm', /below the ground/],
  ['wishbone', {...SPRING, springArmZMm: 700}, 'springArmYMm', /off the end/],
  ['wishbone', {...SPRING, springTopZMm: 100}, 'motionRatio', /does not shorten/],
])('%s with %j gets a note at %s', (id, inputs, key, words) => {
  expect(notesOf(id, inputs)).toContainEqual(
    expect.objectContaining({key, message: expect.stringMatching(words)}),
  );
});

test.each([
  ['the width between both ball joints', {lowerOuterYMm: 1380}, {lowerOuterYMm: 690}],
  [
    'a pivot and its ball joint swapped',
    {lowerInnerYMm: 690, lowerOuterYMm: 300},
    {lowerInnerYMm: 300, lowerOuterYMm: 690},
  ],
])('one tap corrects %s', (_, inputs, sets) => {
  expect(notesOf('wishbone', inputs).find(({fix}) => fix).fix.sets).toEqual(sets);
});

describe.each(['wishbone', 'strut', 'steering'])('the example %s', id => {
  test.each(['car', 'truck', 'motorcycle', 'boat'])('of a %s fits any track', vehicleType => {
    for (const system of ['metric', 'english']) {
      for (const track of [undefined, 800, 1350, 2100]) {
        const vehicle = {type: vehicleType, trackFrontMm: track, trackRearMm: track};
        const {inputs, sheet} = formOf(id, {system, vehicle}).open('spring');
        const {status, notes, graphs} = calculatorById(id).outcome(inputs);
        expect({status, notes}).toEqual({status: 'ok', notes: []});
        for (const {variable, min, max} of graphs(sheet.question.id)) {
          expect([min, max].map(calculatorById(id).vary(inputs, variable))).not.toContain(
            undefined,
          );
        }
      }
    }
  });
});
