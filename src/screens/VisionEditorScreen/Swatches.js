import { StyleSheet, View } from 'react-native';
import { VISION_COLOURS } from '../../../core/visions';
import { Tappable } from '../../components/Tappable';
import { VisionDot } from '../../components/VisionDot';
import { t } from '../../i18n';
import { TARGET } from '../../theme/tokens';

export function Swatches({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label={t('visionEditor.colour')} style={styles.swatches}>
      {Object.entries(VISION_COLOURS).map(([name, colour]) => (
        <Tappable
          key={name}
          role="radio"
          aria-label={t(`visionEditor.colours.${name}`)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={styles.swatch}
        >
          <VisionDot
            colour={colour}
            icon={colour === value ? 'check-circle' : 'circle'}
            size={TARGET}
          />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: { borderRadius: TARGET / 2 },
});
