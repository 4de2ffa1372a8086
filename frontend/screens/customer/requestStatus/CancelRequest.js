import { BUSY_STATUSES, canMove, LIMITS } from "@roadside/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog, Input, showToast } from "../../../components";
import { formatMoney } from "../../../locales/format";
import { useCancelRequestMutation } from "../../../store/requests";

/** Cancels, or once the job is accepted asks the operator to, with the customer's reason. */
export const CancelRequest = ({ request }) => {
	const { t } = useTranslation();
	const [asking, setAsking] = useState(false);
	const [reason, setReason] = useState("");
	const [cancel, { isLoading, error, reset }] = useCancelRequestMutation();
	const close = () => {
		setAsking(false);
		reset();
	};
	const send = async () => {
		const { data } = await cancel({ requestId: request.id, reason });
		if (!data) return;
		close();
		setReason("");
		if (!data.cancelledAt)
			showToast({ icon: "flag", tone: "amber", title: t("request.cancel.asked") });
	};

	const busy = BUSY_STATUSES.includes(request.status);
	const asked = request.case?.status === "open" && request.case.kind === "cancellation";
	if (busy ? asked : !canMove("customer", request.status, "cancelled")) return null;
	const context = busy ? "busy" : undefined;
	return (
		<>
			<Button
				variant="quiet"
				icon={busy ? "closeCircle" : undefined}
				title={t("request.cancel.action", { context })}
				onPress={() => setAsking(true)}
			/>
			<ConfirmDialog
				danger
				visible={asking}
				title={t("request.cancel.title", { context })}
				message={t(request.paidAt ? "request.cancel.paid" : "request.cancel.unpaid", {
					context,
					price: formatMoney(request.price, request.currency),
				})}
				confirmTitle={t("request.cancel.confirm", { context })}
				cancelTitle={t("request.cancel.keep")}
				loading={isLoading}
				error={error}
				onConfirm={send}
				onCancel={close}
			>
				{busy && (
					<Input
						label={t("common.optional", { label: t("request.cancel.reason") })}
						maxLength={LIMITS.note}
						value={reason}
						onChange={setReason}
					/>
				)}
			</ConfirmDialog>
		</>
	);
};
