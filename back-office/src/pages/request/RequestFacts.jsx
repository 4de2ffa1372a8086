import { Card, Detail, Facts, Quote } from "../../components/Card.jsx";
import { partyFacts } from "../../components/Contact.jsx";
import { formatMoney, formatPoint, joinParts } from "../../locales/format.js";
import { t } from "../../locales/index.js";

export const RequestFacts = ({ request }) => {
	const { incident, vehicle, rating, currency } = request;
	return (
		<>
			<Card title={t("request.parties")}>
				<Facts facts={partyFacts(request)} />
			</Card>
			<Card title={t("request.breakdown")}>
				<Facts
					facts={{
						[t("request.vehicle")]: (
							<>
								{vehicle.make} {vehicle.model}
								<Detail>
									{joinParts(
										t(`vehicleType.${vehicle.type}`),
										vehicle.plate,
										vehicle.colour,
										vehicle.year,
									)}
								</Detail>
							</>
						),
						[t("request.place")]: (
							<>
								{incident.address}
								<Detail>{formatPoint(incident.lat, incident.lng)}</Detail>
							</>
						),
						[t("request.note")]: incident.note && <Quote>{incident.note}</Quote>,
						[t("request.rating")]: rating && (
							<>
								{t("request.stars", { stars: rating.stars })}
								<Quote>{rating.comment}</Quote>
							</>
						),
					}}
				/>
			</Card>
			<Card title={t("request.terms")}>
				<Facts
					facts={{
						[t("request.price")]: formatMoney(request.price, currency),
						[t("request.commission")]: formatMoney(request.commission, currency),
						[t("request.providerNet")]: formatMoney(request.providerNet, currency),
						[t("request.id")]: <Detail>{request.id}</Detail>,
					}}
				/>
			</Card>
		</>
	);
};
