const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** Adds Swift to the end of the app delegate's launch. It throws if Expo's template has changed. */
module.exports = function withLaunchCode(config, { tag, swift }) {
  return withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: swift.replace(/^\n|\n$/g, ''),
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
      tag,
    }).contents;
    return delegate;
  });
};
