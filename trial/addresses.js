import { isIPv6 } from "node:net";
import { networkInterfaces } from "node:os";

export const LOOPBACK = "127.0.0.1";

const isEverywhere = host => ["0.0.0.0", "::"].includes(host);

/** How this machine reaches a server that listens on `host`. */
export const localUrl = (host, port) => {
	const reachable = isEverywhere(host) ? LOOPBACK : host;
	return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
};

// Home and office Wi-Fi first, then what is more often a VPN or a container bridge.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** How a phone on the same network reaches a server that listens on `host`. */
export const lanUrl = (host, port, interfaces = networkInterfaces()) => {
	if (!isEverywhere(host)) return localUrl(host, port);
	const addresses = Object.values(interfaces).flatMap(list => list.map(a => a.address));
	const [best] = PRIVATE_RANGES.flatMap(range => addresses.filter(a => range.test(a)));
	if (best) return localUrl(best, port);
	throw new Error(
		"This machine has no address on a local network. Join the phone's Wi-Fi, or name " +
			"the address in HOST.",
	);
};
