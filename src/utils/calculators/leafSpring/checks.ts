import {allBroken, broken} from '../../engine/definition';
import {SAME_POINT_MM} from '../../geometry/plane';
import {leafKey} from './leafRows';
import type {Leaf, LeafSpring} from './model/spring';
import {mainLengthOf} from './model/spring';

const CALLED = {overload: 'an overload', added: 'an added leaf', pulled: 'a pulled leaf'};

function checkMounting(spring: LeafSpring, mainLengthMm: number) {
  const freeMm = mainLengthMm - spring.clampLengthMm;
  if (spring.clampLengthMm > 0 && freeMm < SAME_POINT_MM) {
    return broken('clampLengthMm', 'Must be less than the main leaf’s length, {0}', mainLengthMm);
  }
  const offsetMm = Math.abs(spring.pinOffsetMm);
  return offsetMm > 0 && offsetMm > freeMm / 2 - SAME_POINT_MM
    ? broken(
        'pinOffsetMm',
        'Must be less than {0} either way, or the clamp reaches an eye',
        freeMm / 2,
      )
    : undefined;
}

const checkArch = <const Key extends string>(key: Key, archMm: number | '', lengthMm: number) =>
  archMm !== '' && Math.abs(archMm) > lengthMm / 3 + SAME_POINT_MM
    ? broken(key, 'Must be at most a third of the length, {0}, either way', lengthMm / 3)
    : undefined;

function checkPack(spring: LeafSpring, leaves: readonly Leaf[], mainLengthMm: number) {
  if (mainLengthMm === 0) {
    return broken(leafKey(0, 'stage'), 'Leaf 1 or another must be a main leaf');
  }
  const ofRows = leaves.map(({lengthMm, stage, archMm}, index) => {
    if (stage !== 'main' && lengthMm > mainLengthMm + SAME_POINT_MM) {
      const message = `Leaf ${index + 1} is ${CALLED[stage]} longer than the main leaf`;
      return broken(leafKey(index, 'stage'), message);
    }
    return archMm === '' ? undefined : checkArch(leafKey(index, 'archMm'), archMm, lengthMm);
  });
  return allBroken([
    allBroken(ofRows),
    spring.archMm === '' && leaves.some(({archMm}) => archMm !== '')
      ? broken('archMm', 'Enter the pack’s arch, to compare the added leaf’s with')
      : checkArch('archMm', spring.archMm, mainLengthMm),
    checkMounting(spring, mainLengthMm),
  ]);
}

function checkEqualLeaves(spring: LeafSpring) {
  const {method, leaves, thicknessMm} = spring;
  if (method === 'quick' && spring.extraFullLengthLeaves >= leaves) {
    return broken(
      'extraFullLengthLeaves',
      'Must be at most {0}, one less than the leaves',
      leaves - 1,
    );
  }
  return method === 'parabolic' && spring.tipThicknessMm > thicknessMm + SAME_POINT_MM
    ? broken('tipThicknessMm', 'Must be at most the center thickness, {0}', thicknessMm)
    : undefined;
}

function checkLength(spring: LeafSpring, mainLengthMm: number) {
  if (spring.lengthBy === 'straight' && spring.archMm === '') {
    return broken('archMm', 'Enter the arch, which a length straight across needs');
  }
  return (
    checkArch('archMm', spring.archMm, spring.lengthMm) ??
    (mainLengthMm > 0
      ? checkMounting(spring, mainLengthMm)
      : broken('eyeHeightMm', 'Is too much for a spring of this length'))
  );
}

export function checkLeafSpring(spring: LeafSpring, rows: readonly Leaf[]) {
  const mainLengthMm = mainLengthOf(spring, rows);
  return spring.method === 'pack'
    ? checkPack(spring, rows, mainLengthMm)
    : allBroken([checkEqualLeaves(spring), checkLength(spring, mainLengthMm)]);
}

/** A measurement taken on the vehicle means nothing without the load that was on it. */
export const needsLoad = ({archAt}: Pick<LeafSpring, 'archAt'>) =>
  broken(
    'loadKg',
    `Enter the load under which the ${archAt === 'loaded' ? 'arch' : 'gap'} was measured`,
  );
