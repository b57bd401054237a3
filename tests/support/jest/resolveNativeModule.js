const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

const NODE_CONDITIONS = ['node', 'require', 'default'];

// Firestore's React Native build needs XMLHttpRequest; its Node build and the Admin SDK use gRPC.
const NODE_PACKAGE_PATTERN =
  /(^|node_modules\/)(@firebase\/firestore|@grpc|@google-cloud|google-[\w-]+|firebase-admin|firebase-functions|jose|jwks-rsa|gaxios)(\/|$)/;

module.exports = function resolveNativeModule(request, options) {
  if (NODE_PACKAGE_PATTERN.test(request) || NODE_PACKAGE_PATTERN.test(options.basedir)) {
    return options.defaultResolver(request, {...options, conditions: NODE_CONDITIONS});
  }
  return resolveWorkletsModule(request, options);
};
