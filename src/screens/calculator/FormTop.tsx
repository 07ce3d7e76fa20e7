import {View} from 'react-native';
import {EndSwitch} from '../../component/controls/EndSwitch';
import {Hint, Row} from '../../component/controls/layout';
import {Text} from '../../component/controls/Text';
import {Advice} from '../../component/form/Advice';
import {END_KEY} from '../../utils/engine/fields';
import {remarksOn} from '../../utils/form/fieldState';
import {asksEnd} from '../../utils/vehicles/names';
import {typeLabel} from '../../utils/vehicles/vehicle';
import {UnitSwitch} from '../UnitSwitch';
import type {Workbench} from './useWorkbench';

/** What the form is for: its name or its kind of vehicle, its end, and its units. */
export function FormTop({bench, isOtherEnd}: {bench: Workbench; isOtherEnd: boolean}) {
  const {calculator, configuration, garage, sheet, answer, saved, isDirty, reader, actions} = bench;
  const {end, vehicleType} = sheet;
  if (!configuration) {
    return (
      <Row>
        {vehicleType !== 'car' && (
          <Text variant="strong" testID="quick-type">
            {typeLabel(vehicleType)}
          </Text>
        )}
        <UnitSwitch />
      </Row>
    );
  }
  // Older work on a trailer may be for its hitch, and must be able to leave it.
  const hasEnd =
    end &&
    (asksEnd(calculator, vehicleType) ||
      (typeof calculator.end === 'object' && saved?.end === 'front'));
  const endField = hasEnd && sheet.fields.find(({key}) => key === END_KEY);
  return (
    <>
      <View>
        <Text variant="strong" testID="configuration-name">
          {configuration.name} <Text tone="muted">· {garage?.vehicle.name}</Text>
        </Text>
        <Hint testID="saved-state">
          {isOtherEnd
            ? `Unsaved. Save keeps the ${saved?.end}, and makes a ${end} one`
            : isDirty
              ? 'Unsaved changes'
              : 'Saved'}
        </Hint>
      </View>
      <Row>
        {hasEnd && (
          <EndSwitch
            end={end}
            onChoose={value => actions.dispatch({type: 'choose', key: END_KEY, value})}
          />
        )}
        <UnitSwitch />
      </Row>
      {endField && (
        <Advice about={END_KEY} {...remarksOn(endField, answer, reader)} actions={actions} />
      )}
    </>
  );
}
