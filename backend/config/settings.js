import { fileURLToPath } from "node:url";
import { isSupportedCountry } from "libphonenumber-js/min";
import * as z from "zod";

const text = z.string();
const integer = (min, max) => {
	const message = `must be a whole number from ${min} to ${max}`;
	return z.coerce.number(message).int(message).min(min, message).max(max, message);
};
const webAddress = z
	.url({ protocol: /^https?$/, error: "must be an http:// or https:// address" })
	.transform(url => url.replace(/\/+$/, ""));
const dialled = text.regex(/^\+?\d{2,15}$/, "must be digits");
const commaList = text.transform(list => list.split(",").map(item => item.trim()));
const built = name => fileURLToPath(new URL(`../../dist/${name}`, import.meta.url));

/** Every setting with its type, default and meaning. One with no default is required. */
export const SETTINGS = {
	DATABASE_URL: text
		.regex(/^postgres(ql)?:\/\//, "must start with postgres://")
		.describe("The PostgreSQL database."),
	PUBLIC_URL: webAddress.describe("The address at which phones reach this server."),
	SECRET: text
		.min(32, "must have at least 32 characters")
		.describe("Signs tokens and hashes codes. The same on every node."),
	PAYMENT_URL: webAddress.describe("The Hyperswitch server."),
	PAYMENT_PUBLIC_URL: webAddress
		.optional()
		.describe("Hyperswitch as customers reach it, if that is not PAYMENT_URL."),
	PAYMENT_API_KEY: text.describe("The merchant's secret API key."),
	PAYMENT_WEBHOOK_KEY: text.describe("The profile's payment_response_hash_key."),
	PAYMENT_PROFILE_ID: text
		.optional()
		.describe("Needed if the merchant has several profiles."),
	SMS_URL: webAddress.describe("Kannel's smsbox, without /cgi-bin/sendsms."),
	SMS_USERNAME: text.describe("Kannel's sendsms user."),
	SMS_PASSWORD: text.describe("That user's password."),
	SMS_FROM: text.default("Roadside").describe("The sender shown on text messages."),
	SMS_FALLBACK_SECONDS: integer(1, 3600)
		.default(20)
		.describe("How long a notification may go unacknowledged before it is texted."),
	PORT: integer(0, 65_535).default(3000).describe("The port to listen on."),
	HOST: text.default("127.0.0.1").describe("The address to listen on."),
	TRUST_PROXY: commaList
		.optional()
		.describe("Addresses or ranges of the proxies whose X-Forwarded-For is believed."),
	CORS_ORIGINS: commaList.optional().describe("Other web origins that may call the API."),
	DATABASE_POOL_SIZE: integer(1, 500)
		.default(10)
		.describe("Database connections per node."),
	SINGLE_NODE: z
		.stringbool("must be true or false")
		.default(false)
		.describe("True if no other node shares the database, so none needs telling."),
	CURRENCY: text
		.toUpperCase()
		.refine(
			code => Intl.supportedValuesOf("currency").includes(code),
			"must be an ISO 4217 code, such as USD",
		)
		.default("USD")
		.describe("The one currency of this deployment. Fixed once a price is stored."),
	DEFAULT_COUNTRY: text
		.toUpperCase()
		.refine(isSupportedCountry, "must be an ISO 3166 code, such as US")
		.default("US")
		.describe("The country of phone numbers typed without a +."),
	COMMISSION_BPS: integer(0, 10_000)
		.default(1000)
		.describe("The commission in basis points: 1000 is 10%."),
	ANSWER_TIMEOUT_SECONDS: integer(1, 86_400)
		.default(300)
		.describe("How long a provider has to answer a paid request."),
	EMERGENCY_NUMBER: dialled
		.optional()
		.describe("The number behind the emergency call button. By default the country's."),
	SUPPORT_PHONE: dialled
		.optional()
		.describe("The number that a suspended provider is offered to call."),
	RATE_LIMIT_SCALE: z.coerce
		.number("must be a number")
		.positive("must be more than 0")
		.default(1)
		.describe("Multiplies every rate limit."),
	TILE_URL: text
		.regex(/^https?:\/\/.*\{z\}/, "must be an address with {z}, {x} and {y}")
		.optional()
		.describe(
			"A tile server for the web map. Without one it is drawn from shipped data.",
		),
	TILE_ATTRIBUTION: text.optional().describe("The credit that the tile server asks for."),
	LOG_LEVEL: z
		.enum(
			["debug", "info", "warn", "error", "silent"],
			"must be debug, info, warn, error or silent",
		)
		.default("info")
		.describe("The least severe level that is logged."),
	APP_DIR: text.default(built("app")).describe("The web build of the phone app."),
	OFFICE_DIR: text.default(built("office")).describe("The built back office."),
};

/** Filled by `loadSettings`, so read it inside functions, never at import. */
export const settings = {};

/** A fault in how the server is set up. Its message is complete without a stack trace. */
export class SettingsError extends Error {}

/** Reads the named settings from `env`, where blank means unset. Names every fault at once. */
export const loadSettings = (env, names = Object.keys(SETTINGS)) => {
	const faults = [];
	for (const name of names) {
		const given = String(env[name] ?? "").trim() || undefined;
		const { success, data, error } = SETTINGS[name].safeParse(given);
		if (success) settings[name] = data;
		else if (given) faults.push(`${name} ${error.issues[0].message}.`);
		else faults.push(`${name} is missing. ${SETTINGS[name].description}`);
	}
	if (faults.length) {
		throw new SettingsError(["These settings need attention:", ...faults].join("\n  "));
	}
};
