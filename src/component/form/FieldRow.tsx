import {View} from 'react-native';
import type {ChoiceField, NumberField} from '../../types/field';
import type {FieldActions, FieldState} from '../../types/form';
import {localizeFigures} from '../../utils/units/grouping';
import {ToolButton} from '../controls/Button';
import {ErrorText} from '../controls/ErrorText';
import {HelpButton} from '../controls/HelpButton';
import {Hint, Row, Spread} from '../controls/layout';
import {Segments} from '../controls/Segments';
import {Text} from '../controls/Text';
import {themed, useNotation} from '../theme';
import {SPACE, TOUCH_SIZE} from '../theme/tokens';
import {Advice} from './Advice';
import type {RowProps} from './steadyRow';
import {steadyRow} from './steadyRow';
import {Under} from './Under';
import {UnitTag} from './UnitTag';
import {useBoxes} from './useBoxes';

/** A unit of more characters than this needs a wider box. */
const LONG_UNIT = 5;

interface Props<Field> {
  readonly field: Field;
  readonly state: FieldState;
  readonly actions: FieldActions;
}

/** Hands a box back to what it follows, or takes a number from other work. */
function LeadButtons({field, state: {overrides, canTake}, actions}: Props<NumberField>) {
  const {key, label} = field;
  return (
    <>
      {overrides && (
        <ToolButton
          isBare
          icon="back"
          label="Follow"
          aria-label={`Follow again: ${overrides}`}
          testID={`inherit-${key}`}
          onPress={() => actions.dispatch({type: 'handBack', key})}
        />
      )}
      {canTake && (
        <ToolButton
          isBare
          icon="take"
          label="Take"
          aria-label={`Take from your other work: ${label}`}
          testID={`borrow-${key}`}
          onPress={() => actions.take?.(field)}
        />
      )}
    </>
  );
}

/** A label and its box or, where it can be measured in several ways, a box for each under it. */
function NumberRow(props: Props<NumberField>) {
  const {field, state, actions} = props;
  const styles = useStyles();
  const {rowRef, cells} = useBoxes([state], actions);
  const unit = <UnitTag field={field} unit={state.unit} onPick={actions.pickUnit} />;
  const isPlain = cells.length === 1;
  const isOneUnit = cells.every(({box}) => box.unit === state.unit);
  const label = state.either?.label ?? field.label;
  const buttons = (
    <>
      <LeadButtons {...props} />
      {!isPlain && isOneUnit && unit}
      <HelpButton about={{...field, label}} onHelp={actions.help} />
    </>
  );
  return (
    <View ref={rowRef} collapsable={false} style={styles.field}>
      <Row style={styles.line}>
        <View style={[styles.label, !isPlain && styles.heading]}>
          <Spread end={buttons}>
            <Text>{label}</Text>
          </Spread>
        </View>
        {isPlain && (
          <View style={[styles.box, state.unit.symbol.length > LONG_UNIT && styles.wide]}>
            {cells[0]?.draw(unit)}
          </View>
        )}
      </Row>
      {!isPlain && (
        <Row style={styles.ways}>
          {cells.map(({box, draw}) => (
            <View key={box.name} style={styles.way}>
              <Hint>{box.field.label}</Hint>
              {draw(isOneUnit ? undefined : <UnitTag {...box} onPick={actions.pickUnit} />)}
            </View>
          ))}
        </Row>
      )}
      <Under cells={cells} actions={actions} />
      {field.presets && (
        <Segments
          label={`${field.label} presets`}
          options={field.presets}
          value={state.value}
          testID={`preset-${field.key}`}
          onChoose={value => actions.dispatch({type: 'preset', key: field.key, value})}
        />
      )}
    </View>
  );
}

function ChoiceRow({field, state, actions}: Props<ChoiceField>) {
  const styles = useStyles();
  const notation = useNotation();
  const {key, label, hint} = field;
  return (
    <View style={styles.field}>
      <Hint>{label}</Hint>
      <Spread end={<HelpButton about={field} onHelp={actions.help} />}>
        <Segments
          label={label}
          options={field.options}
          value={state.value}
          testID={`option-${key}`}
          onChoose={value => actions.dispatch({type: 'choose', key, value})}
        />
      </Spread>
      <Hint>{hint && localizeFigures(hint, notation)}</Hint>
      <ErrorText isSmall testID={`error-${key}`}>
        {state.error}
      </ErrorText>
      <Advice about={key} note={state.note} fixes={state.fixes} actions={actions} />
    </View>
  );
}

export const FieldRow = steadyRow(function FieldRow({states: [state], actions}: RowProps) {
  if (!state) return null;
  const {field} = state;
  if (field.kind === 'number') return <NumberRow {...{field, state, actions}} />;
  // Where only one option fits the vehicle, there is nothing to choose.
  const isSettled = field.options.length === 1 && !state.error && !state.note;
  return !isSettled && <ChoiceRow {...{field, state, actions}} />;
});

const useStyles = themed(({layoutScale}) => ({
  field: {gap: 2},
  line: {columnGap: 0, rowGap: SPACE.tight},
  label: {flexGrow: 100, flexShrink: 1, flexBasis: 146 * layoutScale},
  // Its buttons are taller than their icons, and may reach into the gaps around them.
  heading: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: -SPACE.tight,
    marginBottom: -SPACE.medium,
  },
  box: {flexGrow: 1, flexShrink: 1, flexBasis: 160 * layoutScale},
  wide: {flexBasis: 180 * layoutScale},
  ways: {alignItems: 'flex-end'},
  way: {flexGrow: 1, flexShrink: 1, flexBasis: 90 * layoutScale},
}));
