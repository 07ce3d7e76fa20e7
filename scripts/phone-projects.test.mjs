// Reads the phone projects and what check-phones.sh generated from them.
import assert from 'node:assert/strict';
import {execSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';

const read = path => readFileSync(path, 'utf8');
const IOS = 'ios/SuspensionCalculator';
const ANDROID = 'android/app/src/main';
const manifest = read(`${ANDROID}/AndroidManifest.xml`);
const config = JSON.parse(read('build/phones/config.json'));
const generated = readdirSync('build/phones/codegen', {recursive: true});
const nativeLibraries = Object.keys(JSON.parse(read('package.json')).dependencies).filter(
  name => existsSync(`node_modules/${name}/android`) && name !== 'react-native',
);

test('there are native libraries to check', () => assert.ok(nativeLibraries.length >= 10));

for (const name of nativeLibraries) {
  test(`${name} autolinks on both phones, has its generated code, and asks for no permission or backup`, () => {
    const {android, ios} = config.dependencies[name].platforms;
    assert.ok(android.packageInstance && existsSync(ios.podspecPath));

    const {codegenConfig} = JSON.parse(read(`node_modules/${name}/package.json`));
    const isGenerated = generated.some(path => path.includes(codegenConfig.name));
    assert.ok(isGenerated || codegenConfig.includesGeneratedCode);

    const main = `${android.sourceDir}/src/main`;
    for (const file of readdirSync(main).filter(file => file.startsWith('AndroidManifest'))) {
      assert.doesNotMatch(read(`${main}/${file}`), /uses-permission|[bB]ackup|ExtractionRules/);
    }
  });
}

test('an Android release asks for no permission and is not signed with the debug key', () => {
  assert.doesNotMatch(manifest, /uses-permission/);
  assert.equal(read('android/app/build.gradle').match(/signingConfigs\.debug/g).length, 1);
});

/** The attributes of every `<tag>` in some XML. */
const elements = (xml, tag) =>
  [...xml.matchAll(new RegExp(`<${tag}\\s([^>]*)>`, 'g'))].map(([, attributes]) =>
    Object.fromEntries([...attributes.matchAll(/(\S+)="(.*?)"/g)].map(match => match.slice(1))),
  );
const [application] = elements(manifest, 'application');
const rulesOf = (attribute, folder) =>
  read(`${ANDROID}/res/${application[attribute].replace('@xml', folder)}.xml`);
const OUR_DATA = {domain: 'file', path: 'mmkv'};

test('Android may back up, and MMKV keeps its files where the rules look', () => {
  assert.equal(application['android:allowBackup'], 'true');
  const {sourceDir} = config.dependencies['react-native-mmkv-storage'].platforms.android;
  assert.ok(
    read(`${sourceDir}/src/main/java/com/ammarahmed/mmkv/RNMMKVModule.java`).includes(
      `getFilesDir().getAbsolutePath() + "/${OUR_DATA.path}"`,
    ),
  );
});

test('Android 12 and later transfer our data, and upload it only if it is encrypted', () => {
  const rules = rulesOf('android:dataExtractionRules', 'xml');
  assert.deepEqual(elements(rules, 'cloud-backup'), [{disableIfNoEncryptionCapabilities: 'true'}]);
  for (const way of ['cloud-backup', 'device-transfer']) {
    const [section] = rules.match(new RegExp(`<${way}.*</${way}>`, 's'));
    assert.deepEqual(elements(section, 'include'), [OUR_DATA]);
  }
});

test('Android 9 to 11 release our data by one rule, which requires encryption', () => {
  assert.deepEqual(elements(rulesOf('android:fullBackupContent', 'xml-v28'), 'include'), [
    {...OUR_DATA, requireFlags: 'clientSideEncryption'},
  ]);
});

test('Android 7 and 8, which cannot require encryption, release nothing', () => {
  const rules = rulesOf('android:fullBackupContent', 'xml');
  assert.deepEqual(elements(rules, 'include'), []);
  const whole = elements(rules, 'exclude').filter(({path}) => path === '.');
  for (const name of ['root', 'file', 'database', 'sharedpref', 'external']) {
    assert.ok(
      whole.some(({domain}) => domain === name),
      name,
    );
  }
});

test('both phones stay upright', () => {
  assert.equal(elements(manifest, 'activity')[0]['android:screenOrientation'], 'portrait');
  assert.match(
    read(`${IOS}/Info.plist`),
    /Orientations<\/key>\s*<array>\s*<string>UIInterfaceOrientationPortrait<\/string>\s*<\/array>/,
  );
});

test('a change of theme reaches Android’s navigation bar without restarting the activity', () => {
  assert.match(elements(manifest, 'activity')[0]['android:configChanges'], /\buiMode\b/);
  const activity = read(`${ANDROID}/java/app/suspensioncalculator/MainActivity.kt`);
  assert.match(activity, /onConfigurationChanged.*isAppearanceLightNavigationBars/s);
  const colors = elements(read(`${ANDROID}/res/values/colors.xml`), 'color').map(({name}) => name);
  for (const [, name] of activity.matchAll(/R\.color\.(\w+)/g)) assert.ok(colors.includes(name));
});

test('tsc checks every source file, and gives the DOM only to the browser’s own', () => {
  const [phone, browser] = ['.', 'web'].map(project =>
    execSync(`npx tsc --project ${project} --listFilesOnly`).toString(),
  );
  assert.doesNotMatch(phone, /lib\.dom|@types\/node\//);
  for (const file of readdirSync('src', {recursive: true}).filter(file => /\.tsx?$/.test(file))) {
    assert.ok((file.includes('.web.') ? browser : phone).includes(`/src/${file}\n`), file);
  }
});

test('iOS declares no collected data, no tracking and no empty purpose', () => {
  const privacy = read(`${IOS}/PrivacyInfo.xcprivacy`);
  assert.match(privacy, /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  assert.match(privacy, /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.doesNotMatch(read(`${IOS}/Info.plist`), /<string><\/string>/);
});

test('iOS ships and registers every font', () => {
  for (const font of readdirSync('assets/fonts').filter(file => file.endsWith('.ttf'))) {
    assert.ok(read(`${IOS}/Info.plist`).includes(font));
    assert.ok(read(`${IOS}.xcodeproj/project.pbxproj`).includes(`${font} in Resources`));
  }
});

test('neither phone bundle holds browser code', () => {
  for (const platform of ['android', 'ios']) {
    assert.ok(!/localStorage\.setItem|html2canvas/.test(read(`build/phones/${platform}.js`)));
  }
});
