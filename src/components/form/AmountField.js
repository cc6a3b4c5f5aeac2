import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { readAmount } from '../../../core/typedAmounts';
import { t } from '../../i18n';
import { decimalMark } from '../../i18n/format';
import { TextField } from './TextField';
import { asTyped } from './useEditorForm';

// iOS has no number pad with a minus sign.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function AmountField({ name, label, unit, signed, ...props }) {
  const { amount, ambiguous } = readAmount(useWatch({ name }), decimalMark);
  return (
    <TextField
      name={name}
      label={unit ? `${label} (${unit})` : label}
      hint={ambiguous && t('problems.readAs', { number: asTyped(amount) })}
      keyboardType={signed ? SIGNED_KEYBOARD : 'decimal-pad'}
      selectTextOnFocus
      {...props}
    />
  );
}
