import { after } from "node:test";
import { io } from "socket.io-client";

/** A signed-in socket that keeps what it hears. Rejects if the server turns it away. */
export const listen = (url, token) =>
	new Promise((resolve, reject) => {
		const socket = io(url, {
			auth: { token },
			transports: ["websocket"],
			reconnection: false,
			forceNew: true,
		});
		after(() => socket.close());
		const heard = [];
		socket.on("notification", message => heard.push(message));
		socket.on("connect", () => resolve({ socket, heard }));
		socket.on("connect_error", reject);
	});
