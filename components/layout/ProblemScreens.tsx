import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useLocale } from '@/lib/hooks/useSettings';

import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { ScrollContent, StackScreen } from './Screen';

interface ProblemProps {
  problem: 'readFailed' | 'newerFormat' | 'crash';
  onRetry(): Promise<void>;
}

export function ProblemState({ problem, onRetry }: ProblemProps) {
  const { t } = useLocale();
  const retry = useAsyncAction(onRetry);
  return (
    <ScrollContent>
      <EmptyState
        icon={TriangleAlert}
        tone="streak"
        title={t(`problems.${problem}.title`)}
        message={t(`problems.${problem}.message`)}
      >
        <Button
          label={t(problem === 'crash' ? 'problems.crash.action' : 'common.retry')}
          isPending={retry.isPending}
          onPress={() => retry.run()}
        />
      </EmptyState>
    </ScrollContent>
  );
}

/** Takes the place of the whole navigator. */
export function ProblemScreen(props: ProblemProps) {
  const { t } = useLocale();
  return (
    <View className="flex-1">
      <Header title={t('appName')} />
      <ProblemState {...props} />
    </View>
  );
}

export function NotFoundScreen() {
  const { t } = useLocale();
  return (
    <StackScreen title={t('appName')}>
      <ScrollContent>
        <EmptyState
          icon={Search}
          title={t('problems.notFound.title')}
          message={t('problems.notFound.message')}
        >
          <Button label={t('problems.notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
