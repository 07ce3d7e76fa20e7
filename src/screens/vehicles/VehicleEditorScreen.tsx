import type {NavigationAction} from '@react-navigation/native';
import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {Button} from '../../component/controls/Button';
import {Dialog} from '../../component/controls/Dialog';
import {Heading, Hint} from '../../component/controls/layout';
import {Page} from '../../component/controls/Page';
import {MEND_FIRST, SaveError} from '../../component/controls/SaveError';
import {Segments} from '../../component/controls/Segments';
import {Text} from '../../component/controls/Text';
import {Fields} from '../../component/form/Fields';
import {FocusChain} from '../../component/form/FocusChain';
import {NameField} from '../../component/form/NameField';
import {addVehicle, changeVehicle, deleteVehicle, newStamp} from '../../store/garageActions';
import {useAppSelector} from '../../store/hooks';
import {selectVehicle} from '../../store/selectors';
import type {Vehicle} from '../../types/records';
import {focusOrder} from '../../utils/form/boxStates';
import {
  editorStates,
  measurementForm,
  measurementIssues,
  measurementsOf,
  vehicleChanges,
} from '../../utils/vehicles/measurements';
import {nameProblem} from '../../utils/vehicles/names';
import {VEHICLE_TYPES} from '../../utils/vehicles/vehicle';
import {useHeaderSave} from '../hooks/useHeaderSave';
import {useLiveInputs} from '../hooks/useLiveInputs';
import {useRereading} from '../hooks/useRereading';
import {useUnits} from '../hooks/useUnits';
import {useWrite} from '../hooks/useWrite';
import type {ScreenProps} from '../routing';
import {UnitSwitch} from '../UnitSwitch';

export function VehicleEditorScreen({navigation, route}: ScreenProps<'VehicleEditor'>) {
  const isNew = route.params.vehicleId === undefined;
  const stored = useAppSelector(state => selectVehicle(state, route.params.vehicleId));
  const [original] = useState((): Vehicle => stored ?? {...newStamp(), name: '', type: 'car'});
  const [name, setName] = useState(original.name);
  const [type, setType] = useState(original.type);
  const {live, settled, dispatch} = useLiveInputs(measurementsOf(original));
  const {reader, pickUnit, unitDialog} = useUnits('vehicle');
  const {write, error} = useWrite();
  const [tried, setTried] = useState<typeof live>();
  const hasTried = tried !== undefined;
  const [isDeleting, setDeleting] = useState(false);

  const [leaving, setLeaving] = useState<NavigationAction>();
  const [ending, setEnding] = useState<'saved' | 'deleted'>();
  const isEdited =
    name !== original.name ||
    type !== original.type ||
    !shallowEqual(live, measurementsOf(original));
  usePreventRemove(isEdited && !ending, ({data}) => setLeaving(data.action));
  useEffect(() => {
    if (ending === 'deleted') navigation.popToTop();
    if (ending === 'saved') navigation.popTo('VehicleDetail', {vehicleId: original.id});
  }, [ending, navigation, original.id]);

  const form = measurementForm(type, live);
  useRereading(form, reader, dispatch);
  const states = editorStates(type, live, settled, reader).map(state =>
    // A refused Save marks even an unfinished number.
    tried === live ? {...state, isUnfinished: false} : state,
  );
  const nameError = hasTried || name.trim() ? nameProblem(name) : undefined;
  const isValid = !nameProblem(name) && measurementIssues(form).length === 0;

  useHeaderSave(() => {
    setTried(live);
    if (!isValid) return;
    const changes = vehicleChanges(original, {name: name.trim(), type}, live);
    const save = isNew
      ? addVehicle({...original, ...changes})
      : changeVehicle(original.id, changes);
    void write(save, () => setEnding('saved'));
  });

  return (
    <>
      <SaveError>{hasTried && !isValid ? MEND_FIRST : error}</SaveError>
      <Page>
        <FocusChain order={[['name'], ...focusOrder(states)]}>
          <NameField label="Name" value={name} error={nameError} onChange={setName} />
          <Segments
            label="Type"
            options={VEHICLE_TYPES}
            value={type}
            testID="option-type"
            onChoose={setType}
          />
          <Heading>Measurements</Heading>
          <Hint>
            All optional. This vehicle’s configurations follow them until you type over one.
          </Hint>
          <UnitSwitch />
          <Fields states={states} actions={{dispatch, pickUnit}} />
        </FocusChain>
        {!isNew && (
          <Button
            kind="danger"
            label="Delete vehicle"
            testID="delete"
            onPress={() => setDeleting(true)}
          />
        )}
        {unitDialog}
        {isDeleting && !ending && (
          <Dialog
            title={`Delete “${original.name}”?`}
            error={error}
            onCancel={() => setDeleting(false)}
            confirm={{
              label: 'Delete',
              kind: 'danger',
              onPress: () => write(deleteVehicle(original.id), () => setEnding('deleted')),
            }}
          >
            <Text>All of its configurations go with it. This cannot be undone.</Text>
          </Dialog>
        )}
        {leaving && (
          <Dialog
            title="Leave without saving?"
            onCancel={() => setLeaving(undefined)}
            confirm={{
              label: 'Discard changes',
              kind: 'danger',
              onPress: () => navigation.dispatch(leaving),
            }}
          />
        )}
      </Page>
    </>
  );
}
