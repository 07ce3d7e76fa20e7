// Model-written springs, of the sizes that real ones have.
const coil = (name, inputs) => ({calculator: 'coilSpring', name, inputs});

export default [
  coil('off-road kart', {
    wireDiameterMm: 6,
    diameterAt: 'outside',
    coilDiameterMm: 52,
    activeCoils: 9,
  }),
  coil('motorcycle fork', {
    wireDiameterMm: 4.8,
    diameterAt: 'outside',
    coilDiameterMm: 38.5,
    activeCoils: 22,
    freeLengthMm: 330,
  }),
  coil('coilover', {
    wireDiameterMm: 12.7,
    diameterAt: 'inside',
    coilDiameterMm: 63.5,
    activeCoils: 6,
    freeLengthMm: 203,
  }),
  coil('sedan, cut', {knownRateNPerMm: 28, freeLengthMm: 380, cutCoils: 1}),
  coil('20-ton truck', {
    wireDiameterMm: 32,
    coilDiameterMm: 210,
    activeCoils: 5.5,
    freeLengthMm: 520,
  }),
];
