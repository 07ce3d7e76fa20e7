import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorText} from '../controls/ErrorText';
import {Text} from '../controls/Text';
import {SPACE} from '../theme/tokens';
import {Box} from './Box';

interface Props {
  readonly name?: string;
  readonly label: string;
  readonly value: string;
  readonly error?: string;
  readonly onChange: (text: string) => void;
}

export function NameField({name = 'name', label, value, error, onChange}: Props) {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text>{label}</Text>
      <Box
        name={name}
        aria-label={label}
        value={value}
        isFocused={isFocused}
        isInvalid={error !== undefined}
        onChangeText={onChange}
        onFocusChange={setFocused}
      />
      <ErrorText testID={`error-${name}`}>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACE.tight}});
