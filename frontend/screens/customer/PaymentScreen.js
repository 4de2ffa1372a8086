import { useNavigation } from "@react-navigation/native";
import { incidentNoteSchema, LIMITS } from "@roadside/rules";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ConfirmDialog, Input, QueryView, Screen } from "../../components";
import { useForm } from "../../hooks/useForm";
import { useLiveRequest } from "../../hooks/useLiveRequest";
import { usePayment } from "../../hooks/usePayment";
import { useSession } from "../../hooks/useSession";
import { formatMoney } from "../../locales/format";
import { useGetRequestQuery } from "../../store/requests";
import { space } from "../../theme";
import { orderOf, searchAgainFor } from "./orders";
import { CardChoice } from "./payment/CardChoice";
import { Checkout } from "./payment/Checkout";
import { OrderCard } from "./payment/OrderCard";
import { PaymentFooter } from "./payment/PaymentFooter";
import { SecondPaymentDialog } from "./payment/SecondPaymentDialog";
import { showStatus, useLeaving } from "./payment/useLeaving";
import { useSecondPayment } from "./payment/useSecondPayment";

const OrderPayment = ({ order }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { rememberedCard } = useSession().user;
	const payment = usePayment(order, requestId => showStatus(navigation, requestId));
	const { phase, error, requestId } = payment;
	const { provider } = order;
	const second = useSecondPayment(order.vehicleId, requestId);

	const form = useForm({
		schema: incidentNoteSchema,
		initialValues: {
			note: order.note ?? "",
			newCard: !rememberedCard,
			rememberCard: false,
		},
		onSubmit: ({ note }) => {
			Keyboard.dismiss();
			const { newCard, rememberCard } = form.values;
			second.guard(() =>
				payment.pay({ note, newCard, rememberCard: newCard && rememberCard }),
			);
		},
	});
	useLeaving(payment, form.values.note);

	// Money can still land after an attempt was given up, or from another device.
	const { currentData: request } = useLiveRequest(requestId, {
		skip: !requestId || phase !== "idle",
	});
	const paidMeanwhile = phase === "idle" && request?.paymentState === "succeeded";
	useEffect(() => {
		if (paidMeanwhile) showStatus(navigation, requestId);
	}, [paidMeanwhile, navigation, requestId]);

	const chooseAnother = () =>
		order.requestId
			? navigation.replace("IncidentLocation", searchAgainFor(order))
			: navigation.goBack();
	const price = formatMoney(payment.price, provider.currency);

	return (
		<Screen
			title={t("payment.title")}
			subtitle={t("payment.subtitle")}
			contentStyle={{ gap: space.gutter }}
			footer={
				<PaymentFooter
					{...{ payment, provider }}
					onPay={form.submit}
					onChooseAnother={chooseAnother}
				/>
			}
		>
			<OrderCard order={order} price={payment.price} />
			<CardChoice remembered={rememberedCard} {...form.values} onChange={form.setValue} />
			<Input
				multiline
				icon="note"
				label={t("common.optional", { label: t("payment.note") })}
				placeholder={t("payment.noteExample")}
				maxLength={LIMITS.note}
				editable={phase === "idle"}
				{...form.field("note", null)}
			/>
			{phase === "checkout" && (
				<Checkout url={payment.checkoutUrl} onClose={payment.closeCheckout} />
			)}
			<SecondPaymentDialog {...second} price={price} />
			<ConfirmDialog
				visible={error?.code === "price_changed"}
				title={t("payment.priceChanged.title")}
				message={t("payment.priceChanged.message", {
					provider: provider.businessName,
					listed: formatMoney(provider.price, provider.currency),
					price,
				})}
				confirmTitle={t("payment.priceChanged.confirm", { price })}
				cancelTitle={t("payment.priceChanged.cancel")}
				onConfirm={form.submit}
				onCancel={payment.clearError}
			/>
		</Screen>
	);
};

const ResumedPayment = ({ requestId }) => {
	const { t } = useTranslation();
	const query = useGetRequestQuery(requestId);
	if (query.currentData) return <OrderPayment order={orderOf(query.currentData)} />;
	return (
		<Screen title={t("payment.title")}>
			<QueryView query={query}>{() => null}</QueryView>
		</Screen>
	);
};

/** Opens on an order from Incident location, or on the `requestId` of an unpaid request. */
export const PaymentScreen = ({ route: { params } }) =>
	params.requestId ? (
		<ResumedPayment requestId={params.requestId} />
	) : (
		<OrderPayment order={params} />
	);
