import {Heading, Hint} from '../component/controls/layout';
import {Page} from '../component/controls/Page';
import {Segments} from '../component/controls/Segments';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectSettings} from '../store/selectors';
import {changeSettings} from '../store/settingsActions';
import {UnitSwitch} from './UnitSwitch';

const DECIMALS = [0, 1, 2, 3, 4].map(value => ({value, label: String(value)}));
const THEMES = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Page>
      <Heading>Units</Heading>
      <UnitSwitch />
      <Hint>
        Tap the unit of any input or result to change just that one. This switch resets them.
      </Hint>
      <Heading>Decimal places</Heading>
      <Segments
        label="Decimal places"
        options={DECIMALS}
        value={settings.decimals}
        testID="option-decimals"
        onChoose={decimals => dispatch(changeSettings({decimals}))}
      />
      <Hint>For results. One that would read 0 shows more.</Hint>
      <Heading>Theme</Heading>
      <Segments
        label="Theme"
        options={THEMES}
        value={settings.theme}
        testID="option-theme"
        onChoose={theme => dispatch(changeSettings({theme}))}
      />
    </Page>
  );
}
