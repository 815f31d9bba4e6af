import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '../../../components';
import { radius, spacing, useAppTheme } from '../../../theme';

const DELETE_DISTANCE = 110;

function DeleteIndicator() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.indicatorFrame}>
      <View style={[styles.indicator, { backgroundColor: colors.errorContainer }]}>
        <Icon name="trash-outline" size={20} color="error" />
        <Text variant="label" color="error">
          {t('actions.delete')}
        </Text>
      </View>
    </View>
  );
}

function renderDeleteIndicator() {
  return <DeleteIndicator />;
}

type Props = {
  /** The row closes when this changes, because the list reuses it for another item. */
  itemId: string;
  isEnabled: boolean;
  onDelete: () => void;
  children: ReactNode;
};

export function SwipeToDelete({ itemId, isEnabled, onDelete, children }: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);
  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteIndicator}
      onSwipeableOpen={onDelete}
      childrenContainerStyle={styles.spacing}
    >
      {children}
    </Swipeable>
  );
}

// The gutter and the gap are inside the row, so that its shadow is not clipped.
const ROW_SPACING = { paddingHorizontal: spacing.gutter, paddingTop: 4, paddingBottom: 8 };

const styles = StyleSheet.create({
  spacing: ROW_SPACING,
  indicatorFrame: { flex: 1, ...ROW_SPACING },
  indicator: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.card,
  },
});
