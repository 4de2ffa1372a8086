import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog } from "../../../components";
import { formatMoney, formatVehicle } from "../../../locales/format";

/** Takes what `useSecondPayment` gives, and the new order's `price` as text. */
export const SecondPaymentDialog = ({ earlier, price, payAnyway, close }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!earlier) return null;
	const open = () => {
		close();
		navigation.navigate("RequestStatus", { requestId: earlier.id });
	};
	return (
		<ConfirmDialog
			visible
			danger
			title={t("payment.second.title")}
			message={t("payment.second.message", {
				provider: earlier.provider.businessName,
				vehicle: formatVehicle(earlier.vehicle),
				paid: formatMoney(earlier.price, earlier.currency),
			})}
			confirmTitle={t("payment.second.confirm", { price })}
			cancelTitle={t("payment.second.cancel")}
			onConfirm={payAnyway}
			onCancel={close}
		>
			<Button title={t("payment.second.open")} onPress={open} />
		</ConfirmDialog>
	);
};
