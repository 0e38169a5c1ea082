import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useLocale } from '@/lib/hooks/useSettings';

import { Button } from './Button';
import { ConfirmDialog } from './Dialog';

export interface DeleteButtonProps {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  onDelete(): Promise<void>;
}

export function DeleteButton({ label, confirmTitle, confirmMessage, onDelete }: DeleteButtonProps) {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructiveLink"
        icon={Trash}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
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
