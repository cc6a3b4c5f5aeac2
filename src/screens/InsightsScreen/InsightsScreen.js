import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { WINDOWS } from '../../../core/insights';
import { BarTabs } from '../../components/BarTabs';
import { EmptyState, LoadFailed } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { queries } from '../../redux/queries';
import { selectToday } from '../../redux/selectors/days';
import { Bars } from './Bars';
import { Tiles } from './Tiles';
import { VisionRings } from './VisionRings';

function Figures({ insights, today }) {
  const isEmpty = insights.completed === 0 && insights.milestonesFinished === 0;
  return (
    <ScrollView contentContainerStyle={layout.page}>
      {isEmpty ? (
        <EmptyState icon="chart-bar" title={t('insights.empty')} />
      ) : (
        <>
          <Tiles insights={insights} />
          <Bars insights={insights} today={today} />
        </>
      )}
      <VisionRings includesBenched={insights.window === 'allTime'} />
    </ScrollView>
  );
}

export function InsightsScreen() {
  const [window, setWindow] = useState('week');
  const today = useSelector(selectToday);
  // Skipped while out of sight, or every tick on Today would pay for it.
  const query = queries.useInsightsQuery({ window, today }, { skip: !useIsFocused() });
  const tabs = WINDOWS.map((value) => ({ value, label: t(`insights.${value}`) }));

  return (
    <Screen
      isTab
      title={t('tabs.Insights')}
      underBar={<BarTabs options={tabs} value={window} onChange={setWindow} />}
    >
      {query.isError ? (
        <LoadFailed query={query} />
      ) : (
        query.data && <Figures insights={query.data} today={today} />
      )}
    </Screen>
  );
}
