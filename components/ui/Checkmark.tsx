import { View } from 'react-native';

import { Icon } from './Icon';

/** The box of a checkbox. The row that contains it handles the press. */
export function Checkmark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-lg border-2 ${isChecked ? 'border-ink bg-brand' : 'border-field bg-page'}`}
    >
      {isChecked && <Icon name="check" size={20} />}
    </View>
  );
}
