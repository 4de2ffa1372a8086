import { randomInt } from "node:crypto";
import { join } from "node:path";
import { callApi, signIn } from "./client.js";
import { keep, kept } from "./keptFile.js";

const pick = letters => letters[randomInt(letters.length)];

// Easy to type on a phone, with no letter that looks like another.
const newPassword = () =>
	Array.from({ length: 12 }, () => pick("abcdefghjkmnpqrstuvwxyz")).join("");

// 555-0100 to 555-0199 are kept for fiction in every North American area.
const newPhone = () =>
	`+1${pick("23456789")}${pick("02345678")}${pick("23456789")}55501${randomInt(10)}${randomInt(10)}`;

/**
 * The trial's own accounts, by a name of the caller's choosing. Numbers and passwords are
 * drawn once for each data folder. Tokens are kept too, so a restart signs nobody in.
 */
export const openIdentities = stack => {
	const file = join(stack.env.DATA_DIR, "accounts.json");
	const all = kept(file, () => ({}));

	const draw = name => {
		const taken = Object.values(all).map(({ phone }) => phone);
		let phone = newPhone();
		while (taken.includes(phone)) phone = newPhone();
		all[name] = { phone, password: newPassword() };
	};

	/** `register(credentials)` makes the account; it is called when there is none. */
	return (name, register) => {
		const isNew = !all[name];
		if (isNew) draw(name);
		const identity = keep(file, all)[name];
		const credentials = { phone: identity.phone, password: identity.password };

		const create = async () =>
			(await register(credentials)) ?? signIn(stack, credentials);
		const authenticate = async () => {
			const { token } = await (isNew && !identity.token
				? create()
				: signIn(stack, credentials).catch(error =>
						error.status === 422 ? create() : Promise.reject(error),
					));
			identity.token = token;
			keep(file, all);
		};
		let renewal;
		const renew = () => (renewal ??= authenticate().finally(() => (renewal = null)));

		const call = async (method, path, body) => {
			const attempt = () =>
				callApi(stack.url, method, path, { token: identity.token, body });
			if (!identity.token) await renew();
			return attempt().catch(error =>
				error.status === 401 ? renew().then(attempt) : Promise.reject(error),
			);
		};
		return { credentials, call, token: () => identity.token };
	};
};
