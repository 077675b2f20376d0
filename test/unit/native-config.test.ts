import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const project = mkdtempSync(join(tmpdir(), 'kadebook-prebuild-'));
const generated = (path) => readFileSync(join(project, path), 'utf8').replace(/>\s+</g, '><');
const manifest = () => generated('android/app/src/main/AndroidManifest.xml');
const resource = (path) => generated(`android/app/src/main/res/${path}.xml`);
const infoPlist = () => generated('ios/Kadebook/Info.plist');
const readPrivacyManifest = () => generated('ios/Kadebook/PrivacyInfo.xcprivacy');
const captured = (text, pattern) => [...text.matchAll(pattern)].map(([, part]) => part);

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

describe('Android', () => {
  /** Gradle merges each installed library's manifest into the app's. */
  function permissions() {
    const libraries = Object.keys(require('../../package-lock.json').packages)
      .filter((folder) => folder.startsWith('node_modules/'))
      .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((path) => readFileSync(path, 'utf8'));
    const asked = captured(
      [manifest(), ...libraries].join(),
      /<uses-permission[^>]*?name="(.+?)"/g,
    );
    const blocked = captured(manifest(), /name="([^"]+)" tools:node="remove"/g);
    return [...new Set(asked)].filter((name) => !blocked.includes(name)).sort();
  }

  test('asks for exactly the permissions that the release manual gives a reason for', () => {
    const manual = readFileSync('docs/releasing.md', 'utf8');
    const explained = captured(manual, /^\| `(android\.permission\.\w+)` +\| \w/gm);
    expect(permissions()).toEqual(explained.sort());
    expect(explained).toHaveLength(9);
  });

  test('generated twice, may ask about whatsapp:// and says so once', () => {
    expect(manifest()).toContain(
      '<queries><intent><action android:name="android.intent.action.VIEW"/>' +
        '<data android:scheme="whatsapp"/></intent></queries>',
    );
    expect(manifest().match(/whatsapp/g)).toHaveLength(1);
  });

  test('allows no cleartext traffic, and fetches no updates', () => {
    expect(manifest()).toContain('android:usesCleartextTraffic="false"');
    expect(manifest()).toContain('updates.ENABLED" android:value="false"');
  });

  test('backs up the records and settings, encrypted, and never the secure store', () => {
    expect(manifest()).toContain('android:allowBackup="true"');
    expect(manifest()).toContain('android:fullBackupContent="@xml/records_backup"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/records_extraction"');

    const included = (path) => captured(resource(path), /<include (.+?) \/>/g);
    const ours = ['domain="file" path="SQLite"', 'domain="database" path="RKStorage"'];
    expect(included('xml/records_extraction')).toEqual([...ours, ...ours]);
    expect(resource('xml/records_extraction')).toContain(
      'disableIfNoEncryptionCapabilities="true"',
    );
    expect(included('xml-v28/records_backup')).toEqual(
      ['clientSideEncryption', 'deviceToDeviceTransfer'].flatMap((flag) =>
        ours.map((rule) => `${rule} requireFlags="${flag}"`),
      ),
    );
    expect(captured(resource('xml/records_backup'), /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
    ]);
  });

  test('does not mirror the layout under a right-to-left system language', () => {
    expect(manifest()).toContain('android:supportsRtl="false"');
  });

  test('opts out of predictive back', () => {
    expect(manifest()).toContain('android:enableOnBackInvokedCallback="false"');
  });

  test("uses the brand colour as the theme's primary colour", () => {
    expect(resource('values/colors')).toContain('"colorPrimary">#0F766E');
  });

  test('has its own identifier, scheme, splash and adaptive icon', () => {
    expect(generated('android/app/build.gradle')).toContain("applicationId 'lk.kadebook.app'");
    expect(manifest()).toContain('<data android:scheme="kadebook"/>');
    expect(resource('values/colors')).toContain('"splashscreen_background">#0F766E');
    expect(resource('mipmap-anydpi-v26/ic_launcher')).toMatch(
      /<background.+<foreground.+<monochrome/,
    );
  });
});

describe('iOS', () => {
  test('gives a reason for Contacts and Face ID in each language, and asks for nothing else', () => {
    const uses = (text) => captured(text, /NS(\w+)UsageDescription/g);
    expect(uses(infoPlist())).toEqual(['Contacts', 'FaceID']);
    expect(infoPlist().match(/UsageDescription<\/key><string>Kadebook /g)).toHaveLength(2);
    for (const language of ['si', 'ta']) {
      const translated = generated(`ios/Kadebook/Supporting/${language}.lproj/InfoPlist.strings`);
      expect(uses(translated)).toEqual(uses(infoPlist()));
    }
  });

  test('the privacy manifest declares the data types that the release manual lists', () => {
    const manual = readFileSync('docs/releasing.md', 'utf8');
    const expectedTypes = captured(manual, /^\| (`[A-Z][a-z].*?) \|/gm).flatMap((cell) =>
      captured(cell, /`(\w+)`/g),
    );
    const declaredTypes = captured(
      readPrivacyManifest(),
      /DataType<\/key><string>NSPrivacyCollectedDataType(\w+)/g,
    );
    expect(declaredTypes).toContain('EmailAddress');
    expect(declaredTypes).toEqual(expectedTypes);
  });

  test("the privacy manifest gives reasons for SQLite's file system calls", () => {
    expect(readPrivacyManifest()).toMatch(/FileTimestamp.+C617\.1.+DiskSpace.+E174\.1/);
  });

  test('the privacy manifest declares no tracking', () => {
    expect(readPrivacyManifest()).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(readPrivacyManifest()).not.toContain('Tracking</key><true/>');
  });

  test('has no entitlement, push included, and no background mode', () => {
    expect(generated('ios/Kadebook/Kadebook.entitlements')).not.toContain('<key>');
    expect(infoPlist()).not.toContain('UIBackgroundModes');
  });

  test('generated twice, may ask about whatsapp:// and says so once', () => {
    expect(infoPlist()).toContain(
      '<key>LSApplicationQueriesSchemes</key><array><string>whatsapp</string></array>',
    );
  });

  test('allows no cleartext traffic, even on the local network', () => {
    expect(infoPlist()).toContain(
      '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
    );
  });

  test('has its own identifier and scheme', () => {
    expect(generated('ios/Kadebook.xcodeproj/project.pbxproj')).toMatch(
      /IDENTIFIER = "?lk\.kadebook\.app/,
    );
    expect(infoPlist()).toContain('<key>CFBundleURLSchemes</key><array><string>kadebook</string>');
  });
});
