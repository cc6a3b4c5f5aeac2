import { useController } from 'react-hook-form';
import { TEXT_LIMITS } from '../../../core/records';
import { readAmount } from '../../../core/typedAmounts';
import { t } from '../../i18n';
import { decimalMark } from '../../i18n/format';

const MISSING = ['required', 'optionality', 'nullable', 'blank'];
const WHEN_MISSING = {
  title: 'titleMissing',
  visionTitle: 'titleMissing',
  milestoneId: 'noMilestone',
};

/** From the name of the yup rule that failed to the key of what the user is told. */
function problemKey(rule, fieldName, value) {
  if (rule === 'typeError') return readAmount(value, decimalMark).problem;
  if (rule === 'min') return fieldName === 'days' ? 'noWeekdays' : 'negative';
  return MISSING.includes(rule) ? (WHEN_MISSING[fieldName] ?? 'required') : rule;
}

/** A form field's value and handlers, with its `problem` in words. */
export function useField(name) {
  const { field, fieldState } = useController({ name });
  const { ref: register, value, onChange, onBlur } = field;
  const fieldName = name.split('.').at(-1);
  const problem =
    fieldState.error &&
    t(`problems.${problemKey(fieldState.error.type, fieldName, value)}`, {
      max: TEXT_LIMITS[fieldName] ?? TEXT_LIMITS.title,
    });
  return { register, value, onChange, onBlur, problem };
}
