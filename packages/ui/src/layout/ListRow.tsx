import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';

import { SecondaryText, Text } from '../content/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { ROW_MIN_HEIGHT, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

/** A trailing amount that leaves the texts less than this moves below them. */
const MIN_TEXT_WIDTH = 110;

interface ListRowProps extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'disabled' | 'role' | 'aria-checked'> {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own, kept outside the row's touch area so that screen readers can reach it. */
  action?: ReactNode;
  /** Draws a line above the row. */
  hasDivider?: boolean;
  isCompact?: boolean;
}

export const ListRow = (props: ListRowProps) => {
  const { title, subtitle, leading, trailing, action, hasDivider, isCompact, ...touchableProps } = props;
  const colors = useColors();
  const dividerStyle = { borderTopWidth: 1, borderColor: hasDivider ? colors.outlineVariant : colors.transparent };

  const content = (
    <>
      {leading}
      <View style={[styles.body, dividerStyle, isCompact && styles.compact, Boolean(action) && styles.beforeAction]}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * Dimensions.get('window').fontScale }]}>
          {typeof title === 'string' ? (
            <Text weight="semibold" numberOfLines={2}>
              {title}
            </Text>
          ) : (
            title
          )}
          {typeof subtitle === 'string' ? <SecondaryText>{subtitle}</SecondaryText> : subtitle}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </>
  );

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action && <View style={[styles.action, dividerStyle]}>{action}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: ROW_MIN_HEIGHT,
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
  },
  compact: { minHeight: 56 },
  beforeAction: { paddingRight: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', gap: spacing.xs, marginLeft: 'auto' },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
});
