import {useMemo} from 'react';
import type {Calculator} from '../../types/calculator';
import type {Inputs} from '../../types/field';

export const useDiagram = (draw: Calculator['sketch'], inputs: Inputs) =>
  useMemo(() => draw?.(inputs), [draw, inputs]);
