import { newSpot } from "../support/client.js";
import { expect, test, text } from "./support/fixtures.js";
import { openSearch, rows } from "./support/search.js";

const TILES = "https://maps.invalid/tiles";

test.use({
	backendEnv: {
		CURRENCY: "KWD",
		TILE_URL: `${TILES}/{z}/{x}/{y}.png`,
		TILE_ATTRIBUTION: "Test Tiles",
	},
});

test("the operator's tile server and currency are used", async ({ page, scenes }) => {
	const spot = newSpot();
	await scenes.provider(spot, { price: 12_345 });
	const paths = [];
	page.on("request", request => paths.push(new URL(request.url()).pathname));
	await page.route(`${TILES}/**`, route => route.fulfill({ status: 204 }));

	await openSearch(page, await scenes.customer(), { spot });
	await expect(rows(page)).toContainText("KWD 12.345");
	await expect(text(page, "Test Tiles")).toBeVisible();
	await expect
		.poll(() => paths)
		.toContainEqual(expect.stringMatching(/^\/tiles(\/\d+){3}\.png$/));
	expect(paths.filter(path => path.startsWith("/map/"))).toEqual([]);
});
