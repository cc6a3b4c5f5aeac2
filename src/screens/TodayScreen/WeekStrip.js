import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { daysOfWeek, weekOf } from '../../../core/days';
import { BarButton } from '../../components/Screen';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatNamedDay, formatNumber, formatWeekday } from '../../i18n/format';
import { showDay } from '../../redux/thunks/calendar';
import { radius, space, TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColours';

const SWIPE_DISTANCE = 30;

function DayButton({ day, weekday, isShown, isToday, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={isShown}
      aria-label={formatNamedDay(day)}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isShown && styles.shown]}
    >
      <Text variant="detail" tone={isShown ? 'bar' : 'quietOnBar'} maxFontSizeMultiplier={1.3}>
        {formatWeekday(weekday, 'narrow')}
      </Text>
      <Text variant="heading" tone={isShown ? 'bar' : 'onBar'} maxFontSizeMultiplier={1.3}>
        {formatNumber(Number(day.slice(8)))}
      </Text>
    </Tappable>
  );
}

export function WeekStrip({ day: shownDay, today, hasArrows, turnWeek }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(
      ({ translationX, velocityX }, isFinished) =>
        isFinished && turnWeek(-Math.sign(translationX || velocityX)),
    );

  return (
    <View style={styles.strip}>
      {hasArrows && (
        <BarButton
          icon="chevron-left"
          label={t('today.previousWeek')}
          onPress={() => turnWeek(-1)}
          style={styles.turn}
        />
      )}
      <GestureDetector gesture={swipe}>
        <View role="radiogroup" collapsable={false} style={styles.days}>
          {daysOfWeek(weekOf(shownDay)).map((day, index) => (
            <DayButton
              key={index}
              day={day}
              weekday={index + 1}
              isShown={day === shownDay}
              isToday={day === today}
              onPress={() => dispatch(showDay(day))}
            />
          ))}
        </View>
      </GestureDetector>
      {hasArrows && (
        <BarButton
          icon="chevron-right"
          label={t('today.nextWeek')}
          onPress={() => turnWeek(1)}
          style={styles.turn}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { flexDirection: 'row', paddingBottom: space.s },
  turn: { flexShrink: 1 },
  days: { flexGrow: 1, flexBasis: 7 * TARGET, flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colours.quietOnBar },
  shown: { borderColor: colours.onBar, backgroundColor: colours.onBar },
}));
