import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { addDays, weekdayOf } from '../../../core/days';
import { Button } from '../../components/Button';
import { BarButton, Screen } from '../../components/Screen';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useOpenEditor } from '../../components/useEdit';
import { t } from '../../i18n';
import { formatLongDay, formatNamedDay, formatWeekday, nameOfNearDay } from '../../i18n/format';
import { selectShownDay, selectToday } from '../../redux/selectors/days';
import { showDay } from '../../redux/thunks/calendar';
import { AddButton } from './AddButton';
import { AgendaList } from './AgendaList';
import { WeekStrip } from './WeekStrip';

const WIDTH_FOR_ARROWS = 375;

export function TodayScreen({ navigation }) {
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const openEditor = useOpenEditor();
  const today = useSelector(selectToday);
  const day = useSelector(selectShownDay);
  const nearName = nameOfNearDay(day, today);
  const title = nearName ?? formatWeekday(weekdayOf(day), 'long');
  const turnWeek = (step) => dispatch(showDay(addDays(day, 7 * step)));
  // On a narrow phone the days need the whole strip, so its arrows go in the menu.
  const hasArrows = useSafeAreaFrame().width >= WIDTH_FOR_ARROWS;

  const menu = [
    day <= today && {
      icon: 'playlist-check',
      label: t('today.logSomething'),
      onPress: () => openEditor('LogSomething'),
    },
    { icon: 'beach', label: t('today.takeBreak'), onPress: () => openEditor('Break') },
    { icon: 'swap-vertical', label: t('today.arrange'), onPress: () => openEditor('Arrange') },
    !hasArrows && {
      icon: 'chevron-left',
      label: t('today.previousWeek'),
      onPress: () => turnWeek(-1),
    },
    !hasArrows && { icon: 'chevron-right', label: t('today.nextWeek'), onPress: () => turnWeek(1) },
  ];
  const buttons = (
    <>
      {day !== today && (
        <Button
          kind="plain"
          tone="accent"
          label={t('days.today')}
          aria-label={t('today.backToToday')}
          onPress={() => dispatch(showDay(today))}
        />
      )}
      <BarButton
        icon="cog"
        label={t('today.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      <BarButton
        icon="dots-vertical"
        label={t('common.more')}
        onPress={() => openSheet(<MenuSheet title={title} items={menu} />)}
      />
    </>
  );

  return (
    <Screen
      isTab
      title={title}
      subtitle={nearName ? formatNamedDay(day) : formatLongDay(day)}
      buttons={buttons}
      underBar={<WeekStrip day={day} today={today} hasArrows={hasArrows} turnWeek={turnWeek} />}
    >
      <AgendaList key={day} day={day} today={today} />
      {day >= today && <AddButton onPress={() => openEditor('ActionEditor', { day })} />}
    </Screen>
  );
}
