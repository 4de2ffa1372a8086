import { inTransaction } from "../config/database.js";
import { conflict, notFound } from "../errors.js";
import { QUEUES, enqueue } from "../gateways/jobs.js";
import {
	findUntoldDecision,
	insertAction,
	markDecisionTexted,
} from "../models/OperatorAction.js";
import { lockProvider } from "../models/ProviderProfile.js";
import { refuseUnanswered } from "./lifecycle.js";
import { tryText } from "./texting.js";
import { decisionText } from "./texts.js";

// Unlike news of a request, a decision is still worth hearing after a long outage.
const TEXT_RETRY_SECONDS = 60;
const TEXT_WITHIN_SECONDS = 3 * 24 * 3600;

const DECISIONS = {
	approve: { status: "approved", notFrom: [] },
	turn_down: { status: "pending", notFrom: ["approved", "suspended"] },
	suspend: { status: "suspended", notFrom: [] },
	reinstate: { status: "approved", notFrom: ["pending"] },
};

/**
 * A decision that changes nothing is neither recorded nor texted. The provider reads the reason
 * unless they are approved. Suspension refunds the requests that wait on them; a job in hand
 * goes on.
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
		const { id } = await insertAction(operator, { action, providerId, reason });
		enqueue(QUEUES.decision, id);
	});

/** The job that tells a provider of a decision. Gives the seconds until a retry. */
export const textDecision = async id => {
	const decision = await findUntoldDecision(id);
	const text = decision && decisionText(decision);
	if (!text) return null;
	return tryText({
		to: decision.phone,
		text,
		about: { actionId: id },
		retrySeconds: decision.ageSeconds < TEXT_WITHIN_SECONDS ? TEXT_RETRY_SECONDS : null,
		markSent: () => markDecisionTexted(id),
	});
};
