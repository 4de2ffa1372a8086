import { unservedCause } from "@roadside/rules";
import { i18n } from "../../../locales";
import { formatRefusalReason } from "../../../locales/format";

/** The status to speak of, which a refund does not replace. */
export const situationOf = request =>
	unservedCause(request) ?? (request.completedAt ? "completed" : request.status);

/** `{ title, message }` for the request's `situation`, which may also be "overdue". */
export const situationWords = (request, situation) => {
	const contexts = {
		awaiting_payment: request.paymentState,
		refused: request.refusalReason && "explained",
		cancelled: request.cancelReason,
		completed: request.rating && "rated",
	};
	const words = {
		context: contexts[situation] ?? undefined,
		provider: request.provider.businessName,
		reason: request.paymentError ?? formatRefusalReason(request.refusalReason),
		stars: request.rating?.stars,
	};
	return {
		title: i18n.t(`request.situation.${situation}.title`, words),
		message: i18n.t(`request.situation.${situation}.message`, words),
	};
};
