import {StyleSheet, View} from 'react-native';
import type {NumberField} from '../../types/field';
import type {FieldActions} from '../../types/form';
import type {Unit} from '../../types/units';
import {hasOtherUnits} from '../../utils/units/units';
import {Icon} from '../controls/Icon';
import {Tap} from '../controls/Tap';
import {Text} from '../controls/Text';
import {SPACE} from '../theme/tokens';

interface Props {
  readonly field: NumberField;
  readonly unit: Unit;
  readonly onPick: FieldActions['pickUnit'];
}

export function UnitTag({field, unit, onPick}: Props) {
  if (unit.symbol === '') return null;
  const testID = `unit-${field.key}`;
  const symbol = <Text tone="muted">{unit.symbol}</Text>;
  return hasOtherUnits(field.quantity) ? (
    <Tap
      testID={testID}
      aria-label={`${field.label} unit: ${unit.symbol}`}
      onPress={() => onPick(field)}
      style={styles.unit}
    >
      {symbol}
      <Icon name="down" size={14} />
    </Tap>
  ) : (
    <View testID={testID} style={[styles.unit, styles.fixedUnit]}>
      {symbol}
    </View>
  );
}

const styles = StyleSheet.create({
  unit: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.tight},
  fixedUnit: {paddingRight: SPACE.medium},
});
