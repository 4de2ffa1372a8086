import assert from "node:assert/strict";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";
import { fileURLToPath } from "node:url";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { run } from "../support/processes.js";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const FRONTEND = join(ROOT, "frontend");
const API_URL = "https://api.example.com";
const MAPS_KEY = "a-test-maps-key";

const scratch = await mkdtemp(join(tmpdir(), "roadside-phone-"));
after(() => rm(scratch, { recursive: true, force: true }));

const expo = (args, env, cwd = FRONTEND) =>
	run(process.execPath, [join(ROOT, "node_modules/expo/bin/cli"), ...args], {
		cwd,
		env: {
			...process.env,
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
			EXPO_NO_DOTENV: "1",
			ANDROID_MAPS_KEY: "",
			API_URL,
			...env,
		},
	});

describe("the app's settings", () => {
	const extraWith = async env => JSON.parse(await expo(["config", "--json"], env)).extra;

	test("come from the environment", async () => {
		assert.deepEqual(await extraWith({ API_URL: `${API_URL}/` }), {
			apiUrl: API_URL,
			hasMapsKey: false,
		});
		assert.equal((await extraWith({ ANDROID_MAPS_KEY: MAPS_KEY })).hasMapsKey, true);
	});

	test("refuse an address with no scheme", () =>
		assert.rejects(extraWith({ API_URL: "api.example.com" }), /API_URL must start with/));
});

describe("the native projects", () => {
	const project = join(scratch, "project");
	const readPlist = async name =>
		plist.default.parse(await readFile(join(project, "ios/Roadside", name), "utf8"));
	let manifest;

	before(async () => {
		// Prebuild writes into the project, so it gets a copy.
		for (const name of ["app.config.js", "package.json", "plugins", "assets"]) {
			await cp(join(FRONTEND, name), join(project, name), { recursive: true });
		}
		await symlink(join(ROOT, "node_modules"), join(project, "node_modules"));
		await expo(
			["prebuild", "--no-install"],
			{ ANDROID_MAPS_KEY: MAPS_KEY, CI: "1" },
			project,
		);
		({ manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
			join(project, "android/app/src/main/AndroidManifest.xml"),
		));
	});

	test("Android asks for the permissions in use and no other", () => {
		const asked = manifest["uses-permission"]
			.filter(({ $ }) => $["tools:node"] !== "remove")
			.map(({ $ }) => $["android:name"].replace("android.permission.", ""));
		assert.deepEqual(asked.sort(), [
			"ACCESS_COARSE_LOCATION",
			"ACCESS_FINE_LOCATION",
			"FOREGROUND_SERVICE",
			"FOREGROUND_SERVICE_LOCATION",
			"INTERNET",
			"POST_NOTIFICATIONS",
			"RECEIVE_BOOT_COMPLETED",
			"VIBRATE",
		]);
	});

	test("Android has the scheme, the maps key and its icons, and no backup", () => {
		const [application] = manifest.application;
		const metaData = Object.fromEntries(
			application["meta-data"].map(({ $ }) => [
				$["android:name"],
				$["android:value"] ?? $["android:resource"],
			]),
		);
		assert.deepEqual(
			configPlugins.AndroidConfig.Scheme.getSchemesFromManifest({ manifest }),
			["roadside"],
		);
		assert.equal(metaData["com.google.android.geo.API_KEY"], MAPS_KEY);
		assert.ok(metaData["expo.modules.location.foreground_service_icon"]);
		assert.ok(metaData["expo.modules.notifications.default_notification_icon"]);
		assert.equal(application.$["android:allowBackup"], "false");
	});

	test("iOS asks for location while in use, and says that a provider's is shared", async () => {
		const info = await readPlist("Info.plist");
		assert.deepEqual(
			Object.keys(info)
				.filter(key => key.endsWith("UsageDescription"))
				.sort(),
			["NSLocalNetworkUsageDescription", "NSLocationWhenInUseUsageDescription"],
		);
		assert.match(
			info.NSLocationWhenInUseUsageDescription,
			/provider, it shares your position/,
		);
		assert.deepEqual(info.UIBackgroundModes, ["location"]);
		assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes("roadside"));
		assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
	});

	test("iOS claims no remote push", async () => {
		assert.deepEqual(Object.keys(await readPlist("Roadside.entitlements")), [
			"com.apple.developer.usernotifications.time-sensitive",
		]);
	});
});

// React Native ships no Hermes compiler for Linux on Arm.
const noCompiler = process.platform === "linux" && process.arch !== "x64";

describe("the phone bundles", () => {
	const HERMES_MAGIC = "c61fbc03c103191f";
	const output = join(scratch, "export");
	const bundleOf = async platform => {
		const { fileMetadata } = JSON.parse(await readFile(join(output, "metadata.json")));
		const { bundle, assets } = fileMetadata[platform];
		return { code: await readFile(join(output, bundle)), assets };
	};

	before(() =>
		expo([
			"export",
			"--platform=ios",
			"--platform=android",
			`--output-dir=${output}`,
			...(noCompiler ? ["--no-bytecode"] : []),
		]),
	);

	for (const platform of ["ios", "android"]) {
		test(`${platform} compiles to Hermes bytecode`, { skip: noCompiler }, async () => {
			const { code } = await bundleOf(platform);
			assert.equal(code.toString("hex", 0, 8), HERMES_MAGIC);
		});

		test(`${platform} carries four fonts and none of the web's twins`, async () => {
			const { code, assets } = await bundleOf(platform);
			const fonts = assets.map(({ ext }) => ext).filter(ext => /ttf|otf|woff/.test(ext));
			assert.deepEqual(fonts, ["ttf", "ttf", "ttf", "ttf"]);
			assert.ok(code.includes("ExpoSecureStore"));
			assert.ok(!code.includes("leaflet-container"));
		});
	}
});
