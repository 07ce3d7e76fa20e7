import type {End} from '../../types/field';
import {END_OPTIONS} from '../../utils/vehicles/names';
import {Segments} from './Segments';

export const WHICH_END = 'Which end is it for?';

export const EndSwitch = ({
  end,
  onChoose,
}: {
  end: End | undefined;
  onChoose: (end: End) => void;
}) => (
  <Segments
    label="Which end"
    options={END_OPTIONS}
    value={end}
    testID="option-axle"
    onChoose={onChoose}
  />
);
