export { useAnnouncement } from './announcement';
export { Badge, TypeBadge } from './Badge';
export { BottomBar } from './BottomBar';
export { Button, ButtonRow } from './Button';
export { Card, CARD_PADDING, GroupedRow, RowGroup } from './Card';
export { CardColumns } from './CardColumns';
export { Chip, ChipRow, type ChipRowRef } from './Chip';
export { EmptyState } from './EmptyState';
export { ErrorBoundary } from './ErrorBoundary';
export { ErrorState } from './ErrorState';
export { ExpandableRows } from './ExpandableRows';
export { Fab } from './Fab';
export { FieldError } from './FieldError';
export { FormSwitchRow, FormTextField, getFieldError } from './FormFields';
export { Header, HEADER_MAX_FONT_SCALE, type HeaderProps } from './Header';
export { FirstLineIcon } from './FirstLineIcon';
export { FixedArea } from './FixedArea';
export { Icon, type IconComponent, IconTile } from './Icon';
export { IconButton } from './IconButton';
export { KeyName } from './KeyName';
export { ListRow } from './ListRow';
export { type Action, ErrorNotice, Notice, type Tone } from './Notice';
export { OverlayBackground } from './OverlayBackground';
export { ProgressBar } from './ProgressBar';
export { markBold, markCode, RichText } from './RichText';
export { Screen, ScreenScrollView, useListContentStyle } from './Screen';
export { SearchField } from './SearchField';
export { SectionLabel } from './SectionLabel';
export { SegmentedControl } from './SegmentedControl';
export { SheetLayout } from './sheets/SheetLayout';
export { SheetProvider } from './sheets/SheetProvider';
export { type ConfirmOptions, useConfirm } from './sheets/useConfirm';
export { type MenuOption, MenuSheet, useMenu } from './sheets/useMenu';
export { useSheet } from './sheets/useSheet';
export { SkeletonRows } from './SkeletonRows';
export { Spinner } from './Spinner';
export { Stat, StatRow } from './Stat';
export { StatusDot } from './StatusDot';
export { SwitchRow } from './SwitchRow';
export { Span, Text } from './Text';
export { dataInputProps, TextField, type TextFieldProps } from './TextField';
export {
  hideToast,
  showErrorToast,
  showToast,
  ToastHost,
  type ToastOptions,
} from './Toast';
export { Touchable } from './Touchable';
export { useExpandableItems } from './useExpandableItems';
export { VirtualList } from './VirtualList';
