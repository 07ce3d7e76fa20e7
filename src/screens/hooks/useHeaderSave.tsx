import type {NavigationProp} from '@react-navigation/native';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../component/controls/Button';
import {useLatest} from '../../component/controls/useLatest';
import type {Routes} from '../../types/routes';

/** Puts Save in the header, where no keyboard covers it. The header is not redrawn by typing. */
export function useHeaderSave(save: () => void, beside?: ReactNode) {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const onPress = useLatest(save);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.buttons}>
          {beside}
          <Button kind="bare" label="Save" testID="save" onPress={() => onPress()} />
        </View>
      ),
    });
  }, [navigation, beside, onPress]);
}

const styles = StyleSheet.create({buttons: {flexDirection: 'row'}});
