import {memo} from 'react';
import {Segments} from '../component/controls/Segments';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectSettings} from '../store/selectors';
import {chooseUnitSystem} from '../store/settingsActions';

const SYSTEMS = [
  {value: 'metric', label: 'Metric'},
  {value: 'english', label: 'English'},
] as const;

export const UnitSwitch = memo(function UnitSwitch() {
  const dispatch = useAppDispatch();
  return (
    <Segments
      label="Units"
      options={SYSTEMS}
      value={useAppSelector(selectSettings).unitSystem}
      testID="units"
      onChoose={system => dispatch(chooseUnitSystem(system))}
    />
  );
});
