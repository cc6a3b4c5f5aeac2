import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isReading } from '../../../core/progress';
import { useAmountSheets } from '../../components/actions/useAmountSheets';
import { Row } from '../../components/Row';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import { useEdit, useEditGuard, useOpenEditor } from '../../components/useEdit';
import { t } from '../../i18n';
import { describeEntry } from '../../i18n/describe';
import { formatNearDay, joinDetails } from '../../i18n/format';
import { deleteRecord } from '../../redux/thunks/items';

function sourceOf(entry, actionTitle) {
  if (entry.type === 'completion') return actionTitle ?? t('milestone.deletedAction');
  return t(isReading(entry) ? 'action.reading' : 'milestone.loggedAmount');
}

export const LogRow = memo(function LogRow({ entry, actionTitle, unit, today }) {
  const run = useEdit();
  const ifEditable = useEditGuard();
  const openSheet = useOpenSheet();
  const openEditor = useOpenEditor();
  const { askToCorrect } = useAmountSheets();
  const title = sourceOf(entry, actionTitle);
  const day = formatNearDay(entry.date, today);
  const effect = describeEntry(entry, unit);

  const correct = () =>
    entry.type === 'completion'
      ? askToCorrect(entry, title)
      : openEditor('EntryEditor', { milestoneId: entry.milestoneId, entry });
  const items = [
    { icon: 'pencil-outline', label: t('milestone.correct'), onPress: correct },
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      onPress: () => run(deleteRecord(entry), t('milestone.entryDeleted')),
    },
  ];

  return (
    <Row
      title={title}
      detail={joinDetails(day, entry.note)}
      trailing={
        <Text variant="heading" style={styles.effect}>
          {effect}
        </Text>
      }
      onPress={() =>
        ifEditable(() =>
          openSheet(<MenuSheet title={title} body={joinDetails(day, effect)} items={items} />),
        )
      }
    />
  );
});

const styles = StyleSheet.create({ effect: { maxWidth: '50%', textAlign: 'right' } });
