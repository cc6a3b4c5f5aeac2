import { useIsFocused } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { EmptyState, LoadFailed } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { BarButton, Screen } from '../../components/Screen';
import { useOpenEditor } from '../../components/useEdit';
import { t } from '../../i18n';
import { queries } from '../../redux/queries';
import { MomentCard } from './MomentCard';

export function ScrapbookScreen() {
  const openEditor = useOpenEditor();
  const moments = queries.useMomentsInfiniteQuery(undefined, { skip: !useIsFocused() });
  const add = () => openEditor('MomentEditor');
  const empty = (
    <EmptyState
      icon="book-heart-outline"
      title={t('scrapbook.empty')}
      body={t('scrapbook.emptyBody')}
      action={{ label: t('scrapbook.addFirst'), onPress: add }}
    />
  );

  return (
    <Screen
      isTab
      title={t('tabs.Scrapbook')}
      buttons={<BarButton icon="plus" label={t('scrapbook.add')} onPress={add} />}
    >
      <FlatList
        data={moments.data?.pages.flat()}
        renderItem={({ item }) => <MomentCard moment={item} />}
        onEndReached={() => moments.hasNextPage && moments.fetchNextPage()}
        ListEmptyComponent={moments.isSuccess && !moments.isFetching ? empty : null}
        ListFooterComponent={moments.isError ? <LoadFailed query={moments} /> : null}
        contentContainerStyle={layout.page}
      />
    </Screen>
  );
}
