import {weakMapMemoize} from '@reduxjs/toolkit';
import {useCallback, useMemo} from 'react';
import {useAppSelector} from '../../store/hooks';
import {
  selectConfiguration,
  selectGarage,
  selectSettings,
  selectVehicle,
} from '../../store/selectors';
import type {FormAction, FormState, Surroundings} from '../../types/form';
import type {Entries} from '../../types/records';
import type {FormAddress} from '../../types/routes';
import {calculatorById} from '../../utils/calculators';
import {answerOf} from '../../utils/form/answer';
import {reduce} from '../../utils/form/reducer';
import {worksheetOf} from '../../utils/form/worksheet';
import {surroundingsIn} from '../../utils/vehicles/taking';
import {useSettling} from './useSettling';

/** A form's configuration and vehicle, if it has them, and all that it follows. */
export function useSurroundings({calculatorId, configurationId}: FormAddress) {
  const configuration = useAppSelector(state => selectConfiguration(state, configurationId));
  const vehicle = useAppSelector(state => selectVehicle(state, configuration?.vehicleId));
  const garage = useAppSelector(state => vehicle && selectGarage(state, vehicle));
  const system = useAppSelector(state => selectSettings(state).unitSystem);
  const surroundings = useMemo(
    (): Surroundings =>
      garage && configuration
        ? surroundingsIn(garage, configuration)
        : {calculator: calculatorById(calculatorId), system},
    [garage, configuration, calculatorId, system],
  );
  const name = configuration && vehicle && `${configuration.name} · ${vehicle.name}`;
  return {surroundings, configuration, garage, name};
}

/** `sheet` follows every keystroke, and `answer` follows once typing pauses. */
export function useForm(surroundings: Surroundings, start: () => Entries) {
  const {live, settled, change} = useSettling((): FormState => ({entries: start(), undo: []}));
  const dispatch = useCallback(
    (action: FormAction) =>
      change(now => reduce(surroundings, now, action), action.type === 'type'),
    [change, surroundings],
  );
  const sheetOf = useMemo(
    () => weakMapMemoize((entries: Entries) => worksheetOf(surroundings, entries)),
    [surroundings],
  );
  const sheet = sheetOf(live.entries);
  const answer = useMemo(() => answerOf(sheetOf(settled.entries)), [sheetOf, settled.entries]);
  return {sheet, answer, undo: live.undo, dispatch};
}
