# Sourced by the build phases beside it.
source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

# Sentry's uploads fail without a token.
if [[ -z "$SENTRY_AUTH_TOKEN" ]]; then
  export SENTRY_DISABLE_AUTO_UPLOAD=true
fi

package_folder() {
  dirname "$("$NODE_BINARY" --print "require.resolve('$1/package.json')")"
}
