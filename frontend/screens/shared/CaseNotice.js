import { useTranslation } from "react-i18next";
import { Banner } from "../../components";

/** Says that the operator has a case about this request, or how they closed it. */
export const CaseNotice = ({ request }) => {
	const { t } = useTranslation();
	if (!request.case) return null;
	const { status, kind, note } = request.case;
	return (
		<Banner
			icon="flag"
			tone={status === "open" ? "amber" : "blue"}
			title={t(`request.case.${status}.title`)}
			message={note ?? t(`request.case.${status}.message`, { context: kind })}
		/>
	);
};
