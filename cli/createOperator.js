import { createInterface } from "node:readline";
import { createOperator } from "../backend/commands.js";
import { liveEnv } from "./liveEnv.js";

// Never an argument: those show in the process list and the shell's history.
const readPassword = async () => {
	const terminal = Boolean(process.stdin.isTTY);
	// With no output stream, what is typed is not shown.
	const reader = createInterface({ input: process.stdin, terminal });
	const lines = reader[Symbol.asyncIterator]();
	const ask = async prompt => {
		if (terminal) process.stderr.write(prompt);
		const { value } = await lines.next();
		if (terminal) process.stderr.write("\n");
		if (value === undefined) throw new Error("No password was given.");
		return value;
	};
	try {
		const password = await ask("Password: ");
		if (terminal && password !== (await ask("Password again: "))) {
			throw new Error("The two passwords differ.");
		}
		return password;
	} finally {
		reader.close();
	}
};

export const run = async ({ name, phone }) => {
	if (!name || !phone) throw new Error("create-operator needs --name and --phone.");
	const env = liveEnv();
	await createOperator(env, { fullName: name, phone, password: await readPassword() });
	console.log(`${name} can now sign in at ${env.PUBLIC_URL ?? ""}/office/.`);
};
