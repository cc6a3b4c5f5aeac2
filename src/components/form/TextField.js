import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { FieldMessage } from './FieldMessage';
import { useField } from './useField';

export function TextField({ name, label, hint, style, ...props }) {
  const { register, value, onChange, onBlur, problem } = useField(name);
  return (
    <View style={style}>
      <TextInput
        ref={register}
        mode="outlined"
        maxFontSizeMultiplier={1.5}
        label={label}
        aria-label={label}
        aria-invalid={Boolean(problem)}
        error={Boolean(problem)}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        contentStyle={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      <FieldMessage problem={problem} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ input: { minWidth: 0 }, multiline: { minHeight: 88 } });
