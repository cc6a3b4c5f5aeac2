import { FormProvider } from 'react-hook-form';
import { amountForm, readingForm } from '../../../core/forms';
import { t } from '../../i18n';
import { Button } from '../Button';
import { AmountField } from '../form/AmountField';
import { asTyped, useEditorForm, useSubmit } from '../form/useEditorForm';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet } from '../sheets/SheetHost';
import { useProgressEdit } from './useProgressEdit';

/** Asks for one number, and runs the edit that `editWith` makes of it. */
export function AmountSheet({
  title,
  milestone,
  body = milestone.title,
  isReading,
  label,
  suggested,
  editWith,
}) {
  const runProgress = useProgressEdit();
  const close = useCloseSheet();
  const form = useEditorForm(isReading ? readingForm : amountForm, { amount: asTyped(suggested) });
  const { submit } = useSubmit(
    form,
    ({ amount }) => runProgress(editWith(amount), milestone.id),
    close,
  );

  return (
    <FormProvider {...form}>
      <Sheet hasField isHeld={form.formState.isDirty} title={title} body={body}>
        <AmountField
          autoFocus
          name="amount"
          label={label ?? t(isReading ? 'action.reading' : 'action.amount')}
          unit={milestone.unit}
          signed={isReading && Math.min(milestone.startValue, milestone.targetValue) < 0}
          onSubmitEditing={submit}
        />
        <Button label={t('common.save')} onPress={submit} />
        <Button kind="plain" label={t('common.cancel')} onPress={close} />
      </Sheet>
    </FormProvider>
  );
}
