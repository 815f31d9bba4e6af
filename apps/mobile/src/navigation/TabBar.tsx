import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, TAB_BAR_HEIGHT, Text, Touchable, useBottomInset } from '../components';
import type { TabParamList } from '../routes';
import { radius, shadows, spacing, useAppTheme } from '../theme';

const TABS = {
  Scan: { labelKey: 'tabs.scan', icon: 'scan' },
  Lookup: { labelKey: 'tabs.lookup', icon: 'search' },
  SceneCapture: { labelKey: 'tabs.scene', icon: 'image' },
  Library: { labelKey: 'tabs.library', icon: 'library' },
  Settings: { labelKey: 'tabs.settings', icon: 'settings' },
} as const satisfies Record<keyof TabParamList, object>;

const NARROW_WINDOW_WIDTH = 360;

/** A capsule that floats over the screens, which clear it with `useTabBarInset`. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useAppTheme();
  const bottom = useBottomInset();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const margin = isNarrow ? spacing.sm : spacing.lg;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { bottom, left: margin, right: margin, backgroundColor: colors.surface },
        // A shadow does not separate the bar from dark cards that scroll under it.
        isDark && { borderWidth: 1, borderColor: colors.outline },
      ]}
    >
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const selectTab = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={isNarrow && styles.narrowLabel}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    ...shadows.raised,
  },
  // Tabs are equal until a label is wider than the indicator; that tab then takes more room.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  narrowLabel: { fontSize: 11, letterSpacing: -0.1 },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
});
