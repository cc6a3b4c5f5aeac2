import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionRow } from '../components/actions/ActionRow';
import { useTick } from '../components/actions/useTick';
import { EmptyState } from '../components/EmptyState';
import { layout } from '../components/layout';
import { useMilestone } from '../components/milestones/useMilestone';
import { Screen } from '../components/Screen';
import { useOpenedWith } from '../components/useOpenedWith';
import { t } from '../i18n';
import { describeEffect } from '../i18n/describe';
import { formatDay, formatNamedDay, joinDetails } from '../i18n/format';
import { selectCompletion, selectShownDay, selectUnlistedActions } from '../redux/selectors/days';

function UnlistedRow({ action, day }) {
  const tick = useTick();
  const view = useMilestone(action.milestoneId);
  const completion = useSelector((state) => selectCompletion(state, action, day));
  if (!view) return null;
  return (
    <ActionRow
      action={action}
      colour={view.vision.colour}
      detail={joinDetails(
        view.milestone.title,
        action.dueDate && formatDay(action.dueDate, day),
        describeEffect(action, view.milestone, completion),
      )}
      done={Boolean(completion)}
      onPress={() => tick(action, day)}
    />
  );
}

export function LogSomethingScreen() {
  const day = useOpenedWith(selectShownDay);
  // Fixed, so that a row stays once it is ticked.
  const actions = useOpenedWith(selectUnlistedActions);
  return (
    <Screen title={t('today.logSomething')} subtitle={formatNamedDay(day)}>
      <FlatList
        data={actions}
        renderItem={({ item }) => <UnlistedRow action={item} day={day} />}
        ListEmptyComponent={<EmptyState icon="playlist-check" title={t('today.logEmpty')} />}
        contentContainerStyle={layout.page}
      />
    </Screen>
  );
}
