import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MilestoneRing } from '../../components/milestones/MilestoneRing';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { describeTiming } from '../../i18n/describe';
import { formatAmount, formatDay, formatNumber, joinDetails } from '../../i18n/format';
import { space } from '../../theme/tokens';
import { useVisionTones } from '../../theme/visionTones';

const NARROWEST = 130;

export function Figures({ view, today }) {
  const { milestone, vision, currentValue, remaining, achieved } = view;
  const { ink } = useVisionTones(vision.colour);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.figures}>
      <MilestoneRing view={view} size={116} />
      <View style={[styles.words, { flexBasis: NARROWEST * fontScale }]}>
        <Text variant="label" style={{ color: ink }}>
          {vision.title}
        </Text>
        <Text variant="figure">
          {formatNumber(currentValue)}
          <Text tone="quiet">{` / ${formatAmount(milestone.targetValue, milestone.unit)}`}</Text>
        </Text>
        {!achieved && (
          <Text variant="detail" tone="quiet">
            {t('milestone.toGo', { amount: formatAmount(remaining, milestone.unit) })}
          </Text>
        )}
        <Text variant="detail" tone="quiet">
          {joinDetails(
            describeTiming(view, today),
            !achieved && formatDay(milestone.deadline, today),
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.l },
  words: { flexGrow: 1, gap: 2 },
});
