import {useCallback, useMemo, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {sweeps} from '../../store/tables';
import type {GraphPreset} from '../../types/calculator';
import type {Inputs} from '../../types/field';
import {numberFields} from '../../utils/engine/form';
import {plotOf} from '../../utils/graph/plot';
import {firstRange} from '../../utils/graph/range';
import type {Subject} from '../../utils/graph/reading';
import {readGraph} from '../../utils/graph/reading';
import {useLiveInputs} from '../hooks/useLiveInputs';
import type {Units} from '../hooks/useUnits';

/** The graph's choices as a form. A configuration remembers them whenever they are valid. */
export function useGraph(subject: Subject, unitOf: Units['unitOf'], configurationId?: string) {
  const dispatch = useAppDispatch();
  const {presets, fields} = useMemo(() => {
    const outcome = subject.calculator.outcome(subject.inputs, subject.vehicleType);
    return {presets: outcome.graphs(), fields: numberFields(outcome)};
  }, [subject]);

  function choicesFor(variable?: string, result?: string): Inputs {
    const field = fields.find(({key}) => key === variable);
    const fitting = presets.filter(preset => preset.variable === variable);
    const preset: GraphPreset | undefined = fitting.find(it => it.result === result) ?? fitting[0];
    return field ? {...firstRange(subject, field, unitOf(field), preset), result} : {};
  }

  const remembered = useAppSelector(state => state.sweeps.records[configurationId ?? '']);
  const [initial] = useState((): Inputs => {
    const stillFits = remembered && readGraph(subject, {...remembered})?.graph;
    return stillFits ? {...stillFits} : choicesFor(presets[0]?.variable, presets[0]?.result);
  });

  const remember = useCallback(
    (choices: Inputs) => {
      if (!configurationId) return;
      const graph = readGraph(subject, choices)?.graph;
      if (graph) dispatch(sweeps.put({...graph, id: configurationId}));
    },
    [subject, configurationId, dispatch],
  );
  const {live, settled, edit} = useLiveInputs(initial, remember);

  const reading = useMemo(() => readGraph(subject, settled), [subject, settled]);
  const plot = useMemo(() => reading && plotOf(subject, reading), [subject, reading]);
  const show = (variable: string, result: string) =>
    edit.replace(() => choicesFor(variable, result));
  return {presets, live, edit, reading, plot, show};
}
