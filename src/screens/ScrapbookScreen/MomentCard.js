import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Photo } from '../../components/photos/Photo';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useEdit, useOpenEditor } from '../../components/useEdit';
import { VisionDot } from '../../components/VisionDot';
import { t } from '../../i18n';
import { formatLongDay, joinDetails } from '../../i18n/format';
import { selectLinksOf } from '../../redux/selectors/plan';
import { deleteRecord } from '../../redux/thunks/items';
import { space } from '../../theme/tokens';

export const MomentCard = memo(function MomentCard({ moment }) {
  const run = useEdit();
  const openEditor = useOpenEditor();
  const openSheet = useOpenSheet();
  const { vision, milestone } = useSelector((state) => selectLinksOf(state, moment), shallowEqual);
  const items = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => openEditor('MomentEditor', { moment }),
    },
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      onPress: () => run(deleteRecord(moment), t('common.wasDeleted', { title: moment.title })),
    },
  ];

  return (
    <Card row>
      <Tappable
        onPress={() => openSheet(<MenuSheet title={moment.title} items={items} />)}
        style={layout.fill}
      >
        {moment.photoPath && <Photo path={moment.photoPath} style={styles.photo} />}
        <View style={styles.words}>
          <Text variant="heading">{moment.title}</Text>
          <Text variant="detail" tone="quiet">
            {formatLongDay(moment.occurredOn)}
          </Text>
          {Boolean(moment.note) && <Text>{moment.note}</Text>}
          {vision && (
            <View style={styles.link}>
              <VisionDot
                colour={vision.colour}
                icon={milestone ? 'flag-variant' : 'image-filter-hdr'}
                size={18}
              />
              <Text variant="detail" tone="quiet" style={layout.fill}>
                {joinDetails(vision.title, milestone?.title)}
              </Text>
            </View>
          )}
        </View>
      </Tappable>
    </Card>
  );
});

const styles = StyleSheet.create({
  photo: { aspectRatio: 1 },
  words: { padding: space.l, gap: space.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: space.xs },
});
