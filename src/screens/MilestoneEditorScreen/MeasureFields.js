import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { layout } from '../../components/layout';
import { t } from '../../i18n';

const NARROWEST = 88;

export function MeasureFields() {
  // With large text the three no longer fit side by side, and wrap.
  const style = [styles.field, { flexBasis: NARROWEST * useWindowDimensions().fontScale }];
  return (
    <View style={layout.wrap}>
      <AmountField signed name="startValue" label={t('milestoneEditor.start')} style={style} />
      <AmountField signed name="targetValue" label={t('milestoneEditor.target')} style={style} />
      <TextField
        name="unit"
        label={t('milestoneEditor.unit')}
        autoCapitalize="none"
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
