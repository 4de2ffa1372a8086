import { settings } from "../config/settings.js";
import { listWalletEntries, sumWallet } from "../models/WalletEntry.js";
import { toPage } from "../models/paging.js";

export const readWallet = async (providerId, cursor) => ({
	total: await sumWallet(providerId),
	currency: settings.CURRENCY,
	...toPage(await listWalletEntries(providerId, cursor), entry => entry.id),
});
