import { t } from '../i18n';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** In place of a detail screen whose subject was deleted while it was open. */
export function Gone() {
  return (
    <Screen title="Furlong">
      <EmptyState icon="delete-empty-outline" title={t('common.gone')} />
    </Screen>
  );
}
