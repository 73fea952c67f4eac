#!/bin/bash
# Puts the JavaScript and its assets into a release. A debug build loads them from Metro.
set -e
source "$SRCROOT/scripts/environment.sh"

export PROJECT_ROOT="$(cd "$SRCROOT/.." && pwd)"
export ENTRY_FILE="$PROJECT_ROOT/index.ts"
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export BUNDLE_COMMAND=export:embed

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
elif ! (cd "$PROJECT_ROOT" && grep -Eqs "^(export +)?API_URL *= *[\"']?https://" "${ENVFILE:-.env}"); then
  # react-native-config only warns about a missing .env, which would ship an app with no server.
  echo 'error: A release needs an https API_URL in app/.env. See docs/phones.md.' >&2
  exit 1
fi

/bin/bash "$(package_folder @sentry/react-native)/scripts/sentry-xcode.sh" \
  "$(package_folder react-native)/scripts/react-native-xcode.sh"
