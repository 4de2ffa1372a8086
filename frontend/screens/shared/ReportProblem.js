import { BUSY_STATUSES, reasonSchema } from "@roadside/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog, Input } from "../../components";
import { useForm } from "../../hooks/useForm";
import { useSession } from "../../hooks/useSession";
import { useReportProblemMutation } from "../../store/requests";

const REPORTABLE = [...BUSY_STATUSES, "completed"];

/** Lets either party open a case with the operator. */
export const ReportProblem = ({ request }) => {
	const { t } = useTranslation();
	const { user } = useSession();
	const [asking, setAsking] = useState(false);
	const [report] = useReportProblemMutation();
	const form = useForm({
		schema: reasonSchema,
		initialValues: { reason: "" },
		onSubmit: async ({ reason }) => {
			await report({ requestId: request.id, reason }).unwrap();
			setAsking(false);
			form.reset({ reason: "" });
		},
	});
	const canReport =
		REPORTABLE.includes(request.status) && request.case?.status !== "open";

	return (
		<>
			{canReport && (
				<Button
					variant="quiet"
					icon="flag"
					title={t("request.report.title")}
					onPress={() => setAsking(true)}
				/>
			)}
			<ConfirmDialog
				visible={asking}
				title={t("request.report.title")}
				message={t(`request.report.${user.role}`)}
				confirmTitle={t("request.report.send")}
				loading={form.submitting}
				error={form.error}
				onConfirm={form.submit}
				onCancel={() => setAsking(false)}
			>
				<Input
					multiline
					label={t("request.report.reason")}
					{...form.field("reason", null)}
				/>
			</ConfirmDialog>
		</>
	);
};
