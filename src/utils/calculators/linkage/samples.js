// Model-written corners, of the sizes that real ones have.
const joints = (names, places) =>
  Object.fromEntries(
    names.flatMap((name, index) => [
      [`${name}YMm`, places[2 * index]],
      [`${name}ZMm`, places[2 * index + 1]],
    ]),
  );

const sampleOf = (calculator, upper) => (name, trackMm, places, rest) => ({
  calculator,
  name,
  inputs: {trackMm, ...joints(['lowerInner', 'lowerOuter', ...upper], places), ...rest},
});
const wishbone = sampleOf('wishbone', ['upperInner', 'upperOuter']);
const strut = sampleOf('strut', ['strutTop', 'strutBottom']);
const spring = places => ({springMount: 'lower', ...joints(['springArm', 'springTop'], places)});

export default [
  wishbone(
    'off-road kart',
    920,
    [130, 150, 405, 110, 175, 260, 385, 235],
    spring([335, 145, 215, 400]),
  ),
  wishbone('formula car', 1200, [25, 110, 570, 120, 260, 270, 545, 330], {staticCamberDeg: -3.5}),
  wishbone('kit car', 1340, [215, 165, 615, 160, 320, 350, 580, 375], spring([540, 185, 335, 430])),
  wishbone('pickup in a corner', 1720, [370, 290, 805, 235, 480, 640, 725, 665], {
    axle: 'rear',
    travelMm: 30,
    rollDeg: 4,
  }),
  wishbone('20-ton truck', 2080, [270, 560, 920, 430, 430, 830, 870, 780], {
    staticCamberDeg: 0.5,
    ...spring([690, 520, 560, 1250]),
  }),
  wishbone('quad', 950, [60, 235, 435, 185, 100, 345, 410, 320], spring([310, 225, 130, 560])),
  wishbone('trailer', 1900, [430, 240, 870, 220, 540, 430, 845, 445], {staticCamberDeg: 0}),
  strut('off-road kart', 920, [120, 140, 410, 115, 320, 480, 365, 230]),
  strut('hatchback in a corner', 1480, [350, 200, 715, 175, 570, 800, 615, 430], {
    travelMm: -20,
    rollDeg: 1.5,
  }),
  strut('20-ton truck', 2200, [280, 580, 980, 450, 800, 1450, 880, 760], {axle: 'rear'}),
  strut('quad', 950, [90, 210, 435, 175, 315, 660, 375, 320]),
];
