import { clsx } from 'clsx';
import { View } from 'react-native';
import type { ChoiceProps } from './chip-row';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { BUTTON_VARIANTS } from './button';

interface SegmentedChoiceProps<Value> extends ChoiceProps<Value> {
  /** The option that is the main action of its card, and so turns yellow when selected. */
  accentValue?: Value;
}

/** A single choice as buttons that share the width, and wrap if they do not fit. */
export function SegmentedChoice<Value extends string | number>({
  label,
  options,
  value,
  accentValue,
  onChange,
}: SegmentedChoiceProps<Value>) {
  const selectedVariant = value === accentValue ? 'accent' : 'primary';
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const { background, color } = BUTTON_VARIANTS[isSelected ? selectedVariant : 'secondary'];
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-12 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-full px-3 py-2',
              background,
            )}
            style={{ minWidth: `${90 / options.length}%` }}
          >
            {isSelected && <Icon name="checkmark" color={color} size={18} />}
            <Text variant="button" color={color} className="shrink text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
