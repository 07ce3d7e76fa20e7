import {useCallback, useMemo, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {sweeps} from '../../store/tables';
import type {Calculator} from '../../types/calculator';
import type {Inputs} from '../../types/field';
import {plotOf} from '../../utils/graph/plot';
import {readGraph} from '../../utils/graph/range';
import {useLiveInputs} from '../hooks/useLiveInputs';

/** The graph's choices as a form. A configuration remembers them whenever they are valid. */
export function useGraph(calculator: Calculator, inputs: Inputs, configurationId?: string) {
  const dispatch = useAppDispatch();
  const presets = useMemo(() => calculator.outcome(inputs).graphs(), [calculator, inputs]);
  const remembered = useAppSelector(state => state.sweeps.records[configurationId ?? '']);
  const [initial] = useState((): Inputs => {
    const stillFits = remembered && readGraph(calculator, inputs, {...remembered})?.graph;
    return {...(stillFits ?? presets[0])};
  });

  const remember = useCallback(
    (choices: Inputs) => {
      if (!configurationId) return;
      const graph = readGraph(calculator, inputs, choices)?.graph;
      if (graph) dispatch(sweeps.put({...graph, id: configurationId}));
    },
    [calculator, inputs, configurationId, dispatch],
  );
  const {live, settled, edit} = useLiveInputs(initial, remember);

  const reading = useMemo(
    () => readGraph(calculator, inputs, settled),
    [calculator, inputs, settled],
  );
  const plot = useMemo(
    () => reading?.graph && plotOf(calculator, inputs, reading.graph),
    [calculator, inputs, reading],
  );
  return {presets, live, edit, reading, plot};
}
