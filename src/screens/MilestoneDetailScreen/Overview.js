import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NextSteps } from '../../components/milestones/NextSteps';
import { t } from '../../i18n';
import { Figures } from './Figures';
import { Outlook } from './Outlook';
import { ProgressChart } from './ProgressChart';
import { useMoveDeadline } from './useMoveDeadline';

export function Overview({ view, history, today }) {
  const { milestone, achieved, benched } = view;
  const moveDeadline = useMoveDeadline(milestone, today);
  const isPastDeadline = !achieved && !benched && milestone.deadline < today;
  return (
    <Card>
      <Figures view={view} today={today} />
      {!achieved && !benched && <Outlook view={view} history={history} today={today} />}
      {isPastDeadline && (
        <Button icon="calendar" label={t('milestone.newDate')} onPress={() => moveDeadline()} />
      )}
      <ProgressChart view={view} samples={history?.samples} today={today} />
      {(achieved || isPastDeadline) && <NextSteps view={view} />}
    </Card>
  );
}
