import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { Aside } from '../../components/Aside';
import { LoadFailed } from '../../components/EmptyState';
import { Gone } from '../../components/Gone';
import { layout } from '../../components/layout';
import { useMilestone } from '../../components/milestones/useMilestone';
import { BarButton, Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useOpenEditor } from '../../components/useEdit';
import { useItemCommands } from '../../components/useItemCommands';
import { t } from '../../i18n';
import { queries } from '../../redux/queries';
import { selectToday } from '../../redux/selectors/days';
import { BenchBanner } from './BenchBanner';
import { LinkedActions } from './LinkedActions';
import { LogRow } from './LogRow';
import { Overview } from './Overview';

function MilestoneDetail({ view }) {
  const { milestone } = view;
  const { id } = milestone;
  const openEditor = useOpenEditor();
  const openSheet = useOpenSheet();
  const { benchOrRestore, deleteAfterWarning } = useItemCommands(milestone);
  const today = useSelector(selectToday);
  const { data: history } = queries.useMilestoneHistoryQuery(id);
  const log = queries.useLogInfiniteQuery(id);

  const menu = (
    <MenuSheet
      title={milestone.title}
      items={[benchOrRestore, deleteAfterWarning(t('milestone.deleteBody'))]}
    />
  );
  const buttons = (
    <>
      <BarButton
        icon="pencil"
        label={t('milestone.edit')}
        onPress={() => openEditor('MilestoneEditor', { id })}
      />
      <BarButton icon="dots-vertical" label={t('common.more')} onPress={() => openSheet(menu)} />
    </>
  );
  const aboveLog = (
    <>
      {view.benched && <BenchBanner view={view} />}
      <Overview view={view} history={history} today={today} />
      <LinkedActions view={view} finishedCount={history?.finishedTaskCount ?? 0} today={today} />
      <SectionHeading
        title={t('milestone.log')}
        action={{
          label: t('milestone.logProgress'),
          onPress: () => openEditor('EntryEditor', { milestoneId: id }),
        }}
      />
    </>
  );

  return (
    <Screen title={milestone.title} buttons={buttons}>
      <FlatList
        data={log.data?.pages.flat()}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <LogRow {...item} unit={milestone.unit} today={today} />}
        initialNumToRender={3}
        onEndReached={() => log.hasNextPage && log.fetchNextPage()}
        ListHeaderComponent={aboveLog}
        ListEmptyComponent={log.isSuccess ? <Aside>{t('milestone.emptyLog')}</Aside> : null}
        ListFooterComponent={log.isError ? <LoadFailed query={log} /> : null}
        contentContainerStyle={layout.page}
      />
    </Screen>
  );
}

export function MilestoneDetailScreen({ route }) {
  const view = useMilestone(route.params.id);
  return view ? <MilestoneDetail key={route.params.id} view={view} /> : <Gone />;
}
