#!/usr/bin/env bash
# Compiles and runs the JVM tests of the Kotlin classes that import nothing
# from Android. Requires kotlinc and java on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

source_directory=modules/app-protection/android/src/main/java/app/errand/appprotection
test_directory=modules/app-protection/test
jar_path=build/kotlin-tests.jar

class_names=()
for test_file in "$test_directory"/*Test.kt; do
  class_names+=("$(basename "$test_file" .kt)")
done

kotlinc -Werror -include-runtime -d "$jar_path" \
  "$source_directory"/{InterceptStateMachine,PendingIntercept}.kt "$test_directory"
java -cp "$jar_path" app.errand.appprotection.TestRunnerKt "${class_names[@]}"
