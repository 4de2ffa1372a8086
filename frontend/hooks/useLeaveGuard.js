import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

/**
 * Asks before a form's unsaved text is left behind; gives the props of the ConfirmDialog.
 * A form that is being submitted may leave freely, as it does once it is saved.
 */
export const useLeaveGuard = ({ dirty, submitting }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [held, setHeld] = useState(null);
	usePreventRemove(dirty && !submitting, ({ data }) => setHeld(data.action));

	return {
		visible: Boolean(held),
		danger: true,
		title: t("common.discard.title"),
		message: t("common.discard.message"),
		confirmTitle: t("common.discard.confirm"),
		cancelTitle: t("common.discard.cancel"),
		onCancel: () => setHeld(null),
		onConfirm: () => {
			setHeld(null);
			navigation.dispatch(held);
		},
	};
};
