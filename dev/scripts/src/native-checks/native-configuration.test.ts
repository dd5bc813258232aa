import { describe, expect, it } from 'vitest';
import { runExpo } from '../expo-cli';

const configuration = JSON.parse(await runExpo('apps/mobile', ['config', '--type=introspect', '--json']));
const { android, ios } = configuration._internal.modResults;

/** Returns the `tools:node` value of each manifest entry. `remove` also removes the entries that libraries add. */
function getMergeRules(permissionName) {
  return android.manifest.manifest['uses-permission']
    .filter((entry) => entry.$['android:name'] === `android.permission.${permissionName}`)
    .map((entry) => entry.$['tools:node'] ?? 'merge');
}

describe('the Android manifest', () => {
  it.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_AUDIO',
  ])('removes the %s permission', (permissionName) => {
    expect(getMergeRules(permissionName)).toEqual(['remove']);
  });

  it.each(['CAMERA', 'RECORD_AUDIO'])('requests the %s permission', (permissionName) => {
    expect(getMergeRules(permissionName)).toEqual(['merge']);
  });
});

describe('the iOS Info.plist', () => {
  it.each(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'])('has %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/\w/);
  });

  it('declares no background audio', () => {
    expect(ios.infoPlist.UIBackgroundModes ?? []).not.toContain('audio');
  });
});
