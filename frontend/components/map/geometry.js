import { EARTH_RADIUS_M } from "@roadside/rules";

const RADIANS = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Web Mercator draws nothing nearer the poles. */
const HIGHEST_LAT = 85;

const drawable = lat => Math.max(-HIGHEST_LAT, Math.min(HIGHEST_LAT, lat));

/** `lng` on the same side of the date line as `near`, so it may lie beyond ±180. */
export const unwrap = (lng, near) => lng + 360 * Math.round((near - lng) / 360);

/** A map's `{ latitude, longitude }` as a point that the API accepts, to about a metre. */
export const toPoint = (lat, lng) => ({
	lat: Number(lat.toFixed(5)),
	lng: Number(unwrap(lng, 0).toFixed(5)),
});

/** The box that holds `points`, at least `leastSpanM` each way. It may cross the date line. */
export const boxAround = (points, leastSpanM) => {
	const lats = points.map(({ lat }) => drawable(lat));
	const lngs = points.map(({ lng }) => unwrap(lng, points[0].lng));
	const [south, north] = [Math.min(...lats), Math.max(...lats)];
	const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
	const lat = (south + north) / 2;
	const least = leastSpanM / METRES_PER_DEGREE;
	return {
		lat,
		lng: (west + east) / 2,
		latSpan: Math.max(north - south, least),
		lngSpan: Math.max(east - west, least / Math.cos(lat * RADIANS)),
	};
};

const heightOf = ({ lat }) => Math.asinh(Math.tan(drawable(lat) * RADIANS)) / RADIANS;

/** Where `point` is drawn, in pixels right of and below `origin`. */
export const offsetOf = (point, origin, pixelsPerDegree) => ({
	x: (unwrap(point.lng, origin.lng) - origin.lng) * pixelsPerDegree,
	y: (heightOf(origin) - heightOf(point)) * pixelsPerDegree,
});

/** The reverse of `offsetOf`. */
export const pointAt = ({ x, y }, origin, pixelsPerDegree) => ({
	lat: Math.atan(Math.sinh((heightOf(origin) - y / pixelsPerDegree) * RADIANS)) / RADIANS,
	lng: origin.lng + x / pixelsPerDegree,
});
