import { migrateDatabase } from "../backend/commands.js";
import { liveEnv } from "./liveEnv.js";

export const run = async () => {
	for (const name of await migrateDatabase(liveEnv())) console.log(`Applied ${name}`);
	console.log("The database is up to date.");
};
