import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { darkColors, lightColors } from '@/ui/theme/colors';

const PROJECT_PATHS = ['app.config.ts', 'package.json', 'assets', 'config', 'modules', 'targets'];
const APP_GROUP_ENTITLEMENTS = {
  'com.apple.security.application-groups': ['group.org.example.pets'],
};
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

let projectDirectory: string;

function runExpoCommand(command: string, ...args: string[]): string {
  return execFileSync(process.execPath, [resolve('node_modules/expo/bin', command), ...args], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EAS_BUILD_PROFILE: '',
      BUNDLE_IDENTIFIER: 'org.example.pets',
      ANALYTICS_URL: 'https://example.org/counts',
    },
  });
}

function getIosPath(path: string): string {
  return join(projectDirectory, 'ios', path);
}

function readPlist(path: string) {
  return plist.parse(readFileSync(getIosPath(path), 'utf8'));
}

function getTarget(name: string): PBXNativeTarget {
  const { rootObject } = XcodeProject.open(getIosPath('PetDoList.xcodeproj/project.pbxproj'));
  const target = rootObject.props.targets.find(({ props }) => props.name === name);
  if (!PBXNativeTarget.is(target)) throw new Error(`the project has no target named ${name}`);
  return target;
}

function getReleaseSettings(targetName: string) {
  const { buildConfigurations } = getTarget(targetName).props.buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === 'Release').props.buildSettings;
}

// Prebuild runs in a copy, so it neither leaves nor replaces an ios/ directory.
beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'pet-do-list-prebuild-'));
  for (const path of PROJECT_PATHS) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runExpoCommand('cli', 'prebuild', '--platform', 'ios', '--no-install');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('targets', () => {
  it('builds the app for iPhone on iOS 17', () => {
    expect(getReleaseSettings('PetDoList')).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'org.example.pets',
      IPHONEOS_DEPLOYMENT_TARGET: '17.0',
      TARGETED_DEVICE_FAMILY: 1,
    });
  });

  it('builds the widget for iOS 17', () => {
    expect(getReleaseSettings('PetWidgets')).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'org.example.pets.widget',
      IPHONEOS_DEPLOYMENT_TARGET: '17.0',
    });
  });

  it('declares the widget as a WidgetKit extension', () => {
    expect(readPlist(getReleaseSettings('PetWidgets').INFOPLIST_FILE).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('makes the app depend on the widget', () => {
    const { dependencies } = getTarget('PetDoList').props;
    expect(dependencies.map(({ props }) => props.target.props.name)).toEqual(['PetWidgets']);
  });

  it.each(['PetDoList', 'PetWidgets'])('entitles %s to the app group alone', (targetName) => {
    const path = getReleaseSettings(targetName).CODE_SIGN_ENTITLEMENTS;
    expect(readPlist(path)).toEqual(APP_GROUP_ENTITLEMENTS);
  });

  it('autolinks both local modules', () => {
    const output = runExpoCommand('autolinking', 'resolve', '--platform', 'apple', '--json');
    const classNames = JSON.parse(output).modules.flatMap(({ modules }) =>
      modules.map((module) => module.class),
    );
    expect(classNames).toEqual(expect.arrayContaining(['BillingModule', 'ReminderDetailsModule']));
  });
});

describe('Info.plist', () => {
  const readInfo = () => readPlist('PetDoList/Info.plist');

  it('has usage strings only for reminders and photos', () => {
    expect(Object.keys(readInfo()).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
      'NSRemindersFullAccessUsageDescription',
      'NSRemindersUsageDescription',
    ]);
  });

  it('says what each permission is for', () => {
    expect(readInfo()).toMatchObject({
      NSPhotoLibraryUsageDescription: expect.stringContaining('journal entry'),
      NSRemindersFullAccessUsageDescription: expect.stringContaining('copy the lists you choose'),
    });
  });

  it('registers the URL scheme', () => {
    expect(readInfo().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('petdolist');
  });

  it('includes the stored data in device backups', () => {
    expect(readInfo().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('has no background mode', () => {
    expect(readInfo().UIBackgroundModes).toBeUndefined();
  });
});

describe('privacy manifest', () => {
  const readManifest = () => readPlist('PetDoList/PrivacyInfo.xcprivacy');

  it('declares the feature counts as unlinked analytics without tracking', () => {
    expect(readManifest()).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeProductInteraction',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
        },
      ],
    });
  });

  it('gives a reason for the defaults of the app group', () => {
    expect(readManifest().NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
    });
  });
});

describe('images', () => {
  const ICON_DIRECTORY = 'PetDoList/Images.xcassets/AppIcon.appiconset';

  it('has a light, a dark and a tinted icon', () => {
    expect(readdirSync(getIosPath(ICON_DIRECTORY)).sort()).toEqual([
      'App-Icon-1024x1024@1x.png',
      'App-Icon-dark-1024x1024@1x.png',
      'App-Icon-tinted-1024x1024@1x.png',
      'Contents.json',
    ]);
  });

  it('has no alpha channel in the light icon', () => {
    const icon = readFileSync(getIosPath(`${ICON_DIRECTORY}/App-Icon-1024x1024@1x.png`));
    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });

  it('draws the splash screen on the background of each theme', () => {
    const path = 'PetDoList/Images.xcassets/SplashScreenBackground.colorset/Contents.json';
    const { colors } = JSON.parse(readFileSync(getIosPath(path), 'utf8'));
    const hexColors = colors.map(({ color: { components } }) => {
      const bytes = [components.red, components.green, components.blue].map((value) =>
        Math.round(value * 255),
      );
      return `#${Buffer.from(bytes).toString('hex').toUpperCase()}`;
    });
    expect(hexColors).toEqual([lightColors.background, darkColors.background]);
  });
});
