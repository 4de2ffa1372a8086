import { PROBLEM_TYPES } from "#rules";
import { inTransaction } from "../config/database.js";
import { SettingsError, settings } from "../config/settings.js";
import { conflict, notFound } from "../errors.js";
import { PriceItem } from "../models/PriceItem.js";
import { readPosition, savePosition } from "../models/ProviderListing.js";
import { ProviderProfile, lockProvider } from "../models/ProviderProfile.js";
import { findWaitingIds } from "../models/ServiceRequest.js";

const whyHidden = (profile, position) => {
	if (profile.status !== "approved") return profile.status;
	if (profile.busy) return "busy";
	if (!profile.available) return "unavailable";
	return position?.fresh ? null : "stale";
};

export const readProfile = async userId => {
	const profile = await ProviderProfile.findByPk(userId, { raw: true });
	if (!profile) throw notFound("provider profile");
	const prices = await PriceItem.findAll({
		where: { providerId: userId },
		attributes: ["problemType", "amount", "currency"],
		raw: true,
	});
	const position = await readPosition(userId);
	const { busy, ratingSum, ...shown } = profile;
	return {
		...shown,
		prices: PROBLEM_TYPES.flatMap(type =>
			prices.filter(price => price.problemType === type),
		),
		lastLat: position?.lat ?? null,
		lastLng: position?.lng ?? null,
		lastSeenAt: position?.seenAt ?? null,
		hiddenBecause: whyHidden(profile, position),
	};
};

/** Editing keeps approval or suspension. It clears the reason for a turned-down profile. */
export const saveProfile = (userId, { prices, ...details }) =>
	inTransaction(async () => {
		await ProviderProfile.bulkCreate([{ userId, ...details }], {
			ignoreDuplicates: true,
		});
		const profile = await lockProvider(userId);
		const statusReason = profile.status === "pending" ? null : profile.statusReason;
		await profile.update({ ...details, statusReason });
		await PriceItem.destroy({ where: { providerId: userId } });
		await PriceItem.bulkCreate(
			prices.map(price => ({
				...price,
				providerId: userId,
				currency: settings.CURRENCY,
			})),
		);
		return readProfile(userId);
	});

const requireProfile = profile => {
	if (!profile) throw conflict("no_profile", "Set up your provider profile first.");
	return profile;
};

export const setAvailability = (userId, { available, lat, lng }) =>
	inTransaction(async () => {
		await requireProfile(await lockProvider(userId)).update({ available });
		if (available) await savePosition(userId, { lat, lng });
		return readProfile(userId);
	});

/** `onDuty` tells the phone whether to go on reporting: for search, or for a job in hand. */
export const reportPosition = async (userId, position) => {
	const duty = requireProfile(await savePosition(userId, position));
	return { waiting: await findWaitingIds(userId), ...duty };
};

/** Stored amounts would silently change their worth under another currency. */
export const checkCurrency = async () => {
	const price = await PriceItem.findOne();
	if (price && price.currency !== settings.CURRENCY) {
		throw new SettingsError(
			`CURRENCY is ${settings.CURRENCY}, but this database holds prices in ${price.currency}.`,
		);
	}
};
