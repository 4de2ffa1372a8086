import { open } from "node:fs/promises";
import ipaddr from "ipaddr.js";
import { NETWORK_POINT, NETWORK_TABLES, PLACES_DIR } from "./placeFiles.js";

/** The last record whose key is not above `key`. The first record's key is always zero. */
const findRecord = async (file, key) => {
	const size = key.length + NETWORK_POINT.bytes;
	const recordAt = async position =>
		(await file.read(Buffer.alloc(size), 0, size, position * size)).buffer;

	let [low, high] = [0, (await file.stat()).size / size - 1];
	while (low < high) {
		const middle = Math.ceil((low + high) / 2);
		if (key.compare(await recordAt(middle), 0, key.length) < 0) high = middle - 1;
		else low = middle;
	}
	return recordAt(low);
};

/**
 * Roughly where a public IP address is, as `{ lat, lng }`; undefined for any other input.
 * The table is searched on disk, some twenty small reads, so it costs the node no memory.
 */
export const locateNetwork = async ip => {
	if (!ipaddr.isValid(ip)) return undefined;
	const address = ipaddr.process(ip);
	if (address.range() !== "unicast") return undefined;

	const { file: name, keyBytes } = NETWORK_TABLES[address.kind()];
	const file = await open(PLACES_DIR + name);
	const key = Buffer.from(address.toByteArray().slice(0, keyBytes));
	const record = await findRecord(file, key).finally(() => file.close());

	const [lat, lng] = [record.readInt16BE(keyBytes), record.readInt16BE(keyBytes + 2)];
	if (lat === NETWORK_POINT.unknown) return undefined;
	return { lat: lat / NETWORK_POINT.perDegree, lng: lng / NETWORK_POINT.perDegree };
};
