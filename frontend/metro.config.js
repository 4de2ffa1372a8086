const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const { resolver, transformer } = config;

// Each icon's SVG file becomes a component, so only the icons in use are shipped.
transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
resolver.sourceExts.push("svg");
resolver.assetExts = [...resolver.assetExts.filter(type => type !== "svg"), "woff2"];

// Ionicons ships its SVG files but leaves them out of its `exports` map.
resolver.resolveRequest = (context, name, platform) =>
	context.resolveRequest(
		name.startsWith("ionicons/")
			? { ...context, unstable_enablePackageExports: false }
			: context,
		name,
		platform,
	);

module.exports = config;
