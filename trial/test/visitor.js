import { join } from "node:path";
import { copyEmptyDatabase } from "../database.js";
import { scratchFolder } from "./support.js";

/** A DATA_DIR whose empty database is already made. */
export const dataFolder = async () => {
	const folder = scratchFolder();
	await copyEmptyDatabase(join(folder, "database"));
	return folder;
};

export const search = async (person, { lat, lng }) =>
	(
		await person.get(
			`/providers?lat=${lat}&lng=${lng}&vehicleType=car&problemType=flat_tyre`,
		)
	).items;

/** Finds a simulated provider from `spot`, and pays for its help. */
export const bookNamed = async (scenes, customer, spot, name) => {
	const offer = (await search(customer, spot)).find(item => item.businessName === name);
	return scenes.pay(customer, await scenes.book(customer, { ...offer, spot }));
};
