import { I18n } from 'i18n-js';
import type { StringKey } from './define-strings';
import { artistInfo } from './strings/artist-info';
import { cloud } from './strings/cloud';
import { common } from './strings/common';
import { equalizer } from './strings/equalizer';
import { handsFree } from './strings/hands-free';
import { importing } from './strings/importing';
import { library } from './strings/library';
import { player } from './strings/player';
import { playlists } from './strings/playlists';
import { settings } from './strings/settings';
import { sound } from './strings/sound';
import { storageSwitch } from './strings/storage-switch';
import { ui } from './strings/ui';

export type Language = 'en' | 'fr';

const stringsByFeature = {
  artistInfo,
  cloud,
  common,
  equalizer,
  handsFree,
  importing,
  library,
  player,
  playlists,
  settings,
  sound,
  storageSwitch,
  ui,
};

type Strings = {
  [Feature in keyof typeof stringsByFeature]: (typeof stringsByFeature)[Feature]['en'];
};

export type TranslationKey = StringKey<Strings>;

export interface Translator {
  language: Language;
  /** A numeric `count` parameter selects the plural form and is shown with digit grouping. */
  translate(key: TranslationKey, parameters?: Record<string, string | number>): string;
  /** Formats with the language's digit grouping and decimal separator. */
  formatNumber(value: number, fractionDigitCount?: number): string;
}

export function resolveLanguage(
  preference: Language | 'system',
  systemLanguageCodes: string[],
): Language {
  if (preference !== 'system') return preference;
  return systemLanguageCodes.find((code) => code === 'en' || code === 'fr') ?? 'en';
}

export function createTranslator(language: Language): Translator {
  const strings = Object.fromEntries(
    Object.entries(stringsByFeature).map(([feature, texts]) => [feature, texts[language]]),
  );
  const i18n = new I18n({ [language]: strings }, { locale: language, defaultLocale: language });
  i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

  // Constructing an Intl.NumberFormat is slow on Hermes, so each one is reused.
  const numberFormats: Intl.NumberFormat[] = [];
  function formatNumber(value: number, fractionDigitCount = 0): string {
    const numberFormat = (numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }));
    // The app's fonts have no narrow no-break space, which French uses to group digits.
    return numberFormat.format(value).replaceAll('\u202f', '\u00a0');
  }

  // One pass, so a tag that contains "%{name}" or "$&" stays text.
  i18n.interpolate = (_i18n, message, parameters) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
      name === 'count' ? formatNumber(Number(parameters.count)) : String(parameters[name]),
    );

  return { language, formatNumber, translate: (key, parameters) => i18n.t(key, parameters) };
}
