import { View } from 'react-native';
import { t } from '../../i18n';
import { describeValues } from '../../i18n/describe';
import { Button } from '../Button';
import { layout } from '../layout';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet } from '../sheets/SheetHost';
import { Text } from '../Text';
import { MilestoneRing } from './MilestoneRing';
import { NextSteps } from './NextSteps';

export function AchievedSheet({ view }) {
  const close = useCloseSheet();
  return (
    <Sheet title={t('milestone.reached')}>
      <View style={layout.row}>
        <MilestoneRing view={view} size={72} />
        <View style={layout.fill}>
          <Text variant="heading">{view.milestone.title}</Text>
          <Text tone="quiet">{describeValues(view.milestone, view.currentValue)}</Text>
        </View>
      </View>
      <NextSteps view={view} onLeave={close} />
      <Button kind="plain" label={t('common.notNow')} onPress={close} />
    </Sheet>
  );
}
