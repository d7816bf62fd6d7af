/** Inline requires evaluate a module on first use, so launch skips every closed screen and sheet. */
exports.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
