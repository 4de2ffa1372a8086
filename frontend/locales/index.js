import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import account from "./en/account.json";
import common from "./en/common.json";
import history from "./en/history.json";
import home from "./en/home.json";
import notifications from "./en/notifications.json";
import payment from "./en/payment.json";
import provider from "./en/provider.json";
import request from "./en/request.json";
import search from "./en/search.json";
import vehicles from "./en/vehicles.json";

const en = {
	account,
	common,
	history,
	home,
	notifications,
	payment,
	provider,
	request,
	search,
	vehicles,
};

/** Keys start with their file's name, as in `common.retry`. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
	lng: "en",
	resources: { en: { translation: en } },
	initAsync: false,
	// Nothing is rendered as markup, and users' text must never be read as a key.
	interpolation: { escapeValue: false, skipOnVariables: true },
});
