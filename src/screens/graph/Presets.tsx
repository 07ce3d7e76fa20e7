import {Segments} from '../../component/controls/Segments';
import type {GraphPreset} from '../../types/calculator';
import type {GraphReading} from '../../utils/graph/reading';

interface Props {
  readonly presets: readonly GraphPreset[];
  readonly reading: GraphReading;
  readonly show: (variable: string, result: string) => void;
}

/** Presets that differ only in their variable keep the result that the user chose. */
export function Presets({presets, reading, show}: Props) {
  if (presets.length < 2) return null;
  const isShared = (key: string) => presets.filter(({result}) => result === key).length > 1;
  const now = reading.result.key;
  const isUsersOwn = presets.every(({result}) => result !== now);
  const options = presets.map(({label, variable, result}, index) => {
    const isFirst = presets.findIndex(other => other.variable === variable) === index;
    return {
      label,
      value: isFirst ? variable : `${variable}-${result}`,
      variable,
      result: isUsersOwn && isShared(result) ? now : result,
    };
  });
  const chosen = options.find(
    ({variable, result}) => variable === reading.variable.key && result === now,
  );
  return (
    <Segments
      label="Preset"
      options={options}
      value={chosen?.value}
      testID="graph-by"
      onChoose={value => {
        const option = options.find(other => other.value === value);
        if (option) show(option.variable, option.result);
      }}
    />
  );
}
