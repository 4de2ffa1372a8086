import { button, openApp } from "./fixtures.js";

/** Goes from Home to Incident location for a flat tyre. `device` is `openApp`'s options. */
export const openSearch = async (page, customer, device) => {
	await openApp(page, customer, device);
	await page.getByRole("radio", { name: /^Flat tyre/ }).click();
	await button(page, "Continue").click();
	await page.getByRole("button", { name: new RegExp(customer.vehicle.model) }).click();
};

export const rows = page => page.getByRole("button", { name: /Arrives in about/ });

export const addressCard = page =>
	page.getByRole("button", { name: /\. Type or paste coordinates$/ });

export const map = page => page.getByRole("group", { name: /^Map of the pin/ });

export const pin = page => map(page).locator(".leaflet-marker-draggable svg");
