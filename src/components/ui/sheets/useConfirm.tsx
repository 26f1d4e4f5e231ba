import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CloseSheet } from '../../../contexts/SheetContext';
import { Button } from '../Button';
import type { IconComponent } from '../Icon';
import { markCode, RichText } from '../RichText';
import { TextField } from '../TextField';
import { SheetLayout } from './SheetLayout';
import { useSheet } from './useSheet';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconComponent;
  /** Shown below the message. */
  content?: ReactNode;
  /** Keeps the confirm button disabled until one of `acceptedTexts` is typed exactly. */
  typedConfirmation?: { acceptedTexts: readonly string[]; prompt?: string };
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? TriangleAlert : undefined,
  content,
  typedConfirmation,
  close,
}: ConfirmOptions & { close: CloseSheet<boolean> }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const canConfirm =
    typedConfirmation?.acceptedTexts.includes(typedText) ?? true;

  return (
    <SheetLayout
      title={title}
      message={message}
      icon={icon}
      tone={isDestructive ? 'danger' : 'accent'}
      buttons={
        <>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={() => close(false)}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isDisabled={!canConfirm}
            onPress={() => close(true)}
          />
        </>
      }
    >
      {content}
      {typedConfirmation && (
        <View style={{ gap: 6 }}>
          <RichText variant="caption" color="secondaryText">
            {typedConfirmation.prompt ??
              t('confirmation.prompt', {
                text: markCode(typedConfirmation.acceptedTexts[0] ?? ''),
              })}
          </RichText>
          <TextField
            isData
            isLabelHidden
            label={t('confirmation.label')}
            value={typedText}
            onChangeText={setTypedText}
            onSubmit={() => canConfirm && close(true)}
          />
        </View>
      )}
    </SheetLayout>
  );
}

/** The returned function resolves with true only if the user confirms. */
export function useConfirm() {
  const showSheet = useSheet();
  return useCallback(
    async (options: ConfirmOptions) => {
      const isConfirmed = await showSheet<boolean>((close) => (
        <ConfirmSheet {...options} close={close} />
      ));
      return isConfirmed ?? false;
    },
    [showSheet],
  );
}
