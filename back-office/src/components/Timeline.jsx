import { IoPersonOutline } from "react-icons/io5";
import styles from "../css/Timeline.module.css";
import { formatActor, formatInstant, joinParts } from "../locales/format.js";
import { t } from "../locales/index.js";
import { Detail, Quote } from "./Card.jsx";

/** An operator's recorded action as an event. */
export const actionEvent = ({ action, operatorName, reason, createdAt }) => ({
	icon: IoPersonOutline,
	tone: "blue",
	title: t(`actions.${action}.done`),
	by: formatActor(operatorName, "operator"),
	words: reason,
	at: createdAt,
});

/** Events `{ icon, tone, title, at, by?, words? }` from the oldest. Ties keep their order. */
export const Timeline = ({ events }) => (
	<ol className={styles.timeline}>
		{events
			.toSorted((a, b) => new Date(a.at) - new Date(b.at))
			.map(({ icon: Icon, tone, title, at, by, words }, index) => (
				<li key={index}>
					<span className={styles.disc} data-tone={tone}>
						<Icon aria-hidden />
					</span>
					<div>
						<strong>{title}</strong>
						<Detail>{joinParts(formatInstant(at), by)}</Detail>
						<Quote>{words}</Quote>
					</div>
				</li>
			))}
	</ol>
);
