import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { i18n } from ".";

export { formatMoney } from "@roadside/rules";

const oneDecimal = new Intl.NumberFormat(undefined, {
	minimumFractionDigits: 1,
	maximumFractionDigits: 1,
});
const clock = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });

export const formatOneDecimal = value => oneDecimal.format(value);

/** "850 m" below a kilometre, then "12.4 km". */
export const formatDistance = metres => {
	const rounded = Math.round(metres / 10) * 10;
	return rounded < 1000
		? i18n.t("common.units.metres", { value: rounded })
		: i18n.t("common.units.kilometres", { value: formatOneDecimal(metres / 1000) });
};

/** "25 min", "1 h" or "1 h 15 min". */
export const formatMinutes = total => {
	const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
	if (!parts.hours) return i18n.t("common.units.minutes", parts);
	return i18n.t(
		parts.minutes ? "common.units.hoursMinutes" : "common.units.hours",
		parts,
	);
};

/** Seconds left as "4:05". */
export const formatCountdown = seconds =>
	`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

export const formatTime = time => clock.format(new Date(time));

/** "Today, 14:05" or "3 Feb, 14:05", with the year when it is another. */
export const formatDateTime = time => {
	const date = new Date(time);
	if (isToday(date)) return i18n.t("common.today", { time: formatTime(date) });
	if (isYesterday(date)) return i18n.t("common.yesterday", { time: formatTime(date) });
	const year = isThisYear(date) ? undefined : "numeric";
	const day = date.toLocaleDateString(undefined, {
		day: "numeric",
		month: "short",
		year,
	});
	return `${day}, ${formatTime(date)}`;
};

export const formatVehicle = ({ make, model }) => `${make} ${model}`;

/** Plate, colour and year: what tells this vehicle from another of its model. */
export const formatVehicleMarks = ({ plate, colour, year }) =>
	[plate, colour, year].filter(Boolean).join(" · ");

/** A quick reason's wording, or the provider's own words as they are. */
export const formatRefusalReason = reason => {
	const known = i18n.t("common.refusalReason", { returnObjects: true });
	return Object.hasOwn(known, reason) ? known[reason] : reason;
};
