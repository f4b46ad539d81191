import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice as one line of chips, which scrolls if it does not fit. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-1.5"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              accessibilityRole="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className="py-1.5"
            >
              <View
                className={clsx('rounded-full px-4 py-2', isSelected ? 'bg-accent' : 'bg-input')}
              >
                <Text variant="toolbar" color={isSelected ? 'on-accent' : 'foreground-secondary'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
