import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Banner } from "../../components";
import { useSession } from "../../hooks/useSession";
import { tray } from "../../services/tray";
import { askPermission, selectPermission } from "../../store/push";

/** Asks for notifications, or says what happens without them. Nothing once they are allowed. */
export const NotificationBanner = () => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { user } = useSession();
	const permission = useSelector(selectPermission);
	if (!permission || permission === "granted") return null;

	const askable = permission === "askable";
	const onPress = askable ? () => dispatch(askPermission()) : tray.openSettings;
	const key = `notifications.permission.${permission}`;
	return (
		<Banner
			icon={askable ? "bell" : "bellOff"}
			tone={askable ? "blue" : "amber"}
			title={t(`${key}.title`)}
			message={t(`${key}.${user.role}`)}
			action={onPress && { title: t(`${key}.action`), onPress }}
		/>
	);
};
