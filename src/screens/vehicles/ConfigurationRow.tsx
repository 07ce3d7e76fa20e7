import {memo, useMemo} from 'react';
import {IconButton} from '../../component/controls/Button';
import {ListRow} from '../../component/controls/ListRow';
import {useNotation} from '../../component/theme';
import {selectDraft} from '../../store/draftActions';
import {useAppSelector} from '../../store/hooks';
import type {Configuration, Vehicle} from '../../types/records';
import {calculatorById} from '../../utils/calculators';
import {exampleFields} from '../../utils/engine/entries';
import {counted} from '../../utils/units/counted';
import {resultLine} from '../../utils/units/resultText';
import {resolveSetup} from '../../utils/vehicles/inheritance';
import {useOutcome} from '../hooks/useOutcome';
import {useUnits} from '../hooks/useUnits';

const ENDS = {front: 'Front', rear: 'Rear'};

const examplesLine = (count: number) =>
  count === 0 ? '' : `\nRests on ${counted(count, 'example value')}`;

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
  const {inputs, supplied, kept} = useMemo(
    () => resolveSetup(calculator, vehicle, configuration),
    [calculator, vehicle, configuration],
  );
  const outcome = useOutcome(calculator, inputs, vehicle.type);
  const examples = exampleFields(calculator, outcome, {own: configuration.inputs, supplied, kept});
  const end = calculator.end(inputs);
  const hasDraft = useAppSelector(state => selectDraft(state, configuration.id) !== undefined);
  const figure = resultLine(
    headline,
    outcome.results[headline.key],
    useUnits(calculator.id).unitOf(headline),
    useNotation(),
  );
  const summary = [
    end && ENDS[end],
    outcome.trouble ?? `${headline.label} ${figure}`,
    hasDraft && 'has unsaved changes',
  ].filter(Boolean);
  return (
    <ListRow
      title={configuration.name}
      detail={summary.join(' · ') + examplesLine(examples.length)}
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
