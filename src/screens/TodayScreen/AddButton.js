import { IconButton } from '../../components/IconButton';
import { useIsNoticeShowing } from '../../components/Notices';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';

export function AddButton({ onPress }) {
  const styles = useStyles();
  const isRaised = useIsNoticeShowing();
  return (
    <IconButton
      icon="plus"
      size={28}
      tone="onAccent"
      label={t('today.add')}
      onPress={onPress}
      style={[styles.button, isRaised && styles.raised]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: 58,
    height: 58,
    borderRadius: 18,
    backgroundColor: colours.accent,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.22)',
  },
  raised: { transform: [{ translateY: -56 }] },
}));
