import { existsSync, readFileSync } from "node:fs";
import { parse } from "dotenv";

/** The environment, over what ./.env holds. */
export const liveEnv = () => ({
	...(existsSync(".env") && parse(readFileSync(".env"))),
	...process.env,
});
