import { offsetOf } from "./geometry";

/** The pin's size in pixels. Its tip is at the middle of its bottom edge. */
export const PIN = { width: 36, height: 46 };

const TAG = { height: 30, padding: 24, perCharacter: 7.5 };
const BADGE = 34;
const DOT = 12;
const TOWN = { height: 16, padding: 14, perCharacter: 6.5 };

const MOST_MARKERS = 60;

const widthOf = (text, { padding, perCharacter }) => padding + text.length * perCharacter;

const overlap = (a, b) =>
	Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
	Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/**
 * Decides what fits at this zoom, so that no label covers another or the pin. Earlier markers
 * win, and the chosen one beats all. A marker's `form` is "tag" (its label), "badge" (its
 * icon) or, where its label has no room, "dot". Towns take what room is left.
 */
export const layOut = ({ pin, markers, towns = [], pixelsPerDegree }) => {
	const taken = [{ x: 0, y: -PIN.height / 2, ...PIN }];
	const dots = [];
	const boxAt = (point, width, height) => ({
		...offsetOf(point, pin, pixelsPerDegree),
		width,
		height,
	});
	const isFree = (box, others = taken) => !others.some(other => overlap(box, other));
	const claim = (box, others = taken) => isFree(box, others) && others.push(box);

	const formOf = marker => {
		const box = marker.label
			? boxAt(marker, widthOf(marker.label, TAG), TAG.height)
			: boxAt(marker, BADGE, BADGE);
		if (marker.chosen || !marker.label || isFree(box)) {
			taken.push(box);
			return marker.label ? "tag" : "badge";
		}
		return claim(boxAt(marker, DOT, DOT), dots) ? "dot" : null;
	};

	const shown = [];
	const chosenFirst = [
		...markers.filter(marker => marker.chosen),
		...markers.filter(marker => !marker.chosen),
	];
	for (const marker of chosenFirst) {
		const form = formOf(marker);
		if (form) shown.push({ ...marker, form });
		if (shown.length === MOST_MARKERS) break;
	}

	taken.push(...dots);
	return {
		markers: shown,
		towns: towns.filter(town =>
			claim(boxAt(town, widthOf(town.name, TOWN), TOWN.height)),
		),
	};
};
