import { awaitsAnswer } from "@roadside/rules";
import { i18n } from "../locales";
import {
	formatDistance,
	formatMinutes,
	formatMoney,
	formatRefusalReason,
} from "../locales/format";

// A notification that is caught up late must not say what has stopped being true.
const OVERTAKEN = {
	new_request: request => !awaitsAnswer(request),
	received: ({ expiredAt, cancelledAt, arrivedAt }) =>
		expiredAt || cancelledAt || arrivedAt,
	accepted: ({ cancelledAt, arrivedAt }) => cancelledAt || arrivedAt,
	arrived: ({ cancelledAt, completedAt }) => cancelledAt || completedAt,
};

/** The variant of a kind's message that fits the request, as an i18next context. */
const CONTEXTS = {
	new_request: ({ distanceM }) => distanceM !== null && "located",
	accepted: ({ etaMinutes }) => etaMinutes !== null && "located",
	refused: ({ refusalReason }) => refusalReason && "explained",
	cancelled: ({ cancelReason }) => cancelReason,
	case_closed: request => request.case?.note && "explained",
};

const wordsOf = request => ({
	provider: request.provider.businessName,
	customer: request.customer.firstName,
	problem: i18n.t(`common.problem.${request.incident.problemType}`),
	place: request.incident.address,
	price: formatMoney(request.price, request.currency),
	earnings: formatMoney(request.providerNet, request.currency),
	distance: formatDistance(request.distanceM),
	estimate: formatMinutes(request.etaMinutes),
	reason: formatRefusalReason(request.refusalReason),
	note: request.case?.note,
});

/**
 * What to tell the "customer" or "provider" of a request: `{ title, message }`. Null when
 * the news has been overtaken, or is of a kind that this release does not know.
 */
export const describeNews = (kind, request, role) => {
	const key = `notifications.${role}.${kind}`;
	if (!i18n.exists(`${key}.title`) || OVERTAKEN[kind]?.(request)) return null;
	const options = {
		replace: wordsOf(request),
		context: CONTEXTS[kind]?.(request) || undefined,
	};
	return {
		title: i18n.t(`${key}.title`, options),
		message: i18n.t(`${key}.message`, options),
	};
};
