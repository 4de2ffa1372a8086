import { REFUSAL_REASONS } from "@roadside/rules";
import { t } from "./index.js";

export { formatMoney } from "@roadside/rules";

const timeFormat = timeStyle => {
	const format = new Intl.DateTimeFormat(undefined, { dateStyle: "medium", timeStyle });
	return time => format.format(new Date(time));
};

export const formatTime = timeFormat("short");

/** To the second, for telling what came first. */
export const formatInstant = timeFormat("medium");

export const formatPoint = (lat, lng) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const formatRating = ({ ratingAvg, ratingCount }) =>
	ratingCount
		? t("provider.rated", { average: ratingAvg.toFixed(1), count: ratingCount })
		: t("provider.unrated");

export const formatRequestName = ({ incident, vehicle }) =>
	`${t(`problem.${incident.problemType}`)} · ${vehicle.plate}`;

/** A coded reason in words, or the provider's own words as they are. */
export const formatRefusal = reason =>
	[...REFUSAL_REASONS, "suspended"].includes(reason) ? t(`refusal.${reason}`) : reason;

/** Who did something. With no name, it was the server. */
export const formatActor = (name, role) =>
	name ? `${name} (${t(`role.${role}`)})` : t("request.automatic");

/** The parts that are there, on one line. */
export const joinParts = (...parts) => parts.filter(Boolean).join(" · ");
