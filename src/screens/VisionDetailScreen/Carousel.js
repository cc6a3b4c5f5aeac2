import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { PHOTO_ASPECT } from '../../../core/photos';
import { Photo } from '../../components/photos/Photo';
import { t } from '../../i18n';
import { selectPhotosOf } from '../../redux/selectors/plan';
import { radius, space } from '../../theme/tokens';

const PHOTO_WIDTH = 240;

export function Carousel({ visionId }) {
  const photos = useSelector((state) => selectPhotosOf(state, visionId));
  if (photos.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('photos.all')}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      snapToInterval={PHOTO_WIDTH + space.s}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.photos}
    >
      {photos.map((photo, index) => (
        <Photo
          key={photo.id}
          path={photo.storagePath}
          label={t('photos.place', { place: index + 1, total: photos.length })}
          style={styles.photo}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginBottom: space.s },
  photos: { flexGrow: 1, gap: space.s },
  photo: {
    flexGrow: 1,
    width: PHOTO_WIDTH,
    height: PHOTO_WIDTH / PHOTO_ASPECT,
    borderRadius: radius.m,
  },
});
