import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';

export function RadioRows({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Row
            key={option.value}
            flush
            role="radio"
            aria-checked={isChosen}
            leading={
              <Icon
                name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                tone={isChosen ? 'primary' : 'quiet'}
              />
            }
            title={option.label}
            detail={option.detail}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
}
