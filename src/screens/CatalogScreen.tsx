import {useState} from 'react';
import {View} from 'react-native';
import {Dialog} from '../component/controls/Dialog';
import {EndSwitch, WHICH_END} from '../component/controls/EndSwitch';
import {Heading} from '../component/controls/layout';
import {ListRow} from '../component/controls/ListRow';
import {Page} from '../component/controls/Page';
import {SaveError} from '../component/controls/SaveError';
import {Segments} from '../component/controls/Segments';
import {PartPicture} from '../component/drawing/PartPicture';
import {addConfiguration, newConfiguration} from '../store/garageActions';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectSettings, selectVehicle} from '../store/selectors';
import {changeSettings} from '../store/settingsActions';
import type {Calculator} from '../types/calculator';
import type {End} from '../types/field';
import type {Vehicle} from '../types/records';
import {CALCULATORS} from '../utils/calculators';
import {startEntries} from '../utils/form/examples';
import {asksEnd, firstName, soleEnd} from '../utils/vehicles/names';
import {VEHICLE_TYPES} from '../utils/vehicles/vehicle';
import {useWrite} from './hooks/useWrite';
import type {ScreenProps} from './routing';

const GROUPS = [...new Set(CALCULATORS.map(({group}) => group))];

/** Opens a Quick calc or, given a vehicle, adds a configuration to it. */
export function CatalogScreen({navigation, route}: ScreenProps<'Catalog'>) {
  const dispatch = useAppDispatch();
  const vehicle = useAppSelector(state => selectVehicle(state, route.params.vehicleId));
  const {unitSystem: system, vehicleType} = useAppSelector(selectSettings);
  const {write, error} = useWrite();
  const [asking, ask] = useState<Calculator>();

  function add(calculator: Calculator, to: Vehicle, end: End | undefined) {
    ask(undefined);
    const {id} = calculator;
    const configuration = newConfiguration(
      {vehicleId: to.id, calculator: id, name: firstName(calculator, end, to.type), fallbacks: {}},
      startEntries({calculator, system, vehicle: to}, {end}),
    );
    void write(addConfiguration(configuration), () =>
      navigation.replace('Calculator', {calculatorId: id, configurationId: configuration.id}),
    );
  }

  function open(calculator: Calculator) {
    if (!vehicle) navigation.navigate('Calculator', {calculatorId: calculator.id});
    else if (asksEnd(calculator, vehicle.type)) ask(calculator);
    else add(calculator, vehicle, soleEnd(calculator, vehicle.type));
  }

  return (
    <>
      <SaveError>{error}</SaveError>
      <Page>
        {!vehicle && (
          <Segments
            label="Type of vehicle"
            options={VEHICLE_TYPES}
            value={vehicleType}
            testID="option-type"
            onChoose={type => dispatch(changeSettings({vehicleType: type}))}
          />
        )}
        {GROUPS.map(group => (
          <View key={group}>
            <Heading>{group}</Heading>
            {CALCULATORS.filter(calculator => calculator.group === group).map(calculator => (
              <ListRow
                key={calculator.id}
                title={calculator.title}
                detail={calculator.summary}
                icon="right"
                picture={<PartPicture calculator={calculator} />}
                testID={`calculator-${calculator.id}`}
                onPress={() => open(calculator)}
              />
            ))}
          </View>
        ))}
      </Page>
      {asking && vehicle && (
        <Dialog
          title={`${asking.title}: ${WHICH_END.toLowerCase()}`}
          onCancel={() => ask(undefined)}
        >
          <EndSwitch end={undefined} onChoose={end => add(asking, vehicle, end)} />
        </Dialog>
      )}
    </>
  );
}
