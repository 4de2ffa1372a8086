import styles from "../css/Card.module.css";
import { formatTime, joinParts } from "../locales/format.js";
import { t } from "../locales/index.js";
import { ActionButton } from "./Actions.jsx";
import { ButtonRow } from "./Button.jsx";
import { Detail, Quote } from "./Card.jsx";
import { Chip } from "./Chip.jsx";

/** An open case. `title` and `children` tell of its request, and `action` joins Dismiss. */
export const CaseCard = ({ entry, title, action, children }) => {
	const { id, kind, openedBy, reason, createdAt } = entry;
	const opener = openedBy
		? t("cases.openedBy", { role: t(`role.${openedBy.role}`) })
		: t("cases.openedByServer");
	return (
		<article className={styles.card}>
			<div className={styles.head}>
				<Chip state={kind} />
				{title && <h2>{title}</h2>}
				<Detail>{joinParts(opener, formatTime(createdAt))}</Detail>
			</div>
			<Quote>{reason}</Quote>
			{!(openedBy && reason) && <p>{t(`cases.explained.${kind}`)}</p>}
			<div className={styles.foot}>
				{children}
				<ButtonRow>
					<ActionButton name="dismiss" path={`/cases/${id}/dismiss`} field="note" />
					{action}
				</ButtonRow>
			</div>
		</article>
	);
};
