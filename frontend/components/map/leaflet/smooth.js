// The shipped outlines have a point every few kilometres, and look like shards close up.
const REACH_DEGREES = 3;
const LONGEST_CUT_DEGREES = 0.04;

const towards = ([x, y], [toX, toY]) => {
	const share = Math.min(0.25, LONGEST_CUT_DEGREES / Math.hypot(toX - x, toY - y));
	return [x + (toX - x) * share, y + (toY - y) * share];
};

const cutCorners = (line, isNear) =>
	line.flatMap((point, index) => {
		const [before, after] = [line[index - 1], line[index + 1]];
		const cut = before && after && isNear(point);
		return cut ? [towards(point, before), towards(point, after)] : [point];
	});

/** The geometries of a GeoJSON collection, their corners rounded near `{ lat, lng }`. */
export const smoothNear = (collection, { lat, lng }) => {
	const isNear = ([x, y]) =>
		Math.abs(x - lng) < REACH_DEGREES && Math.abs(y - lat) < REACH_DEGREES;
	const smooth = coordinates => {
		if (typeof coordinates[0]?.[0] !== "number") return coordinates.map(smooth);
		if (!coordinates.some(isNear)) return coordinates;
		return [1, 2, 3].reduce(line => cutCorners(line, isNear), coordinates);
	};
	return (collection.features ?? [collection])
		.filter(({ geometry }) => geometry)
		.map(({ geometry }) => ({ ...geometry, coordinates: smooth(geometry.coordinates) }));
};
