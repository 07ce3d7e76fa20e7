import {useMemo, useState} from 'react';
import {Dialog, OptionList} from '../../component/controls/Dialog';
import {useNotation} from '../../component/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {chooseUnit} from '../../store/settingsActions';
import type {Measured} from '../../types/field';
import type {Settings} from '../../types/records';
import type {Reader} from '../../utils/units/messages';
import {displayUnit, QUANTITIES} from '../../utils/units/units';

const settingName = (scope: string, {key, topic = key}: Measured) => `${scope}.${topic}`;

/** The unit of each field and result of one calculator or form. */
export const unitsIn =
  ({unitSystem, units}: Pick<Settings, 'unitSystem' | 'units'>, scope: string) =>
  (item: Measured) =>
    displayUnit(item.quantity ?? 'number', unitSystem, units[settingName(scope, item)]);

export function useReader(scope: string): Reader {
  const {unitSystem, units} = useAppSelector(selectSettings);
  const notation = useNotation();
  return useMemo(
    () => ({unitOf: unitsIn({unitSystem, units}, scope), notation}),
    [scope, unitSystem, units, notation],
  );
}

/** Render `unitDialog` once. */
export function useUnits(scope: string) {
  const dispatch = useAppDispatch();
  const reader = useReader(scope);
  const [picking, pickUnit] = useState<Measured>();

  const unitDialog = picking && (
    <Dialog title={picking.label} onCancel={() => pickUnit(undefined)}>
      <OptionList
        options={QUANTITIES[picking.quantity ?? 'number'].offered.map(({symbol}) => ({
          value: symbol,
          label: symbol,
        }))}
        value={reader.unitOf(picking).symbol}
        onChoose={symbol => {
          dispatch(chooseUnit(settingName(scope, picking), symbol));
          pickUnit(undefined);
        }}
      />
    </Dialog>
  );
  return {reader, pickUnit, unitDialog};
}
