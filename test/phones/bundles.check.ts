import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { before, test } from 'node:test';

const OUTPUT = 'build/phones';
const NOT_IN_HERMES =
  /\.(toSorted|toReversed|toSpliced)\(|\b(Object|Map)\.groupBy\(|Array\.fromAsync\(|new Intl\.(Segmenter|DurationFormat|DisplayNames)\b/g;

const bundleFile = (platform, extension) => {
  const folder = `${OUTPUT}/_expo/static/js/${platform}`;
  return readFileSync(`${folder}/${readdirSync(folder).find((file) => file.endsWith(extension))}`);
};

before(() =>
  execSync(`npx expo export -p ios -p android --source-maps --output-dir ${OUTPUT}`, {
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);

for (const platform of ['ios', 'android']) {
  test(`${platform} compiles to Hermes bytecode of at most 3.2 MB, beside its source map`, (context) => {
    const { length } = bundleFile(platform, '.hbc');
    context.diagnostic(`${length} bytes`);
    assert.ok(length <= 3_200_000);
  });

  test(`${platform} bundles no browser file, and calls nothing that Hermes lacks`, () => {
    const { sources, sourcesContent } = JSON.parse(bundleFile(platform, '.map'));
    assert.ok(sources.some((file) => file.includes('intl-pluralrules')));
    assert.deepEqual(
      sources.filter((file) => /\.web\.tsx?$|react-native-web\//.test(file)),
      [],
    );
    assert.deepEqual(
      sources.flatMap((file, at) =>
        (sourcesContent[at]?.match(NOT_IN_HERMES) ?? []).map((call) => `${file}: ${call}`),
      ),
      [],
    );
  });
}
