import {useEffect, useMemo, useRef} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {sweeps} from '../../store/tables';
import type {Inputs} from '../../types/field';
import {plotOf} from '../../utils/graph/plot';
import {firstRange} from '../../utils/graph/range';
import type {Graphed} from '../../utils/graph/reading';
import {readGraph} from '../../utils/graph/reading';
import {variablesOf} from '../../utils/solve/solve';
import type {Reader} from '../../utils/units/messages';
import {useLiveInputs} from '../hooks/useLiveInputs';

/** The graph's choices as a form. A configuration remembers them whenever they are valid. */
export function useGraph(graphed: Graphed, {unitOf}: Reader, configurationId?: string) {
  const {sheet} = graphed;
  const question = sheet.question.id;
  const presets = useMemo(
    () => sheet.calculator.outcome(sheet.inputs, sheet.vehicleType).graphs(question),
    [sheet, question],
  );

  function choicesFor(variable?: string, result?: string): Inputs {
    const field = variablesOf(sheet).find(({key}) => key === variable);
    const fitting = presets.filter(preset => preset.variable === variable);
    const preset = fitting.find(it => it.result === result) ?? fitting[0];
    return field ? {...firstRange(graphed, field, unitOf(field), preset), result} : {};
  }

  const remembered = useAppSelector(state => state.sweeps.records[configurationId ?? '']);
  const {live, settled, dispatch, change} = useLiveInputs(() => {
    const isAsked = remembered && (remembered.question ?? question) === question;
    const stillFits = isAsked && readGraph(graphed, {...remembered})?.graph;
    return stillFits ? {...stillFits} : choicesFor(presets[0]?.variable, presets[0]?.result);
  });
  const reading = useMemo(() => readGraph(graphed, settled), [graphed, settled]);
  const plot = useMemo(() => reading && plotOf(reading), [reading]);

  const write = useAppDispatch();
  const kept = useRef(live);
  useEffect(() => {
    if (!configurationId || kept.current === live) return;
    kept.current = live;
    const graph = readGraph(graphed, live)?.graph;
    if (graph) write(sweeps.put({...graph, id: configurationId, question}));
  }, [write, graphed, live, configurationId, question]);

  /** The range stays for as long as its variable does. */
  const show = (variable: string, result: string) =>
    change(
      now => (now.variable === variable ? {...now, result} : choicesFor(variable, result)),
      false,
    );
  return {presets, live, dispatch, reading, plot, show};
}
