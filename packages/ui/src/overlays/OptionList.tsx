import { StyleSheet, View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { ListRow } from '../layout/ListRow';
import { spacing } from '../theme/dimensions';

interface OptionListProps<Value> {
  options: { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

/** Radio rows that span a sheet or a padded card. */
export const OptionList = <Value extends string | number | null>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) => (
  <View role="radiogroup" style={styles.list}>
    {options.map((option, index) => {
      const isSelected = option.value === value;
      return (
        <ListRow
          key={String(option.value)}
          isCompact
          role="radio"
          aria-checked={isSelected}
          hasDivider={index > 0}
          onPress={() => onChange(option.value)}
          leading={
            <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'outline'} />
          }
          title={<Text weight={isSelected ? 'semibold' : 'regular'}>{option.label}</Text>}
          subtitle={option.description}
        />
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
