import type { RefObject } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { COLORS, RADII } from '@/constants/tokens';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { normalizeText } from '@/domain/text';
import { useLocale } from '@/hooks/useLocale';
import { useFontStyle } from '@/hooks/useTextLayout';

export function CodeInput({
  inputRef,
  onChange,
}: {
  inputRef: RefObject<OtpInputRef | null>;
  onChange: (code: string) => void;
}) {
  const { t } = useLocale();
  const font = useFontStyle('title', 'bold');
  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      hideStick
      focusColor={COLORS.ink}
      onTextChange={onChange}
      textProps={{ allowFontScaling: false }}
      textInputProps={{
        'aria-label': t('auth.codeLabel'),
        style: font,
        // Accepts a pasted "123 456", a whole SMS, or Devanagari digits.
        maxLength: undefined,
        onChangeText: (text) => inputRef.current?.setValue(normalizeText(text).replace(/\D/g, '')),
      }}
      theme={{
        containerStyle: { gap: 6 },
        pinCodeContainerStyle: {
          flex: 1,
          height: 64,
          borderColor: COLORS.field,
          borderRadius: RADII.control,
        },
        focusedPinCodeContainerStyle: { borderWidth: 2, backgroundColor: COLORS.tint },
        pinCodeTextStyle: { ...font, color: COLORS.ink },
      }}
    />
  );
}
