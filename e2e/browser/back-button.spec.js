import { button, expect, heading, openApp, test } from "./support/fixtures.js";
import { meet, payButton } from "./support/requests.js";

/** Presses the browser's Back, once the app is ready to catch it. */
const pressBack = async page => {
	await page.waitForFunction(() => history.state !== null);
	await page.evaluate(() => history.back());
};

test("a second try sends the note on screen, and the browser's Back leaves it unpaid", async ({
	page,
	scenes,
}) => {
	const { customer, spot } = await meet(scenes);
	const refuser = await scenes.provider(spot, { businessName: "Full Up" });
	const first = await scenes.requestAt("paid", customer, refuser, { note: "Northbound" });
	await refuser.post(`/requests/${first.id}/refuse`);
	await scenes.until(customer, first, "refunded");
	await customer.patch(`/incidents/${first.incidentId}`, { note: "Southbound" });

	await openApp(page, customer, { spot });
	await button(page, "Choose another provider").click();
	await page.getByRole("button", { name: /^Ridge Road Towing/ }).click();
	await payButton(page).click();
	await expect(page.getByRole("dialog", { name: "Secure checkout" })).toBeVisible();
	const [request] = (await customer.get("/requests")).items;
	expect(request.incident).toMatchObject({ id: first.incidentId, note: "Northbound" });

	await pressBack(page);
	await expect(page.getByRole("dialog")).toBeHidden();
	await expect(payButton(page)).toBeEnabled();

	await page.waitForFunction(() => history.state !== null);
	await page.reload();
	await expect(heading(page, "Payment")).toBeVisible();
	await expect(payButton(page)).toBeEnabled();
	await pressBack(page);
	await expect(heading(page, "What happened?")).toBeVisible();
	await scenes.until(customer, request, "cancelled");

	await pressBack(page);
	await expect(page).toHaveURL(/\/health$/);
	await page.goForward();
	await expect(heading(page, "What happened?")).toBeVisible();

	const { items } = await scenes.anyone.get("/trial/ledger");
	expect(items.filter(({ requestId }) => requestId === request.id)).toMatchObject([
		{ charged: 0 },
	]);
	expect((await customer.get("/requests")).items).toHaveLength(2);
});
