import type {PropsWithChildren} from 'react';
import {memo, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {ChoiceField, FieldActions, FieldState, NumberField} from '../../types/field';
import {formatMeasure} from '../../utils/units/format';
import {localizeFigures} from '../../utils/units/grouping';
import {Button} from '../controls/Button';
import {ErrorText} from '../controls/ErrorText';
import {HelpButton} from '../controls/HelpButton';
import {Heading, Hint, Row, Spread} from '../controls/layout';
import {useSight} from '../controls/Page';
import {Segments} from '../controls/Segments';
import {Text} from '../controls/Text';
import {themed, useNotation} from '../theme';
import {SPACE} from '../theme/tokens';
import {Advice} from './Advice';
import {useNumberBox} from './useNumberBox';

interface Props {
  readonly state: FieldState;
  readonly actions: FieldActions;
}

const Label = ({state: {field}, actions}: Props) => (
  <Spread end={<HelpButton about={field} onHelp={actions.help} />}>
    <Text>{field.label}</Text>
  </Spread>
);

/** The line under a field. A message covers the hint and takes no more room, so the form stays put. */
function Underline({hint, children}: PropsWithChildren<{hint: string | undefined}>) {
  const styles = useStyles();
  const notation = useNotation();
  return (
    <View style={styles.underline}>
      <View aria-hidden={!!children} style={[styles.layer, !!children && styles.covered]}>
        <Hint>{hint ? localizeFigures(hint, notation) : '\u00a0'}</Hint>
      </View>
      {children && <View style={[styles.layer, styles.cover]}>{children}</View>}
    </View>
  );
}

function NumberRow({field, state, actions}: Props & {field: NumberField}) {
  const styles = useStyles();
  const notation = useNotation();
  const {box, error, echo} = useNumberBox(field, state, actions);
  const {key, presets, reciprocal} = field;
  const {unit, origin, supplied} = state;
  const inverse = 1 / Number(state.value);
  const aside = (words: string, testID: string) => (
    <Text variant="small" testID={testID} style={styles.aside}>
      {words}
    </Text>
  );
  return (
    <>
      <Row style={styles.line}>
        <View style={styles.label}>
          <Label state={state} actions={actions} />
        </View>
        <View style={styles.box}>{box}</View>
      </Row>
      <Underline hint={field.hint}>
        {(error || echo || origin === 'vehicle') && (
          <>
            {origin === 'vehicle' && aside('From the vehicle', `inherited-${key}`)}
            {echo && aside(echo, `echo-${key}`)}
            <ErrorText isSmall testID={`error-${key}`}>
              {error}
            </ErrorText>
          </>
        )}
      </Underline>
      {reciprocal && (
        <Hint>
          {reciprocal} ={' '}
          {inverse > 0 && inverse < Infinity ? formatMeasure(inverse, unit, notation) : '—'}
        </Hint>
      )}
      {presets && (
        <Segments
          label={`${field.label} presets`}
          options={presets}
          value={state.value}
          testID={`preset-${key}`}
          // A preset in the place of a typed number can be undone.
          onChoose={value =>
            presets.some(preset => preset.value === state.value)
              ? actions.choose(key, value)
              : actions.fix({[key]: value})
          }
        />
      )}
      {origin === 'typed' && typeof supplied === 'number' && (
        <Button
          label={`Use the vehicle’s ${formatMeasure(supplied, unit, notation)}`}
          testID={`inherit-${key}`}
          onPress={() => actions.fix({[key]: undefined})}
        />
      )}
      {state.canBorrow && (
        <Button
          label="Take from your other work"
          aria-label={`Take from your other work: ${field.label}`}
          testID={`borrow-${key}`}
          onPress={() => actions.borrow?.(field)}
        />
      )}
    </>
  );
}

function ChoiceRow({field, state, actions}: Props & {field: ChoiceField}) {
  const styles = useStyles();
  const notation = useNotation();
  return (
    <>
      <View style={styles.question}>
        <Label state={state} actions={actions} />
      </View>
      <Segments
        label={field.label}
        options={field.options}
        value={state.value}
        testID={`option-${field.key}`}
        // Choosing what the vehicle has hands the field back to it.
        onChoose={value => actions.choose(field.key, value === state.supplied ? undefined : value)}
      />
      <Hint>{field.hint && localizeFigures(field.hint, notation)}</Hint>
      <ErrorText isSmall testID={`error-${field.key}`}>
        {state.error}
      </ErrorText>
    </>
  );
}

export const FieldRow = memo(
  function FieldRow({state, actions}: Props) {
    const styles = useStyles();
    const {field, note, fixes} = state;
    const row = useRef<View>(null);
    const {reveal} = useSight();
    const isNoteDue = state.isFocused && note !== undefined;
    useEffect(() => {
      if (isNoteDue) reveal(row.current);
    }, [isNoteDue, reveal]);
    return (
      <View
        ref={row}
        collapsable={false}
        style={[styles.field, field.kind === 'choice' && styles.choice]}
      >
        {field.heading && <Heading>{field.heading}</Heading>}
        {field.kind === 'number' ? (
          <NumberRow field={field} state={state} actions={actions} />
        ) : (
          <ChoiceRow field={field} state={state} actions={actions} />
        )}
        <Advice about={field.key} note={note} fixes={fixes} onFix={actions.fix} />
      </View>
    );
  },
  (a, b) => a.actions === b.actions && shallowEqual(a.state, b.state),
);

const useStyles = themed(({layoutScale}) => ({
  field: {gap: SPACE.tight},
  // The help button is taller than its icon, and may reach into the gaps around it.
  question: {marginVertical: -SPACE.small},
  choice: {marginBottom: SPACE.small},
  line: {columnGap: 0, rowGap: SPACE.tight},
  label: {flexGrow: 100, flexShrink: 1, flexBasis: 150 * layoutScale},
  box: {flexGrow: 1, flexShrink: 1, flexBasis: 168 * layoutScale},
  underline: {flexDirection: 'row', marginTop: -2},
  layer: {width: '100%'},
  covered: {opacity: 0},
  cover: {marginLeft: '-100%'},
  aside: {textAlign: 'right'},
}));
