import { findChromium } from '../../dev/preview/automation/chromium';
import { prepareBuilds } from '../../dev/preview/automation/prepare-builds';

/** Starts one Metro for all test files, unless METRO_URL names a running one. */
export async function setup(project) {
  findChromium();
  const { metroUrl, stopMetro } = await prepareBuilds(process.env.METRO_URL);
  project.provide('metroUrl', metroUrl);
  return stopMetro;
}
