import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Question } from '../../components/form/Question';
import { TextField } from '../../components/form/TextField';
import { t } from '../../i18n';
import { selectActiveVisions } from '../../redux/selectors/plan';

export function VisionQuestion() {
  const visions = useSelector(selectActiveVisions);
  const isNewVision = useWatch({ name: 'visionId' }) === null;
  const options = [
    ...visions.map(({ id, title }) => ({ value: id, label: title })),
    { value: null, label: t('milestoneEditor.newVision') },
  ];
  return (
    <Question
      title={t('milestoneEditor.vision')}
      hint={isNewVision && t('milestoneEditor.visionHint')}
    >
      {visions.length > 0 && <ChoiceField name="visionId" options={options} />}
      {isNewVision && <TextField name="visionTitle" label={t('milestoneEditor.visionTitle')} />}
    </Question>
  );
}
