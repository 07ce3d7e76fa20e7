import {View} from 'react-native';
import {Heading} from '../component/controls/layout';
import {ListRow} from '../component/controls/ListRow';
import {Page} from '../component/controls/Page';
import {SaveError} from '../component/controls/SaveError';
import {PartPicture} from '../component/drawing/PartPicture';
import {addConfiguration, newConfiguration} from '../store/garageActions';
import {useAppSelector} from '../store/hooks';
import {selectSettings, selectVehicle} from '../store/selectors';
import type {Calculator} from '../types/calculator';
import {CALCULATORS} from '../utils/calculators';
import {startSetup} from '../utils/vehicles/inheritance';
import {useWrite} from './hooks/useWrite';
import type {ScreenProps} from './routing';

const GROUPS = [...new Set(CALCULATORS.map(({group}) => group))];

/** Opens a Quick calc or, given a vehicle, adds a configuration to it. */
export function CatalogScreen({navigation, route}: ScreenProps<'Catalog'>) {
  const vehicle = useAppSelector(state => selectVehicle(state, route.params.vehicleId));
  const {unitSystem} = useAppSelector(selectSettings);
  const {write, error} = useWrite();

  function open(calculator: Calculator) {
    const {id, title} = calculator;
    if (!vehicle) return navigation.navigate('Calculator', {calculatorId: id});
    const configuration = newConfiguration(vehicle.id, {
      calculator: id,
      name: title,
      ...startSetup(calculator, vehicle, unitSystem),
    });
    void write(addConfiguration(configuration), () =>
      navigation.replace('Calculator', {calculatorId: id, configurationId: configuration.id}),
    );
  }

  return (
    <>
      <SaveError>{error}</SaveError>
      <Page>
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
    </>
  );
}
