import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { actionForm } from '../../../core/forms';
import { directionOf } from '../../../core/progress';
import { Chip, Chips } from '../../components/Chips';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldMessage } from '../../components/form/FieldMessage';
import { asTyped, useDraft } from '../../components/form/useEditorForm';
import { useField } from '../../components/form/useField';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { MilestoneChooser } from '../../components/milestones/MilestoneChooser';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { VisionDot } from '../../components/VisionDot';
import { t } from '../../i18n';
import { formatAmount } from '../../i18n/format';
import { selectActiveMilestones } from '../../redux/selectors/plan';

function MilestoneChip({ view, disabled, onChoose }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const hasChoices = useSelector((state) => selectActiveMilestones(state).length > 0);
  const create = () => navigation.navigate('MilestoneEditor', { forAction: true });
  const choose = () =>
    openSheet(<MilestoneChooser onChoose={({ id }) => onChoose(id)} onCreate={create} />);

  if (!view) {
    const label = t(hasChoices ? 'actionEditor.chooseMilestone' : 'actionEditor.firstMilestone');
    return (
      <Chip
        label={label}
        leading={<Icon name="flag-plus" size={18} tone="primary" />}
        onPress={hasChoices ? choose : create}
      />
    );
  }
  return (
    <Chip
      label={view.milestone.title}
      aria-label={t('actionEditor.milestone', { title: view.milestone.title })}
      leading={<VisionDot colour={view.vision.colour} icon="flag-variant" size={18} />}
      trailing={!disabled && <Icon name="chevron-down" size={18} />}
      disabled={disabled}
      onPress={choose}
    />
  );
}

function AddsChips({ milestone }) {
  const { setValue } = useFormContext();
  const { contribution, asksAmount } = useDraft(actionForm);
  const [setAside, keepAside] = useState(1);
  const amount = contribution > 0 ? contribution : setAside;

  function choose(adds) {
    keepAside(amount);
    setValue('contribution', asTyped(adds ? amount : 0), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  if (asksAmount) return null;
  const options = [
    {
      value: true,
      label: t(directionOf(milestone) > 0 ? 'actionEditor.adds' : 'actionEditor.takesOff', {
        amount: formatAmount(amount, milestone.unit),
      }),
    },
    { value: false, label: t('actionEditor.addsNothing') },
  ];
  return <Chips options={options} value={contribution !== 0} onChange={choose} />;
}

/** Right under the title, and so above the keyboard: where the action goes, and what it adds. */
export function QuickChips({ view, canMove }) {
  const { onChange, problem } = useField('milestoneId');
  return (
    <View>
      <View style={layout.wrap}>
        <MilestoneChip view={view} disabled={!canMove} onChoose={onChange} />
        {view?.milestone.progressMode === 'actions' && <AddsChips milestone={view.milestone} />}
        {view?.milestone.progressMode === 'manual' && (
          <ChoiceField
            name="asksAmount"
            options={[
              { value: true, label: t('actionEditor.recordsReading') },
              { value: false, label: t('actionEditor.addsNothing') },
            ]}
          />
        )}
      </View>
      <FieldMessage problem={problem} />
    </View>
  );
}
