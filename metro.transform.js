/** `inlineRequires` evaluates a module at its first use, so start-up loads only what Home needs. */
exports.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });
