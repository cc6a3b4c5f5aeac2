import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A title over a detail. `leading` and `trailing` belong to its tap; `children` stand beside it. */
export function Row({
  icon,
  leading,
  title,
  detail,
  muted,
  trailing,
  flush,
  children,
  ...pressProps
}) {
  const Main = pressProps.onPress ? Tappable : View;
  return (
    <Card row style={flush && styles.flushCard}>
      <Main style={[layout.row, styles.main, flush && styles.flushMain]} {...pressProps}>
        {icon ? <Icon name={icon} tone="primary" /> : leading}
        <View style={layout.fill}>
          <Text tone={muted ? 'quiet' : 'text'}>{title}</Text>
          {Boolean(detail) && (
            <Text variant="detail" tone="quiet">
              {detail}
            </Text>
          )}
        </View>
        {trailing}
      </Main>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, minHeight: 60, paddingVertical: 10, paddingHorizontal: 14 },
  flushCard: { marginBottom: 0, marginHorizontal: -space.s },
  flushMain: { minHeight: 48, paddingVertical: 6, paddingHorizontal: space.s },
});
