import * as AlertDialog from '@rn-primitives/alert-dialog';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useLocale } from '@/lib/hooks/useSettings';

import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { useDialogHostName } from './DialogHost';
import { Text } from './Text';
import { ThemeVariables } from './ThemeVariables';

interface DialogProps {
  title: string;
  message: string;
  onClose(): void;
}

/** Shown while it is mounted. The primitive closes it on Android's Back button. */
function Dialog({ title, message, onClose, children }: DialogProps & { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const hostName = useDialogHostName();
  return (
    <AlertDialog.Root open onOpenChange={onClose} className="absolute">
      <AlertDialog.Portal hostName={hostName}>
        <AlertDialog.Overlay aria-modal style={StyleSheet.absoluteFill}>
          <ThemeVariables className="flex-1">
            <View
              className="flex-1 items-center justify-center bg-overlay px-6"
              style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
            >
              <AlertDialog.Content className="w-full max-w-sm shrink overflow-hidden rounded-3xl border border-border bg-card">
                <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
                  <AlertDialog.Title asChild>
                    <Text variant="heading">{title}</Text>
                  </AlertDialog.Title>
                  <AlertDialog.Description asChild>
                    <Text className="pb-3 text-muted-foreground">{message}</Text>
                  </AlertDialog.Description>
                  {children}
                </ScrollView>
              </AlertDialog.Content>
            </View>
          </ThemeVariables>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** Shown in the dialog, which stays open for a retry, when `onConfirm` rejects. */
  failureMessage?: string;
  isDestructive?: boolean;
  onConfirm(): Promise<unknown> | unknown;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { t } = useLocale();
  const { confirmLabel, isDestructive, onConfirm, onClose } = props;
  const failureMessage =
    props.failureMessage ?? t(isDestructive ? 'errors.deleteFailed' : 'errors.saveFailed');
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  function cancel() {
    if (!confirmation.isPending) onClose();
  }

  return (
    <Dialog title={props.title} message={props.message} onClose={cancel}>
      {confirmation.hasFailed && <ErrorBanner message={failureMessage} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isPending={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button label={props.cancelLabel ?? t('common.cancel')} variant="outline" onPress={cancel} />
    </Dialog>
  );
}

/** Gives the reason why something cannot be done. */
export function NoticeDialog(props: DialogProps) {
  const { t } = useLocale();
  return (
    <Dialog {...props}>
      <Button label={t('common.ok')} onPress={props.onClose} />
    </Dialog>
  );
}
