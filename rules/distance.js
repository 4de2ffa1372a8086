export const EARTH_RADIUS_M = 6_371_008.8;

/** Compared before rounding; a provider at exactly this distance is inside. */
export const SEARCH_RADIUS_M = 50_000;

const SPEED_M_PER_HOUR = 40_000;
const ETA_STEP_MINUTES = 5;
const RADIANS = Math.PI / 180;

/** A point on the unit sphere. Straight-line order between these is great-circle order. */
export const toUnitVector = ({ lat, lng }) => {
	const ring = Math.cos(lat * RADIANS);
	return [
		ring * Math.cos(lng * RADIANS),
		ring * Math.sin(lng * RADIANS),
		Math.sin(lat * RADIANS),
	];
};

export const chordToMetres = chord =>
	2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chord / 2));

export const metresToChord = metres => 2 * Math.sin(metres / (2 * EARTH_RADIUS_M));

/** Great-circle metres between two `{ lat, lng }` points, unrounded. */
export const distanceBetween = (from, to) => {
	const [a, b] = [toUnitVector(from), toUnitVector(to)];
	return chordToMetres(Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]));
};

/** Minutes at 40 km/h, rounded up to 5 and never 0. */
export const estimateArrival = metres =>
	ETA_STEP_MINUTES *
	Math.max(1, Math.ceil((metres * 60) / (SPEED_M_PER_HOUR * ETA_STEP_MINUTES)));

/** The point `metres` away along a compass bearing in degrees. */
export const travelFrom = ({ lat, lng }, bearing, metres) => {
	const arc = metres / EARTH_RADIUS_M;
	const [start, heading] = [lat * RADIANS, bearing * RADIANS];
	const north = Math.sin(arc) * Math.cos(heading);
	const x = Math.cos(arc) * Math.cos(start) - north * Math.sin(start);
	const y = Math.sin(arc) * Math.sin(heading);
	const z = Math.cos(arc) * Math.sin(start) + north * Math.cos(start);
	return {
		lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
		lng: ((lng + Math.atan2(y, x) / RADIANS + 540) % 360) - 180,
	};
};

/** The compass bearing, 0 to 360 degrees, on which one sets out for `to`. */
export const bearingBetween = (from, to) => {
	const [x, y, z] = toUnitVector({ lat: to.lat, lng: to.lng - from.lng });
	const north = z * Math.cos(from.lat * RADIANS) - x * Math.sin(from.lat * RADIANS);
	return (Math.atan2(y, north) / RADIANS + 360) % 360;
};
