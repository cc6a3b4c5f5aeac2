import { useRef } from 'react';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/sheets/Sheet';
import { t } from '../../src/i18n';
import { font, radius } from '../../src/theme/tokens';
import { useColours } from '../../src/theme/useColours';

/** The browser's own input, whose values are already `YYYY-MM-DD` and `HH:mm`. */
function Picker({ title, value, onPick, onDismiss, ...inputProps }) {
  const colours = useColours();
  const input = useRef(null);
  const finish = () => input.current.reportValidity() && onPick(input.current.value);
  const style = {
    padding: 14,
    font: `18px ${font.regular}`,
    color: colours.text,
    colorScheme: 'light dark',
    background: 'none',
    border: `1px solid ${colours.outline}`,
    borderRadius: radius.s,
  };
  return (
    <Sheet hasField title={title}>
      <input
        ref={input}
        autoFocus
        required
        aria-label={title}
        defaultValue={value}
        onKeyDown={({ key }) => key === 'Enter' && finish()}
        style={style}
        {...inputProps}
      />
      <Button label={t('common.done')} onPress={finish} />
    </Sheet>
  );
}

export const pickers = {
  DayPicker: (props) => <Picker type="date" {...props} />,
  TimePicker: (props) => <Picker type="time" {...props} />,
};
