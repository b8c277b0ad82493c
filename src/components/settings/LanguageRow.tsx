import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { setLanguagePreference, usePreferencesStore } from '../../store/preferencesStore';
import type { Language } from '../../types/api';
import { Dialog } from '../ui/Dialog';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { OptionRow } from '../ui/OptionRow';
import { Text } from '../ui/Text';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const preferredLanguage = usePreferencesStore((state) => state.language);
  const deviceLanguage = useDeviceLanguage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function selectLanguage(language: Language | null): void {
    setLanguagePreference(language);
    setIsDialogOpen(false);
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language.title')}
        subtitle={LANGUAGE_NAMES[preferredLanguage ?? deviceLanguage]}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={t('settings.language.title')} onClose={() => setIsDialogOpen(false)}>
          <ListGroup>
            <OptionRow
              label={t('settings.language.device')}
              description={LANGUAGE_NAMES[deviceLanguage]}
              isSelected={preferredLanguage === null}
              onPress={() => selectLanguage(null)}
            />
            {LANGUAGES.map((language) => (
              <OptionRow
                key={language}
                label={LANGUAGE_NAMES[language]}
                isSelected={preferredLanguage === language}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="textSecondary">
            {t('settings.language.hint')}
          </Text>
        </Dialog>
      )}
    </>
  );
}
