import type {NavigationProp} from '@react-navigation/native';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../component/controls/Button';
import type {Routes} from '../../types/routes';

/** Puts Save in the header, where no keyboard covers it. The header is not redrawn by typing. */
export function useHeaderSave(save: () => void, beside?: ReactNode) {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const latest = useRef(save);
  useLayoutEffect(() => {
    latest.current = save;
  });
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.buttons}>
          {beside}
          <Button kind="bare" label="Save" testID="save" onPress={() => latest.current()} />
        </View>
      ),
    });
  }, [navigation, beside]);
}

const styles = StyleSheet.create({buttons: {flexDirection: 'row'}});
