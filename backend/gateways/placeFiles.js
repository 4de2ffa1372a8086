import { fileURLToPath } from "node:url";

export const PLACES_DIR = fileURLToPath(new URL("../../dist/places/", import.meta.url));

/** What `scripts/build-places.js` writes there and the gateways read. */
export const PLACE_FILES = {
	/** A serialised KDBush over (lng, lat). A town's id is its rank by population. */
	townIndex: "towns.kdbush",
	/** Float32 pairs of latitude and longitude, by id. */
	townPoints: "towns.points",
	/** One line of `name<TAB>region` for each id. */
	townLabels: "towns.tsv",
	/** `{ timeZones, countries }`, each mapping a name to `{ lat, lng }`. */
	regions: "regions.json",
	/** TopoJSON of `land`, `lakes`, `rivers` and `borders`, with a `.gz` beside it. */
	land: "land.json",
};

/**
 * An address table is a sorted run of fixed-size records, each in force until the next:
 * the first `keyBytes` bytes of an address, then latitude and longitude in hundredths of a
 * degree as big-endian int16. That resolves to a /24 for IPv4 and a /40 for IPv6.
 */
export const NETWORK_TABLES = {
	ipv4: { file: "networks.ipv4", keyBytes: 3 },
	ipv6: { file: "networks.ipv6", keyBytes: 5 },
};
export const NETWORK_POINT = { bytes: 4, perDegree: 100, unknown: 0x7fff };
