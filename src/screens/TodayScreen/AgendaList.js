import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { FoldLine } from '../../components/Fold';
import { layout } from '../../components/layout';
import { SectionHeading } from '../../components/SectionHeading';
import { useAttempt } from '../../components/useAttempt';
import { t } from '../../i18n';
import { selectAgenda } from '../../redux/selectors/days';
import { syncNow } from '../../redux/thunks/sync';
import { space } from '../../theme/tokens';
import { agendaLines, sameLines } from './agendaLines';
import { AgendaRow } from './AgendaRow';
import { BreakBanner } from './BreakBanner';
import { DayFooter } from './DayFooter';
import { EmptyDay } from './EmptyDay';
import { useSinking } from './useSinking';

/** A tick doesn't change the lines, so it draws only the rows of its milestone again. */
export function AgendaList({ day, today }) {
  const dispatch = useDispatch();
  const { sunk, touchHandlers } = useSinking();
  const [isUnfolded, setUnfolded] = useState(false);
  const refresh = useAttempt();
  const selectLines = useMemo(
    () => createSelector([selectAgenda], (agenda) => agendaLines(agenda, sunk, isUnfolded)),
    [sunk, isUnfolded],
  );
  const lines = useSelector(selectLines, sameLines);

  function renderLine({ item: { kind, key, count } }) {
    if (kind === 'row') return <AgendaRow actionId={key} day={day} today={today} />;
    if (kind === 'heading') return <SectionHeading title={t(`today.${key}`)} />;
    return (
      <FoldLine
        label={t('today.moreTasks', { count })}
        isOpen={isUnfolded}
        onToggle={() => setUnfolded(!isUnfolded)}
      />
    );
  }

  return (
    <Animated.FlatList
      itemLayoutAnimation={LinearTransition}
      data={lines}
      renderItem={renderLine}
      initialNumToRender={11}
      windowSize={7}
      ListHeaderComponent={<BreakBanner today={today} />}
      ListEmptyComponent={<EmptyDay day={day} today={today} />}
      ListFooterComponent={<DayFooter day={day} today={today} isEmpty={lines.length === 0} />}
      refreshing={refresh.busy}
      onRefresh={() => refresh.attempt(() => dispatch(syncNow()))}
      contentContainerStyle={[layout.page, styles.clearOfButton]}
      {...touchHandlers}
    />
  );
}

const styles = StyleSheet.create({ clearOfButton: { paddingTop: space.xs, paddingBottom: 140 } });
