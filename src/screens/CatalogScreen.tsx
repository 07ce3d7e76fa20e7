import {View} from 'react-native';
import {Heading, Page} from '../component/controls/layout';
import {ListRow} from '../component/controls/ListRow';
import {SaveError} from '../component/controls/SaveError';
import {addConfiguration} from '../store/garageActions';
import {useAppSelector} from '../store/hooks';
import {selectVehicle} from '../store/selectors';
import type {Calculator} from '../types/calculator';
import type {Entries} from '../types/records';
import {CALCULATORS} from '../utils/calculators';
import {startEntries} from '../utils/engine/entries';
import {useWrite} from './hooks/useWrite';
import type {ScreenProps} from './routing';

const choicesOf = ({examples}: Entries) =>
  Object.fromEntries(Object.entries(examples).filter(([, value]) => typeof value === 'string'));

const GROUPS = [...new Set(CALCULATORS.map(({group}) => group))];

/** Opens a Quick calc or, given a vehicle, adds a configuration to it. */
export function CatalogScreen({navigation, route}: ScreenProps<'Catalog'>) {
  const vehicle = useAppSelector(state => selectVehicle(state, route.params.vehicleId));
  const {write, error} = useWrite();

  function open(calculator: Calculator) {
    const {id, title} = calculator;
    if (!vehicle) return navigation.navigate('Calculator', {calculatorId: id});
    const start = {
      calculator: id,
      name: title,
      inputs: choicesOf(startEntries(calculator, {system: 'metric', vehicleType: vehicle.type})),
      fallbacks: {},
    };
    void write(addConfiguration(vehicle, start), configurationId =>
      navigation.replace('Calculator', {calculatorId: id, configurationId}),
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
