import type {ReactNode} from 'react';
import {useEffect, useRef, useState} from 'react';
import type {View} from 'react-native';
import {Platform, StyleSheet} from 'react-native';
import type {InputValue} from '../../types/field';
import type {BoxState, FieldActions, FieldState} from '../../types/form';
import type {Unit} from '../../types/units';
import {boxesOf, converted, inverseName} from '../../utils/form/boxStates';
import {boxContext} from '../../utils/form/fieldState';
import {echoOf, inputValueOf} from '../../utils/typedNumber';
import {formatInput, formatRounded} from '../../utils/units/format';
import {useSight} from '../controls/Page';
import {useLatest} from '../controls/useLatest';
import {useNotation} from '../theme';
import {SPACE} from '../theme/tokens';
import {Box} from './Box';
import {useLatestBox} from './FocusChain';

// The number pads lack a slash or a minus. These have digits, signs, a space and letters for units.
const KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const);

/** The most characters of a number and its unit that a box shows at full size. */
const ROOMY_LENGTH = 11;

interface Typed {
  readonly name: string;
  readonly text: string;
  readonly value: InputValue;
  readonly unit: Unit;
}

const isOneKeyApart = (a: string, b: string) => a === b.slice(0, -1) || b === a.slice(0, -1);

function lookOf({origin}: FieldState, {isChosen}: BoxState) {
  if (!isChosen) return 'derived';
  return origin === 'example' || origin === 'standard' ? origin : undefined;
}

/** The number boxes of one row, and what to say under each. The row lays them out, inside `rowRef`. */
export function useBoxes(states: readonly FieldState[], actions: FieldActions) {
  const notation = useNotation();
  const {reveal, keep, typeIn} = useSight();
  const rowRef = useRef<View>(null);
  const [focused, setFocused] = useState<string>();
  const [typings, setTypings] = useState<Readonly<Record<string, Typed>>>({});
  useEffect(() => {
    if (focused === undefined) return;
    typeIn(rowRef.current);
    return () => typeIn(null);
  }, [focused, typeIn]);
  // A box that goes with its section reports no blur.
  const onGone = useLatest(() => void (focused && actions.focus?.(undefined)));
  useEffect(() => onGone, [onGone]);
  const boxes = states.flatMap(state => {
    // What was typed stays only while it stands for the value and unit shown. Formatted text is
    // never parsed back, so switching units cannot change a value.
    const last = typings[state.field.key];
    const typed = last?.value === state.value ? last : undefined;
    return boxesOf(state, typed?.name === inverseName(state.field.key)).map(box => {
      const isRemembered = box.isChosen && typed?.name === box.name && typed.unit === box.unit;
      return {state, box, remembered: isRemembered ? typed.text : undefined};
    });
  });
  const latest = useLatestBox(boxes.map(({box}) => box.name));

  const cells = boxes.map(({state, box, remembered}) => {
    const {name, field, value, unit, way, isChosen} = box;
    const context = boxContext(field, unit, notation);
    const format = isChosen ? formatInput : formatRounded;
    const text =
      remembered ??
      (typeof value === 'string' ? value : format(value, unit, notation, context.usual));
    const error = !isChosen || (focused === name && state.isUnfinished) ? undefined : state.error;
    const look = lookOf(state, box);

    function onChangeText(next: string) {
      const stored = converted(box, inputValueOf(next, context));
      setTypings(all => ({...all, [field.key]: {name, text: next, value: stored, unit}}));
      const isOneCharacter = next.length === 1 || isOneKeyApart(text, next);
      actions.dispatch({type: 'type', key: field.key, value: stored, way}, isOneCharacter);
      reveal(rowRef.current);
    }

    const draw = (end?: ReactNode) => (
      <Box
        name={name}
        aria-label={[field.label, unit.symbol, look === 'example' && 'an example']
          .filter(Boolean)
          .join(', ')}
        look={look}
        isDashed={state.origin === 'example' && text !== ''}
        isTight={boxes.length > 1 || !end || text.length + unit.symbol.length > ROOMY_LENGTH}
        value={text}
        isFocused={focused === name}
        isInvalid={error !== undefined}
        keyboardType={KEYBOARD}
        autoCapitalize="none"
        onChangeText={onChangeText}
        selectsAll
        onFocusChange={hasFocus => {
          setFocused(now => (hasFocus ? name : now === name ? undefined : now));
          actions.focus?.(hasFocus ? box : undefined);
        }}
        onNext={() => actions.dispatch({type: 'accept', key: state.field.key})}
        style={styles.digits}
        end={end}
      />
    );
    const echo = remembered && echoOf(remembered, context, notation);
    return {state, box, draw, error, echo, isLatest: name === latest};
  });
  // A row grows with its notes. It is left alone as it gains focus, or a double tap would land elsewhere.
  const hasNote = states.some(({note, fixes}) => note ?? fixes);
  useEffect(() => {
    if (hasNote) keep();
  }, [hasNote, keep]);
  return {rowRef, cells};
}

export type Cell = ReturnType<typeof useBoxes>['cells'][number];

const styles = StyleSheet.create({
  // On Android a drag that starts on a right-aligned box does not scroll the page.
  digits: {textAlign: Platform.OS === 'android' ? 'left' : 'right', paddingLeft: SPACE.tight},
});
