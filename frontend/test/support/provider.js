import { gps } from "../native/expo-location";
import { scenes, startApp } from ".";

export const allowLocation = fix => Object.assign(gps, { permission: "granted", fix });

/** Opens the app as a new provider whose phone knows where it is. */
export const startProvider = async options => {
	const provider = await scenes.provider(undefined, options);
	allowLocation(provider.spot);
	await startApp(provider);
	return provider;
};

/** Whether a customer at the provider's spot finds them. */
export const isListed = async ({ id, spot: { lat, lng } }) => {
	const customer = await scenes.customer();
	const { items } = await customer.get(
		`/providers?lat=${lat}&lng=${lng}&vehicleType=car&problemType=flat_tyre`,
	);
	return items.some(item => item.id === id);
};

const trueNow = Date.now;
let aheadMs = 0;

/** Moves the phone's clock on, and nothing else, until the test ends. */
export const passTime = ms => {
	aheadMs += ms;
	Date.now = () => trueNow() + aheadMs;
};

beforeEach(() => {
	aheadMs = 0;
});
