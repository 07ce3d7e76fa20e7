import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import type {FieldActions, FieldState, InputValue, NumberField} from '../../types/field';
import type {Unit} from '../../types/units';
import {boxContext} from '../../utils/engine/fieldState';
import {echoOf, inputValueOf} from '../../utils/typedNumber';
import {formatInput} from '../../utils/units/format';
import {hasOtherUnits} from '../../utils/units/units';
import {Icon} from '../controls/Icon';
import {Tap} from '../controls/Tap';
import {Text} from '../controls/Text';
import {useNotation} from '../theme';
import {SPACE} from '../theme/tokens';
import {Box} from './Box';

// The number pads lack a slash or a minus. These have digits, signs, a space and letters for units.
const KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const);

interface Typed {
  readonly text: string;
  readonly value: InputValue;
  readonly unit: Unit;
}

const isOneKeyApart = (a: string, b: string) => a === b.slice(0, -1) || b === a.slice(0, -1);

function UnitTag({
  field,
  unit,
  onPick,
}: {
  field: NumberField;
  unit: Unit;
  onPick: FieldActions['pickUnit'];
}) {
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

/** A box for a number, and what to say under it. The caller lays them out. */
export function useNumberBox(field: NumberField, state: FieldState, actions: FieldActions) {
  const {value, unit} = state;
  const notation = useNotation();
  const [isFocused, setFocused] = useState(false);
  const [typed, setTyped] = useState<Typed>();

  // What was typed stays only while it stands for the value and unit shown. Formatted text is
  // never parsed back, so switching units cannot change a value.
  const remembered = typed?.value === value && typed.unit === unit ? typed.text : undefined;
  const text =
    remembered ??
    (typeof value === 'string' ? value : formatInput(value, unit, notation, field.usual));
  const context = boxContext(field, unit, notation);
  const isExample = state.origin === 'example';
  const error = isFocused && state.isUnfinished ? undefined : state.error;

  function onChangeText(next: string) {
    const nextValue = inputValueOf(next, context);
    setTyped({text: next, value: nextValue, unit});
    actions.type(field.key, nextValue, next.length === 1 || isOneKeyApart(text, next));
  }

  const box = (
    <Box
      name={field.key}
      aria-label={[field.label, unit.symbol, isExample && 'an example'].filter(Boolean).join(', ')}
      isExample={isExample}
      value={text}
      isFocused={isFocused}
      isInvalid={error !== undefined}
      keyboardType={KEYBOARD}
      autoCapitalize="none"
      onChangeText={onChangeText}
      selectsAll
      onFocusChange={setFocused}
      onNext={() => isExample && actions.accept?.(field.key)}
      style={styles.digits}
      end={<UnitTag field={field} unit={unit} onPick={actions.pickUnit} />}
    />
  );
  return {box, error, echo: remembered && echoOf(remembered, context, notation)};
}

const styles = StyleSheet.create({
  // On Android a drag that starts on a right-aligned box does not scroll the page.
  digits: {textAlign: Platform.OS === 'android' ? 'left' : 'right', paddingLeft: SPACE.tight},
  unit: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.tight},
  fixedUnit: {paddingRight: SPACE.medium},
});
