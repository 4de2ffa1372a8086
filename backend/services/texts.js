import { awaitsAnswer, formatCoordinates } from "#rules";
import { fitSms } from "../gateways/sms.js";

const PROBLEMS = {
	accident: "Accident",
	brakes_clutch: "Brakes or clutch",
	fuel: "Out of fuel",
	towing: "Towing needed",
	flat_tyre: "Flat tyre",
	other: "Other problem",
};

const REFUND = "You get a full refund. Choose another provider in the app.";

export const codeText = (code, minutes) =>
	`${code} is your Roadside code. It is valid for ${minutes} minutes. Never share it.`;

// One accent outside the GSM alphabet would more than halve the room in the message.
const withoutAccents = text =>
	text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.normalize();

// Wordings from the fullest down. The last loses only its end if even that is too long.
const WORDINGS = {
	new_request: request => {
		if (!awaitsAnswer(request)) return [];
		const { incident } = request;
		const lead = `Roadside request: ${PROBLEMS[incident.problemType]} at ${formatCoordinates(incident)}`;
		return [incident.address, withoutAccents(incident.address)].flatMap(address => [
			`${lead}, ${address}. Answer in the app.`,
			`${lead}, ${address}`,
		]);
	},
	accepted: ({ status, provider }) => {
		const lead = `Roadside: accepted by ${provider.businessName}`;
		return status === "accepted" ? [`${lead}. Help is on its way.`, lead] : [];
	},
	refused: ({ provider }) => [
		`Roadside: refused by ${provider.businessName}. ${REFUND}`,
		`Roadside: refused, with full refund. ${provider.businessName}`,
	],
	expired: () => [`Roadside: your request expired with no answer. ${REFUND}`],
	cancelled: ({ acceptedAt, incident }, role) => {
		if (role === "customer") return [`Roadside: your request was cancelled. ${REFUND}`];
		const job = PROBLEMS[incident.problemType];
		return acceptedAt ? [`Roadside: your job (${job}) was cancelled. Do not go on.`] : [];
	},
};

// The outcome comes first, so that it is a long reason that gets cut.
const withReason = (lead, reason, advice) => [
	`${lead}. ${advice} Reason: ${reason}`,
	`${lead}: ${reason}`,
];

const DECISION_WORDINGS = {
	approve: () => ["Roadside: you are approved. Go Available in the app to get requests."],
	reinstate: () => ["Roadside: you are reinstated, and can take requests again."],
	// Submitting again clears the reason, and the news is then out of date.
	turn_down: reason =>
		reason
			? withReason(
					"Roadside: profile not approved",
					reason,
					"Edit it in the app and submit it again.",
				)
			: [],
	suspend: reason => {
		const [lead, advice] = ["Roadside: account suspended", "Customers cannot see you."];
		return reason ? withReason(lead, reason, advice) : [`${lead}. ${advice}`];
	},
};

const fullestThatFits = wordings => {
	if (!wordings.length) return null;
	return wordings.find(text => fitSms(text) === text) ?? fitSms(wordings.at(-1));
};

/** One SMS for a notification about this request, or null if none is due any more. */
export const notificationText = ({ kind, role }, request) =>
	fullestThatFits(WORDINGS[kind](request, role));

/** One SMS for an operator's decision on a provider, or null if none is due any more. */
export const decisionText = ({ action, statusReason }) =>
	fullestThatFits(DECISION_WORDINGS[action](statusReason));
