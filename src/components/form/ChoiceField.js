import { Chips } from '../Chips';
import { useField } from './useField';

/** One of several options, shown `as` chips or radio rows. */
export function ChoiceField({ name, as: Choices = Chips, ...props }) {
  const { value, onChange } = useField(name);
  return <Choices value={value} onChange={onChange} {...props} />;
}
