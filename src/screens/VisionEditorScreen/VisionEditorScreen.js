import { useFieldArray } from 'react-hook-form';
import { MAX_VISION_PHOTOS, visionForm } from '../../../core/forms';
import { leastUsedColour } from '../../../core/visions';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Editor } from '../../components/form/Editor';
import { Question } from '../../components/form/Question';
import { TextField } from '../../components/form/TextField';
import { useEditorForm, useRecordId } from '../../components/form/useEditorForm';
import { PhotoChooser, usePhotoPicking } from '../../components/photos/PhotoChooser';
import { useEdit } from '../../components/useEdit';
import { useOpenedWith } from '../../components/useOpenedWith';
import { t } from '../../i18n';
import {
  selectNotesOf,
  selectPhotosOf,
  selectVision,
  selectVisionList,
} from '../../redux/selectors/plan';
import { saveVision } from '../../redux/thunks/visions';
import { useServices } from '../../services/context';
import { NoteFields } from './NoteFields';
import { Swatches } from './Swatches';

export function VisionEditorScreen({ navigation, route }) {
  const run = useEdit();
  const { newId } = useServices();
  const picking = usePhotoPicking();
  const id = useRecordId(route.params?.id);
  const freshColour = useOpenedWith((state) => leastUsedColour(selectVisionList(state)));
  const original = useOpenedWith((state) => ({
    vision: selectVision(state, id),
    photos: selectPhotosOf(state, id),
    notes: selectNotesOf(state, id),
  }));
  const { vision } = original;

  const form = useEditorForm(visionForm, {
    title: vision?.title ?? '',
    statement: vision?.statement ?? '',
    colour: vision?.colour ?? freshColour,
    photos: original.photos.map((photo) => ({ id: photo.id, storagePath: photo.storagePath })),
    notes: original.notes.map((note) => ({ id: note.id, text: note.text })),
  });
  const photos = useFieldArray({ control: form.control, name: 'photos' });

  return (
    <Editor
      title={t(vision ? 'visions.edit' : 'visionEditor.new')}
      form={form}
      isWaiting={picking.busy}
      onSave={(values) => run(saveVision(id, original, values))}
      onSaved={() => navigation.popTo('VisionDetail', { id })}
    >
      <Question title={t('visionEditor.what')}>
        <TextField name="title" label={t('common.title')} autoFocus={!vision} />
        <TextField name="statement" label={t('visionEditor.statement')} multiline />
      </Question>
      <Question title={t('visionEditor.colour')}>
        <ChoiceField name="colour" as={Swatches} />
      </Question>
      <Question title={t('visionEditor.photos')}>
        <PhotoChooser
          picking={picking}
          paths={photos.fields.map((photo) => photo.storagePath)}
          max={MAX_VISION_PHOTOS}
          onAdd={(storagePath) => photos.append({ id: newId(), storagePath })}
          onRemove={photos.remove}
        />
      </Question>
      <Question title={t('visionEditor.notes')} hint={t('visionEditor.notesHint')}>
        <NoteFields />
      </Question>
    </Editor>
  );
}
