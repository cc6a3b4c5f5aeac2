import { t } from '../../i18n';
import { Button } from '../Button';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetHost';

export function ConfirmSheet({
  title,
  body,
  confirm,
  kind,
  cancel = t('common.cancel'),
  onConfirm,
}) {
  const close = useCloseSheet();

  function closeAndConfirm() {
    close();
    onConfirm();
  }

  return (
    <Sheet title={title} body={body}>
      <Button kind={kind} label={confirm} onPress={closeAndConfirm} />
      <Button kind="plain" label={cancel} onPress={close} />
    </Sheet>
  );
}
