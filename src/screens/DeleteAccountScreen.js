import { FormProvider } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { willRenew } from '../../core/entitlement';
import { deletionForm } from '../../core/forms';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ExportRow } from '../components/ExportRow';
import { FieldMessage } from '../components/form/FieldMessage';
import { FormPage } from '../components/form/FormPage';
import { Question } from '../components/form/Question';
import { TextField } from '../components/form/TextField';
import { useEditorForm } from '../components/form/useEditorForm';
import { showFailure } from '../components/Notices';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useAttempt } from '../components/useAttempt';
import { t } from '../i18n';
import { deleteAccount } from '../redux/thunks/account';
import { manageSubscription } from '../redux/thunks/subscription';

export function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const entitlement = useSelector((state) => state.session.entitlement);
  const form = useEditorForm(deletionForm, { confirmation: '' });
  const { attempt, busy, message } = useAttempt();
  const renewingStore = willRenew(entitlement) && entitlement.store;
  const openStore = {
    label: t('deleteAccount.openApple'),
    onPress: () => dispatch(manageSubscription()).catch(showFailure),
  };

  return (
    <FormProvider {...form}>
      <Screen onSurface title={t('settings.deleteAccount')}>
        <FormPage>
          {renewingStore === 'apple' && (
            <Banner icon="apple" text={t('deleteAccount.apple')} action={openStore} />
          )}
          <Question title={t('deleteAccount.question')}>
            <Text tone="quiet">{t('deleteAccount.body')}</Text>
            {renewingStore && renewingStore !== 'apple' && (
              <Text tone="quiet">{t('deleteAccount.cancels')}</Text>
            )}
            <ExportRow flush />
            <TextField
              name="confirmation"
              label={t('deleteAccount.prompt')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FieldMessage problem={message} />
          </Question>
          <Button
            kind="final"
            label={t('deleteAccount.confirm')}
            busy={busy}
            onPress={form.handleSubmit(() => attempt(() => dispatch(deleteAccount())))}
          />
        </FormPage>
      </Screen>
    </FormProvider>
  );
}
