import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { freePort, launch } from "./processes.js";

// Debian keeps these outside an ordinary user's PATH.
const PATH = `${process.env.PATH}:/usr/sbin:/usr/lib/kannel/test`;
const HOST = "127.0.0.1";

const configuration = ([admin, boxes, carrier, sendsms]) => `
group = core
admin-port = ${admin}
admin-interface = ${HOST}
admin-password = test
smsbox-port = ${boxes}
smsbox-interface = ${HOST}

group = smsc
smsc = fake
port = ${carrier}
our-host = ${HOST}

group = smsbox
bearerbox-host = ${HOST}
sendsms-port = ${sendsms}
sendsms-interface = ${HOST}

group = sendsms-user
username = roadside
password = "p&ss word+1"
`;

const decodeUcs2 = escaped => {
	const bytes = escaped
		.replaceAll("+", " ")
		.replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
	return Buffer.from(bytes, "latin1").swap16().toString("utf16le");
};

const DELIVERY = /Got message \d+: <(\S+) (\S+) (text|ucs-2) (.*)>$/gm;

/** Real Kannel on loopback, with its fakesmsc as the carrier. `env` points us at it. */
export const startKannel = async () => {
	const folder = await mkdtemp(join(tmpdir(), "roadside-kannel-"));
	const ports = await Promise.all(Array.from({ length: 4 }, freePort));
	const [admin, , carrierPort, sendsms] = ports;
	await writeFile(join(folder, "kannel.conf"), configuration(ports));

	const children = [];
	const start = async (command, args, isReady) => {
		const child = launch(command, args, { cwd: folder, env: { PATH } });
		children.unshift(child);
		await child.until(async () =>
			isReady(await (await fetch(`http://${HOST}:${admin}/status.txt`)).text()),
		);
		return child;
	};
	// It says that it is running before it has opened the carrier's port.
	await start("bearerbox", ["kannel.conf"], status =>
		/Status: running[^]*FAKE/.test(status),
	);
	const carrier = await start(
		"fakesmsc",
		["-H", HOST, "-r", String(carrierPort), "-m", "0", "1 2 text unused"],
		status => /FAKE.*\(online/.test(status),
	);
	await start("smsbox", ["kannel.conf"], status => /smsbox:.*on-line/.test(status));

	return {
		env: {
			SMS_URL: `http://${HOST}:${sendsms}`,
			SMS_USERNAME: "roadside",
			SMS_PASSWORD: "p&ss word+1",
			SMS_FROM: "Roadside",
		},
		/** What reached the carrier, as `{ from, to, text }`. */
		delivered: () =>
			[...carrier.output().matchAll(DELIVERY)].map(([, from, to, coding, text]) => ({
				from,
				to,
				text: coding === "text" ? text : decodeUcs2(text),
			})),
		stop: async () => {
			await Promise.all(children.map(child => child.end("SIGKILL")));
			await rm(folder, { recursive: true });
		},
	};
};
