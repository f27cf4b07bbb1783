/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'ClarinoWidgets',
  displayName: 'Clarino',
  bundleIdentifier: '.widgets',
  // Widget buttons need iOS 17.
  deploymentTarget: '17.0',
  // An empty object makes the plugin copy the app's App Group.
  entitlements: {},
};
