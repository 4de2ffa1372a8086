import { io } from "socket.io-client";

const KNOCK_AGAIN_MS = 3000;

/**
 * The `PushChannel` over the API's own socket. `onLink(true)` says that the line is up and
 * may have missed messages, and `onLink(false)` that it is down.
 */
export const createSocketChannel = ({ url, token, deviceId, onLink }) => {
	const socket = io(url, {
		auth: { token },
		autoConnect: false,
		forceNew: true,
		// Long polling would need every call of a device to reach the same node.
		transports: ["websocket"],
	});
	let knock;

	const lost = () => {
		onLink(false);
		// The library retries a broken line, but not one that the server refused or closed.
		clearTimeout(knock);
		if (!socket.active) knock = setTimeout(() => socket.connect(), KNOCK_AGAIN_MS);
	};
	const linkEvents = Object.entries({
		connect: () => onLink(true),
		"catch-up": () => onLink(true),
		connect_error: lost,
		disconnect: lost,
	});

	return {
		register: async () => {
			linkEvents.forEach(([event, listener]) => socket.on(event, listener));
			socket.connect();
			return `socket:${deviceId}`;
		},
		onMessage: handler => {
			socket.on("notification", handler);
			return () => socket.off("notification", handler);
		},
		unregister: async () => {
			linkEvents.forEach(([event, listener]) => socket.off(event, listener));
			clearTimeout(knock);
			socket.disconnect();
		},
	};
};
