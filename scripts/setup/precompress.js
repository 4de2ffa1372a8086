import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|otf|ico)$/;

/** Writes a .br and a .gz beside each file under `folder` that gains by it. */
export const precompress = async folder => {
	const names = await readdir(folder, { recursive: true });
	const compress = async name => {
		const path = join(folder, name);
		const content = await readFile(path);
		await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
		await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
	};
	await Promise.all(names.filter(name => COMPRESSIBLE.test(name)).map(compress));
};
