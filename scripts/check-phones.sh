#!/usr/bin/env bash
# Checks all that can be checked of the phone apps without their SDKs.
set -euo pipefail
cd "$(dirname "$0")/.."
out=build/phones
rm -rf "$out" && mkdir -p "$out"
if [ "$(uname)" = Darwin ]; then host=osx-bin; else host=linux64-bin; fi

npx react-native config > "$out/config.json"
npx react-native codegen --platform all --outputPath "$out/codegen" > "$out/codegen.log"

for platform in android ios; do
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$out/$platform.js" --sourcemap-output "$out/$platform.map" \
    --assets-dest "$out/$platform-assets"
  "node_modules/hermes-compiler/hermesc/$host/hermesc" -O -w -emit-binary \
    -out "$out/$platform.hbc" "$out/$platform.js"
done

node --test --test-reporter=spec scripts/phone-projects.test.mjs scripts/hermes/hermes.test.mjs
