import {View} from 'react-native';
import {Hint, Spread} from '../../component/controls/layout';
import {Text} from '../../component/controls/Text';
import {useNotation} from '../../component/theme';
import type {Vehicle} from '../../types/records';
import {valueText} from '../../utils/vehicles/differences';
import {measurementForm, measurementsOf} from '../../utils/vehicles/vehicle';
import {useUnits} from '../hooks/useUnits';

/** What the vehicle's configurations follow, in the units of its editor. */
export function MeasurementList({vehicle}: {vehicle: Vehicle}) {
  const reader = {unitOf: useUnits('vehicle').unitOf, notation: useNotation()};
  const {fields, values} = measurementForm(vehicle.type, measurementsOf(vehicle));
  const measured = fields.filter(({key}) => values[key] !== '');
  return (
    <View testID="measurements">
      {measured.map(field => (
        <Spread key={field.key} end={<Text>{valueText(field, values[field.key], reader)}</Text>}>
          <Text tone="muted">{field.label}</Text>
        </Spread>
      ))}
      {measured.length === 0 && <Hint>No measurements yet. Edit the vehicle to add them.</Hint>}
    </View>
  );
}
