// React Native and reanimated each bring a resolver, so they are chained.
const reactNative = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');

module.exports = (request, options) =>
  reanimated(request, {
    ...options,
    defaultResolver: (inner, innerOptions) =>
      reactNative(inner, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
