import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { space } from '../theme/tokens';
import { themedStyles } from '../theme/useColours';
import { IconButton } from './IconButton';
import { hideNotice } from './Notices';
import { Text } from './Text';

const EXIT_ICONS = { back: 'arrow-left', close: 'close' };

export function BarButton(props) {
  return <IconButton tone="onBar" {...props} />;
}

/**
 * The app bar and the ground under it. `exit` is 'back', 'close', or null where there is no way
 * back. A tab's screen leaves the bottom inset to the tab bar.
 */
export function Screen({
  title,
  subtitle,
  isTab,
  exit = isTab ? null : 'back',
  buttons,
  underBar,
  onSurface,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  // A notice about the last screen would only cover this one.
  useEffect(() => {
    if (!isTab) hideNotice();
  }, [isTab]);

  return (
    <View
      style={[
        styles.screen,
        onSurface && styles.surface,
        !isTab && { paddingBottom: insets.bottom },
      ]}
    >
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        <View style={styles.barRow}>
          {exit && (
            <BarButton
              icon={EXIT_ICONS[exit]}
              label={t(`common.${exit}`)}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="title"
              tone="onBar"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {subtitle && (
              <Text variant="detail" tone="quietOnBar" maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            )}
          </View>
          {buttons}
        </View>
        {underBar}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  surface: { backgroundColor: colours.surface },
  bar: { backgroundColor: colours.bar },
  barRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: space.xs,
  },
  titles: { flex: 1, paddingHorizontal: space.m, paddingVertical: 10 },
}));
