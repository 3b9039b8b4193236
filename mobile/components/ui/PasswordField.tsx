import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';

export function PasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const toggle = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      label={isRevealed ? 'Hide typing' : 'Show typing'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <FormField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={toggle}
      {...props}
    />
  );
}
