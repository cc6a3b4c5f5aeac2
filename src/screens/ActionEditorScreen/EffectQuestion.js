import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Question } from '../../components/form/Question';
import { useField } from '../../components/form/useField';
import { SwitchRow } from '../../components/SwitchRow';
import { t } from '../../i18n';

export function EffectQuestion({ milestone }) {
  const { problem } = useField('contribution');

  // A manual milestone has no use for the contribution, but a mistyped one must stay in sight.
  if (milestone?.progressMode === 'manual' && !problem) return null;
  return (
    <Question title={t('actionEditor.effect')} hint={t('actionEditor.effectHint')}>
      <AmountField
        name="contribution"
        label={t('actionEditor.contribution')}
        unit={milestone?.unit}
      />
      <ChoiceField name="asksAmount" as={SwitchRow} flush title={t('actionEditor.asksAmount')} />
    </Question>
  );
}
