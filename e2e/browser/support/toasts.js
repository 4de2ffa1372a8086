const reportToasts = () => {
	let last;
	new MutationObserver(() => {
		const toast = document.querySelector(
			"[data-testid=toastAnimatedContainer] [role=alert]",
		);
		const lines = toast?.checkVisibility() ? [...toast.querySelectorAll("[dir]")] : [];
		const [title, message] = lines.map(line => line.textContent);
		if (title && title !== last) window.sawToast({ title, message });
		last = title;
	}).observe(document, { subtree: true, childList: true, characterData: true });
};

/**
 * Notes each toast as it is drawn, across reloads, since it may be gone by the time a test
 * looks. Call it before the app is opened.
 */
export const recordToasts = async page => {
	const shown = [];
	await page.exposeFunction("sawToast", toast => shown.push(toast));
	await page.addInitScript(reportToasts);
	return {
		titles: () => shown.map(({ title }) => title),
		messageOf: wanted => shown.find(({ title }) => title === wanted)?.message,
	};
};
