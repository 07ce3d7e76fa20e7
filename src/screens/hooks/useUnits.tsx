import {useCallback, useState} from 'react';
import {Dialog, OptionList} from '../../component/controls/Dialog';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {chooseUnit} from '../../store/settingsActions';
import type {Measured} from '../../types/field';
import {displayUnit, QUANTITIES} from '../../utils/units/units';

const settingName = (scope: string, {key, topic = key}: Measured) => `${scope}.${topic}`;

/** The unit of each field and result of one calculator or form. Render `unitDialog` once. */
export function useUnits(scope: string) {
  const dispatch = useAppDispatch();
  const {unitSystem, units} = useAppSelector(selectSettings);
  const [picking, pickUnit] = useState<Measured>();

  const unitOf = useCallback(
    (item: Measured) =>
      displayUnit(item.quantity ?? 'number', unitSystem, units[settingName(scope, item)]),
    [scope, unitSystem, units],
  );

  const unitDialog = picking && (
    <Dialog title={picking.label} onCancel={() => pickUnit(undefined)}>
      <OptionList
        options={QUANTITIES[picking.quantity ?? 'number'].offered.map(({symbol}) => ({
          value: symbol,
          label: symbol,
        }))}
        value={unitOf(picking).symbol}

        onChoose={symbol => {
          dispatch(chooseUnit(settingName(scope, picking), symbol));
          pickUnit(undefined);
        }}
      />
    </Dialog>
  );
  return {unitOf, pickUnit, unitDialog};
}

export type Units = ReturnType<typeof useUnits>;
