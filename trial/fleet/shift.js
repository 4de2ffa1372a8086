import { io } from "socket.io-client";
import { HEARTBEAT_SECONDS } from "#rules";
import { repeat } from "../../backend/workers/repeat.js";

const RETRY_MS = 5000;

/**
 * Runs a driver's steps, one at a time: at each heartbeat, when the last step asked for it,
 * and when the socket brings news. Gives the function that ends the shift.
 */
export const startShift = ({ url, token, step }) => {
	const socket = io(url, {
		auth: send => send({ token: token() }),
		transports: ["websocket"],
		forceNew: true,
	});

	let alarm;
	const work = repeat("a simulated provider", HEARTBEAT_SECONDS * 1000, async () => {
		// Refusals are ordinary here: a customer may cancel between a look and a move.
		const dueInMs = await step().catch(() => RETRY_MS);
		clearTimeout(alarm);
		if (dueInMs !== null) alarm = setTimeout(work.wake, dueInMs);
		if (!socket.active) socket.connect();
	});
	socket.on("connect", work.wake).onAny(work.wake);

	return async () => {
		await work.stop();
		clearTimeout(alarm);
		socket.close();
	};
};
