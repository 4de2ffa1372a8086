import { parsePhoneNumberFromString } from "libphonenumber-js/min";

const DIGIT = /\p{Nd}/u;

// Unicode lays each script's digits out in runs of ten that start at zero.
const digitValue = digit => {
	const point = digit.codePointAt(0);
	let first = point;
	while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
	return (point - first) % 10;
};

// Invisible direction marks and joiners come along when text is pasted.
const visible = text => text.replace(/\p{Cf}/gu, "").normalize("NFKC");

/** Typed or pasted numbers in any script, with ASCII digits, signs and separators. */
export const plainNumerals = text =>
	visible(text)
		.replace(/\p{Nd}/gu, digitValue)
		.replace(/[\p{Pd}\u2212]/gu, "-")
		.replace(/\u066B/g, ".")
		.replace(/[\u066C\u060C]/g, ",")
		.trim();

/**
 * E.164, or null. Only the length is judged, since numbering plans outgrow any shipped
 * table; the one-time code is what proves a number.
 */
export const normalisePhone = (text, defaultCountry) => {
	const typed = plainNumerals(text).replace(/\s+/g, " ");
	const read = candidate =>
		parsePhoneNumberFromString(candidate, { defaultCountry, extract: false });
	const readings = [typed, typed.replace(/^\(?(?:00|\+) ?/, "+")].map(read);
	return readings.find(number => number?.isPossible() && !number.ext)?.number ?? null;
};

/** Upper case, with each run of spaces or dashes of any kind as one `-`. */
export const normalisePlate = text =>
	visible(text)
		.toUpperCase()
		.split(/[\s\p{Pd}\u2212\u00B7\u30FB]+/u)
		.filter(Boolean)
		.join("-");
