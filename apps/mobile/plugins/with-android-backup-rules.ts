import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { withXmlResource } from './with-xml-resource.ts';

const RESOURCE_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup="false"` does not stop a device transfer. These rules stop both. */
const withAndroidBackupRules: ConfigPlugin = (config) => {
  const rules = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const xml = { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } };

  return withAndroidManifest(withXmlResource(config, { name: RESOURCE_NAME, xml }), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withAndroidBackupRules;
