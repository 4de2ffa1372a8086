import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { expect } from "@playwright/test";

const AXE = readFileSync(
	createRequire(import.meta.url).resolve("axe-core/axe.min.js"),
	"utf8",
);

// A toast is faded by script, and can arrive at any moment of a run.
const showToastsWhole = () => {
	const sheet = new CSSStyleSheet();
	sheet.replaceSync("[data-testid=toastAnimatedContainer] { opacity: 1 !important }");
	document.adoptedStyleSheets.push(sheet);
};

/** Loads axe into each frame that does not have it yet. */
const loadAxe = async page => {
	for (const frame of page.frames()) {
		if (await frame.evaluate(() => "axe" in window)) continue;
		await frame.evaluate(AXE);
		await frame.evaluate(showToastsWhole);
	}
};

const seriousFindings = async () => {
	const { violations } = await window.axe.run({ resultTypes: ["violations"] });
	return violations
		.filter(({ impact }) => ["serious", "critical"].includes(impact))
		.flatMap(({ id, nodes }) =>
			nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
		);
};

// Colours are judged as drawn, so a fade must have ended. A pulse never does.
const fadesEnded = page =>
	page.waitForFunction(() =>
		document
			.getAnimations()
			.every(
				({ playState, effect }) =>
					playState !== "running" || effect.getTiming().iterations === Infinity,
			),
	);

// A screen that missed the switch would have axe judge the same theme twice.
const expectTheme = (page, colorScheme) => {
	const themesOf = headings =>
		headings.map(element => {
			const [red, green, blue] = getComputedStyle(element)
				.color.match(/\d+/g)
				.map(Number);
			return red + green + blue > 3 * 128 ? "dark" : "light";
		});
	const strays = async () =>
		(await page.getByRole("heading").evaluateAll(themesOf)).filter(
			theme => theme !== colorScheme,
		);
	return expect.poll(strays, `headings in the ${colorScheme} theme`).toEqual([]);
};

/**
 * Fails on any serious or critical finding of axe, in the dark theme or the light. When SHOTS
 * names a folder, it also saves a picture of each under `name`.
 */
export const expectAccessible = async (page, name) => {
	await page.bringToFront();
	await loadAxe(page);
	for (const colorScheme of ["dark", "light"]) {
		await page.emulateMedia({ colorScheme });
		await page.evaluate(
			() =>
				new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn))),
		);
		await expectTheme(page, colorScheme);
		await fadesEnded(page);
		if (name && process.env.SHOTS) {
			await page.screenshot({ path: `${process.env.SHOTS}/${name}-${colorScheme}.png` });
		}
		expect(await page.evaluate(seriousFindings), `axe, ${colorScheme} theme`).toEqual([]);
	}
};
