import {memo} from 'react';
import {IconButton} from '../../component/controls/Button';
import {ListRow} from '../../component/controls/ListRow';
import {useNotation} from '../../component/theme';
import {selectDraft} from '../../store/draftActions';
import {useAppSelector} from '../../store/hooks';
import type {Configuration, Vehicle} from '../../types/records';
import {calculatorById} from '../../utils/calculators';
import {resultLine} from '../../utils/units/resultText';
import {resolveSetup} from '../../utils/vehicles/inheritance';
import {useOutcome} from '../hooks/useOutcome';
import {useUnits} from '../hooks/useUnits';

interface Props {
  readonly vehicle: Vehicle;
  readonly configuration: Configuration;
  readonly onOpen: (configuration: Configuration) => void;
  readonly onMenu: (configuration: Configuration) => void;
}

/** A configuration with its saved headline result. */
export const ConfigurationRow = memo(function ConfigurationRow({
  vehicle,
  configuration,
  onOpen,
  onMenu,
}: Props) {
  const calculator = calculatorById(configuration.calculator);
  const [headline] = calculator.results;
  const {results, trouble: status} = useOutcome(
    calculator,
    resolveSetup(calculator, vehicle, configuration).inputs,
  );
  const hasDraft = useAppSelector(state => selectDraft(state, configuration.id) !== undefined);
  const figure = resultLine(
    headline,
    results?.[headline.key],
    useUnits(calculator.id).unitOf(headline),
    useNotation(),
  );
  return (
    <ListRow
      title={configuration.name}
      detail={`${status ?? `${headline.label} ${figure}`}${hasDraft ? ' · has unsaved changes' : ''}`}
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
