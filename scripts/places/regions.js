import { rawTimeZones } from "@vvo/tzdb";
import { PLACE_FILES } from "../../backend/gateways/placeFiles.js";
import { nameKey } from "./towns.js";

// Keeps US/Pacific and US/Central away from the small towns of those names.
const NAMESAKE_POPULATION = 150_000;

const pointOf = ({ lat, lng }) => ({ lat, lng });

/** One point for each time zone and each country. `towns` come most populous first. */
export const regionFiles = towns => {
	const [byName, countries] = [new Map(), {}];
	for (const town of towns.toReversed()) {
		byName.set(`${town.country} ${nameKey(town.name)}`, town);
		countries[town.country] = pointOf(town);
	}

	const timeZones = {};
	for (const { name, group, countryCode, mainCities } of rawTimeZones) {
		const find = city => byName.get(`${countryCode} ${nameKey(city)}`);
		const namesake = zone => {
			const town = find(zone.split("/").at(-1));
			return town?.population >= NAMESAKE_POPULATION ? town : undefined;
		};
		const main =
			namesake(name) ?? mainCities.map(find).find(Boolean) ?? countries[countryCode];
		if (!main) continue;
		for (const zone of [name, ...group]) {
			timeZones[zone.toLowerCase()] = pointOf(namesake(zone) ?? main);
		}
	}
	return { [PLACE_FILES.regions]: JSON.stringify({ timeZones, countries }) };
};
