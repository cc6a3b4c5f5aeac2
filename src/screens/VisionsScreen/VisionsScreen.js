import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isBenched } from '../../../core/bench';
import { BarTabs } from '../../components/BarTabs';
import { EmptyState } from '../../components/EmptyState';
import { BarButton, Screen } from '../../components/Screen';
import { useOpenEditor } from '../../components/useEdit';
import { t } from '../../i18n';
import { selectVisionList } from '../../redux/selectors/plan';
import { VisionCard } from './VisionCard';

const LARGEST_TEXT_IN_PAIRS = 1.4;

export function VisionsScreen() {
  const openEditor = useOpenEditor();
  const visions = useSelector(selectVisionList);
  const [showsBench, setShowsBench] = useState(false);
  const columns = useWindowDimensions().fontScale > LARGEST_TEXT_IN_PAIRS ? 1 : 2;
  const add = () => openEditor('VisionEditor');

  const tabs = [
    { value: false, label: t('visions.active') },
    { value: true, label: t('common.benched') },
  ];
  const empty = showsBench ? (
    <EmptyState
      icon="pause-circle-outline"
      title={t('visions.emptyBench')}
      body={t('visions.emptyBenchBody')}
    />
  ) : (
    <EmptyState
      icon="image-filter-hdr"
      title={t('visions.empty')}
      body={t('visions.emptyBody')}
      action={{
        label: t(visions.length > 0 ? 'visions.create' : 'visions.createFirst'),
        onPress: add,
      }}
    />
  );

  return (
    <Screen
      isTab
      title={t('tabs.Visions')}
      buttons={<BarButton icon="plus" label={t('visions.add')} onPress={add} />}
      underBar={<BarTabs options={tabs} value={showsBench} onChange={setShowsBench} />}
    >
      <FlatList
        data={visions.filter((vision) => isBenched(vision) === showsBench)}
        key={columns}
        numColumns={columns}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <VisionCard vision={item} />
          </View>
        )}
        initialNumToRender={3}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flexGrow: 1, padding: 7 }, cell: { padding: 5 } });
