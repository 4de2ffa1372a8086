// npm runs "prepare" when it installs this package from git, and then we must build. It
// also runs it after every install in a checkout, which should not wait for a build.
import { relative } from "node:path";
import { ROOT } from "./setup/shell.js";

if (relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith("..")) {
	await import("./build.js");
}
