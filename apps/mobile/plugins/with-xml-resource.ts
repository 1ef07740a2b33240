import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';
import { join } from 'node:path';

/** Writes `xml` to the Android resource `@xml/<name>`. */
export const withXmlResource: ConfigPlugin<{ name: string; xml: object }> = (
  config,
  { name, xml },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const path = join(platformProjectRoot, 'app/src/main/res/xml', `${name}.xml`);
      await XML.writeXMLAsync({ path, xml });
      return modConfig;
    },
  ]);
