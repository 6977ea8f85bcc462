import { type Ref, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { COLORS, type FontWeight } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';
import { useFontStyle } from '@/hooks/useTextLayout';
import { describeValidationIssue } from '@/translation/describeError';

import { Text } from './Text';

/** An unframed input in the app's font. Its container draws the border and the focus state. */
export function BareInput({
  weight = 'regular',
  className = '',
  ...props
}: TextInputProps & { weight?: FontWeight; ref?: Ref<TextInput> }) {
  return (
    <TextInput
      placeholderTextColor={COLORS.secondary}
      cursorColor={COLORS.ink}
      allowFontScaling={false}
      style={useFontStyle('body', weight)}
      className={`min-h-12 min-w-0 flex-1 text-ink web:outline-none ${className}`}
      {...props}
    />
  );
}

/** Shows a validation `issue`, in the format that domain/fields.ts describes. */
export function FieldError({ issue }: { issue: string | undefined }) {
  const { t } = useLocale();
  const message = issue ? describeValidationIssue(t, issue) : '';
  const liveRegionProps = useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" {...liveRegionProps} size="small" weight="semibold" color="danger">
      {message}
    </Text>
  );
}

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  prefix?: string;
  issue?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, prefix, issue, className = '', ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-ink bg-tint' : 'border-field bg-page';
  return (
    <View className="gap-1">
      <Text size="small" weight="semibold">
        {label}
      </Text>
      <View
        className={`min-h-14 flex-row items-center gap-2 rounded-control border px-3.5 ${issue ? 'border-danger bg-page' : validBorder}`}
      >
        {prefix ? <Text weight="semibold">{prefix}</Text> : null}
        <BareInput
          aria-label={label}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={`${props.multiline ? 'py-3' : ''} ${className}`}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...props}
        />
      </View>
      <FieldError issue={issue} />
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      issue={fieldState.error?.message}
      {...props}
    />
  );
}
