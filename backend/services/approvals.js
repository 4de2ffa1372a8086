import { inTransaction } from "../config/database.js";
import { notFound } from "../errors.js";
import { OperatorAction } from "../models/OperatorAction.js";
import { lockProvider } from "../models/ProviderProfile.js";
import { refuseUnanswered } from "./lifecycle.js";
import { readProfile } from "./providers.js";

const STATUS_AFTER = { approve: "approved", suspend: "suspended" };

/** Suspension refunds the requests that wait on the provider; a job in hand goes on. */
export const decideOnProvider = (operator, providerId, action, reason = null) =>
	inTransaction(async () => {
		const profile = await lockProvider(providerId);
		if (!profile) throw notFound("provider");
		const status = STATUS_AFTER[action];
		await profile.update({ status, statusReason: status === "approved" ? null : reason });
		if (status === "suspended") await refuseUnanswered(providerId, "suspended");
		await OperatorAction.create({ operatorId: operator.id, action, providerId, reason });
		return readProfile(providerId);
	});
