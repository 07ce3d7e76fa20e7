import {memo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {ChoiceField, FieldActions, FieldState, NumberField} from '../../types/field';
import {formatMeasure} from '../../utils/units/format';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {ErrorText} from '../controls/ErrorText';
import {HelpButton} from '../controls/HelpButton';
import {Heading, Hint, Row, Spread} from '../controls/layout';
import {Segments} from '../controls/Segments';
import {Text} from '../controls/Text';
import {themed, useNotation} from '../theme';
import {SPACE} from '../theme/tokens';
import {useNumberBox} from './useNumberBox';

interface Props {
  readonly state: FieldState;
  readonly actions: FieldActions;
}

function Label({state: {field, origin}, actions}: Props) {
  return (
    <Spread end={<HelpButton about={field} onHelp={actions.help} />}>
      <Text>{field.label}</Text>
      {origin === 'vehicle' && <Hint testID={`inherited-${field.key}`}>From the vehicle</Hint>}
    </Spread>
  );
}

function NumberRow({field, state, actions}: Props & {field: NumberField}) {
  const styles = useStyles();
  const notation = useNotation();
  const {box, error, echo} = useNumberBox(field, state, actions);
  const {key, presets, reciprocal} = field;
  const inverse = 1 / Number(state.value);
  return (
    <>
      <Row style={styles.line}>
        <View style={styles.label}>
          <Label state={state} actions={actions} />
        </View>
        <View style={styles.box}>{box}</View>
      </Row>
      {echo ? (
        <Text testID={`echo-${key}`} style={styles.echo}>
          {echo}
        </Text>
      ) : null}
      <ErrorText testID={`error-${key}`}>{error}</ErrorText>
      {reciprocal && (
        <Hint>
          {reciprocal} ={' '}
          {inverse > 0 && inverse < Infinity ? formatMeasure(inverse, state.unit, notation) : '—'}
        </Hint>
      )}
      {presets && (
        <Segments
          label={`${field.label} presets`}
          options={presets}
          value={state.value}
          testID={`preset-${key}`}
          onChoose={value => actions.choose(key, value)}
        />
      )}
    </>
  );
}

function ChoiceRow({field, state, actions}: Props & {field: ChoiceField}) {
  return (
    <>
      <Label state={state} actions={actions} />
      <Segments
        label={field.label}
        options={field.options}
        value={state.value}
        testID={`option-${field.key}`}
        onChoose={value => actions.choose(field.key, value)}
      />
      <ErrorText testID={`error-${field.key}`}>{state.error}</ErrorText>
    </>
  );
}

export const FieldRow = memo(
  function FieldRow({state, actions}: Props) {
    const styles = useStyles();
    const notation = useNotation();
    const {field, note, supplied} = state;
    return (
      <View style={styles.field}>
        {field.heading && <Heading>{field.heading}</Heading>}
        {field.kind === 'number' ? (
          <NumberRow field={field} state={state} actions={actions} />
        ) : (
          <ChoiceRow field={field} state={state} actions={actions} />
        )}
        <Hint>{field.hint}</Hint>
        {note && <Banner testID={`note-${field.key}`}>{note}</Banner>}
        {state.origin === 'typed' && typeof supplied === 'number' && (
          <Button
            label={`Use the vehicle’s ${formatMeasure(supplied, state.unit, notation)}`}
            testID={`inherit-${field.key}`}
            onPress={() => actions.choose(field.key, undefined)}
          />
        )}
      </View>
    );
  },
  (a, b) => a.actions === b.actions && shallowEqual(a.state, b.state),
);

const useStyles = themed(({layoutScale}) => ({
  field: {gap: SPACE.tight},
  line: {columnGap: 0, rowGap: SPACE.tight},
  label: {flexGrow: 100, flexShrink: 1, flexBasis: 150 * layoutScale},
  box: {flexGrow: 1, flexShrink: 1, flexBasis: 168 * layoutScale},
  echo: {textAlign: 'right'},
}));
