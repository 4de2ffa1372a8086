import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform } from "react-native";
import { formatVehicle } from "../../../locales/format";

const stateOf = ({ rows, complete, error, offline }) => {
	if (!rows) return error || offline ? "unknown" : "searching";
	if (!complete) return "more";
	return ["none", "one"][rows.length] ?? "many";
};

/** `{ title, subtitle }`: what was found, and for what. A new title is read out. */
export const useHeading = ({ list, problemType, vehicle }) => {
	const { t } = useTranslation();
	const title = t(`search.found.${stateOf(list)}`, { total: list.rows?.length });
	const spoken = list.rows && !list.complete ? t("search.found.spokenMore") : title;

	// Elsewhere the heading is a live region, which iOS does not have.
	useEffect(() => {
		if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(spoken);
	}, [spoken]);

	const subject = [t(`common.problem.${problemType}`), formatVehicle(vehicle)];
	return { title, subtitle: subject.join(" · ") };
};
