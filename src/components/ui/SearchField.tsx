import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { dataInputProps, TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Shows a Clear button unless `trailing` takes its position. */
export function SearchField({ trailing, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = props.value !== '' && (
    <IconButton
      icon={X}
      label={t('clearField', { label: props.label })}
      size={18}
      color="secondaryText"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      returnKeyType="search"
      leading={<Icon icon={Search} color="secondaryText" />}
      trailing={trailing ?? clearButton}
      {...dataInputProps}
      {...props}
    />
  );
}
