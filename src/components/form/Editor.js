import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useOpenSheet } from '../sheets/SheetHost';
import { FormPage } from './FormPage';
import { useSubmit } from './useEditorForm';

/** A form's screen. `onSave(values)` resolves to whether it worked; until then the form stays. */
export function Editor({ title, form, onSave, onSaved, onInvalid, isWaiting, footer, children }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { submit, isSubmitted } = useSubmit(form, onSave, onSaved ?? navigation.goBack, onInvalid);

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSubmitted.current) return leave();
    openSheet(
      <ConfirmSheet
        title={t('discard.title')}
        body={t('discard.body')}
        confirm={t('discard.confirm')}
        cancel={t('discard.cancel')}
        onConfirm={leave}
      />,
    );
  });

  return (
    <FormProvider {...form}>
      <Screen
        onSurface
        exit="close"
        title={title}
        buttons={
          <Button
            kind="plain"
            tone="onBar"
            label={t('common.save')}
            disabled={isWaiting}
            onPress={submit}
          />
        }
      >
        <FormPage footer={footer}>
          {typeof children === 'function' ? children(submit) : children}
        </FormPage>
      </Screen>
    </FormProvider>
  );
}
