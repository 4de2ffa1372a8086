import { newPhone, PASSWORD } from "../support/client.js";
import {
	button,
	expect,
	expectAccessible,
	fill,
	heading,
	openApp,
	test,
} from "./support/fixtures.js";

test("Check 1: New account", async ({ page, scenes }) => {
	const phone = newPhone();
	await openApp(page);
	await expect(heading(page, "Roadside")).toBeVisible();
	await expectAccessible(page, "welcome");

	await button(page, "Sign up").click();
	await page.getByRole("radio", { name: "Customer" }).click();
	await fill(page, {
		"Full name": "Test Customer",
		"Phone number": phone,
		Password: PASSWORD,
	});
	await expectAccessible(page, "sign-up");
	await button(page, "Create account").click();

	await expect(heading(page, "Enter your code")).toBeVisible();
	await fill(page, { Code: await scenes.lastCode(phone) });
	await expectAccessible(page, "code");
	await button(page, "Verify").click();

	await expect(heading(page, "Add vehicle")).toBeVisible();
	await expect(button(page, "Back")).toHaveCount(0);
	await page.reload();
	await button(page, "Save vehicle").click();
	await expect(page.getByRole("alert")).toHaveCount(4);
	await expect(page.getByText("What happened?")).toHaveCount(0);
	await expectAccessible(page, "add-vehicle");

	await fill(page, { Make: "Skoda", Model: "Fabia", Plate: "ab 123", Colour: "Red" });
	await button(page, "Save vehicle").click();
	await expect(heading(page, "What happened?")).toBeVisible();
});

test("Check 2: Empty vehicle list", async ({ page, scenes }) => {
	await openApp(page, await scenes.customer());
	await button(page, "Vehicles").click();
	await page.getByRole("button", { name: /Skoda Octavia/ }).click();
	await button(page, "Delete vehicle").click();
	await button(page, "Delete").click();
	await expect(button(page, "Add vehicle")).toBeVisible();
	await page.reload();

	await page.getByRole("radio", { name: "Flat tyre" }).click();
	await button(page, "Continue").click();

	await expect(heading(page, "Select vehicle")).toBeVisible();
	await expect(page.getByRole("button")).toHaveText(["", "Add vehicle"]);
	await expectAccessible(page, "select-vehicle-empty");
});
