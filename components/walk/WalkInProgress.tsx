import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DogAvatarStack } from '@/components/dogs/DogAvatar';
import { HeaderAction } from '@/components/layout/Header';
import { ScrollContent, TabScreen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { COMPACT_FONT_SCALE } from '@/components/ui/Text';
import type { ActiveWalk } from '@/lib/db/schema';
import { useDogs } from '@/lib/hooks/useDogs';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { useWalkTitle } from '@/lib/hooks/useWalk';
import { getWalkDogs } from '@/lib/walk/walkText';

import { DiscardWalkDialog } from './DiscardWalkDialog';
import { PrivacyNote } from './PrivacyNote';
import { WalkBanners } from './WalkBanners';
import { WalkReadouts } from './WalkReadouts';

const CONTROL_PROPS = { className: 'min-h-[60px] flex-1 px-2', maxFontScale: COMPACT_FONT_SCALE };

export function WalkInProgress({ walk }: { walk: ActiveWalk }) {
  const { walkStore } = useStores();
  const { t } = useLocale();
  const reportFailure = useFailureToast();
  const dogs = getWalkDogs(walk, useDogs());
  const title = useWalkTitle(walk);
  const { isRecovered, pauseWalk, resumeWalk, finishWalk, saveWalk } = useStore(walkStore);
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <TabScreen
      title={title}
      left={
        <View className="pl-1.5">
          <DogAvatarStack dogs={dogs} size={dogs.length > 1 ? 32 : 40} />
        </View>
      }
      right={
        <HeaderAction
          isDestructive
          label={t('common.discard')}
          onPress={() => setIsDiscarding(true)}
        />
      }
    >
      <ScrollContent contentContainerClassName="pb-0">
        <WalkBanners />
        <WalkReadouts walk={walk} isRecovered={isRecovered} />
        <PrivacyNote />
      </ScrollContent>
      <View className="flex-row gap-2.5 px-4 pb-4 pt-3">
        {walk.state === 'active' ? (
          <Button
            {...CONTROL_PROPS}
            variant="outline"
            icon={Pause}
            label={t('walk.pause')}
            onPress={pauseWalk}
          />
        ) : (
          <Button
            {...CONTROL_PROPS}
            variant="walk"
            icon={Play}
            label={t('walk.resume')}
            onPress={resumeWalk}
          />
        )}
        <Button
          {...CONTROL_PROPS}
          variant="contrast"
          icon={Flag}
          label={t(isRecovered ? 'common.save' : 'walk.finish')}
          onPress={() => reportFailure(isRecovered ? saveWalk() : finishWalk())}
        />
      </View>
      {isDiscarding && <DiscardWalkDialog onClose={() => setIsDiscarding(false)} />}
    </TabScreen>
  );
}
