import { offsetOf, pointAt } from "./geometry";

/** The pin's size in pixels. Its tip is at the middle of its bottom edge. */
export const PIN = { width: 36, height: 46 };

const TAG = { height: 29, padding: 23, perCharacter: 7.5 };
const NAME = { height: 18, padding: 14, perCharacter: 6.5 };
const BADGE = { width: 34, height: 34 };
const DOT = { width: 12, height: 12 };

// Each marker is a native view on a phone.
const MOST_LABELS = 40;
const MOST_DOTS = 20;
// Only the first few labels may step aside: more would hide which belongs to whom.
const MAY_STEP_ASIDE = 4;

const sizeOf = (text, { height, padding, perCharacter }) => ({
	width: padding + text.length * perCharacter,
	height,
});

const overlap = (a, b) =>
	Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
	Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const isFree = (box, others) => !others.some(other => overlap(box, other));

/** Places for `box` beside its own spot, nearest first. The last ones clear the pin. */
const besides = box => {
	const across = (box.width + DOT.width) / 2;
	const down = (box.height + DOT.height) / 2;
	const outwards = Math.sign(box.x) || 1;
	const clearOfPin = (box.width + PIN.width) / 2;
	return [
		{ x: box.x + outwards * across },
		{ y: box.y + down },
		{ y: box.y - down },
		{ x: box.x - outwards * across },
		{ x: outwards * clearOfPin },
		{ x: -outwards * clearOfPin },
	]
		.map(move => ({ ...box, ...move }))
		.filter(moved => Math.abs(moved.x - box.x) <= across + PIN.width);
};

/**
 * Decides what fits at this zoom, so that no label covers another or the pin. Earlier markers
 * win, and the chosen one beats all. A mark's `form` is "tag" (its label), "badge" (its icon)
 * or "dot", where the label has stepped aside or has no room. `names` take what room is left,
 * wholly within `sight`: a `{ lat, lng, width, height }` in pixels round its centre.
 */
export const layOut = ({ pin, markers, names = [], sight, pixelsPerDegree }) => {
	const taken = [{ x: 0, y: -PIN.height / 2, ...PIN }];
	const dots = [];
	const marks = [];
	const boxAt = (point, size) => ({ ...offsetOf(point, pin, pixelsPerDegree), ...size });
	const add = (marker, form, box, boxes = taken) => {
		boxes.push(box);
		marks.push({ ...marker, form, markId: `${marker.id} ${form}` });
	};

	const chosenFirst = [
		...markers.filter(marker => marker.chosen),
		...markers.filter(marker => !marker.chosen),
	];
	for (const [rank, marker] of chosenFirst.entries()) {
		if (marks.length - dots.length >= MOST_LABELS) break;
		const form = marker.label ? "tag" : "badge";
		const box = boxAt(marker, marker.label ? sizeOf(marker.label, TAG) : BADGE);
		if (isFree(box, taken)) {
			add(marker, form, box);
			continue;
		}
		const dot = { ...box, ...DOT };
		const aside = rank < MAY_STEP_ASIDE && besides(box).find(at => isFree(at, taken));
		if (aside) add({ ...marker, ...pointAt(aside, pin, pixelsPerDegree) }, form, aside);
		const wanted = aside || dots.length < MOST_DOTS;
		if (wanted && isFree(dot, [...dots, ...taken]))
			add(marker, "dot", dot, aside ? taken : dots);
	}

	taken.push(...dots);
	const fits = named => {
		const box = boxAt(named, sizeOf(named.name, NAME));
		const room = {
			width: sight.width - 2 * box.width,
			height: sight.height - 2 * box.height,
		};
		return overlap(box, boxAt(sight, room)) && isFree(box, taken) && taken.push(box);
	};
	return { marks, names: names.filter(fits) };
};
