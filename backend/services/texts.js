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

/** One SMS for a notification about this request, or null if none is due any more. */
export const notificationText = ({ kind, role }, request) => {
	const wordings = WORDINGS[kind](request, role);
	if (!wordings.length) return null;
	return wordings.find(text => fitSms(text) === text) ?? fitSms(wordings.at(-1));
};
