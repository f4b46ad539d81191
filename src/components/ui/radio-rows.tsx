import { View } from 'react-native';
import { RowGroup } from './card';
import type { ChoiceProps } from './chip-row';
import { Icon } from './icon';
import { RowContent } from './list-row';
import { Touchable } from './touchable';

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      color={isSelected ? 'link' : 'outline'}
      size={24}
    />
  );
}

/** A single choice as a card of rows. */
export function RadioRows<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label}>
      <RowGroup>
        {options.map((option) => (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <RowContent
              title={option.label}
              trailing={<RadioMark isSelected={option.value === value} />}
            />
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}
