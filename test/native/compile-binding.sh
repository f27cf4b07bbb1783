#!/usr/bin/env bash
# Compiles the Nitro binding and the JNI bridge against the headers from npm and from a JDK.
# Needs g++ and javac on PATH.
set -euo pipefail

cd "$(dirname "$0")/../.."
module_directory=modules/audio-engine
jdk_directory=$(dirname "$(dirname "$(readlink -f "$(command -v javac)")")")
work_directory=$(mktemp -d)
trap 'rm -rf "$work_directory"' EXIT

# CocoaPods and Gradle both present Nitro's headers as one flat directory.
mkdir "$work_directory/NitroModules"
find node_modules/react-native-nitro-modules/cpp -name '*.hpp' \
  -exec cp {} "$work_directory/NitroModules" \;

# Nitro relies on libc++ including <unordered_map> indirectly.
flags=(
  -std=c++20 -Wall -Wextra -Werror -include unordered_map
  -I "$module_directory/cpp" -I "$module_directory/binding"
  -isystem "$module_directory/nitrogen/generated/shared/c++"
  -isystem "$work_directory" -isystem "$work_directory/NitroModules"
  -isystem node_modules/react-native/ReactCommon/jsi
  -isystem "$jdk_directory/include" -isystem "$jdk_directory/include/linux"
)

for source_path in "$module_directory"/{binding,nitrogen/generated/shared/c++}/*.cpp \
  "$module_directory/android/src/main/cpp/JniBridge.cpp"; do
  echo "Compiling $source_path"
  g++ "${flags[@]}" -c "$source_path" -o "$work_directory/object.o"
done

echo 'Checking that the binding implements every method of the specification'
g++ "${flags[@]}" -fsyntax-only -x c++ - <<'SOURCE'
#include "HybridAudioEngine.hpp"
#include "HybridMediaProbe.hpp"
static_assert(std::is_default_constructible_v<margelo::nitro::audioengine::HybridAudioEngine>);
static_assert(std::is_default_constructible_v<margelo::nitro::audioengine::HybridMediaProbe>);
SOURCE
