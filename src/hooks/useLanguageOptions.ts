import { useTranslation } from './useTranslation';

/** Each language is named in itself, so that it can be found from any other. */
export function useLanguageOptions() {
  const { translate } = useTranslation();
  return [
    { value: 'system', label: translate('settings.systemLanguage') },
    { value: 'en', label: 'English' },
    { value: 'fr', label: 'Français' },
  ] as const;
}
