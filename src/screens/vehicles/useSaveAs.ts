import {useState} from 'react';
import {MEND_FIRST} from '../../component/controls/SaveError';
import {newConfiguration, newStamp, saveAs, selectFreeName} from '../../store/garageActions';
import {useAppSelector} from '../../store/hooks';
import {selectVehicle, selectVehicles} from '../../store/selectors';
import {worksheetOf} from '../../utils/form/worksheet';
import {differences} from '../../utils/vehicles/differences';
import {adopted, atEnd} from '../../utils/vehicles/inheritance';
import {asksEnd, firstName, nameAtEnd, nameProblem, soleEnd} from '../../utils/vehicles/names';
import {surroundingsIn} from '../../utils/vehicles/taking';
import {useSurroundings} from '../hooks/useForm';
import {useReader} from '../hooks/useUnits';
import {useWrite} from '../hooks/useWrite';
import type {ScreenProps} from '../routing';

const NO_END = 'Not saved: say which end it is for.';

/** A copy stays with its vehicle. A Quick calc goes to any vehicle, or to a new one. */
export function useSaveAs({navigation, route: {params}}: ScreenProps<'SaveAs'>) {
  const {calculatorId} = params;
  const {surroundings, configuration: original, garage} = useSurroundings(params);
  const {calculator, system} = surroundings;
  const onScreen = worksheetOf(surroundings, params.entries);
  const home = garage?.vehicle;
  const vehicles = useAppSelector(selectVehicles);
  const configurations = useAppSelector(state => state.configurations.records);
  const [vehicleId, setVehicleId] = useState(
    home?.id ?? (vehicles.find(({type}) => type === onScreen.vehicleType) ?? vehicles[0])?.id,
  );
  const chosen = useAppSelector(state => selectVehicle(state, vehicleId));
  const [typedName, setName] = useState<string>();
  const [vehicleName, setVehicleName] = useState(home?.name ?? '');
  const [type, setType] = useState(onScreen.vehicleType);
  const [chosenEnd, setEnd] = useState(onScreen.end);
  const [stamp] = useState(newStamp);
  const [hasTried, setTried] = useState(false);
  const reader = useReader(calculatorId);
  const {write, error} = useWrite();

  // A copy needs a new vehicle only once another tab has deleted its own, and takes its measurements.
  const vehicle = chosen ?? {...home, ...stamp, name: vehicleName.trim(), type};
  const end = soleEnd(calculator, vehicle.type) ?? chosenEnd;
  const isEndAsked = asksEnd(calculator, vehicle.type);
  const fallbacks = original?.fallbacks ?? {};
  const there = surroundingsIn(
    {vehicle, configurations, system},
    {calculator: calculatorId, fallbacks},
  );
  const placed = atEnd(surroundings, onScreen, end);
  const entries = original ? placed : adopted(there, placed);

  const first = original
    ? (end && isEndAsked && nameAtEnd(original.name, end)) || original.name
    : firstName(calculator, end, vehicle.type);
  const suggestion = useAppSelector(state => selectFreeName(state, vehicleId ?? '', first));
  const name = typedName ?? suggestion;
  const nameError = nameProblem(name);
  const vehicleError = chosen ? undefined : nameProblem(vehicleName);
  const refusal =
    (nameError ?? vehicleError) ? MEND_FIRST : isEndAsked && !end ? NO_END : undefined;

  async function save() {
    setTried(true);
    if (refusal) return;
    const copy = newConfiguration(
      {vehicleId: vehicle.id, calculator: calculatorId, name: name.trim(), fallbacks},
      entries,
    );
    const result = await write(saveAs(copy, params, chosen ? undefined : vehicle), () =>
      navigation.popTo('Calculator', {calculatorId, configurationId: copy.id}),
    );
    if (result === 'gone') setVehicleId(undefined);
  }

  return {
    name: {value: name, error: nameError, onChange: setName},
    vehicleName: {
      value: vehicleName,
      error: hasTried || vehicleName.trim() ? vehicleError : undefined,
      onChange: setVehicleName,
    },
    type: {value: type, onChoose: setType},
    end: isEndAsked && {end, onChoose: setEnd},
    options: original ? [] : vehicles,
    chosen,
    choose: setVehicleId,
    differences: differences(onScreen, worksheetOf(there, entries), reader),
    error: (hasTried && refusal) || error,
    save,
  };
}
