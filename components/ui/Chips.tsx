import { Pressable, ScrollView, View } from 'react-native';

import { Text } from './Text';

interface ChipsProps<Value> {
  label: string;
  options: { value: Value; label: string; count?: number }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  className,
}: ChipsProps<Value> & { className: string }) {
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-2 ${className}`}>
      {options.map((option, index) => (
        <Pressable
          key={index}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`min-h-12 min-w-12 shrink flex-row items-center justify-center gap-2 rounded-sheet border px-4 active:opacity-70 ${
            option.value === value ? 'border-ink bg-brand' : 'border-hairline bg-soft'
          }`}
        >
          <Text size="small" weight="semibold" className="shrink">
            {option.label}
          </Text>
          {option.count !== undefined && <Text size="small">{option.count}</Text>}
        </Pressable>
      ))}
    </View>
  );
}

/** A labelled group of chips that wraps. */
export function Chips<Value>(props: ChipsProps<Value>) {
  return (
    <View className="gap-1">
      <Text size="small" weight="semibold">
        {props.label}
      </Text>
      <ChipGroup {...props} className="flex-wrap" />
    </View>
  );
}

/** One line of chips that scrolls to the screen's edges. Its label is only spoken. */
export function ChipBar<Value>(props: ChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
    >
      <ChipGroup {...props} className="px-gutter" />
    </ScrollView>
  );
}
