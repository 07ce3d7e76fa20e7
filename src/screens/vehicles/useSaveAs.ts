import {useState} from 'react';
import {MEND_FIRST} from '../../component/controls/SaveError';
import {useNotation} from '../../component/theme';
import {newConfiguration, newStamp, saveAs, selectFreeName} from '../../store/garageActions';
import {useAppSelector} from '../../store/hooks';
import {selectConfiguration, selectVehicle, selectVehicles} from '../../store/selectors';
import {calculatorById} from '../../utils/calculators';
import {differences} from '../../utils/vehicles/differences';
import {resolveSetup, setupFromQuickCalc} from '../../utils/vehicles/inheritance';
import {nameProblem} from '../../utils/vehicles/names';
import {useUnits} from '../hooks/useUnits';
import {useWrite} from '../hooks/useWrite';
import type {ScreenProps} from '../routing';

/** A copy stays with its vehicle. A Quick calc goes to any vehicle, or to a new one. */
export function useSaveAs({navigation, route: {params}}: ScreenProps<'SaveAs'>) {
  const {calculatorId, entries} = params;
  const calculator = calculatorById(calculatorId);
  const original = useAppSelector(state => selectConfiguration(state, params.configurationId));
  const home = useAppSelector(state => selectVehicle(state, original?.vehicleId));
  const vehicles = useAppSelector(selectVehicles);
  const [vehicleId, setVehicleId] = useState(original?.vehicleId ?? vehicles[0]?.id);
  const chosen = useAppSelector(state => selectVehicle(state, vehicleId));
  const suggestion = useAppSelector(state =>
    selectFreeName(state, vehicleId ?? '', original?.name ?? calculator.title),
  );
  const [typedName, setName] = useState<string>();
  const [vehicleName, setVehicleName] = useState(home?.name ?? '');
  const [type, setType] = useState(home?.type ?? 'car');
  const [stamp] = useState(newStamp);
  const [hasTried, setTried] = useState(false);
  const reader = {unitOf: useUnits(calculatorId).unitOf, notation: useNotation()};
  const {write, error} = useWrite();

  const name = typedName ?? suggestion;
  const nameError = nameProblem(name);
  const vehicleError = chosen ? undefined : nameProblem(vehicleName);
  const isValid = !nameError && !vehicleError;

  // A copy needs a new vehicle only once another tab has deleted its own, and takes its measurements.
  const vehicle = chosen ?? {...home, ...stamp, name: vehicleName.trim(), type};
  const setup = original
    ? {...original, ...entries}
    : setupFromQuickCalc(calculator, vehicle, entries);
  const onScreen = resolveSetup(calculator, home, {...original, ...entries}).inputs;

  async function save() {
    setTried(true);
    if (!isValid) return;
    const copy = newConfiguration(vehicle.id, {
      ...setup,
      calculator: calculatorId,
      name: name.trim(),
    });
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
    options: original ? [] : vehicles,
    chosen,
    choose: setVehicleId,
    differences: differences(calculator, {onScreen, vehicle, setup}, reader),
    error: hasTried && !isValid ? MEND_FIRST : error,
    save,
  };
}
