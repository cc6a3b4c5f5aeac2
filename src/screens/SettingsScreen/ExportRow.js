import { ActivityIndicator } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { FieldMessage } from '../../components/form/FieldMessage';
import { Row } from '../../components/Row';
import { useAttempt } from '../../components/useAttempt';
import { t } from '../../i18n';
import { exportData } from '../../redux/thunks/exportData';

export function ExportRow() {
  const dispatch = useDispatch();
  const { attempt, busy, message } = useAttempt('notExported');
  return (
    <>
      <Row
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
