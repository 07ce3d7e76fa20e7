// Model-written vehicles, of the sizes that real ones have.
const sample = (name, ...parts) => ({
  calculator: 'springFrequency',
  name,
  inputs: Object.assign({}, ...parts),
});
const whole = (massKg, frontWeightPct, unsprungMassKg) => ({
  massKg,
  frontWeightPct,
  unsprungMassKg,
});
const added = (addedLoadKg, addedBehindAxleMm, wheelbaseMm) => ({
  addedLoadKg,
  addedBehindAxleMm,
  wheelbaseMm,
});
const arm = (springArmMm, wheelArmMm, springAngleDeg) => ({
  ratioFrom: 'arm',
  springArmMm,
  wheelArmMm,
  springAngleDeg,
});
const beam = springSpacingMm => ({ratioFrom: 'solidAxle', springSpacingMm, axle: 'rear'});
const targets = (targetSagMm, targetFreeSagMm) => ({targetSagMm, targetFreeSagMm});
const BIKE = {...whole(200, 50, 18), ...added(90, -450, 1400), wheelsOnAxle: 1};

export default [
  sample(
    'cross kart',
    whole(130, 42, 7),
    arm(170, 260, 25),
    added(75, -450, 1250),
    targets(45, 15),
    {
      springRateNPerMm: 18,
      preloadMm: 10,
      trackMm: 950,
    },
  ),
  sample('track car', whole(1050, 52, 35), {
    springRateNPerMm: 90,
    motionRatio: 0.72,
    trackMm: 1480,
    tireRateNPerMm: 250,
  }),
  sample('desert car on stacked springs', arm(520, 760, 12), {
    massFrom: 'corner',
    sprungCornerMassKg: 380,
    springRateNPerMm: 61,
    secondSpringNPerMm: 44,
    preloadMm: 50,
    targetSagMm: 180,
    trackMm: 2000,
  }),
  sample('20-ton truck', beam(1020), added(11_000, -600, 5200), targets(90, 20), {
    massFrom: 'axle',
    axleMassKg: 4200,
    unsprungMassKg: 550,
    springRateNPerMm: 700,
  }),
  sample('20-ton truck on arms', whole(20_000, 35, 320), arm(420, 620, 5), {
    springRateNPerMm: 700,
    preloadMm: 20,
    trackMm: 2100,
  }),
  sample('motorcycle fork', BIKE, targets(35, 22), {
    ratioFrom: 'fork',
    rakeDeg: 25,
    springsPerWheel: 2,
    springRateNPerMm: 9,
    preloadMm: 20,
  }),
  sample('motorcycle monoshock', BIKE, targets(35, 8), {
    axle: 'rear',
    motionRatio: 0.5,
    springRateNPerMm: 90,
    preloadMm: 12,
  }),
  sample('motorcycle with only a tape', targets(35, 10), {
    massFrom: 'sag',
    axle: 'rear',
    motionRatio: 0.5,
    springRateNPerMm: 85,
    preloadMm: 10,
    measuredSagMm: 42,
    measuredFreeSagMm: 12,
    bumpTravelMm: 85,
  }),
  sample('motorcycle twin shocks', BIKE, arm(450, 520, 25), {
    axle: 'rear',
    springsPerWheel: 2,
    springRateNPerMm: 20,
    preloadMm: 15,
  }),
  sample('tandem boat trailer', whole(2700, 8, 45), beam(1750), added(250, -900, 5800), {
    wheelsOnAxle: 4,
    springRateNPerMm: 190,
  }),
];
