const GRACE_MS = 30_000;

/**
 * Stops gracefully on a signal, also one that comes while `starting` is under way. Repeats
 * are ignored, because npm passes on a Ctrl-C that the terminal has already sent us.
 */
export const stopOnSignal = starting => {
	let stopping = false;
	const stop = async () => {
		if (stopping) return;
		stopping = true;
		setTimeout(() => {
			console.error(`Gave up on a graceful stop after ${GRACE_MS / 1000} s.`);
			process.exit(1);
		}, GRACE_MS);
		await (await starting).stop();
		process.exit(0);
	};
	for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stop);
	return starting;
};
