import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useLocale } from '@/lib/hooks/useSettings';

import { Button } from './Button';
import { ConfirmDialog } from './Dialog';
import { IconButton } from './IconButton';

export interface DeleteButtonProps {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  isIconOnly?: boolean;
  onDelete(): Promise<void>;
}

export function DeleteButton(props: DeleteButtonProps) {
  const { label, confirmTitle, confirmMessage, isIconOnly, onDelete } = props;
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = { icon: Trash, label, onPress: () => setIsConfirming(true) };
  return (
    <>
      {isIconOnly ? (
        <IconButton color="destructive" iconSize={20} {...buttonProps} />
      ) : (
        <Button variant="destructiveLink" {...buttonProps} />
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={confirmTitle}
          message={confirmMessage}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
