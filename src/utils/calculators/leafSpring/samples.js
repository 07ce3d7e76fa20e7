// Model-written springs, of the sizes that real ones have.
import {packOf} from '../../testing/support';
import {OVERLOAD, pickup, shackle} from './testing/springs';

const sample = (name, inputs) => ({calculator: 'leafSpring', name, inputs});
const equal = (leaves, lengthMm, widthMm, thicknessMm) => ({
  leaves,
  lengthMm,
  widthMm,
  thicknessMm,
});

const HEAVY = Array.from({length: 12}, (_, leaf) => [1650 - 115 * leaf, leaf < 2 ? 18 : 16]);

export default [
  sample('kart, a cyclekart’s buggy spring', {
    ...equal(2, 610, 32, 4.8),
    archMm: 75,
    eyeHeightMm: 8,
    loadKg: 35,
  }),
  sample('car, by the quick formula', {...equal(5, 1220, 57, 6.7), loadKg: 260, addedLoadKg: 60}),
  sample('car, quarter-elliptic with an overload', {
    ...packOf([
      [480, 6],
      [390, 6],
      [300, 6],
      [210, 6],
      [260, 9, 'overload'],
    ]),
    widthMm: 45,
    shape: 'quarter',
    clampLengthMm: 70,
    loadKg: 110,
    overloadBy: 'gap',
    overloadGapMm: 10,
  }),
  sample('car, on a tension shackle, with a leaf pulled', {
    ...pickup([], shackle(1250, -110, 120)),
    'leaves.4.stage': 'pulled',
    archMm: 220,
    pinOffsetMm: -70,
    clampLengthMm: 45,
    knownRateNPerMm: 40,
    loadKg: 380,
  }),
  sample('pickup, towing with an add-a-leaf', {
    ...pickup([[1200, 8, 'added', 170], OVERLOAD], shackle(1255, 110, 120)),
    massFrom: 'axle',
    axleMassKg: 950,
    unsprungMassKg: 75,
    addedLoadKg: 270,
    addedBehindAxleMm: 1300,
    wheelbaseMm: 3330,
    overloadBy: 'gap',
    overloadGapMm: 20,
    archMm: 100,
    archAt: 'loaded',
    clampLengthMm: 45,
  }),
  sample('truck, 20 tons, with helpers', {
    ...packOf([...HEAVY, [1150, 18, 'overload'], [950, 18, 'overload']]),
    widthMm: 100,
    overloadTravelMm: 65,
    archMm: 140,
    eyeHeightMm: 30,
    clampLengthMm: 110,
    massFrom: 'vehicle',
    massKg: 20_000,
    frontWeightPct: 35,
    unsprungMassKg: 550,
  }),
  sample('pickup, hitched, with an add-a-leaf and a new hanger', {
    ...pickup([[1150, 9, 'added'], OVERLOAD], shackle(1250, 110, 120)),
    archMm: 200,
    overloadTravelMm: 110,
    massFrom: 'axle',
    axleMassKg: 850,
    unsprungMassKg: 70,
    addedLoadKg: 270,
    addedBehindAxleMm: 1200,
    wheelbaseMm: 3500,
    targetShackleAngleDeg: 30,
  }),
  sample('truck, parabolic front', {
    ...equal(3, 1800, 90, 26),
    ...shackle(1760, 120, 130),
    method: 'parabolic',
    tipThicknessMm: 13,
    archMm: 160,
    eyeHeightMm: 28,
    loadKg: 3100,
  }),
  sample('motorcycle, a leaf-sprung fork', {
    ...equal(7, 380, 38, 4),
    shape: 'quarter',
    clampLengthMm: 50,
    extraFullLengthLeaves: 1,
    loadKg: 70,
  }),
  sample('trailer, tandem, measured straight across', {
    ...equal(4, 641, 44.5, 7.9),
    lengthBy: 'straight',
    archMm: 76,
    eyeHeightMm: 12,
    massFrom: 'vehicle',
    massKg: 3000,
    frontWeightPct: 8,
    wheelsOnAxle: 4,
    unsprungMassKg: 45,
  }),
];
