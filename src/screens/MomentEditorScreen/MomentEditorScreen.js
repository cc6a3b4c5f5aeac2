import { useController } from 'react-hook-form';
import { momentForm } from '../../../core/forms';
import { DayField } from '../../components/form/DayField';
import { Editor } from '../../components/form/Editor';
import { Question } from '../../components/form/Question';
import { TextField } from '../../components/form/TextField';
import { useEditorForm, useRecordId } from '../../components/form/useEditorForm';
import { PhotoChooser, usePhotoPicking } from '../../components/photos/PhotoChooser';
import { useEdit } from '../../components/useEdit';
import { useOpenedWith } from '../../components/useOpenedWith';
import { t } from '../../i18n';
import { selectToday } from '../../redux/selectors/days';
import { saveMoment } from '../../redux/thunks/moments';
import { LinkField } from './LinkField';

export function MomentEditorScreen({ route }) {
  const moment = route.params?.moment;
  const run = useEdit();
  const picking = usePhotoPicking();
  const id = useRecordId(moment?.id);
  const today = useOpenedWith(selectToday);
  const form = useEditorForm(momentForm, {
    title: moment?.title ?? '',
    note: moment?.note ?? '',
    occurredOn: moment?.occurredOn ?? today,
    photoPath: moment?.photoPath ?? null,
    visionId: moment?.visionId ?? null,
    milestoneId: moment?.milestoneId ?? null,
  });
  const { value: photoPath, onChange: setPhotoPath } = useController({
    control: form.control,
    name: 'photoPath',
  }).field;

  return (
    <Editor
      title={t(moment ? 'scrapbook.edit' : 'scrapbook.new')}
      form={form}
      isWaiting={picking.busy}
      onSave={(values) => run(saveMoment(id, moment, values))}
    >
      <Question title={t('scrapbook.what')}>
        <TextField name="title" label={t('common.title')} autoFocus={!moment} />
        <TextField name="note" label={t('common.note')} multiline />
      </Question>
      <Question title={t('scrapbook.photo')}>
        <PhotoChooser
          picking={picking}
          paths={photoPath ? [photoPath] : []}
          max={1}
          onAdd={setPhotoPath}
          onRemove={() => setPhotoPath(null)}
        />
      </Question>
      <Question title={t('scrapbook.when')}>
        <DayField name="occurredOn" label={t('scrapbook.date')} max={today} />
      </Question>
      <LinkField />
    </Editor>
  );
}
