import { createInstance } from "i18next";
import en from "./en.json";

const i18n = createInstance();

i18n.init({
	lng: "en",
	resources: { en: { translation: en } },
	initAsync: false,
	// React escapes what it shows.
	interpolation: { escapeValue: false },
});

export const { t } = i18n;
