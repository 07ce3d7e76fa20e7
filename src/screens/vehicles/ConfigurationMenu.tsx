import {useState} from 'react';
import {Dialog, OptionList} from '../../component/controls/Dialog';
import {Text} from '../../component/controls/Text';
import {NameField} from '../../component/form/NameField';
import {
  deleteConfiguration,
  duplicateConfiguration,
  renameConfiguration,
} from '../../store/garageActions';
import type {Configuration} from '../../types/records';
import {nameProblem} from '../../utils/vehicles/names';
import {useWrite} from '../hooks/useWrite';

const ACTIONS = [
  {value: 'duplicate', label: 'Duplicate'},
  {value: 'rename', label: 'Rename'},
  {value: 'delete', label: 'Delete'},
] as const;

interface Props {
  readonly configuration: Configuration;
  readonly onClose: () => void;
}

/** One dialog through every step: iOS cannot present a second while the first is closing. */
export function ConfigurationMenu({configuration, onClose}: Props) {
  const [step, setStep] = useState<'rename' | 'delete'>();
  const [name, setName] = useState(configuration.name);
  const {write, error} = useWrite();
  const dialog = {error, onCancel: onClose};

  if (step === 'delete') {
    const onPress = () => write(deleteConfiguration(configuration.id), onClose);
    return (
      <Dialog
        {...dialog}
        title={`Delete “${configuration.name}”?`}
        confirm={{label: 'Delete', kind: 'danger', onPress}}
      >
        <Text>This cannot be undone.</Text>
      </Dialog>
    );
  }
  if (step === 'rename') {
    const problem = nameProblem(name);
    const onPress = () =>
      !problem && write(renameConfiguration(configuration.id, name.trim()), onClose);
    return (
      <Dialog {...dialog} title="Rename" confirm={{label: 'Rename', kind: 'primary', onPress}}>
        <NameField label="Name" value={name} error={problem} onChange={setName} />
      </Dialog>
    );
  }
  return (
    <Dialog {...dialog} title={configuration.name}>
      <OptionList
        options={ACTIONS}
        onChoose={action =>
          action === 'duplicate'
            ? write(duplicateConfiguration(configuration.id), onClose)
            : setStep(action)
        }
      />
    </Dialog>
  );
}
