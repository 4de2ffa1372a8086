import * as pluscodes from "pluscodes";
import { plainNumerals } from "./typing.js";

const MAX_LENGTH = 2000;
const DECIMAL = String.raw`[-+]?\d+(?:\.\d+)?`;
const PAIR = String.raw`(${DECIMAL})(?:,|%2C)(?:\+|%20| )?(${DECIMAL})`;

// In order of trust: a named pin beats the centre of the view.
const LINK_PATTERNS = [
	String.raw`!3D(${DECIMAL})!4D(${DECIMAL})`,
	String.raw`[?&](?:Q|QUERY|LL|COORDINATE)=(?:LOC:)?${PAIR}`,
	String.raw`[?&]MLAT=(${DECIMAL})&MLON=(${DECIMAL})`,
	String.raw`^GEO:(?!0,0\?Q=)${PAIR}`,
	String.raw`/@${PAIR}`,
].map(source => new RegExp(source));

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = new RegExp(
	String.raw`^([NSEW+-]?) ?(${NUMBER})(?:(?: ?° ?| )(${NUMBER})(?:(?: ?' ?| )(${NUMBER}) ?"?| ?')?| ?°)? ?([NSEW]?)$`,
);

// Full codes only: a short one needs its town, and a padded one names a whole district.
const PLUS_CODE = /\b[2-9CFGHJMPQRVWX]{8}\+[2-9CFGHJMPQRVWX]{2,7}\b/;

const toNumber = text => Number(text.replace(",", "."));

const readAngle = text => {
	const [, before, degrees, minutes, seconds, after] = ANGLE.exec(text) ?? [];
	if (!degrees || (before && after)) return null;

	const side = before || after;
	const parts = [degrees, minutes, seconds].filter(Boolean).map(toNumber);
	const fractionsComeLast = parts.slice(0, -1).every(Number.isInteger);
	const marked = parts.length === 1 || /[°NSEW]/.test(text);
	if (!fractionsComeLast || !marked || parts.slice(1).some(part => part >= 60))
		return null;

	const size = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
	const axis = { N: "lat", S: "lat", E: "lng", W: "lng" }[side];
	return { axis, value: /[SW-]/.test(side) ? -size : size };
};

const toPoint = (lat, lng) =>
	Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat: lat + 0, lng: lng + 0 } : null;

const readPlusCode = code => {
	// Node gives this CommonJS library's exports only as `default`, and Metro only by name.
	const { latitude, longitude } = (pluscodes.default ?? pluscodes).decode(code);
	return toPoint(latitude, longitude);
};

const readPair = halves => {
	const [first, second] = halves.map(readAngle);
	if (!first || !second || Boolean(first.axis) !== Boolean(second.axis)) return null;
	if (first.axis && first.axis === second.axis) return null;
	const [lat, lng] = first.axis === "lng" ? [second, first] : [first, second];
	return toPoint(lat.value, lng.value);
};

// A comma may part the two angles or be a decimal mark, so each possible cut is tried,
// and the text is refused unless exactly one of them makes sense.
const readTyped = text => {
	if (text.length > 80 || /^[-+]?\d+,\d{3,}$/.test(text)) return null;
	const readings = [...text.matchAll(/ ?[,;/] ?| /g)]
		.map(cut =>
			readPair([text.slice(0, cut.index), text.slice(cut.index + cut[0].length)]),
		)
		.filter(Boolean);
	return readings.length === 1 ? readings[0] : null;
};

/**
 * `{ lat, lng }` from what people type or paste: decimal degrees with points or commas,
 * degrees with minutes and seconds, a `geo:` or map link, or text with a full plus code in it.
 * Null when it cannot be sure.
 */
export const parseCoordinates = typed => {
	if (typed.length > MAX_LENGTH) return null;
	const text = plainNumerals(typed.replace(/[º˚]/g, "°").replace(/[′’‘´]/g, "'"))
		.toUpperCase()
		.replace(/[″”“]|''|′′/g, '"')
		.replace(/\s+/g, " ");
	const link = LINK_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
	if (link) return toPoint(Number(link[1]), Number(link[2]));
	const [plusCode] = PLUS_CODE.exec(text) ?? [];
	if (plusCode) return readPlusCode(plusCode);
	return readTyped(text.replace(/[()[\]]/g, "").trim());
};

/** Five decimals place a pin to about a metre. `parseCoordinates` reads this back. */
export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
