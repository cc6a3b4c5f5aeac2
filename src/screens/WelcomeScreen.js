import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import mark from '../../assets/mark.png';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useAttempt } from '../components/useAttempt';
import { t } from '../i18n';
import { signIn } from '../redux/thunks/account';
import { space } from '../theme/tokens';
import { themedStyles } from '../theme/useColours';

const LAYER_ICONS = {
  visions: 'image-filter-hdr',
  milestones: 'flag-variant',
  actions: 'checkbox-marked',
};

export function WelcomeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const notice = useSelector((state) => state.session.notice);
  const { attempt, busy, message } = useAttempt('signIn');
  const word = message ?? (notice && t(`welcome.${notice}`));

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      bounces={false}
    >
      <View style={[styles.hero, { paddingTop: insets.top + space.xl }]}>
        <Image source={mark} alt="" style={styles.mark} />
        <Text role="heading" variant="figure" tone="onBar">
          Furlong
        </Text>
        <Text tone="quietOnBar" centred>
          {t('welcome.tagline')}
        </Text>
      </View>
      <View style={styles.body}>
        {Object.entries(LAYER_ICONS).map(([layer, icon]) => (
          <Row
            key={layer}
            flush
            icon={icon}
            title={t(`welcome.${layer}`)}
            detail={t(`welcome.${layer}Body`)}
          />
        ))}
        {word && <Banner isNews icon="information-outline" text={word} />}
        <Button
          icon="google"
          label={t('welcome.signIn')}
          busy={busy}
          onPress={() => attempt(() => dispatch(signIn()))}
          style={styles.signIn}
        />
        <Text variant="detail" tone="quiet" centred>
          {t('welcome.promise')}
        </Text>
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.surface },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xl,
    backgroundColor: colours.bar,
  },
  mark: { width: 112, height: 112, marginBottom: space.s },
  body: { padding: space.xl, gap: space.m },
  signIn: { marginTop: space.s },
}));
