import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { ActivityIndicator, View } from 'react-native';

import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CreateStep, OpenStep } from '@/lib/backup/backupFile';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useKeepAwake } from '@/lib/hooks/useKeepAwake';
import { useLocale } from '@/lib/hooks/useSettings';
import { usePalette } from '@/lib/hooks/useTheme';

type Step = CreateStep | OpenStep;

interface BackupProgressProps {
  title: string;
  steps: Step[];
  currentStep: Step;
  onCancel(): void;
}

/** The spinner is native, so it keeps turning while encryption blocks the JavaScript thread. */
export function BackupProgress({ title, steps, currentStep, onCancel }: BackupProgressProps) {
  const { t } = useLocale();
  const { primary } = usePalette();
  useKeepAwake(true);
  useAnnouncement(t(`backup.steps.${currentStep}`));

  function renderMarker(step: Step) {
    if (step === currentStep) return <ActivityIndicator aria-hidden color={primary} />;
    const isDone = steps.indexOf(step) < steps.indexOf(currentStep);
    return <Icon icon={isDone ? CircleCheck : Circle} color={isDone ? 'primary' : 'input'} />;
  }

  return (
    <ScrollContent>
      <EmptyState icon={Lock} title={title} message={t('backup.waitMessage')}>
        <Card
          accessible
          role="progressbar"
          aria-label={t(`backup.steps.${currentStep}`)}

          className="gap-3 p-4"
        >
          {steps.map((step) => (
            <View key={step} className="flex-row items-center gap-3">
              {renderMarker(step)}
              <Text
                variant={step === currentStep ? 'label' : 'body'}
                className={step === currentStep ? 'flex-1' : 'flex-1 text-muted-foreground'}
              >
                {t(`backup.steps.${step}`)}
              </Text>
            </View>
          ))}
        </Card>
        <Button variant="ghost" label={t('common.cancel')} onPress={onCancel} />
      </EmptyState>
    </ScrollContent>
  );
}
