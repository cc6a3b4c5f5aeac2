import { isBenched } from '../../../core/bench';
import { Banner } from '../../components/Banner';
import { useItemCommands } from '../../components/useItemCommands';
import { t } from '../../i18n';

export function BenchBanner({ view: { milestone, vision } }) {
  const byVision = isBenched(vision);
  const { label, onPress } = useItemCommands(byVision ? vision : milestone).benchOrRestore;
  return (
    <Banner
      icon="pause-circle-outline"
      text={t(byVision ? 'milestone.visionBenched' : 'milestone.benchedBody')}
      action={{ label: byVision ? t('milestone.restoreVision') : label, onPress }}
    />
  );
}
