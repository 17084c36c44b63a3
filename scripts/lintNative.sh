#!/usr/bin/env bash
# Lints all Kotlin and checks that autolinking finds the local modules.
# Requires ktlint on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."
PATH="$PWD/node_modules/.bin:$PATH"

# Usage: assert_linked PLATFORM MODULE_CLASS...
assert_linked() {
  local platform=$1 resolved_json module_class
  resolved_json=$(expo-modules-autolinking resolve --platform "$platform" --json)
  for module_class in "${@:2}"; do
    if [[ $resolved_json != *"\"$module_class\""* ]]; then
      echo "Autolinking did not resolve $module_class for platform $platform" >&2
      exit 1
    fi
    echo "Linked on $platform: $module_class"
  done
}

ktlint --relative 'android/app/src/**/*.kt' 'modules/**/*.kt' '!**/build/**'

expo-modules-autolinking verify
assert_linked android \
  app.errand.appprotection.AppProtectionModule \
  app.errand.exactalarms.ExactAlarmsModule \
  app.errand.webcontainers.WebContainersModule
assert_linked apple WebContainersModule
