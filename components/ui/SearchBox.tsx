import { useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { useLocale } from '@/hooks/useLocale';
import { useTextLayout } from '@/hooks/useTextLayout';

import { IconButton } from './IconButton';
import { BareInput } from './TextField';

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchBox({ label, value, onChangeText, onFocus }: SearchBoxProps) {
  const { t } = useLocale();
  const { isNarrow } = useTextLayout();
  const inputRef = useRef<TextInput>(null);
  return (
    <View className="min-h-14 flex-row items-center rounded-full border border-field bg-soft pl-5 pr-1">
      <BareInput
        ref={inputRef}
        aria-label={label}
        placeholder={isNarrow ? t('common.search') : label}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        maxLength={MAX_TEXT_LENGTH.searchQuery}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
      />
      {value ? (
        <IconButton
          isFilled
          icon="x"
          spokenLabel={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : (
        <IconButton
          isFilled
          icon="search"
          spokenLabel={t('common.search')}
          onPress={() => inputRef.current?.focus()}
        />
      )}
    </View>
  );
}
