import type {Issue} from '../../../types/field';
import {broken, NO_ISSUES} from '../../engine/unconverted/definition';
import {SAME_POINT_MM} from '../../geometry/plane';
import type {LeafSpring} from './formula';
import {stageKey} from './leafRows';
import type {Leaf} from './pack';

function checkMounting(spring: LeafSpring, mainLengthMm: number): readonly Issue[] {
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
    : NO_ISSUES;
}

function checkPack(spring: LeafSpring, leaves: readonly Leaf[]): readonly Issue[] {
  let mainLengthMm = 0;
  for (const {isOverload, lengthMm} of leaves) {
    if (!isOverload && lengthMm > mainLengthMm) mainLengthMm = lengthMm;
  }
  if (mainLengthMm === 0) {
    return broken(stageKey(0), 'Leaf 1 or another must be a main leaf: all are overloads');
  }
  const issues: Issue[] = [];
  leaves.forEach(({lengthMm}, index) => {
    if (lengthMm <= mainLengthMm + SAME_POINT_MM) return;
    const message = `Leaf ${index + 1} is an overload longer than the main leaf`;
    issues.push({key: stageKey(index), message});
  });
  return issues.concat(checkMounting(spring, mainLengthMm));
}

function checkEqualLeaves(spring: LeafSpring): readonly Issue[] {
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
    : NO_ISSUES;
}

export const checkLeafSpring = (spring: LeafSpring, rows: readonly Leaf[]) =>
  spring.method === 'pack'
    ? checkPack(spring, rows)
    : checkEqualLeaves(spring).concat(checkMounting(spring, spring.lengthMm));
