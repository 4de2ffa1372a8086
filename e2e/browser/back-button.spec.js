import { expect, heading, openApp, test } from "./support/fixtures.js";
import { chooseHelp, meet, payButton } from "./support/requests.js";

/** Presses the browser's Back, once the app is ready to catch it. */
const pressBack = async page => {
	await page.waitForFunction(() => history.state !== null);
	await page.evaluate(() => history.back());
};

test("the browser's Back closes checkout, goes back a screen, and pays nothing twice", async ({
	page,
	scenes,
}) => {
	const { customer, spot } = await meet(scenes);
	await openApp(page, customer, { spot });
	await chooseHelp(page);
	await payButton(page).click();
	await expect(page.getByRole("dialog", { name: "Secure checkout" })).toBeVisible();
	const [request] = (await customer.get("/requests")).items;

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
	expect((await customer.get("/requests")).items).toHaveLength(1);
});
