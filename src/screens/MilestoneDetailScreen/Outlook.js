import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { forecastOf, paceNeeded, planOf } from '../../../core/outlook';
import { directionOf } from '../../../core/progress';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useOpenEditor } from '../../components/useEdit';
import { t } from '../../i18n';
import { describePace } from '../../i18n/describe';
import { formatAmount, formatDay } from '../../i18n/format';
import { selectMarksOf } from '../../redux/selectors/days';
import { selectActionsOf } from '../../redux/selectors/plan';
import { useMoveDeadline } from './useMoveDeadline';

function planLines({ reaches, gap, targetDay }, milestone, today) {
  const { unit } = milestone;
  const day = targetDay && formatDay(targetDay, today);
  // Tasks with no day could all be done today, which is no date to promise.
  const enough = t(targetDay === today ? 'outlook.planEnough' : 'outlook.planEnoughBy', { day });
  if (gap === 0) return [{ icon: 'calendar-check', text: enough }];
  return [
    {
      icon: 'calendar-check',
      text: t(directionOf(milestone) > 0 ? 'outlook.planShort' : 'outlook.planShortDown', {
        reaches: formatAmount(reaches, unit),
      }),
    },
    {
      icon: 'lightbulb-outline',
      text: t(day ? 'outlook.gapOrDate' : 'outlook.gap', { gap: formatAmount(gap, unit), day }),
    },
  ];
}

export function Outlook({ view: { milestone, standing }, history, today }) {
  const openEditor = useOpenEditor();
  const moveDeadline = useMoveDeadline(milestone, today);
  const actions = useSelector((state) => selectActionsOf(state, milestone.id));
  const marksOf = useSelector(selectMarksOf);

  const plan = planOf({ milestone, standing, actions, marksOf, today });
  const pace = paceNeeded(milestone, standing, today);
  const forecast =
    history && forecastOf({ milestone, standing, base: history.forecastBase, today });
  const lines = [
    ...(plan ? planLines(plan, milestone, today) : []),
    pace && {
      icon: 'speedometer',
      text: t('outlook.pace', { pace: describePace(pace, milestone.unit) }),
    },
    forecast && {
      icon: 'flag-checkered',
      text: t('outlook.forecast', { day: formatDay(forecast, today) }),
    },
  ].filter(Boolean);
  if (lines.length === 0) return null;

  return (
    <View style={layout.tightStack}>
      {lines.map(({ icon, text }, index) => (
        <View key={icon} style={layout.row}>
          <Icon name={icon} size={20} />
          <Text
            variant={index === 0 ? 'body' : 'detail'}
            tone={index === 0 ? 'text' : 'quiet'}
            style={layout.fill}
          >
            {text}
          </Text>
        </View>
      ))}
      {plan?.gap > 0 && (
        <View style={layout.wrap}>
          <Button
            kind="tinted"
            label={t('outlook.addAction')}
            onPress={() => openEditor('ActionEditor', { milestoneId: milestone.id })}
          />
          <Button
            kind="tinted"
            label={t('milestone.moveDate')}
            onPress={() => moveDeadline(plan.targetDay)}
          />
        </View>
      )}
    </View>
  );
}
