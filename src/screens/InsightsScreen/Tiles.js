import { useWindowDimensions, View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatNumber, formatPercent } from '../../i18n/format';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';

const NARROWEST = 90;

export function Tiles({ insights: { completed, rate, milestonesFinished } }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const figures = [
    [t('insights.completed'), formatNumber(completed)],
    [t('insights.rate'), rate.percent === null ? '–' : formatPercent(rate.percent)],
    [t('insights.finished'), formatNumber(milestonesFinished)],
  ];
  return (
    <View style={layout.wrap}>
      {figures.map(([label, figure]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${figure}`}
          style={[styles.tile, { flexBasis: NARROWEST * fontScale }]}
        >
          <Text variant="figure" tone="primary" style={styles.figure}>
            {figure}
          </Text>
          <Text variant="detail" tone="quiet">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    flexGrow: 1,
    paddingVertical: space.m,
    paddingHorizontal: 9,
    borderRadius: radius.m,
    backgroundColor: colours.surface,
  },
  figure: { fontSize: 22 },
}));
