import {
	button,
	expect,
	expectAccessible,
	openApp,
	test,
	text,
} from "./support/fixtures.js";
import { chooseHelp, meet, openPaidRequest, payButton } from "./support/requests.js";

test("Home tells of a refusal, above tiles that are still in reach", async ({
	page,
	scenes,
}) => {
	const { answer } = await openPaidRequest(page, scenes);
	await answer("refuse", { reason: "The winch is broken" });
	await page.reload();
	await expect(text(page, "$100.00 refunded")).toBeVisible();
	await expect(page.getByRole("radio", { name: "Accident" })).toBeInViewport({
		ratio: 1,
	});
	await expectAccessible(page, "home-refused");
	await button(page, "Choose another provider").click();
	await expect(
		page.getByRole("button", { name: /Place of the breakdown/ }),
	).toBeVisible();
});

test("Home offers a completed job for rating", async ({ page, scenes }) => {
	const { customer, provider, spot } = await meet(scenes);
	await scenes.requestAt("completed", customer, provider, spot);
	await openApp(page, customer, { spot });
	await expect(button(page, "Rate job")).toBeVisible();
	await expectAccessible(page, "home-completed");
	await button(page, "Dismiss").click();
	await expect(button(page, "Rate job")).toBeHidden();
});

test("a second payment leads to the first request, and to its cancellation", async ({
	page,
	scenes,
}) => {
	const { answer } = await openPaidRequest(page, scenes);
	await button(page, "Back").click();
	await chooseHelp(page);
	await payButton(page).click();
	await expect(button(page, "Open that request")).toBeVisible();
	await expectAccessible(page, "payment-second");
	await button(page, "Open that request").click();
	await expect(button(page, "Cancel request")).toBeVisible();

	await answer("accept");
	await expect(button(page, "Ask to cancel")).toBeVisible();
	await expectAccessible(page, "status-ask-to-cancel");
});
