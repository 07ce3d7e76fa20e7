// Model-written bars, of the sizes that real ones have.
const sample =
  calculator =>
  (name, [outerDiameterMm, lengthMm, armLengthMm], ...parts) => ({
    calculator,
    name,
    inputs: Object.assign({outerDiameterMm, lengthMm, armLengthMm}, ...parts),
  });
const [torsion, sway] = [sample('torsionBar'), sample('antiRollBar')];
const byWall = wallThicknessMm => ({section: 'tubular', boreBy: 'wall', wallThicknessMm});
const byBore = innerDiameterMm => ({section: 'tubular', innerDiameterMm});
const bent = (bendingArmLengthMm, bushSpacingMm) => ({
  construction: 'bent',
  bendingArmLengthMm,
  bushSpacingMm,
});
const balance = (
  [front, rear, otherBarNmPerDeg],
  [massKg, unsprungMassKg],
  cgHeightMm,
  center,
) => ({
  balance: 'on',
  frontSpringRollNmPerDeg: front,
  rearSpringRollNmPerDeg: rear,
  otherBarNmPerDeg,
  massKg,
  unsprungMassKg,
  cgHeightMm,
  frontRollCenterMm: 0.8 * center,
  rearRollCenterMm: 1.2 * center,
});

export default [
  torsion('kart-sized racer', [12, 480, 200], {loadKg: 35}),
  torsion('sprint car', [26, 700, 380], byBore(16), {loadKg: 160, motionRatio: 0.9}),
  torsion('pickup', [30, 1150, 400], byWall(8), {loadKg: 560}),
  torsion('van, with a thicker bar', [24, 950, 350], {knownRateNPerMm: 22, newOuterDiameterMm: 26}),
  torsion('20-ton truck', [62, 1900, 520], {loadKg: 3200}),
  torsion('motorcycle sidecar', [16, 400, 300], {loadKg: 70}),
  torsion('boat trailer', [22, 700, 160], {loadKg: 400}),
  sway('kart', [12, 320, 90], byWall(1.5), {trackMm: 950, motionRatio: 0.4}),
  sway('car, bent from one piece', [26, 601, 201.5], bent(332.6, 505)),
  sway(
    'track car',
    [28, 850, 220],
    byBore(20),
    bent(240, 700),
    balance([900, 850, 250], [1060, 35], 440, 70),
    {tireRateNPerMm: 250, otherTrackMm: 1470},
  ),
  sway(
    '20-ton truck',
    [55, 900, 480],
    bent(520, 760),
    balance([6000, 9000, 2500], [19_500, 500], 1900, 700),
    {
      trackMm: 2050,
      axle: 'rear',
      motionRatio: 0.62,
    },
  ),
  sway('hatchback, with a tube for its bar', [19, 900, 250], bent(280, 720), {
    newOuterDiameterMm: 24,
    newWallThicknessMm: 4,
  }),
  sway('motorcycle sidecar', [14, 700, 180], {trackMm: 1100, bushSpacingMm: 620}),
  sway('boat trailer', [22, 1050, 250], bent(250, 950), {trackMm: 1900, motionRatio: 0.55}),
];
