import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import {
	Card,
	Chip,
	KIND_EMBLEMS,
	RatingMark,
	Row,
	Summary,
	Text,
} from "../../../components";
import { formatDistance, formatMinutes, formatMoney } from "../../../locales/format";
import { useGetVehiclesQuery } from "../../../store/vehicles";
import { space } from "../../../theme";
import { OrderFacts } from "../OrderFacts";

export const OrderCard = ({ order, price }) => {
	const { t } = useTranslation();
	const { data: vehicles } = useGetVehiclesQuery(undefined, {
		refetchOnMountOrArgChange: false,
	});
	const vehicle = order.vehicle ?? vehicles?.find(({ id }) => id === order.vehicleId);
	const { provider } = order;
	const { kind, etaMinutes, distanceM } = provider;

	return (
		<Card>
			<Summary {...KIND_EMBLEMS[kind]} size={52} title={provider.businessName}>
				<Row wrap gap={space.small}>
					{Boolean(etaMinutes) && (
						<Chip icon="time" tone="blue" title={formatMinutes(etaMinutes)} />
					)}
					<Text variant="small" tone="muted">
						{etaMinutes ? formatDistance(distanceM) : t(`common.providerKind.${kind}`)}
					</Text>
					<RatingMark {...provider} />
				</Row>
			</Summary>
			<Divider />
			<OrderFacts order={{ ...order, vehicle }} />
			<Divider />
			<Row spread wrap>
				<Text variant="row">{t("payment.total")}</Text>
				<Text variant="title">{formatMoney(price, provider.currency)}</Text>
			</Row>
		</Card>
	);
};
