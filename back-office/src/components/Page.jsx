import { useEffect, useRef } from "react";
import styles from "../css/Page.module.css";
import { useFilters } from "../hooks/useFilters.js";
import { t } from "../locales/index.js";
import { ButtonRow } from "./Button.jsx";

/** Its heading takes the focus when it opens or a list turns its page, as a loaded page's start would. */
export const Page = ({ title, chip, hint, actions, children }) => {
	const heading = useRef();
	const { cursor } = useFilters().filters;
	useEffect(() => heading.current.focus({ preventScroll: true }), [cursor]);
	return (
		<>
			<title>{t("app.pageTitle", { title })}</title>
			<div className={styles.head}>
				<div>
					<div className={styles.title}>
						<h1 ref={heading} tabIndex={-1}>
							{title}
						</h1>
						{chip}
					</div>
					{hint && <p className={styles.hint}>{hint}</p>}
				</div>
				{actions && <ButtonRow>{actions}</ButtonRow>}
			</div>
			{children}
		</>
	);
};

/** Facts go in `side`, which comes first on a narrow window. */
export const Columns = ({ side, children }) => (
	<div className={styles.columns}>
		<div className={styles.side}>{side}</div>
		<div className={styles.wide}>{children}</div>
	</div>
);
