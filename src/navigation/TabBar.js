import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { t } from '../i18n';
import { themedStyles } from '../theme/useColours';

const ICONS = {
  Today: 'format-list-checks',
  Visions: 'image-filter-hdr',
  Insights: 'chart-bar',
  Scrapbook: 'book-heart-outline',
};

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'primary' : 'quiet';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <Icon name={ICONS[name]} tone={tone} />
            </View>
            <Text
              variant={isSelected ? 'label' : 'detail'}
              tone={tone}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  tab: { flex: 1, height: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 58,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colours.tint },
  label: { fontSize: 12, lineHeight: 16 },
}));
