import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components";

/** Opens the job that was in hand when the app started, unless the provider has moved on. */
export const useResumeJob = ({ job, waiting }) => {
	const navigation = useNavigation();
	const looked = useRef(false);
	useEffect(() => {
		if (looked.current || !waiting) return;
		looked.current = true;
		if (job && navigation.isFocused())
			navigation.navigate("RequestDetail", { requestId: job.id });
	}, [job, waiting, navigation]);
};

/** Announces an approval that comes while the app is open. */
export const useApprovalToast = status => {
	const { t } = useTranslation();
	const before = useRef(status);
	useEffect(() => {
		if (status === "approved" && before.current && before.current !== status)
			showToast({ title: t("provider.approval.approved") });
		before.current = status;
	}, [status, t]);
};
