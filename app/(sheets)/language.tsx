import { router } from 'expo-router';

import { ListCard } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { type Language, LANGUAGES } from '@/lib/db/schema';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { LANGUAGE_NAMES } from '@/lib/i18n/translate';

export default function LanguageSheet() {
  const { settingsStore } = useStores();
  const locale = useLocale();
  const reportFailure = useFailureToast();

  function chooseLanguage(language: Language) {
    router.back();
    reportFailure(settingsStore.getState().updateSettings({ language }));
  }

  return (
    <Sheet title={locale.t('settings.language')}>
      <ListCard role="radiogroup">
        {LANGUAGES.map((language) => (
          <OptionRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={language === locale.language}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
