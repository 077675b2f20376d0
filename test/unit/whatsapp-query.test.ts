import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const project = mkdtempSync(join(tmpdir(), 'kadebook-prebuild-'));
const generated = (path) => readFileSync(join(project, path), 'utf8').replace(/>\s+</g, '><');

// In a copy, because prebuild also rewrites package.json.
beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  const prebuild = () =>
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--no-clean'],
      {
        cwd: project,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
      },
    );
  prebuild();
  prebuild();
});

afterAll(() => rmSync(project, { recursive: true }));

test('the Android manifest, generated twice, may ask about whatsapp:// and says so once', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain(
    '<queries><intent><action android:name="android.intent.action.VIEW"/>' +
      '<data android:scheme="whatsapp"/></intent></queries>',
  );
  expect(manifest.match(/whatsapp/g)).toHaveLength(1);
});

test("so does iOS's Info.plist", () => {
  expect(generated('ios/Kadebook/Info.plist')).toContain(
    '<key>LSApplicationQueriesSchemes</key><array><string>whatsapp</string></array>',
  );
});
