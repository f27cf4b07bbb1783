import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

type ComponentTag = 'activity' | 'meta-data' | 'provider' | 'receiver' | 'service';

/** An element in the shape that xml2js uses: attributes under `$`, children by tag. */
export interface ManifestComponent {
  $: { 'android:name': string } & Record<string, string>;
  'intent-filter'?: object[];
  'meta-data'?: object[];
}

export function createIntentFilter(actions: string[], categories: string[] = []) {
  const createElement = (name: string) => ({ $: { 'android:name': name } });
  return { action: actions.map(createElement), category: categories.map(createElement) };
}

/** Adds a child to `<application>`, replacing any with the same tag and name. */
export const withManifestComponent: ConfigPlugin<{
  tag: ComponentTag;
  component: ManifestComponent;
}> = (config, { tag, component }) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults) as Partial<
      Record<ComponentTag, ManifestComponent[]>
    >;
    const name = component.$['android:name'];
    const others = application[tag]?.filter((other) => other.$['android:name'] !== name) ?? [];
    application[tag] = [...others, component];
    return mod;
  });
