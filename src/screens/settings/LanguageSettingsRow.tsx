import { useState } from 'react';
import { ActionSheet, SettingsRow } from '@/components/ui';
import { useLanguageOptions } from '@/hooks/useLanguageOptions';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';

export function LanguageSettingsRow() {
  const { settings } = useServices();
  const { translate } = useTranslation();
  const language = useSetting('language');
  const options = useLanguageOptions();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <SettingsRow
        label={translate('settings.language')}
        value={options.find(({ value }) => value === language)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={translate('settings.language')}
        actions={options.map(({ value, label }) => ({
          label,
          isSelected: value === language,
          onPress: () => void settings.updateSettings({ language: value }),
        }))}
      />
    </>
  );
}
