import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Aside } from '../../components/Aside';
import { Button } from '../../components/Button';
import { Fold } from '../../components/Fold';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useEdit, useOpenEditor } from '../../components/useEdit';
import { t } from '../../i18n';
import { selectAgenda } from '../../redux/selectors/days';
import { bringBackAction } from '../../redux/thunks/ticks';
import { space } from '../../theme/tokens';

function AllDone() {
  const isRestDay = useSelector((state) => selectAgenda(state).done.length === 0);
  if (!useSelector((state) => selectAgenda(state).allDone)) return null;
  return (
    <View style={styles.allDone}>
      <Icon name={isRestDay ? 'leaf' : 'check-all'} size={20} />
      <Text tone="quiet">{t(isRestDay ? 'today.restDay' : 'today.allDone')}</Text>
    </View>
  );
}

function PutOff() {
  const run = useEdit();
  const actions = useSelector((state) => selectAgenda(state).putOff, shallowEqual);
  if (actions.length === 0) return null;
  return (
    <Fold label={t('today.putOff', { count: actions.length })}>
      {actions.map(({ id, title }) => (
        <Row key={id} muted title={title}>
          <Button
            kind="plain"
            label={t('today.bringBack')}
            aria-label={t('today.bringBackNamed', { title })}
            onPress={() => run(bringBackAction(id))}
          />
        </Row>
      ))}
    </Fold>
  );
}

export function DayFooter({ day, today, isEmpty }) {
  const openEditor = useOpenEditor();
  if (day === today) {
    return (
      <>
        <AllDone />
        <PutOff />
      </>
    );
  }
  if (isEmpty) return null;
  if (day > today) return <Aside>{t('today.preview')}</Aside>;
  return (
    <Button
      kind="plain"
      icon="plus"
      label={t('today.logSomething')}
      onPress={() => openEditor('LogSomething')}
    />
  );
}

const styles = StyleSheet.create({
  allDone: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.l,
  },
});
