import { useLocale } from '@/lib/hooks/useSettings';

import { ErrorBanner } from './Banner';
import { Button } from './Button';

interface SaveButtonProps {
  label: string;
  variant?: 'primary' | 'walk';
  /** The result of `useAsyncAction`. */
  action: { run(): Promise<void>; isPending: boolean; hasFailed: boolean };
}

/** After a failed write the input stays as it is, and the same button retries. */
export function SaveButton({ label, variant, action }: SaveButtonProps) {
  const { t } = useLocale();
  return (
    <>
      {action.hasFailed && <ErrorBanner message={t('errors.saveFailed')} />}
      <Button
        label={label}
        variant={variant}
        isPending={action.isPending}
        onPress={() => action.run()}
      />
    </>
  );
}
