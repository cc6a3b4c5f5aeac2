import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { useColours } from '../../theme/useColours';
import { useVisionTones } from '../../theme/visionTones';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { useOpenSheet } from '../sheets/SheetHost';
import { useEditGuard } from '../useEdit';

/** A task or a habit, with its checkbox and the button that opens `menu`, as a tap does with no `onPress`. */
export function ActionRow({ action, colour, detail, done, disabled, onPress, menu, children }) {
  const colours = useColours();
  const { ink } = useVisionTones(colour);
  const openSheet = useOpenSheet();
  const ifEditable = useEditGuard();
  const openMenu = menu && (() => ifEditable(() => openSheet(menu)));

  return (
    <Row
      role="checkbox"
      aria-checked={done}
      aria-label={`${action.title}, ${detail}`}
      leading={
        <Icon
          name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={disabled ? colours.outline : ink}
        />
      }
      title={action.title}
      detail={detail}
      muted={done}
      disabled={disabled}
      onPress={onPress ?? openMenu}
      onLongPress={openMenu}
    >
      {children}
      {menu && (
        <IconButton
          icon="dots-vertical"
          size={20}
          label={t('common.moreFor', { title: action.title })}
          onPress={openMenu}
          style={styles.menu}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ menu: { marginRight: -4 } });
