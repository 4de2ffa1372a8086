const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

const withoutRemotePush = config =>
	withEntitlementsPlist(config, mod => {
		delete mod.modResults["aps-environment"];
		return mod;
	});

const withoutBackgroundFetch = config =>
	withInfoPlist(config, mod => {
		const plist = mod.modResults;
		plist.UIBackgroundModes = plist.UIBackgroundModes.filter(mode => mode !== "fetch");
		return mod;
	});

/**
 * Takes out what expo-notifications and expo-task-manager add with no option to decline.
 * Plugins run from last to first, so this one must be listed first.
 */
module.exports = config => withoutBackgroundFetch(withoutRemotePush(config));
