import { settings } from "../config/settings.js";
import { readWalletPage } from "../models/WalletEntry.js";
import { toPage } from "../models/paging.js";

export const readWallet = async (providerId, cursor) => {
	const { total, entries } = await readWalletPage(providerId, cursor);
	return { total, currency: settings.CURRENCY, ...toPage(entries, entry => entry.id) };
};
