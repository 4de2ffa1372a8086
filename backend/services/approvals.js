import { inTransaction } from "../config/database.js";
import { conflict, notFound } from "../errors.js";
import { insertAction } from "../models/OperatorAction.js";
import { lockProvider } from "../models/ProviderProfile.js";
import { refuseUnanswered } from "./lifecycle.js";

const DECISIONS = {
	approve: { status: "approved", notFrom: [] },
	turn_down: { status: "pending", notFrom: ["approved", "suspended"] },
	suspend: { status: "suspended", notFrom: [] },
	reinstate: { status: "approved", notFrom: ["pending"] },
};

/**
 * A decision that changes nothing is not recorded. The provider reads the reason unless they
 * are approved. Suspension refunds the requests that wait on them; a job in hand goes on.
 */
export const decideOnProvider = (operator, providerId, action, reason = null) =>
	inTransaction(async () => {
		const profile = await lockProvider(providerId);
		if (!profile) throw notFound("provider");
		const { status, notFrom } = DECISIONS[action];
		if (notFrom.includes(profile.status)) {
			throw conflict(
				"wrong_status",
				`This is not possible: the provider is ${profile.status}.`,
			);
		}
		const statusReason = status === "approved" ? null : reason;
		const hasNewReason = statusReason && statusReason !== profile.statusReason;
		if (status === profile.status && !hasNewReason) return;

		await profile.update({ status, statusReason });
		if (status === "suspended") await refuseUnanswered(providerId, "suspended");
		await insertAction(operator, { action, providerId, reason });
	});
