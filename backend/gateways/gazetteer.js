import { readFileSync } from "node:fs";
import { around } from "geokdbush";
import KDBush from "kdbush";
import { distanceBetween, EARTH_RADIUS_M } from "#rules";
import { PLACE_FILES, PLACES_DIR } from "./placeFiles.js";

const NEWLINE = 0x0a;
const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

const read = name => readFileSync(PLACES_DIR + name);

// A small Buffer may be a view of a shared pool, so copy it out.
const readArrayBuffer = name => new Uint8Array(read(name)).buffer;

/** Labels stay one buffer: as strings they would take three times the memory. */
const load = () => {
	const index = KDBush.from(readArrayBuffer(PLACE_FILES.townIndex));
	const labels = read(PLACE_FILES.townLabels);
	const starts = new Uint32Array(index.numItems + 1);
	for (let id = 0; id < index.numItems; id++) {
		starts[id + 1] = labels.indexOf(NEWLINE, starts[id]) + 1;
	}
	const points = new Float32Array(readArrayBuffer(PLACE_FILES.townPoints));
	const regions = JSON.parse(read(PLACE_FILES.regions));
	return {
		index,
		labels,
		starts,
		points,
		timeZones: new Map(Object.entries(regions.timeZones)),
		countries: new Map(Object.entries(regions.countries)),
	};
};

let loaded;
const data = () => (loaded ??= load());

const townOf = id => {
	const { labels, starts, points } = data();
	const [name, region] = labels
		.toString("utf8", starts[id], starts[id + 1] - 1)
		.split("\t");
	const [lat, lng] = [points[2 * id], points[2 * id + 1]].map(x => Number(x.toFixed(4)));
	return { name, region, lat, lng };
};

/** `{ name, region, lat, lng }` of the nearest town, however far it is. */
export const nearestTown = ({ lat, lng }) => townOf(around(data().index, lng, lat, 1)[0]);

/** The `limit` most populous towns within the radius, largest first. */
export const largestTowns = (centre, radiusM, limit) => {
	const { index, points } = data();
	const band = radiusM / METRES_PER_DEGREE;
	const towns = [];
	for (let id = 0; id < index.numItems && towns.length < limit; id++) {
		const lat = points[2 * id];
		if (Math.abs(lat - centre.lat) > band) continue;
		if (distanceBetween(centre, { lat, lng: points[2 * id + 1] }) <= radiusM) {
			towns.push(townOf(id));
		}
	}
	return towns;
};

/** A main city of an IANA time zone or one of its aliases; undefined if it names no place. */
export const locateTimeZone = name => data().timeZones.get(name.toLowerCase());

/** The largest city of an ISO 3166-1 alpha-2 country; undefined if it has none. */
export const locateCountry = code => data().countries.get(code);
