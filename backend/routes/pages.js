import { fileURLToPath } from "node:url";
import { Router } from "express";
import staticFiles from "express-static-gzip";
import { settings } from "../config/settings.js";
import { pageHeaders } from "../middleware/headers.js";

const RETURN_PAGE = fileURLToPath(
	new URL("../pages/payment-return.html", import.meta.url),
);

// Both bundlers put a hash of the content in the name of everything under these folders.
const HASHED = /^\/(_expo|assets)\//;

const singlePageApp = directory => {
	const setHeaders = res =>
		res.setHeader(
			"Cache-Control",
			HASHED.test(res.req.path) ? "public, max-age=31536000, immutable" : "no-cache",
		);
	const files = staticFiles(directory, {
		enableBrotli: true,
		orderPreference: ["br"],
		serveStatic: { setHeaders },
	});
	const screenToIndex = (req, _res, next) => {
		if (!req.path.includes(".")) req.url = "/index.html";
		next();
	};
	return [screenToIndex, files];
};

export const pageRouter = () => {
	const headers = pageHeaders();
	return Router()
		.use("/app", headers, singlePageApp(settings.APP_DIR))
		.use("/office", headers, singlePageApp(settings.OFFICE_DIR))
		.get("/payment-return", headers, (_req, res) =>
			res.sendFile(RETURN_PAGE, { dotfiles: "allow" }),
		)
		.get("/", (_req, res) => res.redirect("/app/"));
};
