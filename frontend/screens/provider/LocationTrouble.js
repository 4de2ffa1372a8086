import { useTranslation } from "react-i18next";
import { Banner } from "../../components";
import { CAN_OPEN_SETTINGS, openLocationSettings } from "../../services/location";

/** Why there is no position to send, with the way to mend it. Nothing without `trouble`. */
export const LocationTrouble = ({ trouble, title, onRetry, retrying }) => {
	const { t } = useTranslation();
	if (!trouble) return null;

	const blocked = ["denied", "off", "approximate"].includes(trouble);
	const action =
		blocked && CAN_OPEN_SETTINGS
			? {
					title: t("provider.trouble.settings"),
					onPress: () => openLocationSettings(trouble),
				}
			: {
					title: t(trouble === "askable" ? "provider.trouble.allow" : "common.retry"),
					onPress: onRetry,
					loading: retrying,
				};
	const words = blocked && !CAN_OPEN_SETTINGS ? "deniedInBrowser" : trouble;

	return (
		<Banner
			role="alert"
			icon={trouble === "noSignal" ? "offline" : "locate"}
			tone="amber"
			title={title}
			message={t(`provider.trouble.${words}`)}
			action={action}
		/>
	);
};
