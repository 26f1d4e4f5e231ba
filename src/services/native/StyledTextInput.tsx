import { TextInput } from 'react-native';
import type { StyledTextInputProps } from '../DeviceServices';

/** The input draws its styled children itself. Android refuses a `value` beside them. */
export function StyledTextInput({ value, ...props }: StyledTextInputProps) {
  return <TextInput {...props} value={props.children ? undefined : value} />;
}
