import {useCallback, useMemo, useState} from 'react';
import {SectionList} from 'react-native';
import {Button} from '../../component/controls/Button';
import {Heading, Hint, Row, Stack, useScrolling} from '../../component/controls/layout';
import {Page} from '../../component/controls/Page';
import {Text} from '../../component/controls/Text';
import {useNotation} from '../../component/theme';
import {SPACE} from '../../component/theme/tokens';
import {catchUp} from '../../store/commit';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectConfiguration,
  selectConfigurationsOf,
  selectGarage,
  selectSettings,
  selectVehicle,
} from '../../store/selectors';
import type {Configuration} from '../../types/records';
import {CALCULATORS} from '../../utils/calculators';
import {vehicleText} from '../../utils/share/vehicleReport';
import {counted} from '../../utils/units/counted';
import {typeLabel} from '../../utils/vehicles/vehicle';
import {useShare} from '../hooks/useShare';
import {unitsIn} from '../hooks/useUnits';
import type {ScreenProps} from '../routing';
import {ConfigurationMenu} from './ConfigurationMenu';
import {ConfigurationRow} from './ConfigurationRow';
import {MeasurementList} from './MeasurementList';

export function VehicleDetailScreen({navigation, route}: ScreenProps<'VehicleDetail'>) {
  const {vehicleId} = route.params;
  const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));
  const configurations = useAppSelector(state => selectConfigurationsOf(state, vehicleId));
  const garage = useAppSelector(state => vehicle && selectGarage(state, vehicle));
  const settings = useAppSelector(selectSettings);
  const notation = useNotation();
  const [menuFor, setMenuFor] = useState<Configuration>();
  const dispatch = useAppDispatch();
  const scrolling = useScrolling();

  const sections = useMemo(
    () =>
      CALCULATORS.map(({id, title}) => ({
        key: id,
        title,
        data: configurations.filter(({calculator}) => calculator === id),
      })).filter(({data}) => data.length > 0),
    [configurations],
  );
  const open = useCallback(
    ({id, calculator}: Configuration) => {
      if (!selectConfiguration(dispatch(catchUp()), id)) return;
      navigation.navigate('Calculator', {calculatorId: calculator, configurationId: id});
    },
    [navigation, dispatch],
  );
  const {share, isCopied, shareError} = useShare(garage, () => {
    const rows = sections.flatMap(({data}) => data);
    const readerOf = (scope: string) => ({unitOf: unitsIn(settings, scope), notation});
    return garage ? vehicleText(garage, rows, readerOf) : '';
  });
  if (!vehicle || !garage)
    return (
      <Page>
        <Text tone="muted">This vehicle has been deleted.</Text>
      </Page>
    );

  const count = configurations.length;
  return (
    <>
      <SectionList
        {...scrolling}
        sections={sections}
        stickySectionHeadersEnabled={false}
        // Each row is solved as it is drawn, so few are drawn out of sight.
        initialNumToRender={6}
        windowSize={11}
        ListHeaderComponent={
          <Stack style={{marginBottom: SPACE.small}}>
            <Text role="heading" aria-level={2} variant="title">
              {vehicle.name}
            </Text>
            <Hint testID="configuration-count">
              {typeLabel(vehicle.type)} · {counted(count, 'configuration')}
            </Hint>
            <MeasurementList vehicle={vehicle} />
            <Row>
              <Button
                kind="primary"
                label="Add configuration"
                testID="add-configuration"
                onPress={() => navigation.navigate('Catalog', {vehicleId})}
              />
              <Button
                label="Edit vehicle"
                testID="edit-vehicle"
                onPress={() => navigation.navigate('VehicleEditor', {vehicleId})}
              />
              <Button
                label={isCopied ? 'Copied' : 'Share'}
                testID="share-vehicle"
                onPress={share}
              />
            </Row>
            {shareError}
            {count === 0 && (
              <Text tone="muted">
                A configuration is one calculator’s numbers, kept with this vehicle. Add one to
                begin.
              </Text>
            )}
          </Stack>
        }
        renderSectionHeader={({section}) => <Heading>{section.title}</Heading>}
        renderItem={({item}) => (
          <ConfigurationRow
            garage={garage}
            configuration={item}
            onOpen={open}
            onMenu={setMenuFor}
          />
        )}
      />
      {menuFor && (
        <ConfigurationMenu configuration={menuFor} onClose={() => setMenuFor(undefined)} />
      )}
    </>
  );
}
