import { TextInput } from 'react-native';
import type { StyledTextInputProps } from '../../src/services/DeviceServices';

/** Shows `value` instead of its styled copy, since Testing Library reads only that prop. */
export function PlainTextInput(props: StyledTextInputProps) {
  return <TextInput {...props} children={undefined} />;
}
