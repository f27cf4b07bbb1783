export interface LicensedComponent {
  name: string;
  /** An SPDX identifier. */
  license: string;
  /** The page with the source code and the license text. */
  url: string;
}

const GITHUB = 'https://github.com';

export const FFMPEG: LicensedComponent = {
  name: 'FFmpeg',
  license: 'LGPL-2.1-or-later',
  url: 'https://ffmpeg.org/legal.html',
};

/** The main libraries, fonts and icons that ship in the app. */
export const LICENSED_COMPONENTS: LicensedComponent[] = [
  { name: 'AndroidX AppSearch', license: 'Apache-2.0', url: `${GITHUB}/androidx/androidx` },
  { name: 'AndroidX Media3', license: 'Apache-2.0', url: `${GITHUB}/androidx/media` },
  {
    name: 'Async Storage',
    license: 'MIT',
    url: `${GITHUB}/react-native-async-storage/async-storage`,
  },
  { name: 'Axios', license: 'MIT', url: `${GITHUB}/axios/axios` },
  {
    name: 'Draggable FlatList',
    license: 'MIT',
    url: `${GITHUB}/computerjazz/react-native-draggable-flatlist`,
  },
  { name: 'Drizzle ORM', license: 'Apache-2.0', url: `${GITHUB}/drizzle-team/drizzle-orm` },
  { name: 'Entypo', license: 'CC-BY-SA-4.0', url: `${GITHUB}/danielbruce/entypo` },
  { name: 'Expo', license: 'MIT', url: `${GITHUB}/expo/expo` },
  { name: 'fastest-levenshtein', license: 'MIT', url: `${GITHUB}/ka-weihe/fastest-levenshtein` },
  { name: 'FlashList', license: 'MIT', url: `${GITHUB}/Shopify/flash-list` },
  {
    name: 'Gesture Handler',
    license: 'MIT',
    url: `${GITHUB}/software-mansion/react-native-gesture-handler`,
  },
  { name: 'i18n-js', license: 'MIT', url: `${GITHUB}/fnando/i18n` },
  { name: 'Immer', license: 'MIT', url: `${GITHUB}/immerjs/immer` },
  { name: 'Ionicons', license: 'MIT', url: `${GITHUB}/ionic-team/ionicons` },
  { name: 'JetBrains Mono', license: 'OFL-1.1', url: `${GITHUB}/JetBrains/JetBrainsMono` },
  { name: 'Manrope', license: 'OFL-1.1', url: 'https://fonts.google.com/specimen/Manrope' },
  { name: 'music-metadata', license: 'MIT', url: `${GITHUB}/Borewit/music-metadata` },
  { name: 'NetInfo', license: 'MIT', url: `${GITHUB}/react-native-netinfo/react-native-netinfo` },
  { name: 'Nitro Modules', license: 'MIT', url: `${GITHUB}/mrousavy/nitro` },
  { name: 'Outfit', license: 'OFL-1.1', url: 'https://fonts.google.com/specimen/Outfit' },
  { name: 'React', license: 'MIT', url: `${GITHUB}/facebook/react` },
  { name: 'React Native', license: 'MIT', url: `${GITHUB}/facebook/react-native` },
  {
    name: 'React Native Screens',
    license: 'MIT',
    url: `${GITHUB}/software-mansion/react-native-screens`,
  },
  { name: 'React Native Slider', license: 'MIT', url: `${GITHUB}/callstack/react-native-slider` },
  { name: 'React Native SVG', license: 'MIT', url: `${GITHUB}/software-mansion/react-native-svg` },
  { name: 'Reanimated', license: 'MIT', url: `${GITHUB}/software-mansion/react-native-reanimated` },
  {
    name: 'Safe Area Context',
    license: 'MIT',
    url: `${GITHUB}/AppAndFlow/react-native-safe-area-context`,
  },
  { name: 'TanStack Query', license: 'MIT', url: `${GITHUB}/TanStack/query` },
  { name: 'Zod', license: 'MIT', url: `${GITHUB}/colinhacks/zod` },
  { name: 'Zustand', license: 'MIT', url: `${GITHUB}/pmndrs/zustand` },
];
