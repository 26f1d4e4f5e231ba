import { Platform, type TextInputProps, type ViewStyle } from 'react-native';
import { withAlpha } from '../../theme';

/** A line along the inner edge that takes no space in the layout. */
export function createOutline(color: string) {
  return {
    outlineColor: color,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -1,
  } satisfies ViewStyle;
}

/** iOS draws the caret in `selectionColor` and lightens the selection itself. */
export function getSelectionProps(color: string) {
  return {
    cursorColor: color,
    selectionHandleColor: color,
    selectionColor: Platform.OS === 'ios' ? color : withAlpha(color, 0.35),
  } satisfies TextInputProps;
}
