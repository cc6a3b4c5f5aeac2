import { ActivityIndicator } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { t } from '../i18n';
import { exportData } from '../redux/thunks/exportData';
import { FieldMessage } from './form/FieldMessage';
import { Row } from './Row';
import { useAttempt } from './useAttempt';

export function ExportRow({ flush }) {
  const dispatch = useDispatch();
  const { attempt, busy, message } = useAttempt('notExported');
  return (
    <>
      <Row
        flush={flush}
        icon="export-variant"
        title={t('settings.export')}
        detail={t('settings.exportHint')}
        trailing={busy && <ActivityIndicator aria-label={t('common.loading')} />}
        disabled={busy}
        onPress={() => attempt(() => dispatch(exportData()))}
      />
      <FieldMessage problem={message} />
    </>
  );
}
