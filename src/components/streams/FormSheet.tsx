import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorInfo } from '../../lib/errors';
import { Button, ErrorNotice, type IconComponent, SheetLayout } from '../ui';
import { useSheetLock } from '../ui/sheets/useSheetLock';

interface FormSheetProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  submitLabel: string;
  canSubmit: boolean;
  /** The submission is under way. */
  isPending?: boolean;
  /** A write was sent, so the sheet cannot be dismissed. */
  isWriting?: boolean;
  error?: ErrorInfo;
  onSubmit: () => unknown;
  onCancel: () => void;
  children: ReactNode;
}

/** A sheet of fields with Cancel and one action. */
export function FormSheet({
  submitLabel,
  canSubmit,
  isPending = false,
  isWriting = false,
  error,
  onSubmit,
  onCancel,
  children,
  ...layoutProps
}: FormSheetProps) {
  const { t } = useTranslation();
  useSheetLock(isWriting);
  return (
    <SheetLayout
      {...layoutProps}
      buttons={
        <>
          <Button
            label={t('cancel')}
            variant="secondary"
            isDisabled={isWriting}
            onPress={onCancel}
          />
          <Button
            label={submitLabel}
            isDisabled={!canSubmit}
            isLoading={isPending || isWriting}
            onPress={() => onSubmit()}
          />
        </>
      }
    >
      {children}
      {error && <ErrorNotice error={error} />}
    </SheetLayout>
  );
}
