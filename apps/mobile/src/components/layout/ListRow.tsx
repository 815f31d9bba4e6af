import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '../../text/types';
import { spacing } from '../../theme';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  title: string;
  /** The language of `title`. */
  language?: Language;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Sits outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
};

export function ListRow({
  title,
  language,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  ...props
}: Props) {
  const contentStyle = [styles.content, subtitle !== undefined && styles.twoLines];
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      {leading}
      <View style={styles.labels}>
        <Text
          weight={subtitle === undefined && !language ? 'medium' : 'semibold'}
          color={isDestructive ? 'error' : 'text'}
          language={language}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value && (
        <Text variant="secondary" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Touchable {...props} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: spacing.sm,
  },
  twoLines: { minHeight: 66 },
  labels: { flex: 1 },
  value: { maxWidth: '45%' },
});
