import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FieldActions} from '../../types/form';
import {wordFor} from '../../utils/form/valueText';
import {localizeFigures} from '../../utils/units/grouping';
import {ErrorText} from '../controls/ErrorText';
import {Hint} from '../controls/layout';
import {Text} from '../controls/Text';
import {useNotation} from '../theme';
import {Advice} from './Advice';
import type {Cell} from './useBoxes';

const Aside = ({children, testID}: {children: string | undefined; testID: string}) =>
  children ? (
    <Text variant="small" testID={testID} style={styles.aside}>
      {children}
    </Text>
  ) : null;

/** All that is said under a row of boxes. A message covers the hint, so typing moves nothing. */
export function Under({cells, actions}: {cells: readonly Cell[]; actions: FieldActions}) {
  const notation = useNotation();
  const latest = cells.find(({isLatest}) => isLatest);
  const hint = latest && localizeFigures(latest.box.field.hint ?? '\u00a0', notation);
  const chosen = cells.filter(({box}) => box.isChosen);
  const echoed = chosen.length === 1 ? chosen : chosen.filter(({isLatest}) => isLatest);
  const hasMessage = chosen.some(({error}) => error) || echoed.some(({echo}) => echo);
  return (
    <>
      {(hint ?? hasMessage) && (
        <View style={styles.layers}>
          <View aria-hidden={hasMessage} style={[styles.layer, hasMessage && styles.covered]}>
            <Hint>{hint}</Hint>
          </View>
          <View style={[styles.layer, styles.cover]}>
            {echoed.map(({state: {field}, echo}) => (
              <Aside key={field.key} testID={`echo-${field.key}`}>
                {echo}
              </Aside>
            ))}
            {chosen.map(({state: {field}, error}) => (
              <ErrorText key={field.key} isSmall testID={`error-${field.key}`}>
                {error && chosen.length > 1 ? `${field.label}: ${error}` : error}
              </ErrorText>
            ))}
          </View>
        </View>
      )}
      {chosen.map(({state: {field, value, following, overrides, note, fixes}}) => (
        <Fragment key={field.key}>
          <Aside testID={`word-${field.key}`}>{wordFor(field, value)}</Aside>
          <Aside testID={`inherited-${field.key}`}>{following}</Aside>
          <Aside testID={`overridden-${field.key}`}>{overrides}</Aside>
          <Advice about={field.key} note={note} fixes={fixes} actions={actions} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  layers: {flexDirection: 'row'},
  layer: {width: '100%'},
  covered: {opacity: 0},
  cover: {marginLeft: '-100%'},
  aside: {textAlign: 'right'},
});
