import { useTranslation } from "react-i18next";
import { i18n } from "../locales";
import { formatOneDecimal } from "../locales/format";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

/** A provider's rating as a screen reader should say it. */
export const spokenRating = ({ ratingAvg, ratingCount }) =>
	ratingCount
		? i18n.t("common.rating.spoken", {
				average: formatOneDecimal(ratingAvg),
				total: ratingCount,
			})
		: i18n.t("common.rating.noneSpoken");

/** A star with "4.8 (12)", or "New" for a provider with no ratings. */
export const RatingMark = ({ ratingAvg, ratingCount }) => {
	const { t } = useTranslation();
	return (
		<Row
			gap={3}
			accessible
			role="img"
			aria-label={spokenRating({ ratingAvg, ratingCount })}
		>
			<Icon name={ratingCount ? "star" : "starOutline"} tone="star" size={13} />
			<Text variant="small" tone="muted">
				{ratingCount
					? `${formatOneDecimal(ratingAvg)} (${ratingCount})`
					: t("common.rating.none")}
			</Text>
		</Row>
	);
};
