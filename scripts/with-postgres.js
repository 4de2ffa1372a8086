// Runs Node with these arguments, and TEST_DATABASE_URL naming a throw-away PostgreSQL.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres } from "../e2e/support/postgres.js";

const postgres = await startPostgres({ settings: { fsync: "off" } });
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
const child = spawn(process.execPath, process.argv.slice(2), { env, stdio: "inherit" });
const [code] = await once(child, "exit");
await postgres.stop();
process.exitCode = code ?? 1;
