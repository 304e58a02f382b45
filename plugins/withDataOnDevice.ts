import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const FILES = {
  // From Android 12, `allowBackup` no longer stops a transfer to another phone.
  'main/res/xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`,
  // In the release only, because a development build loads its JavaScript over the network.
  'release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
};

/** Keeps an Android release off the network, and its data out of backups and transfers. */
const withDataOnDevice: ConfigPlugin = (config) => {
  const withRules = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(withRules, [
    'android',
    async (mod) => {
      for (const [name, text] of Object.entries(FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, text);
      }
      return mod;
    },
  ]);
};

export default withDataOnDevice;
