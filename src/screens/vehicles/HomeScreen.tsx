import {FlatList} from 'react-native';
import {Button} from '../../component/controls/Button';
import {Heading, Row, Stack, useScrolling} from '../../component/controls/layout';
import {ListRow} from '../../component/controls/ListRow';
import {Text} from '../../component/controls/Text';
import {QuickCalcCard} from '../../component/QuickCalcCard';
import {useAppSelector} from '../../store/hooks';
import {selectVehicles} from '../../store/selectors';
import {typeLabel} from '../../utils/vehicles/vehicle';
import type {ScreenProps} from '../routing';

export function HomeScreen({navigation}: ScreenProps<'Home'>) {
  const vehicles = useAppSelector(selectVehicles);
  return (
    <FlatList
      {...useScrolling()}
      data={vehicles}
      ListHeaderComponent={
        <Stack>
          <QuickCalcCard onPress={() => navigation.navigate('Catalog', {})} />
          <Row>
            <Button
              label="New vehicle"
              testID="new-vehicle"
              onPress={() => navigation.navigate('VehicleEditor', {})}
            />
            <Button
              label="Settings"
              testID="settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </Row>
          <Heading>Vehicles</Heading>
          {vehicles.length === 0 && (
            <Text tone="muted">No vehicles yet – create one or use Quick calc</Text>
          )}
        </Stack>
      }
      renderItem={({item: {id, name, type, updatedAt}}) => (
        <ListRow
          title={name}
          detail={`${typeLabel(type)} · edited ${new Date(updatedAt).toLocaleDateString()}`}
          icon="right"
          testID="vehicle-row"
          onPress={() => navigation.navigate('VehicleDetail', {vehicleId: id})}
        />
      )}
    />
  );
}
