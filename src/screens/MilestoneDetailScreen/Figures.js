import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { directionOf } from '../../../core/progress';
import { MilestoneRing } from '../../components/milestones/MilestoneRing';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { describeTiming } from '../../i18n/describe';
import { formatAmount, formatDay, formatNumber, joinDetails } from '../../i18n/format';
import { space } from '../../theme/tokens';
import { useVisionTones } from '../../theme/visionTones';

const NARROWEST = 130;
const LONGEST_FIGURE = 8;
const DIGIT_WIDTH = 10;

export function Figures({ view, today }) {
  const { milestone, vision, currentValue, remaining, achieved } = view;
  const { ink } = useVisionTones(vision.colour);
  const { fontScale } = useWindowDimensions();
  const current = formatNumber(currentValue);
  const flexBasis = Math.max(NARROWEST, DIGIT_WIDTH * current.length) * fontScale;
  return (
    <View style={styles.figures}>
      <MilestoneRing view={view} size={116} />
      <View style={[styles.words, { flexBasis }]}>
        <Text variant="label" numberOfLines={2} style={{ color: ink }}>
          {vision.title}
        </Text>
        <View style={styles.values}>
          <Text variant={current.length > LONGEST_FIGURE ? 'heading' : 'figure'}>{current}</Text>
          <Text tone="quiet" style={styles.target}>
            {directionOf(milestone) > 0 ? '/' : '→'}{' '}
            {formatAmount(milestone.targetValue, milestone.unit)}
          </Text>
        </View>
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
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  target: { flexShrink: 1 },
  words: { flexGrow: 1, gap: 2 },
});
