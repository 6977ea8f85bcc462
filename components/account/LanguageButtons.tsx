import { Pressable, View } from 'react-native';

import { type Language, LANGUAGES } from '@/domain/language';
import { useLocale } from '@/hooks/useLocale';
import { setPreferences } from '@/state/preferences';

import { Text } from '../ui/Text';

// Each language is named in its own script, whichever one is active.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

export function LanguageButtons() {
  const { t, language: activeLanguage } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('profile.language')} className="flex-row flex-wrap gap-2">
      {LANGUAGES.map((language) => (
        <Pressable
          key={language}
          role="radio"
          aria-checked={language === activeLanguage}
          onPress={() => setPreferences({ language })}
          className={`min-h-12 justify-center rounded-full border-2 border-ink px-4 active:opacity-70 ${language === activeLanguage ? 'bg-ink' : ''}`}
        >
          <Text
            size="small"
            weight="semibold"
            color={language === activeLanguage ? 'brand' : 'ink'}
          >
            {LANGUAGE_NAMES[language]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
