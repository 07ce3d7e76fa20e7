// Model-written axles, of the sizes that real ones have.
const axle = (name, wheelbaseMm, trackMm, rest) => ({
  calculator: 'steering',
  name,
  inputs: {wheelbaseMm, trackMm, ...rest},
});
const arms = (armPosition, armLengthMm, armAngleDeg) => ({armPosition, armLengthMm, armAngleDeg});

export default [
  axle('kart', 1040, 1000, {
    scrubRadiusMm: 140,
    outerAngleDeg: 22,
    ...arms('ahead', 110, -8),
    rackLengthMm: 40,
    rackOffsetMm: 30,
    armPivotSpacingMm: 660,
  }),
  axle('hatchback', 2570, 1480, {
    scrubRadiusMm: -10,
    outerAngleDeg: 32,
    ...arms('behind', 130, 6),
    rackLengthMm: 660,
    rackOffsetMm: 150,
    armPivotSpacingMm: 1370,
  }),
  axle('sports car on turn plates', 2265, 1415, {
    linkage: 'measured',
    outerAngleDeg: 33,
    innerAngleDeg: 38,
  }),
  axle('20-ton truck', 5200, 2050, {
    scrubRadiusMm: 70,
    outerAngleDeg: 36,
    linkage: 'tieRod',
    ...arms('behind', 260, 13),
    armPivotSpacingMm: 1810,
  }),
  axle('quad', 1270, 950, {...arms('behind', 90, 12), rackLengthMm: 60, rackOffsetMm: 110}),
  axle('steered trailer axle', 4500, 1800, {linkage: 'tieRod', ...arms('ahead', 180, 11)}),
];
