import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { t } from '../i18n';
import { formatNumber, formatPercent } from '../i18n/format';
import { useColours } from '../theme/useColours';
import { useVisionTones } from '../theme/visionTones';
import { Icon } from './Icon';
import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const SMALLEST_WITH_SIGN = 64;

function Arc({ length, circumference, ...circle }) {
  const drawn = useSharedValue(length);
  useEffect(() => {
    // Under reduced motion, Reanimated goes straight to the end.
    if (drawn.get() !== length)
      drawn.set(withTiming(length, { duration: 600, easing: Easing.out(Easing.cubic) }));
  }, [drawn, length]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference - drawn.get(),
    strokeOpacity: drawn.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedCircle
      {...circle}
      strokeLinecap="round"
      strokeDasharray={[circumference, circumference]}
      animatedProps={animatedProps}
    />
  );
}

export function Ring({ title, percent, colour, size, achieved, benched }) {
  const colours = useColours();
  const { ink, wash } = useVisionTones(benched ? colours.outline : colour);
  const strokeWidth = Math.round(size / 10);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  // Only an achieved ring closes, whatever the percentage rounds to.
  const longest = achieved ? circumference : circumference - 1.6 * strokeWidth;
  const hasSign = size >= SMALLEST_WITH_SIGN;
  const fontSize = size * (hasSign ? 0.21 : 0.31);

  return (
    <View
      accessible
      role="progressbar"
      // Inside a button, VoiceOver reads the label and not the value.
      aria-label={[
        title,
        formatPercent(percent),
        achieved && t('milestone.achieved'),
        benched && t('common.benched'),
      ]
        .filter(Boolean)
        .join(', ')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle
            {...circle}
            stroke={wash}
            strokeDasharray={benched ? [circumference / 32] : undefined}
          />
          <Arc
            {...circle}
            stroke={ink}
            circumference={circumference}
            length={Math.min(longest, (circumference * percent) / 100)}
          />
        </Svg>
      </View>
      {achieved ? (
        <Icon name="check-bold" size={size * 0.45} color={ink} />
      ) : (
        <Text
          variant="label"
          tone={benched ? 'quiet' : 'text'}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {hasSign ? formatPercent(percent) : formatNumber(percent)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
