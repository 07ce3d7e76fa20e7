import {View} from 'react-native';
import {Hint, Spread} from '../../component/controls/layout';
import {Text} from '../../component/controls/Text';
import type {Vehicle} from '../../types/records';
import {measurementLines} from '../../utils/vehicles/measurements';
import {useReader} from '../hooks/useUnits';

/** What the vehicle's configurations follow, in the units of its editor. */
export function MeasurementList({vehicle}: {vehicle: Vehicle}) {
  const lines = measurementLines(vehicle, useReader('vehicle'));
  return (
    <View testID="measurements">
      {lines.map(({label, text}) => (
        <Spread key={label} end={<Text>{text}</Text>}>
          <Text tone="muted">{label}</Text>
        </Spread>
      ))}
      {lines.length === 0 && <Hint>No measurements yet. Edit the vehicle to add them.</Hint>}
    </View>
  );
}
