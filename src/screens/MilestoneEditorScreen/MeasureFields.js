import { useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { layout } from '../../components/layout';
import { t } from '../../i18n';

const NARROWEST = 88;
const PADDING = 34;
const CHARACTER_WIDTH = 10;

export function MeasureFields() {
  const values = useWatch();
  const { fontScale } = useWindowDimensions();
  // With long values or large text the three no longer fit side by side, and wrap.
  const field = (name, label) => ({
    name,
    label: t(`milestoneEditor.${label}`),
    style: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: Math.max(NARROWEST, PADDING + CHARACTER_WIDTH * values[name].length) * fontScale,
    },
  });
  return (
    <View style={layout.wrap}>
      <AmountField signed {...field('startValue', 'start')} />
      <AmountField signed {...field('targetValue', 'target')} />
      <TextField autoCapitalize="none" {...field('unit', 'unit')} />
    </View>
  );
}
