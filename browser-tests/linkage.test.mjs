// Whole jobs with wishbones and steering. Expected values are worked by hand, and none is typed back in.
import {scenario} from './scenario.mjs';

scenario('job: a kit car’s coilover rate, from the spring’s mounts', async app => {
  await app.newVehicle({
    name: 'Kit car',
    massKg: '720',
    frontWeightPct: '50',
    trackFrontMm: '1340',
  });
  await app.add('wishbone', 'front');
  await app.type({
    staticCamberDeg: '-0.5',
    lowerInnerYMm: '215',
    lowerInnerZMm: '165',
    lowerOuterYMm: '1230',
    lowerOuterZMm: '160',
    upperInnerYMm: '320',
    upperInnerZMm: '350',
    upperOuterYMm: '58 cm',
    upperOuterZMm: '375',
  });

  // That was the width between the two ball joints.
  await app.shows('note-lowerOuterYMm', /outboard of the tire/);
  await app.tap('fix-lowerOuterYMm');
  await app.holds('lowerOuterYMm', '615');

  // The instant center is 1394.7 mm left, so the ball joint rises 0.9734 of the wheel. The spring's
  // line passes 262.1 mm from the pivot of a 400 mm arm.
  await app.tap('section-spring');
  await app.type({
    springArmYMm: '540',
    springArmZMm: '185',
    springTopYMm: '335',
    springTopZMm: '430',
  });
  await app.shows('result-motionRatio', /0\.64/);
  await app.shows('result-springLengthMm', '319.45 mm');
  await app.counts('examples-left', 0);
  await app.tap('save');
  await app.back();

  // 155 kg × (2π × 1.8 Hz)² ÷ 0.63777². The ratio as it is shown would give 48.4.
  await app.add('springFrequency', 'front');
  await app.tap('borrow-motionRatio');
  await app
    .find(/^choose-/)
    .filter({hasText: 'Front wishbone'})
    .click();
  await app.type({unsprungMassKg: '25'});
  await app.tap('open-solve');
  await app.type({target: '1.8'});
  await app.shows('solution', /^Spring rate: 48\.74 N\/mm/);
  await app.tap('apply');
  await app.shows('result-frequencyHz', '1.80 Hz');
  await app.counts('examples-left', 0);
});

scenario(
  'past its lock, steering keeps the ideal angle and the circle, and gives the lock',
  async app => {
    await app.quickCalc('steering');
    await app.shows('headline', /partial/);

    // The inner arm lines up with its rod once the rack has moved 93.6 mm.
    await app.type({outerAngleDeg: '45'});
    await app.shows('why', /locks with the outer wheel at 39\.27°/);
    await app.shows('result-idealInnerAngleDeg', '67.07°');
    await app.shows('result-turningCircleMm', '7.35 m');

    await app.type({outerAngleDeg: '30', armAngleDeg: '-10'});
    await app.counts('why', 0);
    await app.shows('headline', /reverse/);
  },
);

scenario('the tie rod’s length waits for the spacing at the arms', async app => {
  await app.quickCalc('steering');
  await app.type({armAngleDeg: '0', rackOffsetMm: '140'});
  await app.tap('section-tieRod');
  await app.shows('result-tieRodLengthMm', '—');
  await app.type({armPivotSpacingMm: '1366'});
  await app.shows('result-tieRodLengthMm', '333.00 mm');
});
