const countCalls = () => {
	const { send } = XMLHttpRequest.prototype;
	window.callsUnderWay = 0;
	XMLHttpRequest.prototype.send = function (body) {
		window.callsUnderWay += 1;
		this.addEventListener("loadend", () => (window.callsUnderWay -= 1));
		send.call(this, body);
	};
};

// The frames in between let an answer be drawn, and its effects set their timers.
const untilAtRest = async () => {
	for (let calmFrames = 0; calmFrames < 3;) {
		await new Promise(requestAnimationFrame);
		calmFrames = window.callsUnderWay ? 0 : calmFrames + 1;
	}
};

/** Gives the page a clock that runs as usual, and that `passTime` can move on. */
export const installClock = async page => {
	await page.addInitScript(countCalls);
	await page.clock.install();
};

/**
 * Moves the page's clock on once no call is under way. The app skips a poll that falls due
 * during a call, whose answer may be older than what the test has just changed.
 */
export const passTime = async (page, time) => {
	await page.evaluate(untilAtRest);
	await page.clock.fastForward(time);
};
