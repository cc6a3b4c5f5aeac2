import { View } from 'react-native';
import { t } from '../../i18n';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';

/** Looks like a text field, and opens a picker. */
export function PickerField({ label, text, icon, problem, onPress, onClear }) {
  const styles = useStyles();
  const canClear = Boolean(onClear && text);
  return (
    <View>
      <View style={[styles.outline, problem && styles.wrong]}>
        <Tappable
          aria-label={text ? `${label}: ${text}` : label}
          onPress={onPress}
          style={[layout.row, styles.main]}
        >
          <Text tone={text ? 'text' : 'quiet'} style={layout.fill}>
            {text || label}
          </Text>
          {!canClear && <Icon name={icon} />}
        </Tappable>
        {canClear && (
          <IconButton
            icon="close"
            size={20}
            label={t('common.clear', { label })}
            onPress={onClear}
          />
        )}
        {Boolean(text) && (
          <Text
            aria-hidden
            variant="detail"
            tone="quiet"
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {label}
          </Text>
        )}
      </View>
      <FieldMessage problem={problem} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 6,
    borderWidth: 1,
    borderRadius: radius.s,
    borderColor: colours.outline,
  },
  wrong: { borderColor: colours.caution },
  main: {
    flex: 1,
    minHeight: 48,
    paddingLeft: 15,
    paddingRight: space.m,
    paddingVertical: space.s,
    borderRadius: radius.s,
  },
  label: {
    position: 'absolute',
    top: -10,
    left: 10,
    paddingHorizontal: 5,
    fontSize: 12,
    backgroundColor: colours.surface,
  },
}));
