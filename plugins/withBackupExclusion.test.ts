/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import withBackupExclusion from './withBackupExclusion';

const TEMPLATE_PATH = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
const APP_DELEGATE = execFileSync(
  'tar',
  ['-xzOf', TEMPLATE_PATH, 'package/ios/HelloWorld/AppDelegate.swift'],
  { encoding: 'utf8' },
);

async function applyPlugin(contents) {
  const config = withBackupExclusion({ name: 'Sunpatch', slug: 'sunpatch' });
  const { modResults } = await config.mods.ios.appDelegate({
    ...config,
    modRequest: {},
    modResults: { language: 'swift', contents },
  });
  return modResults.contents;
}

it('sets isExcludedFromBackup in the launch method of the SDK’s AppDelegate', async () => {
  const contents = await applyPlugin(APP_DELEGATE);

  const [launchMethodBody] = contents.match(/-> Bool \{.*?return super\.application/s);
  expect(launchMethodBody).toContain('resourceValues.isExcludedFromBackup = true');
});

it('changes nothing in a second prebuild', async () => {
  const contents = await applyPlugin(APP_DELEGATE);

  expect(await applyPlugin(contents)).toBe(contents);
});

it('rejects an AppDelegate that has no launch method', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
