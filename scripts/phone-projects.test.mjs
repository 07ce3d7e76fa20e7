// Reads the phone projects and what check-phones.sh generated from them.
import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';

const read = path => readFileSync(path, 'utf8');
const IOS = 'ios/SuspensionCalculator';
const config = JSON.parse(read('build/phones/config.json'));
const generated = readdirSync('build/phones/codegen', {recursive: true});
const nativeLibraries = Object.keys(JSON.parse(read('package.json')).dependencies).filter(
  name => existsSync(`node_modules/${name}/android`) && name !== 'react-native',
);

test('there are native libraries to check', () => assert.ok(nativeLibraries.length >= 10));

for (const name of nativeLibraries) {
  test(`${name} autolinks on both phones, has its generated code, and asks for no permission`, () => {
    const {android, ios} = config.dependencies[name].platforms;
    assert.ok(android.packageInstance && existsSync(ios.podspecPath));

    const {codegenConfig} = JSON.parse(read(`node_modules/${name}/package.json`));
    const isGenerated = generated.some(path => path.includes(codegenConfig.name));
    assert.ok(isGenerated || codegenConfig.includesGeneratedCode);

    const main = `${android.sourceDir}/src/main`;
    for (const manifest of readdirSync(main).filter(file => file.startsWith('AndroidManifest'))) {
      assert.doesNotMatch(read(`${main}/${manifest}`), /uses-permission/);
    }
  });
}

test('an Android release asks for no permission and is not signed with the debug key', () => {
  assert.doesNotMatch(read('android/app/src/main/AndroidManifest.xml'), /uses-permission/);
  assert.equal(read('android/app/build.gradle').match(/signingConfigs\.debug/g).length, 1);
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
