import { Card, Detail, Facts, Figure } from "../../components/Card.jsx";
import { Contact } from "../../components/Contact.jsx";
import {
	formatMoney,
	formatPoint,
	formatRating,
	formatTime,
	joinParts,
} from "../../locales/format.js";
import { t } from "../../locales/index.js";

export const ProviderFacts = ({ provider }) => {
	const { fullName, phone, vehicleTypes, hiddenBecause, lastSeenAt, prices } = provider;
	return (
		<>
			<Card title={t("provider.balance")}>
				<Figure>{formatMoney(provider.balance, provider.currency)}</Figure>
			</Card>
			<Card title={t("provider.profile")}>
				<Facts
					facts={{
						[t("provider.owner")]: <Contact name={fullName} phone={phone} />,
						[t("provider.vehicles")]: joinParts(
							...vehicleTypes.map(type => t(`vehicleType.${type}`)),
						),
						[t("provider.base")]: (
							<>
								{provider.baseAddress}
								<Detail>{formatPoint(provider.baseLat, provider.baseLng)}</Detail>
							</>
						),
						[t("provider.rating")]: formatRating(provider),
						[t("provider.inSearch")]: t(
							hiddenBecause ? `provider.hidden.${hiddenBecause}` : "provider.listed",
						),
						[t("provider.lastSeen")]: lastSeenAt && formatTime(lastSeenAt),
					}}
				/>
			</Card>
			<Card title={t("provider.prices")}>
				<Facts
					facts={Object.fromEntries(
						prices.map(({ problemType, amount, currency }) => [
							t(`problem.${problemType}`),
							formatMoney(amount, currency),
						]),
					)}
				/>
			</Card>
		</>
	);
};
