import { readdirSync } from 'node:fs';
import path from 'node:path';
import { withXcodeProject, type ConfigPlugin, type XcodeProject } from 'expo/config-plugins';

const SOURCE_DIRECTORY = 'targets/app';
const GROUP_NAME = 'AppSources';
const LANGUAGES = ['en', 'fr'];

/** Returns the key of the group that refers to `SOURCE_DIRECTORY`. */
function ensureSourceGroup(project: XcodeProject): string {
  const existingKey = project.findPBXGroupKey({ name: GROUP_NAME });
  if (existingKey) return existingKey;
  const groupKey = project.pbxCreateGroup(GROUP_NAME, `"../${SOURCE_DIRECTORY}"`);
  project.addToPbxGroup(groupKey, project.getFirstProject().firstProject.mainGroup);
  return groupKey;
}

/** Xcode needs the translations of one file in one variant group. */
function addLocalizedResource(
  project: XcodeProject,
  { fileName, groupKey, target }: { fileName: string; groupKey: string; target: string },
): void {
  if (project.hasFile(`${LANGUAGES[0]}.lproj/${fileName}`)) return;
  const variantGroupKey = project.pbxCreateVariantGroup(fileName);
  project.addToPbxGroup(variantGroupKey, groupKey);
  for (const language of LANGUAGES) {
    const { fileRef } = project.addFile(`${language}.lproj/${fileName}`, variantGroupKey);
    project.pbxFileReferenceSection()[fileRef].name = language;
  }
  const buildFile = {
    uuid: project.generateUuid(),
    fileRef: variantGroupKey,
    basename: fileName,
    group: 'Resources',
    target,
  };
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
}

/**
 * Builds targets/app, in place, as part of the app target. A pod cannot hold those files: App
 * Shortcuts and their strings must be in the app's own target and bundle.
 */
const withIosAppSources: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const directory = path.join(mod.modRequest.projectRoot, SOURCE_DIRECTORY);
    const groupKey = ensureSourceGroup(project);
    const target = project.getTarget('com.apple.product-type.application').uuid;

    for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.swift'))) {
      project.addSourceFile(fileName, { target }, groupKey);
    }
    for (const fileName of readdirSync(path.join(directory, `${LANGUAGES[0]}.lproj`))) {
      addLocalizedResource(project, { fileName, groupKey, target });
    }
    LANGUAGES.forEach((language) => project.addKnownRegion(language));
    return mod;
  });

export default withIosAppSources;
