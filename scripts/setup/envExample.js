import { SETTINGS } from "../../backend/config/settings.js";
import { ROOT } from "./shell.js";

const EXAMPLES = {
	DATABASE_URL: "postgres://roadside:password@127.0.0.1:5432/roadside",
	PUBLIC_URL: "https://roadside.example.com",
	SECRET: "the output of `openssl rand -hex 32`",
	PAYMENT_URL: "https://pay.example.com",
	SMS_URL: "http://127.0.0.1:13013",
	TRUST_PROXY: "127.0.0.1,10.0.0.0/24",
	CORS_ORIGINS: "https://app.example.com",
	TILE_URL: "https://tiles.example.com/{z}/{x}/{y}.png",
};

/** Each setting as `{ name, meaning, required, fallback }`. A path inside the package is "". */
export const describeSettings = () =>
	Object.entries(SETTINGS).map(([name, schema]) => {
		const { success, data = "" } = schema.safeParse(undefined);
		const fallback = String(data).startsWith(ROOT) ? "" : String(data);
		return { name, meaning: schema.description, required: !success, fallback };
	});

const entry = ({ name, meaning, required, fallback }) =>
	[
		`# ${meaning}`,
		EXAMPLES[name] && `# For example, ${EXAMPLES[name]}`,
		required ? `${name}=` : `#${name}=${fallback}`,
	]
		.filter(Boolean)
		.join("\n");

export const envExample = () => {
	const all = describeSettings();
	return [
		"# Copy this to .env in the folder where you run `roadside serve`. The environment\n" +
			"# overrides it, and `roadside trial` does not read it. Quote a value that holds a #.",
		"## Required",
		...all.filter(({ required }) => required).map(entry),
		"## Optional, with their defaults",
		...all.filter(({ required }) => !required).map(entry),
	]
		.join("\n\n")
		.concat("\n");
};
