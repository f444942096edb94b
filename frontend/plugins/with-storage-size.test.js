import { expect, test } from '@jest/globals';

import { expo } from '../app.json';
import withStorageSize from './with-storage-size';

const property = (key, value) => ({ type: 'property', key, value });

async function gradlePropertiesAfterPrebuild(modResults) {
  const [, options] = expo.plugins.find(([name]) => name === './plugins/with-storage-size');
  const config = withStorageSize({ name: expo.name, slug: expo.slug }, options);
  return (await config.mods.android.gradleProperties({ ...config, modResults, modRequest: {} })).modResults;
}

test('an Android build gets room for more than 6 MB, and keeps its other properties', async () => {
  expect(await gradlePropertiesAfterPrebuild([property('hermesEnabled', 'true')])).toEqual([
    property('hermesEnabled', 'true'),
    property('AsyncStorage_db_size_in_MB', '200'),
  ]);
});

test('a second prebuild replaces the size rather than repeating it', async () => {
  expect(await gradlePropertiesAfterPrebuild([property('AsyncStorage_db_size_in_MB', '6')])).toEqual([
    property('AsyncStorage_db_size_in_MB', '200'),
  ]);
});
