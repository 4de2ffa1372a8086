import { travelFrom } from "#rules";
import { newSpot } from "../support/client.js";
import {
	button,
	expect,
	expectAccessible,
	fill,
	heading,
	test,
	text,
} from "./support/fixtures.js";
import { addressCard, openSearch, pin, rows } from "./support/search.js";

test("Check 3: Radius", async ({ page, scenes }) => {
	const spot = newSpot();
	await scenes.provider(travelFrom(spot, 60, 49_000), {
		businessName: "Inside Towing",
		prices: [
			{ problemType: "towing", amount: 15_000 },
			{ problemType: "flat_tyre", amount: 6450 },
		],
	});
	await scenes.provider(travelFrom(spot, 240, 51_000), {
		businessName: "Outside Towing",
	});

	await openSearch(page, await scenes.customer(), { spot });
	await expect(heading(page, "1 provider within 50 km")).toBeVisible();
	await expect(rows(page)).toHaveText([/^Inside Towing\$64\.5049\.0 km.*1 h 15 min$/]);
});

test("Check 4: Service match", async ({ page, scenes }) => {
	const spot = newSpot();
	await scenes.provider(spot, { businessName: "Cars Only", vehicleTypes: ["car"] });
	await scenes.provider(travelFrom(spot, 0, 8000), { businessName: "Bikes Too" });
	const rider = await scenes.customer({
		vehicle: { type: "motorcycle", make: "Honda", model: "CB500" },
	});

	await openSearch(page, rider, { spot });
	await expect(rows(page)).toHaveText([/^Bikes Too/]);
});

test("Check 11: Location denied", async ({ page, context, scenes }) => {
	const spot = newSpot();
	await scenes.provider(travelFrom(spot, 90, 3000));
	// Granting nothing denies everything else.
	await context.grantPermissions([]);

	await openSearch(page, await scenes.customer());
	await expect(text(page, "Location is not allowed")).toBeVisible();
	await expect(pin(page)).toBeVisible();
	await expect(addressCard(page)).toContainText("Rough: a guess at your area");
	await expectAccessible(page, "search-denied");

	await addressCard(page).click();
	await fill(page, { Coordinates: `${spot.lat}, ${spot.lng}` });
	await expectAccessible(page, "search-coordinates");
	await button(page, "Set the pin").click();
	await expect(rows(page)).toHaveText([/^Ridge Road Towing\$100\.003\.0 km/]);
	await expect(pin(page)).toBeInViewport();

	await rows(page).click();
	await expect(heading(page, "Payment")).toBeVisible();
});
