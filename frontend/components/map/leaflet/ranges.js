import { travelFrom } from "@roadside/rules";
import { formatDistance } from "../../../locales/format";

const STEPS_M = [250, 500, 1000, 2000, 5000, 10_000, 25_000];
const RINGS_IN_VIEW = 3;

/** Radii for faint rings inside `ringM`, which give a map with no streets its scale. */
export const rangesWithin = (ringM, viewRadiusM) => {
	const step = STEPS_M.find(metres => metres >= viewRadiusM / (RINGS_IN_VIEW + 1.5));
	if (!ringM || !step) return [];
	return Array.from(
		{ length: RINGS_IN_VIEW + 1 },
		(_, index) => step * (index + 1),
	).filter(metres => metres < ringM);
};

/** The label of each ring, to lie on it at `bearing` from the pin. */
export const rangeNames = (pin, radii, bearing) =>
	radii.map(metres => ({
		...travelFrom(pin, bearing, metres),
		name: formatDistance(metres).replace(/\D0 /, " "),
		range: true,
	}));
