import {useState} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../component/controls/Button';
import {ErrorText} from '../../component/controls/ErrorText';
import {Heading, Stack, useScrolling} from '../../component/controls/layout';
import {ListRow} from '../../component/controls/ListRow';
import {NameField} from '../../component/form/NameField';
import {newConfiguration, newStamp, saveAs, selectFreeName} from '../../store/garageActions';
import {useAppSelector} from '../../store/hooks';
import {selectConfiguration, selectVehicle, selectVehicles} from '../../store/selectors';
import type {Vehicle} from '../../types/records';
import {calculatorById} from '../../utils/calculators';
import {setupFromQuickCalc} from '../../utils/vehicles/inheritance';
import {nameProblem} from '../../utils/vehicles/names';
import {typeLabel} from '../../utils/vehicles/vehicle';
import {useWrite} from '../hooks/useWrite';
import type {ScreenProps} from '../routing';

/** A copy stays with its vehicle. A Quick calc goes to any vehicle, or to a new one. */
export function SaveAsScreen({navigation, route: {params}}: ScreenProps<'SaveAs'>) {
  const {calculatorId, entries} = params;
  const calculator = calculatorById(calculatorId);
  const original = useAppSelector(state => selectConfiguration(state, params.configurationId));
  const vehicles = useAppSelector(selectVehicles);
  const [vehicleId, setVehicleId] = useState(original?.vehicleId ?? vehicles[0]?.id);
  const chosen = useAppSelector(state => selectVehicle(state, vehicleId));
  const suggestion = useAppSelector(state =>
    selectFreeName(state, vehicleId ?? '', original?.name ?? calculator.title),
  );
  const [typedName, setName] = useState<string>();
  const [vehicleName, setVehicleName] = useState<string>();
  const {write, error} = useWrite();

  const name = typedName ?? suggestion;
  const nameError = nameProblem(name);
  const vehicleError = chosen ? undefined : nameProblem(vehicleName ?? '');

  function save() {
    setVehicleName(vehicleName ?? '');
    if (nameError || vehicleError) return;
    const vehicle: Vehicle = chosen ?? {
      ...newStamp(),
      name: vehicleName?.trim() ?? '',
      type: 'car',
    };
    const setup = original
      ? {...original, ...entries}
      : setupFromQuickCalc(calculator, vehicle, entries);
    const copy = newConfiguration(vehicle.id, {
      ...setup,
      calculator: calculatorId,
      name: name.trim(),
    });
    void write(saveAs(copy, params, chosen ? undefined : vehicle), () =>
      navigation.popTo('Calculator', {calculatorId, configurationId: copy.id}),
    );
  }

  const option = (title: string, id?: string, detail?: string) => (
    <ListRow
      title={title}
      detail={detail}
      role="radio"
      aria-checked={id === vehicleId}
      icon={id === vehicleId ? 'check' : undefined}
      testID={id ? 'save-to-vehicle' : 'save-to-new-vehicle'}
      onPress={() => setVehicleId(id)}
    />
  );

  return (
    <FlatList
      {...useScrolling()}
      data={original ? [] : vehicles}
      extraData={vehicleId}
      ListHeaderComponent={
        <Stack>
          <NameField label="Configuration name" value={name} error={nameError} onChange={setName} />
          {!chosen && (
            <NameField
              name="vehicleName"
              label="New vehicle’s name"
              value={vehicleName ?? ''}
              error={vehicleName === undefined ? undefined : vehicleError}
              onChange={setVehicleName}
            />
          )}
          <ErrorText testID="error-save">{error}</ErrorText>
          <Button
            kind="primary"
            label={`Save to ${chosen?.name ?? 'a new vehicle'}`}
            testID="save"
            onPress={save}
          />
          {!original && vehicles.length > 0 && (
            <>
              <Heading>Vehicle</Heading>
              {option('A new vehicle')}
            </>
          )}
        </Stack>
      }
      renderItem={({item}) => option(item.name, item.id, typeLabel(item.type))}
    />
  );
}
