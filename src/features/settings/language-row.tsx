import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, Sheet, ToggleRow } from '@/design';
import { saveLanguagePreference, useLanguageStore, type LanguagePreference } from '@/lib/i18n/language';
import { showErrorToast } from '@/lib/ui/show-error-toast';
import { useServices } from '@/services';

const OPTIONS: LanguagePreference[] = ['system', 'en', 'es'];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const preference = useLanguageStore((state) => state.preference);
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: LanguagePreference): void {
    setIsOpen(false);
    saveLanguagePreference(services, option).catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Languages} />}
        title={t('settings.language.title')}
        detail={t(`settings.language.options.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.language.title')}
        description={t('settings.language.description')}
      >
        <RowGroup>
          {OPTIONS.map((option) => (
            <ToggleRow
              key={option}
              control="radio"
              title={t(`settings.language.options.${option}`)}
              value={option === preference}
              onChange={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
