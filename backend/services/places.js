import pluscodes from "pluscodes";
import { bearingBetween, distanceBetween } from "#rules";
import { settings } from "../config/settings.js";
import {
	largestTowns,
	locateCountry,
	locateTimeZone,
	nearestTown,
} from "../gateways/gazetteer.js";
import { locateNetwork } from "../gateways/networks.js";
import { PLACE_FILES, PLACES_DIR } from "../gateways/placeFiles.js";

const COMPASS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

// The encoder runs off its alphabet at exactly 90 degrees.
const HIGHEST_PLUS_CODE_LAT = 89.99999;

const MAP_TOWNS = { candidates: 600, shown: 40, gapsPerRadius: 5 };

/** The path of the world's outlines, as TopoJSON. A gzipped copy ends in `.gz`. */
export const LAND_FILE = PLACES_DIR + PLACE_FILES.land;

/**
 * One line for any point on Earth: "3 km NE of Town, Region (8FVC9G8F+6X)". Its punctuation
 * is all in the GSM alphabet; names keep their accents.
 */
export const describePlace = ({ lat, lng }) => {
	const town = nearestTown({ lat, lng });
	const km = Math.round(distanceBetween(town, { lat, lng }) / 1000);
	const point = Math.round((bearingBetween(town, { lat, lng }) / 360) * COMPASS.length);
	const offset = km === 0 ? "Near" : `${km} km ${COMPASS[point % COMPASS.length]} of`;
	const code = pluscodes.encode({
		latitude: Math.min(lat, HIGHEST_PLUS_CODE_LAT),
		longitude: lng,
	});
	return `${offset} ${town.name}, ${town.region} (${code})`;
};

/** Where to open the map when the device gives no position. Never good enough to pay on. */
export const coarsePosition = async ({ ip = "", timeZone = "" }) => {
	const network = await locateNetwork(ip);
	if (network) return { ...network, source: "network" };

	const zone = locateTimeZone(timeZone);
	if (zone) return { ...zone, source: "time_zone" };

	const country = locateCountry(settings.DEFAULT_COUNTRY) ?? { lat: 0, lng: 0 };
	return { ...country, source: "default_country" };
};

/** Towns to label a map with: the largest first, skipping any that would crowd a larger one. */
export const townsWithin = ({ lat, lng, radiusM }) => {
	const gap = radiusM / MAP_TOWNS.gapsPerRadius;
	const chosen = [];
	for (const town of largestTowns({ lat, lng }, radiusM, MAP_TOWNS.candidates)) {
		if (chosen.every(other => distanceBetween(town, other) >= gap)) chosen.push(town);
		if (chosen.length === MAP_TOWNS.shown) break;
	}
	return chosen.map(({ region, ...town }) => town);
};
