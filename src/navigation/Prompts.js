import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { AchievedSheet } from '../components/milestones/AchievedSheet';
import { MoveTargetSheet } from '../components/milestones/MoveTargetSheet';
import { ConnectSheet } from '../components/sheets/ConnectSheet';
import { useOpenSheet } from '../components/sheets/SheetHost';
import { prompted, whenever } from '../redux/events';
import { selectToday } from '../redux/selectors/days';
import { selectMilestone, selectMilestoneView } from '../redux/selectors/plan';
import { showDay } from '../redux/thunks/calendar';
import { useServices } from '../services/context';

/** Answers what can come up on any screen: the store's prompts, and a tap on a reminder. */
export function Prompts() {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { reminders } = useServices();

  useEffect(() => {
    const answers = {
      achieved: ({ milestoneId }) =>
        openSheet(<AchievedSheet view={selectMilestoneView(getState(), milestoneId)} />),
      moveTarget: ({ milestoneId, targetValue }) =>
        openSheet(
          <MoveTargetSheet
            milestone={selectMilestone(getState(), milestoneId)}
            targetValue={targetValue}
          />,
        ),
      subscription() {
        openSheet(null);
        navigation.navigate('Paywall');
      },
      connection: () => openSheet(<ConnectSheet />),
    };
    return dispatch(whenever([prompted], ({ payload }) => answers[payload.kind](payload)));
  }, [dispatch, getState, navigation, openSheet]);

  useEffect(
    () =>
      reminders.onPress(() => {
        openSheet(null);
        dispatch(showDay(selectToday(getState())));
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [dispatch, getState, navigation, openSheet, reminders],
  );

  return null;
}
