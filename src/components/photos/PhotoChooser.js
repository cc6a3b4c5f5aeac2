import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { PHOTO_ASPECT } from '../../../core/photos';
import { t } from '../../i18n';
import { pickPhotos } from '../../redux/thunks/photos';
import { radius } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';
import { Button } from '../Button';
import { FieldMessage } from '../form/FieldMessage';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import { useAttempt } from '../useAttempt';
import { Photo } from './Photo';

/** For an editor, which must not save while `picking` is busy. */
export const usePhotoPicking = () => useAttempt('notAPicture');

export function PhotoChooser({ picking, paths, max, onAdd, onRemove }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const room = max - paths.length;
  const add = () =>
    picking.attempt(async () =>
      room > 0 ? dispatch(pickPhotos(room, onAdd)) : t('failures.tooManyPhotos'),
    );

  return (
    <>
      {paths.length > 0 && (
        <View style={layout.wrap}>
          {paths.map((path, index) => (
            <View key={path}>
              <Photo
                path={path}
                label={t('photos.place', { place: index + 1, total: paths.length })}
                style={styles.photo}
              />
              <IconButton
                icon="close"
                size={20}
                tone="onNotice"
                label={t('photos.remove', { place: index + 1 })}
                onPress={() => onRemove(index)}
                style={styles.remove}
              />
            </View>
          ))}
        </View>
      )}
      {(room > 0 || max > 1) && (
        <Button
          kind="tinted"
          icon="image-plus"
          label={t('photos.add')}
          busy={picking.busy}
          onPress={add}
          style={layout.start}
        />
      )}
      <FieldMessage problem={picking.message} />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  photo: { width: 112, aspectRatio: PHOTO_ASPECT, borderRadius: radius.s },
  remove: { position: 'absolute', bottom: 2, right: 2, backgroundColor: colours.backdrop },
}));
