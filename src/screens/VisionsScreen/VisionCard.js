import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { layout } from '../../components/layout';
import { Photo } from '../../components/photos/Photo';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useMilestoneCount } from '../../components/useMilestoneCount';
import { VisionRing } from '../../components/VisionRing';
import { selectPhotosOf } from '../../redux/selectors/plan';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { Landscape } from './Landscape';

export function VisionCard({ vision }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const cover = useSelector((state) => selectPhotosOf(state, vision.id)[0]);
  const milestoneCount = useMilestoneCount(vision.id);

  return (
    <Tappable
      onPress={() => navigation.navigate('VisionDetail', { id: vision.id })}
      style={styles.card}
    >
      <View style={styles.cover}>
        {cover ? (
          <Photo path={cover.storagePath} style={layout.fill} />
        ) : (
          <Landscape vision={vision} />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={3}>
          {vision.title}
        </Text>
        <Text variant="detail" tone="quiet">
          {milestoneCount}
        </Text>
        <View style={styles.ring}>
          <VisionRing vision={vision} size={44} />
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    flexGrow: 1,
    borderRadius: radius.l,
    overflow: 'hidden',
    backgroundColor: colours.surface,
  },
  cover: { aspectRatio: 1, overflow: 'hidden' },
  words: { padding: space.m, paddingTop: space.l, gap: 2 },
  ring: {
    position: 'absolute',
    top: -38,
    right: space.s,
    padding: space.xs,
    borderRadius: 26,
    backgroundColor: colours.surface,
  },
}));
