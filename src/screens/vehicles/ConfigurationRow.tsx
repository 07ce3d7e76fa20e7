import {memo, useMemo} from 'react';
import {IconButton} from '../../component/controls/Button';
import {ListRow} from '../../component/controls/ListRow';
import {selectDraft} from '../../store/draftActions';
import {useAppSelector} from '../../store/hooks';
import type {Garage} from '../../types/form';
import type {Configuration} from '../../types/records';
import {setupLines} from '../../utils/share/report';
import {savedSheet} from '../../utils/vehicles/taking';
import {useReader} from '../hooks/useUnits';

interface Props {
  readonly garage: Garage;
  readonly configuration: Configuration;
  readonly onOpen: (configuration: Configuration) => void;
  readonly onMenu: (configuration: Configuration) => void;
}

/** A configuration as it is saved: its part, and its question's answer. */
export const ConfigurationRow = memo(function ConfigurationRow(props: Props) {
  const {garage, configuration, onOpen, onMenu} = props;
  const reader = useReader(configuration.calculator);
  const lines = useMemo(
    () => setupLines(savedSheet(garage, configuration), reader),
    [garage, configuration, reader],
  );
  const hasDraft = useAppSelector(state => selectDraft(state, configuration.id) !== undefined);
  return (
    <ListRow
      title={configuration.name}
      detail={[...lines, ...(hasDraft ? ['It has unsaved changes'] : [])].join('\n')}
      testID="configuration-row"
      onPress={() => onOpen(configuration)}
      end={
        <IconButton
          icon="dots"
          label={`Duplicate, rename or delete ${configuration.name}`}
          testID="configuration-menu"
          onPress={() => onMenu(configuration)}
        />
      }
    />
  );
});
