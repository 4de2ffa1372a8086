import { logger } from "../config/logger.js";

/** Runs `task` again `ms` after each run has ended, or sooner on `wake()`. */
export const repeat = (name, ms, task) => {
	let stopped = false;
	let woken = false;
	let endPause = () => {};

	const pause = () =>
		new Promise(resolve => {
			const timer = setTimeout(resolve, ms);
			endPause = () => resolve(clearTimeout(timer));
		});

	const loop = async () => {
		while (!stopped) {
			woken = false;
			await task().catch(error => logger.error({ err: error }, `${name} failed`));
			if (!woken) await pause();
		}
	};

	const wake = () => {
		woken = true;
		endPause();
	};
	const running = loop();
	return {
		wake,
		stop: () => {
			stopped = true;
			wake();
			return running;
		},
	};
};
