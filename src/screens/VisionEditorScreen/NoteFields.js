import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_VISION_NOTES } from '../../../core/forms';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { t } from '../../i18n';
import { useServices } from '../../services/context';

export function NoteFields() {
  const { newId } = useServices();
  const { fields, append, remove } = useFieldArray({ name: 'notes' });
  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} style={layout.row}>
          <TextField
            name={`notes.${index}.text`}
            label={t('visionEditor.note', { place: index + 1 })}
            multiline
            style={layout.fill}
          />
          <IconButton
            icon="close"
            label={t('visionEditor.removeNote', { place: index + 1 })}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      {fields.length < MAX_VISION_NOTES && (
        <Button
          kind="tinted"
          icon="format-quote-open"
          label={t('visionEditor.addNote')}
          onPress={() =>
            append({ id: newId(), text: '' }, { focusName: `notes.${fields.length}.text` })
          }
          style={layout.start}
        />
      )}
    </>
  );
}
