import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { photoIdIn } from '../../../core/photos';
import { t } from '../../i18n';
import { queries } from '../../redux/queries';
import { findPhotoSource } from '../../redux/thunks/photos';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { Icon } from '../Icon';
import { Text } from '../Text';

function usePhotoSource(path) {
  const dispatch = useDispatch();
  const [source, setSource] = useState(null);
  useEffect(() => {
    let isWanted = true;
    dispatch(findPhotoSource(path)).then((found) => isWanted && setSource(found));
    return () => {
      isWanted = false;
    };
  }, [dispatch, path]);
  return source;
}

export function Photo({ path, label, style }) {
  const styles = useStyles();
  const source = usePhotoSource(path);
  const { uploadState } = queries.useWaitingPhotosQuery(undefined, {
    selectFromResult: ({ data }) => ({ uploadState: data?.[photoIdIn(path)] }),
  });
  // Another device's photo can arrive after its record, so one that fails is tried after each sync.
  const syncedAt = useSelector((state) => state.device.lastSyncedAt);
  const [failedAt, setFailedAt] = useState();

  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" size={28} tone="outline" />
      {source && failedAt !== syncedAt && (
        <Image
          source={source}
          accessible={Boolean(label)}
          alt={label ?? ''}
          contentFit="cover"
          onError={() => setFailedAt(syncedAt)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uploadState && (
        <View style={styles.badge}>
          <Icon
            name={uploadState === 'failed' ? 'cloud-refresh' : 'cloud-upload'}
            size={14}
            tone="onNotice"
          />
          <Text variant="detail" tone="onNotice" numberOfLines={1} style={styles.badgeText}>
            {t(`photos.${uploadState}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.hairline,
  },
  badge: {
    position: 'absolute',
    left: space.s,
    top: space.s,
    maxWidth: '88%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.s,
    backgroundColor: colours.notice,
  },
  badgeText: { flexShrink: 1, fontSize: 12 },
}));
