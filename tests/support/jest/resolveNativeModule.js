const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

const NODE_CONDITIONS = ['node', 'require', 'default'];
const BROWSER_CONDITIONS = ['browser', 'require', 'default'];

// Firestore's React Native build needs XMLHttpRequest. Its Node build uses gRPC, whose frames the
// emulator can corrupt when several listeners start at once. Its browser build streams over fetch.
const BROWSER_PACKAGE_PATTERN = /^@firebase\/(firestore|webchannel-wrapper)(\/|$)/;
const NODE_PACKAGE_PATTERN =
  /(^|node_modules\/)(@grpc|@google-cloud|google-[\w-]+|firebase-admin|firebase-functions|jose|jwks-rsa|gaxios)(\/|$)/;

module.exports = function resolveNativeModule(request, options) {
  if (BROWSER_PACKAGE_PATTERN.test(request)) {
    return options.defaultResolver(request, {...options, conditions: BROWSER_CONDITIONS});
  }
  if (NODE_PACKAGE_PATTERN.test(request) || NODE_PACKAGE_PATTERN.test(options.basedir)) {
    return options.defaultResolver(request, {...options, conditions: NODE_CONDITIONS});
  }
  return resolveWorkletsModule(request, options);
};
