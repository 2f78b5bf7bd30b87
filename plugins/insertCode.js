const { CodeGenerator } = require('expo/config-plugins');

/**
 * Returns a mod that inserts `code` above the first line that matches `before`, once for each
 * `tag`. Prebuild fails if the template no longer has that line.
 *
 * @param {{ tag: string, code: string, before: RegExp }} options
 */
function insertCode({ tag, code, before }) {
  return (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag,
      src: modConfig.modResults.contents,
      newSrc: code,
      anchor: before,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  };
}

module.exports = { insertCode };
