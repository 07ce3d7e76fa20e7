import {FlatList, ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Banner} from '../../component/controls/Banner';
import {Button} from '../../component/controls/Button';
import {EndSwitch, WHICH_END} from '../../component/controls/EndSwitch';
import {ErrorText} from '../../component/controls/ErrorText';
import {Heading, Row, Stack, useScrolling} from '../../component/controls/layout';
import {ListRow} from '../../component/controls/ListRow';
import {Segments} from '../../component/controls/Segments';
import {Text} from '../../component/controls/Text';
import {NameField} from '../../component/form/NameField';
import {themed} from '../../component/theme';
import {SPACE} from '../../component/theme/tokens';
import {typeLabel, VEHICLE_TYPES} from '../../utils/vehicles/vehicle';
import type {ScreenProps} from '../routing';
import {useSaveAs} from './useSaveAs';

/** Save, and what it will do, stay under the list and above the keyboard. */
export function SaveAsScreen(props: ScreenProps<'SaveAs'>) {
  const styles = useStyles();
  const {name, vehicleName, type, end, options, chosen, choose, differences, error, save} =
    useSaveAs(props);

  const option = (title: string, id?: string, detail?: string) => (
    <ListRow
      title={title}
      detail={detail}
      role="radio"
      aria-checked={id === chosen?.id}
      icon={id === chosen?.id ? 'check' : undefined}
      testID={id ? 'save-to-vehicle' : 'save-to-new-vehicle'}
      onPress={() => choose(id)}
    />
  );

  return (
    <>
      <FlatList
        {...useScrolling()}
        data={options}
        extraData={chosen}
        ListHeaderComponent={
          <Stack>
            {end && (
              <>
                <Text>{WHICH_END}</Text>
                <EndSwitch {...end} />
              </>
            )}
            <NameField label="Configuration name" {...name} />
            {options.length > 0 && (
              <>
                <Heading>Vehicle</Heading>
                {option('A new vehicle')}
              </>
            )}
            {!chosen && (
              <Stack style={styles.newVehicle}>
                <NameField name="vehicleName" label="New vehicle’s name" {...vehicleName} />
                <Segments label="Type" options={VEHICLE_TYPES} testID="option-type" {...type} />
              </Stack>
            )}
          </Stack>
        }
        renderItem={({item}) => option(item.name, item.id, typeLabel(item.type))}
      />
      <SafeAreaView edges={['bottom']} style={styles.footer}>
        {differences.length > 0 && (
          <ScrollView tabIndex={0} style={styles.differences}>
            <Banner testID="differences">{differences.join('\n')}</Banner>
          </ScrollView>
        )}
        <ErrorText testID="error-save">{error}</ErrorText>
        <Row>
          <Button
            kind="primary"
            label={`Save to ${chosen?.name ?? 'a new vehicle'}`}
            testID="save"
            onPress={save}
          />
        </Row>
      </SafeAreaView>
    </>
  );
}

const useStyles = themed(({colors}) => ({
  newVehicle: {marginBottom: SPACE.small},
  footer: {
    maxHeight: '60%',
    gap: SPACE.small,
    paddingHorizontal: SPACE.edge,
    paddingVertical: SPACE.small,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  differences: {flexGrow: 0},
}));
